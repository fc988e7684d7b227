export interface RateLimitsTable {
  key_hash: Buffer;
  request_count: number;
  expires_at: Date;
}

declare module '../../database/Tables' {
  interface Tables {
    rate_limits: RateLimitsTable;
  }
}
