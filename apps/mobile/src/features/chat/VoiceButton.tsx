import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { useVoiceRecording } from './useVoiceRecording';

/** The touch can move this many points outside the button without ending the recording. */
const PRESS_RETENTION_OFFSET = 120;

interface VoiceButtonProps {
  isTranscribing: boolean;
  disabled: boolean;
  onRecorded: (audioPath: string) => void;
}

/** Renders nothing when the microphone is denied. */
export function VoiceButton({ isTranscribing, disabled, onRecorded }: VoiceButtonProps): ReactElement | null {
  const colors = useColors();
  const { isAllowed, isRecording, startRecording, stopRecording } = useVoiceRecording(onRecorded);
  if (!isAllowed) {
    return null;
  }
  const foreground = isRecording ? 'onPrimary' : 'primary';
  const idleLabel = isTranscribing ? 'One moment…' : 'Hold to talk';
  return (
    <Touchable
      label="Hold to talk"
      disabled={disabled}
      onPressIn={startRecording}
      onPressOut={stopRecording}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      style={[styles.button, { backgroundColor: isRecording ? colors.primary : colors.primaryContainer }]}
    >
      <HStack gap="xs" justify="center">
        <Icon icon={Mic} color={foreground} size={18} />
        <Text variant="captionBold" color={foreground} numberOfLines={1} style={styles.label}>
          {isRecording ? 'Listening…' : idleLabel}
        </Text>
      </HStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
