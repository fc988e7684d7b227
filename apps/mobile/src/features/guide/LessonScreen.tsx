import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { GuideListItem } from './GuideListItem';
import { type LessonId, LESSONS } from './lessons';

export function LessonScreen({ route }: StaticScreenProps<{ id: LessonId }>): ReactElement {
  const { title, sections, nextEntryIds } = LESSONS[route.params.id];
  return (
    <Screen>
      <Heading variant="title">{title}</Heading>
      {sections.map(([heading, text]) => (
        <VStack key={heading} gap="xs">
          <Heading variant="bodyBold">{heading}</Heading>
          <Text>{text}</Text>
        </VStack>
      ))}
      <Heading>Try next</Heading>
      <Card>
        {nextEntryIds.map((id) => (
          <GuideListItem key={id} id={id} />
        ))}
      </Card>
    </Screen>
  );
}
