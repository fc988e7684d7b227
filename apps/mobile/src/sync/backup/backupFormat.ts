import { z } from 'zod';

export const BACKUP_MIME_TYPE = 'application/x-tar';
export const BACKUP_FORMAT = 'crochet-companion-backup';
export const BACKUP_VERSION = 1;

export const MANIFEST_ENTRY_NAME = 'backup.json';
export const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int(),
  createdAt: z.iso.datetime(),
});
