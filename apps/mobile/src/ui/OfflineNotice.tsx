import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Notice } from './Notice';

/** Replaces an action that needs the network. `message` says what to do next. */
export function OfflineNotice({ message }: { message: string }): ReactElement {
  return <Notice icon={WifiOff} title="Needs a connection" message={message} />;
}
