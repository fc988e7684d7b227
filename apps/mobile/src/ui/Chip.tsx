import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({ label, onPress, isSelected = false, role = 'button' }: ChipProps): ReactElement {
  const colors = useColors();
  const stateStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  const state = role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <Touchable label={label} role={role} onPress={() => onPress()} style={[styles.chip, stateStyle]} {...state}>
      {isSelected && <Icon icon={Check} color="primary" size={16} />}
      <Text variant={isSelected ? 'bodyBold' : 'body'} color={isSelected ? 'primary' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
