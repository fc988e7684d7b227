import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { type AccessibilityProps, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { LiveText } from '../../../ui/LiveText';
import { HStack, VStack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useColors } from '../../../ui/useColors';
import type { VideoController } from './VideoController';
import { formatVideoTime } from './videoTimes';

interface OptionButtonProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'accessibilityHint'> {
  icon: LucideIcon;
  label: string;
  isActive: boolean;
  onPress: () => void;
}

function OptionButton({ icon, label, isActive, onPress, ...accessibilityProps }: OptionButtonProps): ReactElement {
  const colors = useColors();
  const foreground = isActive ? 'onPrimary' : 'text';
  const stateStyle = { backgroundColor: isActive ? colors.primary : colors.surface, borderColor: colors.border };
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.option, stateStyle]} {...accessibilityProps}>
      <Icon icon={icon} color={foreground} size={20} />
      <Text
        variant="captionBold"
        color={foreground}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function formatMarker(name: string, seconds: number | null): string {
  return seconds === null ? `Set ${name}` : `${name} ${formatVideoTime(seconds)}`;
}

interface PlayerOptionsProps {
  controller: VideoController;
  isMirrored: boolean;
  onToggleMirror: () => void;
}

export function PlayerOptions({ controller, isMirrored, onToggleMirror }: PlayerOptionsProps): ReactElement {
  const startSeconds = useStore(controller.store, (state) => state.loopStartSeconds);
  const endSeconds = useStore(controller.store, (state) => state.loopEndSeconds);
  const playbackRate = useStore(controller.store, (state) => state.playbackRate);
  return (
    <VStack gap="xs">
      <HStack gap="sm" align="stretch">
        <OptionButton
          icon={ArrowRightFromLine}
          label={formatMarker('A', startSeconds)}
          accessibilityHint="Starts the loop here"
          isActive={startSeconds !== null}
          onPress={controller.setLoopStart}
        />
        <OptionButton
          icon={ArrowRightToLine}
          label={formatMarker('B', endSeconds)}
          accessibilityHint="Ends the loop here"
          isActive={endSeconds !== null}
          onPress={controller.setLoopEnd}
        />
        <OptionButton
          icon={ArrowLeftRight}
          label="Mirror"
          role="switch"
          aria-checked={isMirrored}
          isActive={isMirrored}
          onPress={onToggleMirror}
        />
        <OptionButton
          icon={Gauge}
          label={playbackRate === 1 ? 'Slower' : `${playbackRate}×`}
          accessibilityHint="Changes the speed"
          isActive={playbackRate !== 1}
          onPress={controller.cyclePlaybackRate}
        />
      </HStack>
      {startSeconds !== null && (
        <HStack gap="none" justify="space-between" wrap>
          <LiveText announcesOnMount variant="caption" color="textSecondary" style={styles.loopStatus}>
            {endSeconds === null ? 'Now set B where the loop should end.' : 'Looping from A to B.'}
          </LiveText>
          <Button label="Clear loop" variant="text" onPress={controller.clearLoop} />
        </HStack>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  loopStatus: { flexShrink: 1 },
});
