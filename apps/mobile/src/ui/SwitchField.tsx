import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { ListRow } from './ListRow';
import { LIGHT_COLORS } from './theme';
import { useColors } from './useColors';

interface SwitchFieldProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
}

export function SwitchField({ label, value, onChange, description }: SwitchFieldProps): ReactElement {
  const colors = useColors();
  const control = (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      thumbColor={LIGHT_COLORS.surface}
      trackColor={{ false: colors.outline, true: colors.primary }}
    />
  );
  return <ListRow title={label} description={description} trailing={control} />;
}
