import type { Generated } from 'kysely';

declare module '../../database/Tables' {
  interface Tables {
    media_files: {
      owner_id: Generated<string>;
      key: string;
      storage_key: string;
      content_type: string;
      byte_count: number;
    };
  }
}
