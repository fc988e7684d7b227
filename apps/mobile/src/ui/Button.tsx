import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { Icon } from './Icon';
import { Text } from './Text';
import { type ColorName, RADIUS, SPACING, TONES } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: TONES.primary,
  destructive: TONES.error,
  text: { foreground: 'primary' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Omitted under large text, which needs its width. */
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, background && [styles.filled, { backgroundColor: colors[background] }], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && !isLargeText && <Icon icon={icon} color={foreground} size={20} />
      )}
      <Text variant="bodyBold" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  filled: { minHeight: 52, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderRadius: RADIUS.card },
  label: { flexShrink: 1 },
});
