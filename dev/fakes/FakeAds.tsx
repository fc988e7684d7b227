import { type AdConsent, type Ads, BANNER_SIZE, type BannerProps } from '@crochet/mobile/src/services/Ads';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

export class FakeAds implements Ads {
  /** The user's answers to the consent form and the tracking prompt. */
  consent: AdConsent | Promise<AdConsent> = { canRequestAds: true, isTrackingAllowed: false };
  consentRequestCount = 0;
  privacyOptionsCount = 0;

  gatherConsent = (): Promise<AdConsent> => {
    this.consentRequestCount++;
    return Promise.resolve(this.consent);
  };

  hasPrivacyOptions = (): Promise<boolean> => Promise.resolve(true);

  showPrivacyOptions = (): Promise<void> => {
    this.privacyOptionsCount++;
    return Promise.resolve();
  };

  Banner = ({ isTrackingAllowed }: BannerProps): ReactElement => (
    <View style={styles.banner}>
      <Text style={styles.text}>{isTrackingAllowed ? 'Personalised test ad' : 'Test ad'}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...BANNER_SIZE, alignItems: 'center', justifyContent: 'center', backgroundColor: '#EAE1D6' },
  text: { color: '#2E2622' },
});
