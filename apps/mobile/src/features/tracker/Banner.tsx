import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, type Tone, TONES } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { MAX_FONT_SCALE, useTrackerLayout } from './useTrackerLayout';

interface BannerProps {
  icon: LucideIcon;
  tone: Tone;
  text: string;
  actionLabel?: string;
  accessibilityHint?: string;
  onPress: () => void;
}

/** A short message about the current row, which opens its details. */
export function Banner({ icon, tone, text, actionLabel, accessibilityHint, onPress }: BannerProps): ReactElement {
  const colors = useColors();
  const { isCompact } = useTrackerLayout();
  const { foreground, background } = TONES[tone];
  return (
    <Touchable
      label={actionLabel === undefined ? text : `${text}. ${actionLabel}`}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} size={18} />
      <Text
        variant={actionLabel === undefined && !isCompact ? 'body' : 'caption'}
        numberOfLines={2}
        maxFontSizeMultiplier={isCompact ? 1 : MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
      {actionLabel !== undefined && (
        <Text variant="captionBold" color={foreground} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {actionLabel}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
