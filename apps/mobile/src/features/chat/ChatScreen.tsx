import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { useStoredValue } from '../../hooks/useStoredValue';
import { AlternateDraftNotice } from '../../ui/AlternateDraftNotice';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { EmptyState } from '../../ui/EmptyState';
import { HeaderAction } from '../../ui/HeaderAction';
import { IconButton } from '../../ui/IconButton';
import { ProgressCard } from '../../ui/ProgressCard';
import { ScreenFrame } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { AiErrorNotice } from '../ai/AiErrorNotice';
import { ChatComposer } from './ChatComposer';
import { CHAT_DRAFT, getQuestion } from './chatThread';
import { MessageBubble } from './MessageBubble';
import { MessageList } from './MessageList';
import { useChat } from './useChat';
import { useTranscription } from './useTranscription';

export function ChatScreen(): ReactElement {
  const { thread, request, clearThread } = useChat();
  const transcription = useTranscription();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const isEmpty = thread.length === 0 && !request.isPending;
  const status = request.isPending ? (
    <PendingExchange />
  ) : (
    <VStack gap="sm">
      <AlternateDraftNotice draftKey={CHAT_DRAFT} />
      <AiErrorNotice error={transcription.error ?? request.error} />
      {transcription.retry && <Button label="Try the recording again" variant="text" onPress={transcription.retry} />}
    </VStack>
  );

  return (
    <ScreenFrame footer={<ChatComposer request={request} transcription={transcription} />}>
      {thread.length > 0 && (
        <HeaderAction>
          <IconButton icon={Trash} label="Clear the chat" onPress={() => setIsConfirmingClear(true)} />
        </HeaderAction>
      )}
      <MessageList messages={thread} introduction={isEmpty ? <Introduction /> : null} status={status} />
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
      <MessageBubble role="user" {...draft} text={getQuestion(draft)} />
      <ProgressCard message="Thinking…" />
    </VStack>
  );
}
