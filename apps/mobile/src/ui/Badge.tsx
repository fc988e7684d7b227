import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { RADIUS, SPACING, type Tone, TONES } from './theme';
import { useColors } from './useColors';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <HStack gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="captionBold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
