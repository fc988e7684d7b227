import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStoredValue } from '../../hooks/useStoredValue';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { Caption, Heading, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { AccountDeletedNotice } from './AccountDeletedNotice';
import { SignInMethods } from './SignInMethods';
import { HAS_SKIPPED_SIGN_IN } from './signInValues';
import { WelcomeArtwork } from './WelcomeArtwork';

/** Sign-in at the first launch. Only the form shows while the keyboard is open, so that it fits. */
export function WelcomeScreen(): ReactElement {
  const [, setHasSkippedSignIn] = useStoredValue(HAS_SKIPPED_SIGN_IN);
  const isKeyboardVisible = useIsKeyboardVisible();
  // Under large text, a fixed footer would take a third of a small screen.
  const isLargeText = useIsLargeText();
  const skipAction = (
    <VStack gap="none">
      <Button label="Continue without account" variant="text" onPress={() => setHasSkippedSignIn(true)} />
      <Caption align="center">Everything then stays on this device.</Caption>
    </VStack>
  );
  return (
    <Screen footer={!isKeyboardVisible && !isLargeText && skipAction}>
      <AccountDeletedNotice />
      <VStack align="center" justify="center" style={isKeyboardVisible ? styles.hidden : styles.introduction}>
        <WelcomeArtwork />
        <Heading variant="title" align="center">
          Crochet Companion
        </Heading>
        <Text color="textSecondary" align="center">
          Never lose your place. Sign in to keep your work safe on all of your devices.
        </Text>
      </VStack>
      <SignInMethods />
      {isLargeText && skipAction}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, paddingVertical: SPACING.lg },
  hidden: { display: 'none' },
});
