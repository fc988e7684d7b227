import type { ApiErrorCode } from '@crochet/contracts';
import type { Generated } from 'kysely';

declare module '../../database/Tables' {
  interface Tables {
    timelapses: {
      owner_id: string;
      id: string;
      progress: Generated<number>;
      error_code: ApiErrorCode | null;
      created_at: Date;
    };
  }
}
