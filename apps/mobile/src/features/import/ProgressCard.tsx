import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/useColors';

export function ProgressCard({ message }: { message: string }): ReactElement {
  const colors = useColors();
  return (
    <Card accessible aria-busy aria-live="polite" align="center">
      <ActivityIndicator color={colors.primary} />
      <Text align="center">{message}</Text>
    </Card>
  );
}
