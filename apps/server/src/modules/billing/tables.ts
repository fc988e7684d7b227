import type { Renewal, StoreName } from '@crochet/contracts';

export interface SubscriptionRow {
  store: StoreName;
  id: string;
  owner_id: string;
  purchaser_id: string | null;
  replaced_id: string | null;
  is_trial: boolean;
  renewal: Renewal;
  expires_at: Date;
  checked_at: Date;
}

declare module '../../database/Tables' {
  interface Tables {
    subscriptions: SubscriptionRow;
  }
}
