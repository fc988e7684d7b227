import type { RecognizedLine } from '@crochet/pattern';

import { type PhotoSource, pickPhotos } from '../../services/PhotoPicker';
import type { Services } from '../../services/Services';

const MAX_PHOTO_COUNT = 20;

/** Lets the user pick photos, and resolves to the lines of each. The photos are not kept. */
export async function recognizePhotos(
  { photoPicker, textRecognizer, files }: Services,
  source: PhotoSource,
): Promise<RecognizedLine[][]> {
  const photos = await pickPhotos(photoPicker, source, MAX_PHOTO_COUNT);
  try {
    const pages: RecognizedLine[][] = [];
    for (const { path } of photos) {
      pages.push(await textRecognizer.recognizeLines(files.getUri(path)));
    }
    return pages;
  } finally {
    photos.forEach(({ path }) => files.deleteFile(path));
  }
}
