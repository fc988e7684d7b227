import { type ChatMessage, deriveRecordId } from '@crochet/contracts';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';

import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { type AiRequestState, useAiRequest } from '../ai/useAiRequest';
import { CHAT_DRAFT, type ChatDraft, createChatInput, createExchange, getQuestion, sortMessages } from './chatThread';

interface Chat {
  /** Oldest first. */
  thread: ChatMessage[];
  request: AiRequestState<ChatDraft>;
  clearThread: () => void;
}

export function useChat(): Chat {
  const { clock, files } = useServices();
  const { accountValueStore, photoStore, recordStore } = useStores();
  const records = useRecords('chatMessage');
  const thread = useMemo(() => sortMessages(records.map(({ data }) => data)), [records]);

  function readImageBase64(imageKey: string): string | undefined {
    const path = photoStore.getPath(imageKey);
    return path && z.util.uint8ArrayToBase64(files.readBytes(path, 0, files.getByteCount(path)));
  }

  const request = useAiRequest({
    tool: 'chat',
    execute: async (ai, draft: ChatDraft) => {
      accountValueStore.setValue(CHAT_DRAFT, { ...draft, requestId: ai.requestId });
      const question = { ...draft, text: getQuestion(draft) };
      const answer = await ai.answerChat(createChatInput(thread, question, readImageBase64));
      for (const message of createExchange(thread, question, answer, clock.getTime())) {
        recordStore.saveRecord('chatMessage', deriveRecordId('chatMessage', ai.requestId, message.role), message);
      }
      AccessibilityInfo.announceForAccessibility(answer);
      // The user may have reopened the screen and typed another question meanwhile.
      if (accountValueStore.getValue(CHAT_DRAFT).requestId === ai.requestId) {
        accountValueStore.setValue(CHAT_DRAFT, CHAT_DRAFT.defaultValue);
      }
    },
  });
  return {
    thread,
    request,
    clearThread: () =>
      recordStore.deleteRecords(
        'chatMessage',
        records.map(({ id }) => id),
      ),
  };
}
