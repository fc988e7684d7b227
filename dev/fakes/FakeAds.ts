import type { AdConsent, Ads } from '@crochet/mobile/src/services/Ads';

export class FakeAds implements Ads {
  /** The user's answers to the consent form and the tracking prompt. */
  consent: AdConsent | Promise<AdConsent> = { canRequestAds: true, isTrackingAllowed: false };
  consentRequestCount = 0;
  privacyOptionsCount = 0;

  /** The default draws nothing, so that tests outside Jest can load this file. `FakeAdBanner` is visible. */
  constructor(readonly Banner: Ads['Banner'] = () => null) {}

  gatherConsent = (): Promise<AdConsent> => {
    this.consentRequestCount++;
    return Promise.resolve(this.consent);
  };

  hasPrivacyOptions = (): Promise<boolean> => Promise.resolve(true);

  showPrivacyOptions = (): Promise<void> => {
    this.privacyOptionsCount++;
    return Promise.resolve();
  };
}
