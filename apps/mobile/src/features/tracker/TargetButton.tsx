import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { COUNTING_TARGET_SIZE, MIN_TARGET_SIZE, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';

interface TargetButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isOn?: boolean;
}

/** A button in a corner of the counting target. */
export function TargetButton({ icon, label, onPress, isOn = false }: TargetButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <View style={[styles.circle, { backgroundColor: colors.onPrimary, opacity: isOn ? 1 : 0.16 }]} />
      <Icon icon={icon} color={isOn ? 'primary' : 'onPrimary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: COUNTING_TARGET_SIZE, height: COUNTING_TARGET_SIZE, alignItems: 'center' },
  circle: { position: 'absolute', width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, borderRadius: RADIUS.pill },
});
