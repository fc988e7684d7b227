import { getGuideEntry, type GuideId, type StitchDefinition, termsStyleSchema } from '@crochet/pattern';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { HStack, VStack } from '../../ui/Stack';
import { Caption, Heading, Text } from '../../ui/Text';
import { WrappingColumn } from '../../ui/WrappingColumn';
import { ExplanationSummary, TipsCard } from '../explain/ExplanationDetails';
import { EntryVideo } from './EntryVideo';

function StitchNames({ terms }: Pick<StitchDefinition, 'terms'>): ReactElement {
  return (
    <Card>
      <HStack align="flex-start" wrap>
        {termsStyleSchema.options.map((style) => (
          <WrappingColumn key={style} accessible minWidth={110}>
            <Caption>{style} name</Caption>
            <Text variant="bodyBold">
              {terms[style].name} ({terms[style].abbreviation})
            </Text>
          </WrappingColumn>
        ))}
      </HStack>
    </Card>
  );
}

export function GuideEntryScreen({ route }: StaticScreenProps<{ id: GuideId }>): ReactElement {
  const navigation = useNavigation();
  const entry = getGuideEntry(route.params.id, useSettings().termsStyle);
  const scrollRef = useRef<ScrollView>(null);
  useLayoutEffect(() => navigation.setOptions({ title: entry.title }), [navigation, entry.title]);
  return (
    <Screen scrollRef={scrollRef}>
      <EntryVideo key={entry.id} entry={entry} onStepPress={() => scrollRef.current?.scrollTo({ y: 0 })} />
      <VStack gap="sm">
        <Heading variant="bodyBold">What it is</Heading>
        <ExplanationSummary explanation={entry} />
      </VStack>
      {entry.terms && <StitchNames terms={entry.terms} />}
      <TipsCard tips={entry.tips} />
      <TipsCard title="Common mistakes" tone="warning" icon={TriangleAlert} tips={entry.mistakes} />
    </Screen>
  );
}
