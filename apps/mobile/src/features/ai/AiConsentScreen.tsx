import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import { useOpenLegalPage } from '../../hooks/useOpenUrl';
import { useStoredValue } from '../../hooks/useStoredValue';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconCircle } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { HAS_AI_CONSENT } from './aiConsent';

const DISCLOSURES = [
  {
    icon: Send,
    title: 'What is sent',
    text: 'The words, rows, photos and recordings that you give an AI tool go through our server to an outside AI provider, such as OpenAI, Anthropic or Google. With Pro, rows that Explain and Check cannot read are sent automatically.',
  },
  { icon: Lock, title: 'What is not', text: 'Your e-mail address, your notes and the rest of your projects.' },
  {
    icon: CircleCheck,
    title: 'AI can be wrong',
    text: 'The app counts every row of an AI pattern before you see it, but nobody has crocheted it yet.',
  },
];

export function AiConsentScreen(): ReactElement {
  const navigation = useNavigation();
  const openLegalPage = useOpenLegalPage();
  const [, setHasConsent] = useStoredValue(HAS_AI_CONSENT);

  function saveAnswer(hasConsent: boolean): void {
    // The second tap of a double tap must not also close the screen below.
    if (navigation.isFocused()) {
      setHasConsent(hasConsent);
      navigation.goBack();
    }
  }

  const footer = (
    <>
      <Button label="Allow and continue" onPress={() => saveAnswer(true)} />
      <Button label="Not now" variant="text" onPress={() => saveAnswer(false)} />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScreenTitle title="Share this with an AI?" subtitle="We ask once. You can turn it off in AI Studio." />
      <Card gap="lg">
        {DISCLOSURES.map(({ icon, title, text }) => (
          <HStack key={title} accessible align="flex-start">
            <IconCircle icon={icon} />
            <VStack flex={1} gap="xs">
              <Text variant="bodyBold">{title}</Text>
              <Text color="textSecondary">{text}</Text>
            </VStack>
          </HStack>
        ))}
      </Card>
      <Button label="Read the privacy policy" variant="text" onPress={() => openLegalPage('privacy')} />
    </Screen>
  );
}
