import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { Icon, IconCircle } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import type { Tone } from './theme';
import { Touchable } from './Touchable';

interface ListItemProps {
  title: string;
  onPress: () => void;
  description?: string;
  /** Omitted under large text, which needs its width. */
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown instead of `icon`. */
  leading?: ReactNode;
  /** Defaults to a chevron. Pass `null` for an action that opens no screen. */
  trailing?: ReactNode;
}

export function ListItem({
  title,
  onPress,
  description,
  icon,
  tone,
  leading,
  trailing = <Icon icon={ChevronRight} color="textSecondary" size={20} />,
}: ListItemProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable label={title} accessibilityHint={description} onPress={() => onPress()}>
      <HStack>
        {leading ?? (icon && !isLargeText && <IconCircle icon={icon} tone={tone} />)}
        <VStack flex={1} gap="none">
          <Text variant="bodyBold" color={tone === 'error' ? 'error' : 'text'}>
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          )}
        </VStack>
        {trailing}
      </HStack>
    </Touchable>
  );
}
