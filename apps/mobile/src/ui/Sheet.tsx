import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { HStack } from './Stack';
import { Heading } from './Text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from './theme';
import { useColors } from './useColors';

interface SheetProps {
  title: string;
  /** Called by the close button, the scrim and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted.
 * iOS presents one modal at a time, so a flow of several steps changes the content of one sheet.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable aria-hidden focusable={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, { backgroundColor: colors.background }]} onAccessibilityEscape={onClose}>
          <HStack style={styles.header}>
            <Heading numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.title}>
              {title}
            </Heading>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </HStack>
          <FormScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.screen }]}>
            {children}
          </FormScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { paddingLeft: SPACING.screen, paddingRight: SPACING.sm, paddingTop: SPACING.md },
  title: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
});
