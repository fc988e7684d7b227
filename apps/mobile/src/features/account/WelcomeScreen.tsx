import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import appIcon from '../../../assets/icon.png';
import { useStoredValue } from '../../hooks/useStoredValue';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { AccountDeletedNotice } from './AccountDeletedNotice';
import { SignInMethods } from './SignInMethods';
import { HAS_SKIPPED_SIGN_IN } from './signInValues';

/** Sign-in at the first launch. */
export function WelcomeScreen(): ReactElement {
  const [, setHasSkippedSignIn] = useStoredValue(HAS_SKIPPED_SIGN_IN);
  return (
    <Screen>
      <AccountDeletedNotice />
      <VStack align="center" justify="center" style={styles.introduction}>
        <Image source={appIcon} aria-hidden style={styles.icon} />
        <Heading variant="title" align="center">
          Never lose your place
        </Heading>
        <Text color="textSecondary" align="center">
          Sign in to keep your projects, notes and photos safe, and pick up on any device.
        </Text>
      </VStack>
      <SignInMethods />
      <VStack gap="none">
        <Button label="Continue without account" variant="text" onPress={() => setHasSkippedSignIn(true)} />
        <Text variant="caption" color="textSecondary" align="center">
          Everything stays on this device. You can sign in later.
        </Text>
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, paddingVertical: SPACING.lg },
  icon: { width: 104, height: 104, marginBottom: SPACING.sm, borderRadius: RADIUS.sheet },
});
