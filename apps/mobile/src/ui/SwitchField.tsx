import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { LIGHT_COLORS, MIN_TARGET_SIZE } from './theme';
import { useColors } from './useColors';

interface SwitchFieldProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
}

export function SwitchField({ label, value, onChange, description }: SwitchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <HStack style={styles.field}>
      <VStack flex={1} gap="none">
        <Text variant="bodyBold">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </VStack>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        thumbColor={LIGHT_COLORS.surface}
        trackColor={{ false: colors.outline, true: colors.primary }}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({ field: { minHeight: MIN_TARGET_SIZE } });
