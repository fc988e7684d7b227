import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { MediaStorage } from '../../modules/media/MediaStorage';

export function createDiskStorage(directory: string): MediaStorage {
  return {
    async writeFile(storageKey, { bytes }) {
      const path = join(directory, storageKey);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, bytes, { flush: true, mode: 0o600 });
    },

    async readFile(storageKey, range) {
      try {
        const file = await open(join(directory, storageKey));
        return file.createReadStream(range);
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return undefined;
        }
        throw error;
      }
    },

    deleteFile: (storageKey) => rm(join(directory, storageKey), { force: true }),
  };
}
