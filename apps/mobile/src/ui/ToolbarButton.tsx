import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { type ColorName, SPACING } from './theme';
import { Touchable } from './Touchable';

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  maxFontScale?: number;
}

/** An icon above its label. Several of them share the width of an `HStack`. */
export function ToolbarButton({
  icon,
  label,
  onPress,
  color = 'primary',
  maxFontScale = 1.5,
}: ToolbarButtonProps): ReactElement {
  // Large text shrinks rather than breaking inside a word.
  const wordCount = label.split(' ').length;
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} color={color} />
      <Text
        variant="captionBold"
        color={color}
        align="center"
        numberOfLines={wordCount}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
