import type { ComponentType } from 'react';

/** The size of every banner, in points. */
export const BANNER_SIZE = { width: 320, height: 50 } as const;

export interface AdConsent {
  canRequestAds: boolean;
  /** Whether the user allows the advertising identifier to be used. */
  isTrackingAllowed: boolean;
}

export type BannerProps = Pick<AdConsent, 'isTrackingAllowed'>;

export interface Ads {
  /** Shows the consent form and then the platform's tracking prompt, each only if it is unanswered. */
  gatherConsent: () => Promise<AdConsent>;
  /** Resolves to whether the user's region requires a way to change their answer. It shows nothing. */
  hasPrivacyOptions: () => Promise<boolean>;
  showPrivacyOptions: () => Promise<void>;
  /** Requests an ad when it mounts. */
  Banner: ComponentType<BannerProps>;
}
