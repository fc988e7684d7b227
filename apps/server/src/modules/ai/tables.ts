import type { AiTool, ReportReason } from '@crochet/contracts';
import type { Generated } from 'kysely';

declare module '../../database/Tables' {
  interface Tables {
    ai_uses: {
      owner_id: Generated<string>;
      request_id: string;
      tool: AiTool;
      month: string;
      reserved_at: Date;
      expires_at: Date | 'infinity';
      result: string | null;
    };
    ai_reports: {
      id: Generated<string>;
      owner_id: Generated<string>;
      tool: AiTool;
      reason: ReportReason;
      answer: string;
      created_at: Date;
    };
  }
}
