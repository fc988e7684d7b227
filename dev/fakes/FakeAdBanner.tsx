import { BANNER_SIZE, type BannerProps } from '@crochet/mobile/src/services/Ads';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

export function FakeAdBanner({ isTrackingAllowed }: BannerProps): ReactElement {
  return (
    <View style={styles.banner}>
      <Text style={styles.text}>{isTrackingAllowed ? 'Personalised test ad' : 'Test ad'}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...BANNER_SIZE, alignItems: 'center', justifyContent: 'center', backgroundColor: '#EAE1D6' },
  text: { color: '#2E2622' },
});
