import { GUIDE_GROUPS } from '@crochet/pattern';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { Card } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';
import { Screen } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { GuideListItem } from './GuideListItem';
import { LESSON_IDS, LESSONS } from './lessons';

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <VStack gap="sm">
      <Heading>{title}</Heading>
      <Card>{children}</Card>
    </VStack>
  );
}

export function GuideScreen(): ReactElement {
  const navigation = useNavigation();
  const { termsStyle } = useSettings();
  return (
    <Screen>
      <Text color="textSecondary">Every stitch, step by step, in {termsStyle} terms.</Text>
      {GUIDE_GROUPS.map(({ title, ids }) => (
        <Group key={title} title={title}>
          {ids.map((id) => (
            <GuideListItem key={id} id={id} />
          ))}
        </Group>
      ))}
      <Group title="Short lessons">
        {LESSON_IDS.map((id) => {
          const { title, summary, icon } = LESSONS[id];
          return (
            <ListItem
              key={id}
              title={title}
              description={summary}
              icon={icon}
              onPress={() => navigation.navigate('Lesson', { id })}
            />
          );
        })}
      </Group>
    </Screen>
  );
}
