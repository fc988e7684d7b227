import { MAX_CHAT_TEXT_LENGTH } from '@crochet/contracts';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { formatInteger } from '../../formatting/formatText';
import { useAddPhotos } from '../../hooks/usePhotos';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { PhotoSource } from '../../services/PhotoPicker';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { HStack, VStack } from '../../ui/Stack';
import { StoredPhoto } from '../../ui/StoredPhoto';
import { TextField } from '../../ui/TextField';
import { MIN_TARGET_SIZE, RADIUS } from '../../ui/theme';
import type { AiRequestState } from '../ai/useAiRequest';
import { useToolStatus } from '../ai/useToolStatus';
import { CHAT_DRAFT, type ChatDraft, editChatDraft, getQuestion } from './chatThread';
import { useVoiceRecording } from './useVoiceRecording';
import { VoiceButton } from './VoiceButton';

interface ChatComposerProps {
  request: AiRequestState<ChatDraft>;
  transcription: AiRequestState<string>;
}

/** The thumb covers the voice button, so the state of a recording is shown under the field. */
function describeVoiceState(isRecording: boolean, isTranscribing: boolean): string | undefined {
  if (isRecording) {
    return 'Speak now, and let go when you have finished.';
  }
  return isTranscribing ? 'Writing down your words…' : undefined;
}

export function ChatComposer({ request, transcription }: ChatComposerProps): ReactElement {
  const { features } = useRemoteConfig();
  const status = useToolStatus('chat');
  const recording = useVoiceRecording(transcription.submit);
  const [storedDraft, setDraft] = useStoredValue(CHAT_DRAFT);
  const { requestId, ...draft } = request.isPending ? CHAT_DRAFT.defaultValue : storedDraft;
  const question = getQuestion(draft);
  const isBusy = request.isPending || transcription.isPending;
  const isTooLong = question.length > MAX_CHAT_TEXT_LENGTH;

  function editDraft(changes: Partial<ChatDraft>): void {
    setDraft((current) => editChatDraft(current, changes));
    request.reset();
    transcription.reset();
  }

  function sendDraft(): void {
    transcription.reset();
    Keyboard.dismiss();
    request.submit(draft, requestId);
  }

  return (
    <>
      {draft.rowContext && (
        <HStack gap="none">
          <VStack style={styles.rowLabel}>
            <Badge tone="primary" label={draft.rowContext.label} />
          </VStack>
          <IconButton icon={X} label="Remove the row" onPress={() => editDraft({ rowContext: undefined })} />
        </HStack>
      )}
      <TextField
        label="Your question"
        multiline
        readOnly={request.isPending}
        value={draft.text}
        onChangeText={(text) => editDraft({ text })}
        placeholder={question}
        hint={describeVoiceState(recording.isRecording, transcription.isPending) ?? status.label}
        error={
          isTooLong
            ? `Use up to ${formatInteger(MAX_CHAT_TEXT_LENGTH)} characters. For a whole pattern, use Check.`
            : undefined
        }
        style={styles.input}
      />
      <HStack gap="sm">
        <PhotoControls imageKey={draft.imageKey} disabled={isBusy} onChange={(imageKey) => editDraft({ imageKey })} />
        <VStack flex={1}>
          {features.aiTranscription && recording.isAllowed && <VoiceButton recording={recording} disabled={isBusy} />}
        </VStack>
        <IconButton
          icon={ArrowUp}
          label="Send"
          tone="primary"
          disabled={isBusy || isTooLong || question === ''}
          onPress={sendDraft}
        />
      </HStack>
    </>
  );
}

interface PhotoControlsProps {
  imageKey: string | undefined;
  disabled: boolean;
  onChange: (imageKey: string | undefined) => void;
}

/** An attached photo replaces the two buttons, so that the composer still fits above a small phone's keyboard. */
function PhotoControls({ imageKey, disabled, onChange }: PhotoControlsProps): ReactElement {
  const addPhotos = useAddPhotos(1);

  async function attachPhoto(source: PhotoSource): Promise<void> {
    const [photo] = await addPhotos(source);
    if (photo) {
      onChange(photo.storageKey);
    }
  }

  return imageKey === undefined ? (
    <>
      <IconButton icon={Camera} label="Take a photo" disabled={disabled} onPress={() => void attachPhoto('camera')} />
      <IconButton
        icon={ImagePlus}
        label="Attach a photo"
        disabled={disabled}
        onPress={() => void attachPhoto('library')}
      />
    </>
  ) : (
    <>
      <StoredPhoto storageKey={imageKey} label="Attached photo" style={styles.thumbnail} />
      <IconButton icon={X} label="Remove the photo" onPress={() => onChange(undefined)} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, maxHeight: 112 },
  thumbnail: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, borderRadius: RADIUS.control },
  rowLabel: { flexShrink: 1 },
});
