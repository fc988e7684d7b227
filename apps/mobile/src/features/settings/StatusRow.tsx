import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconCircle } from '../../ui/Icon';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';

interface StatusRowProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  description: string;
}

/** A row that looks like a ListItem and is not a control. */
export function StatusRow({ icon, tone, title, description }: StatusRowProps): ReactElement {
  return (
    <HStack accessible>
      <IconCircle icon={icon} tone={tone} />
      <VStack flex={1} gap="none">
        <Text variant="bodyBold">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </VStack>
    </HStack>
  );
}
