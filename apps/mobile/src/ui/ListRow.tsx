import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { IconCircle } from './Icon';
import { HStack, VStack } from './Stack';
import { Caption, Text } from './Text';
import { MIN_TARGET_SIZE, type Tone } from './theme';

export interface ListRowProps {
  title: string;
  description?: string;
  /** Omitted under large text, which needs its width. */
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown instead of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A title above its description. `ListItem` makes it a control. */
export function ListRow({
  title,
  description,
  icon,
  tone,
  leading,
  trailing,
  accessible,
}: ListRowProps & { accessible?: boolean }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <HStack accessible={accessible} style={styles.row}>
      {leading ?? (icon && !isLargeText && <IconCircle icon={icon} tone={tone} />)}
      <VStack flex={1} gap="none">
        <Text variant="bodyBold" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {description !== undefined && <Caption>{description}</Caption>}
      </VStack>
      {trailing}
    </HStack>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TARGET_SIZE } });
