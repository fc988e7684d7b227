import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Notice, type NoticeProps } from './Notice';

/** Replaces an action that needs the network. `message` says what to do next. */
export function OfflineNotice(props: NoticeProps): ReactElement {
  return <Notice {...props} icon={WifiOff} title="Needs a connection" />;
}
