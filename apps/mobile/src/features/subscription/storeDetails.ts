import type { Features, StoreName } from '@crochet/contracts';

interface StoreDetails {
  /** The name within a sentence. */
  label: string;
  subscriptionsUrl: string;
  /** The flag in `GET /config` that says whether the server can validate this store's purchases. */
  feature: keyof Features;
}

export const STORE_DETAILS: Record<StoreName, StoreDetails> = {
  appStore: {
    label: 'the App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
    feature: 'appStorePurchases',
  },
  googlePlay: {
    label: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
    feature: 'googlePlayPurchases',
  },
};
