import type { ReactElement } from 'react';

import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { Text, type TextProps } from './Text';

interface LiveTextProps extends TextProps {
  children: string;
  announcesOnMount?: boolean;
}

/** Text that screen readers announce when it changes. */
export function LiveText({ announcesOnMount, ...props }: LiveTextProps): ReactElement {
  useVoiceOverAnnouncement(props.children, { announcesOnMount });
  return <Text accessibilityLiveRegion="polite" {...props} />;
}
