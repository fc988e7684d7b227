import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { RADIUS } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
}

/** An icon on a solid circle, which stays legible on top of an image. */
export function RoundButton({ icon, label, onPress, isPrimary = false }: RoundButtonProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isPrimary ? colors.primary : colors.surface;
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.button, { backgroundColor }]}>
      <Icon icon={icon} color={isPrimary ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: RADIUS.pill } });
