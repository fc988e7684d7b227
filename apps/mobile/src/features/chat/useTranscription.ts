import { useState } from 'react';

import { isRetryableError } from '../../api/ConnectionError';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { type AiRequestState, useAiRequest } from '../ai/useAiRequest';
import { CHAT_DRAFT, editChatDraft } from './chatThread';

interface Transcription extends AiRequestState<string> {
  /** Sends the last recording again. Set after a failure that a retry can overcome. */
  retry?: () => void;
}

/** Appends the words of a recording to the chat draft. */
export function useTranscription(): Transcription {
  const { files } = useServices();
  const [, setDraft] = useStoredValue(CHAT_DRAFT);
  const [recordedPath, setRecordedPath] = useState<string>();
  const request = useAiRequest({
    tool: 'chat',
    isAuxiliary: true,
    execute: async (ai, audioPath: string) => {
      const transcript = await ai.transcribeAudio(audioPath);
      files.deleteFile(audioPath);
      setDraft((draft) => editChatDraft(draft, { text: `${draft.text} ${transcript}`.trim() }));
    },
  });

  function submit(audioPath: string): void {
    setRecordedPath(audioPath);
    request.submit(audioPath);
  }

  const canRetry = recordedPath !== undefined && isRetryableError(request.error);
  return { ...request, submit, retry: canRetry ? () => submit(recordedPath) : undefined };
}
