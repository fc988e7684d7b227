import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '../../ui/RoundButton';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

interface FloatingHeaderProps {
  title: string;
  /** Adds a background and the title, for when text scrolls under the header. */
  isOpaque: boolean;
  /** A `RoundButton` at the end of the header. */
  children?: ReactNode;
}

/** A header on top of a screen that begins with a full-width image. */
export function FloatingHeader({ title, isOpaque, children }: FloatingHeaderProps): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <HStack
      justify="space-between"
      style={[styles.header, { paddingTop: top + SPACING.sm }, isOpaque && { backgroundColor: colors.background }]}
    >
      <RoundButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      {isOpaque && (
        <Text variant="bodyBold" align="center" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.action}>{children}</View>
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TARGET_SIZE },
});
