import { hasProAccess } from '@crochet/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEntitlement } from '../../hooks/useEntitlement';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useServices } from '../../hooks/useServices';
import { type Ads, BANNER_SIZE } from '../../services/Ads';
import { Caption } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { useAdConsent } from './useAdConsent';

/** The free tier's banner. Render it below the list of a Library page, and nowhere else. */
export function AdSlot(): ReactElement | null {
  const { ads } = useServices();
  const { tier } = useEntitlement();
  return ads && !hasProAccess(tier) ? <BannerFrame ads={ads} /> : null;
}

/** Has the same height before, with and without an ad, so that the list above it never moves. */
function BannerFrame({ ads }: { ads: Ads }): ReactElement {
  const colors = useColors();
  const consent = useAdConsent(ads);
  // Above the keyboard, the banner would take the room of the search results.
  const display = useIsKeyboardVisible() ? 'none' : 'flex';
  return (
    <View testID="ad-slot" style={[styles.frame, { display, borderColor: colors.border }]}>
      <Caption aria-hidden numberOfLines={1} style={styles.placeholder}>
        Advertisement
      </Caption>
      <View style={BANNER_SIZE}>
        {consent?.canRequestAds && <ads.Banner isTrackingAllowed={consent.isTrackingAllowed} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: BANNER_SIZE.height + 2 * SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopWidth: 1,
  },
  placeholder: { position: 'absolute' },
});
