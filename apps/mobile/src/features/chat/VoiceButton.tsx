import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import type { VoiceRecording } from './useVoiceRecording';

/** The touch can move this many points outside the button without ending the recording. */
const PRESS_RETENTION_OFFSET = 120;
/** The label shares one line with three other buttons. */
const MAX_LABEL_FONT_SCALE = 1.1;

export function VoiceButton({ recording, disabled }: { recording: VoiceRecording; disabled: boolean }): ReactElement {
  const colors = useColors();
  const { isRecording, startRecording, stopRecording } = recording;
  const foreground = isRecording ? 'onPrimary' : 'primary';
  return (
    <Touchable
      label="Hold to talk"
      accessibilityHint="Double-tap and hold while you speak"
      disabled={disabled}
      onPressIn={startRecording}
      onPressOut={stopRecording}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      style={[styles.button, { backgroundColor: isRecording ? colors.primary : colors.primaryContainer }]}
    >
      <HStack gap="xs" justify="center">
        <Icon icon={Mic} color={foreground} size={18} />
        <Text
          variant="captionBold"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.label}
        >
          {isRecording ? 'Listening…' : 'Hold to talk'}
        </Text>
      </HStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  /** The colors show the pressed state, so the label keeps its contrast while the button is held. */
  button: { opacity: 1, borderRadius: RADIUS.pill, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
