import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useStoredValue } from '../../hooks/useStoredValue';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { EmptyState } from '../../ui/EmptyState';
import { HeaderAction } from '../../ui/HeaderAction';
import { IconButton } from '../../ui/IconButton';
import { ProgressCard } from '../../ui/ProgressCard';
import { ScreenFrame } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { ChatComposer } from './ChatComposer';
import { CHAT_DRAFT } from './chatThread';
import { MessageBubble } from './MessageBubble';
import { useChat } from './useChat';

export function ChatScreen(): ReactElement {
  const { thread, request, clearThread } = useChat();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const isEmpty = thread.length === 0 && !request.isPending;

  return (
    <ScreenFrame footer={<ChatComposer request={request} />}>
      {thread.length > 0 && (
        <HeaderAction>
          <IconButton icon={Trash} label="Clear the chat" onPress={() => setIsConfirmingClear(true)} />
        </HeaderAction>
      )}
      {/* An inverted list draws its header at the bottom and its footer at the top. */}
      <FlatList
        inverted
        data={[...thread].reverse()}
        keyExtractor={({ createdAt, role }) => `${createdAt} ${role}`}
        renderItem={({ item }) => <MessageBubble {...item} />}
        ListHeaderComponent={request.isPending ? PendingExchange : null}
        ListFooterComponent={isEmpty ? Introduction : null}
        ListFooterComponentStyle={styles.introduction}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {isConfirmingClear && (
        <ConfirmationSheet
          title="Clear the chat?"
          message="Every message is removed, on all your devices."
          confirmLabel="Clear all messages"
          cancelLabel="Keep messages"
          onConfirm={clearThread}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </ScreenFrame>
  );
}

function Introduction(): ReactElement {
  return (
    <EmptyState
      icon={MessageCircle}
      title="Ask about crochet"
      message="Why is my circle curling? What stitch is this? Add a photo if it helps. An AI answers, and it can be wrong."
    />
  );
}

function PendingExchange(): ReactElement {
  const [draft] = useStoredValue(CHAT_DRAFT);
  return (
    <VStack>
      <MessageBubble role="user" {...draft} />
      <ProgressCard message="Thinking…" />
    </VStack>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  introduction: { flexGrow: 1 },
});
