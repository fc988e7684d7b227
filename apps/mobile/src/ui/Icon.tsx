import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, MIN_TARGET_SIZE, RADIUS, type Tone, TONES } from './theme';
import { useColors } from './useColors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.8} />
    </View>
  );
});

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = MIN_TARGET_SIZE }: IconCircleProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
