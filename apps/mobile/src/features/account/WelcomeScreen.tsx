import { type ReactElement, useSyncExternalStore } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useStoredValue } from '../../hooks/useStoredValue';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { AccountDeletedNotice } from './AccountDeletedNotice';
import { SignInMethods } from './SignInMethods';
import { HAS_SKIPPED_SIGN_IN } from './signInValues';
import { WelcomeArtwork } from './WelcomeArtwork';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Sign-in at the first launch. The introduction is hidden while the keyboard is open, so that the form fits. */
export function WelcomeScreen(): ReactElement {
  const [, setHasSkippedSignIn] = useStoredValue(HAS_SKIPPED_SIGN_IN);
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  return (
    <Screen>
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
      <VStack gap="none">
        <Button label="Continue without account" variant="text" onPress={() => setHasSkippedSignIn(true)} />
        <Text variant="caption" color="textSecondary" align="center">
          Everything then stays on this device.
        </Text>
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, paddingVertical: SPACING.lg },
  hidden: { display: 'none' },
});
