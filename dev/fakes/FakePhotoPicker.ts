import type { PhotoPicker, PickedPhoto } from '@crochet/mobile/src/services/PhotoPicker';

import type { FakeFileSystem } from './FakeFileSystem';

/** A JPEG of 8 × 8 pixels. */
const SAMPLE_JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABv/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AJgAfOH/2Q==';

export class FakePhotoPicker implements PhotoPicker {
  isCameraDenied = false;
  /** The content of the photos that the user picks. An empty list cancels. */
  photos: Uint8Array[] = [Uint8Array.from(atob(SAMPLE_JPEG_BASE64), (character) => character.charCodeAt(0))];
  captureTime: number | undefined;
  readonly openedSources: string[] = [];

  constructor(private readonly files: FakeFileSystem) {}

  takePhoto = (): Promise<PickedPhoto[] | 'unavailable'> =>
    Promise.resolve(this.isCameraDenied ? 'unavailable' : this.openSource('camera', 1));

  choosePhotos = (maxCount: number): Promise<PickedPhoto[]> => Promise.resolve(this.openSource('library', maxCount));

  private openSource(source: string, maxCount: number): PickedPhoto[] {
    this.openedSources.push(source);
    return this.photos
      .slice(0, maxCount)
      .map((content) => ({ path: this.files.createTemporaryFile(content), captureTime: this.captureTime }));
  }
}
