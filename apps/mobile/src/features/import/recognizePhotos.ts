import { arrangePhotoText } from '@crochet/pattern';

import { type PhotoSource, pickPhotos } from '../../services/PhotoPicker';
import type { Services } from '../../services/Services';

const MAX_PHOTO_COUNT = 20;

/** Lets the user pick photos, and resolves to the text of each. The photos are not kept. */
export async function recognizePhotos(
  { photoPicker, textRecognizer, files }: Services,
  source: PhotoSource,
): Promise<string[]> {
  const photos = await pickPhotos(photoPicker, source, MAX_PHOTO_COUNT);
  try {
    const texts: string[] = [];
    for (const { path } of photos) {
      texts.push(arrangePhotoText(await textRecognizer.recognizeLines(files.getUri(path))));
    }
    return texts;
  } finally {
    photos.forEach(({ path }) => files.deleteFile(path));
  }
}
