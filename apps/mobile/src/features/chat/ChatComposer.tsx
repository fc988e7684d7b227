import { MAX_CHAT_TEXT_LENGTH } from '@crochet/contracts';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { isRetryableError } from '../../api/ConnectionError';
import { formatInteger } from '../../formatting/formatText';
import { useAddPhoto } from '../../hooks/usePhotos';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { PhotoSource } from '../../services/PhotoPicker';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { HStack, VStack } from '../../ui/Stack';
import { StoredPhoto } from '../../ui/StoredPhoto';
import { TextField } from '../../ui/TextField';
import { MIN_TARGET_SIZE, RADIUS } from '../../ui/theme';
import { AiErrorNotice } from '../ai/AiErrorNotice';
import { type AiRequestState, useAiRequest } from '../ai/useAiRequest';
import { useRemainingUses } from '../ai/useRemainingUses';
import { CHAT_DRAFT, type ChatDraft } from './chatThread';
import { VoiceButton } from './VoiceButton';

export function ChatComposer({ request }: { request: AiRequestState<ChatDraft> }): ReactElement {
  const { files } = useServices();
  const { features } = useRemoteConfig();
  const remainingUses = useRemainingUses('chat');
  const addPhoto = useAddPhoto();
  const [storedDraft, setDraft] = useStoredValue(CHAT_DRAFT);
  const [recordedPath, setRecordedPath] = useState<string>();
  const draft = request.isPending ? CHAT_DRAFT.defaultValue : storedDraft;
  const transcription = useAiRequest({
    tool: 'chat',
    isAuxiliary: true,
    execute: async (ai, audioPath: string) => {
      const transcript = await ai.transcribeAudio(audioPath);
      files.deleteFile(audioPath);
      setDraft((current) => ({ ...current, text: `${current.text} ${transcript}`.trim() }));
    },
  });
  const isBusy = request.isPending || transcription.isPending;
  const isTooLong = draft.text.trim().length > MAX_CHAT_TEXT_LENGTH;

  function editDraft(changes: Partial<ChatDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
    request.reset();
    transcription.reset();
  }

  async function attachPhoto(source: PhotoSource): Promise<void> {
    const photo = await addPhoto(source);
    if (photo) {
      editDraft({ imageKey: photo.storageKey });
    }
  }

  function transcribeRecording(audioPath: string): void {
    setRecordedPath(audioPath);
    transcription.submit(audioPath);
  }

  function sendDraft(): void {
    transcription.reset();
    request.submit(draft);
  }

  return (
    <>
      <AiErrorNotice error={transcription.error ?? request.error} />
      {recordedPath !== undefined && isRetryableError(transcription.error) && (
        <Button label="Try the recording again" variant="text" onPress={() => transcribeRecording(recordedPath)} />
      )}
      <Attachments draft={draft} onChange={editDraft} />
      <TextField
        label="Your question"
        multiline
        readOnly={request.isPending}
        value={draft.text}
        onChangeText={(text) => editDraft({ text })}
        hint={remainingUses}
        error={
          isTooLong
            ? `Use up to ${formatInteger(MAX_CHAT_TEXT_LENGTH)} characters. For a whole pattern, use Check.`
            : undefined
        }
        style={styles.input}
      />
      <HStack gap="sm">
        <IconButton icon={Camera} label="Take a photo" disabled={isBusy} onPress={() => void attachPhoto('camera')} />
        <IconButton
          icon={ImagePlus}
          label="Attach a photo"
          disabled={isBusy}
          onPress={() => void attachPhoto('library')}
        />
        <VStack flex={1}>
          {features.aiTranscription && (
            <VoiceButton isTranscribing={transcription.isPending} disabled={isBusy} onRecorded={transcribeRecording} />
          )}
        </VStack>
        <IconButton
          icon={ArrowUp}
          label="Send"
          tone="primary"
          disabled={isBusy || isTooLong || draft.text.trim() === ''}
          onPress={sendDraft}
        />
      </HStack>
    </>
  );
}

function Attachments({
  draft,
  onChange,
}: {
  draft: ChatDraft;
  onChange: (changes: Partial<ChatDraft>) => void;
}): ReactElement | null {
  const { imageKey, rowContext } = draft;
  if (imageKey === undefined && !rowContext) {
    return null;
  }
  return (
    <HStack gap="none">
      {imageKey !== undefined && (
        <>
          <StoredPhoto storageKey={imageKey} label="Attached photo" style={styles.thumbnail} />
          <IconButton icon={X} label="Remove the photo" onPress={() => onChange({ imageKey: undefined })} />
        </>
      )}
      {rowContext && (
        <>
          <VStack style={styles.rowLabel}>
            <Badge tone="primary" label={rowContext.label} />
          </VStack>
          <IconButton icon={X} label="Remove the row" onPress={() => onChange({ rowContext: undefined })} />
        </>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, maxHeight: 112 },
  thumbnail: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, borderRadius: RADIUS.control },
  rowLabel: { flexShrink: 1 },
});
