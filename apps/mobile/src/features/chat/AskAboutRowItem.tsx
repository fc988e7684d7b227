import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { useStoredValue } from '../../hooks/useStoredValue';
import { ListItem } from '../../ui/ListItem';
import type { Cursor } from '../tracker/position/cursor';
import { getRowNoun } from '../tracker/position/positionLabels';
import { CHAT_DRAFT } from './chatThread';
import { createRowContext } from './createRowContext';

/** An item of the tracker's menu that opens the chat with the current row attached. */
export function AskAboutRowItem({ cursor, onClose }: { cursor: Cursor; onClose: () => void }): ReactElement | null {
  const navigation = useNavigation();
  const { features } = useRemoteConfig();
  const [draft, setDraft] = useStoredValue(CHAT_DRAFT);
  const rowContext = createRowContext(cursor);

  function openChat(): void {
    onClose();
    setDraft({ ...draft, rowContext });
    navigation.navigate('Chat');
  }

  return rowContext && features.aiText ? (
    <ListItem title={`Ask about this ${getRowNoun(cursor)}`} icon={MessageCircle} onPress={openChat} />
  ) : null;
}
