import { requestTrackingPermissionsAsync } from 'expo-tracking-transparency';
import { Platform } from 'react-native';
import {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  BannerAd,
  BannerAdSize,
  MobileAds,
} from 'react-native-google-mobile-ads';

import type { AdConsent, Ads } from '../services/Ads';

/** Returns `null` when this build has no ad unit for the platform. */
export function createAdMobAds(): Ads | null {
  const unitId = Platform.select({
    ios: process.env.EXPO_PUBLIC_ADMOB_IOS_BANNER_ID,
    android: process.env.EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID,
  });
  if (!unitId) {
    return null;
  }
  return {
    gatherConsent,
    hasPrivacyOptions: async () => {
      const info = await AdsConsent.requestInfoUpdate().catch(() => AdsConsent.getConsentInfo());
      return info.privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
    },
    showPrivacyOptions: async () => {
      await AdsConsent.showPrivacyOptionsForm();
    },
    Banner: ({ isTrackingAllowed }) => (
      <BannerAd
        unitId={unitId}
        size={BannerAdSize.BANNER}
        requestOptions={{ requestNonPersonalizedAdsOnly: !isTrackingAllowed }}
      />
    ),
  };
}

async function gatherConsent(): Promise<AdConsent> {
  // When the update fails, the answer from an earlier launch applies.
  const { canRequestAds } = await AdsConsent.gatherConsent().catch(() => AdsConsent.getConsentInfo());
  if (!canRequestAds) {
    return { canRequestAds, isTrackingAllowed: false };
  }
  // Android has no tracking prompt and reports `granted`; its own setting blanks the identifier.
  const isTrackingAllowed = (await hasDeviceAccessConsent()) && (await requestTrackingPermissionsAsync()).granted;
  await MobileAds().initialize();
  return { canRequestAds, isTrackingAllowed };
}

/** Under the GDPR, purpose 1 of the consent form covers reading an identifier from the device. */
async function hasDeviceAccessConsent(): Promise<boolean> {
  return !(await AdsConsent.getGdprApplies()) || (await AdsConsent.getPurposeConsents()).startsWith('1');
}
