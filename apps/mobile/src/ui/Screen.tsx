import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useHeaderHeight } from '@react-navigation/elements';
import { type ReactElement, type ReactNode, type RefObject, useContext } from 'react';
import { KeyboardAvoidingView, type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './FormScrollView';
import { VStack } from './Stack';
import { MAX_CONTENT_WIDTH, SPACING } from './theme';

interface ScreenFrameProps {
  children: ReactNode;
  /** The main action, which stays above the keyboard and the home indicator. */
  footer?: ReactNode;
}

/** Keeps its content clear of the safe areas and the keyboard. For a screen that brings its own list. */
export function ScreenFrame({ children, footer }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const hasTabBar = useContext(TabBarLayoutContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: headerHeight > 0 ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.fill, safeAreaStyle]}>
      {/* Android draws edge to edge and does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.column}>
        {children}
        {footer ? (
          <VStack gap="sm" style={styles.footer}>
            {footer}
          </VStack>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A scrolling screen with the standard margins. */
export function Screen({
  children,
  footer,
  scrollRef,
}: ScreenFrameProps & { scrollRef?: RefObject<ScrollView | null> }): ReactElement {
  return (
    <ScreenFrame footer={footer}>
      <FormScrollView ref={scrollRef} keyboardDismissMode="interactive" contentContainerStyle={styles.content}>
        {children}
      </FormScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.screen, paddingTop: SPACING.md },
  footer: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md },
});
