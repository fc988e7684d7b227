import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, IconCircle } from './Icon';
import { MIN_TARGET_SIZE, type Tone } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Draws the icon on a filled circle. */
  tone?: Tone;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  size = MIN_TARGET_SIZE,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, { width: size, height: size }]}
    >
      {tone ? <IconCircle icon={icon} tone={tone} size={size} /> : <Icon icon={icon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
