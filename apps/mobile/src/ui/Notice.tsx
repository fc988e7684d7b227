import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { Card } from './Card';
import { Icon } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { type Tone, TONES } from './theme';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

export interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

/** An inline message that says what happened and what to do next. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  children,
}: NoticeProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { foreground } = TONES[tone];
  useVoiceOverAnnouncement(tone === 'error' ? message : '', { announcesOnMount: true });
  return (
    <Card tone={tone}>
      <HStack accessible role={tone === 'error' ? 'alert' : undefined} aria-live="polite" align="flex-start">
        {!isLargeText && <Icon icon={icon} color={foreground} />}
        <VStack flex={1} gap="xs">
          {title !== undefined && (
            <Text variant="bodyBold" color={foreground}>
              {title}
            </Text>
          )}
          <Text>{message}</Text>
        </VStack>
      </HStack>
      {children}
    </Card>
  );
}
