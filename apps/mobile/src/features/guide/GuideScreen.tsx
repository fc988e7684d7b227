import { GUIDE_GROUPS } from '@crochet/pattern';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { ListItem } from '../../ui/ListItem';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TitledCard } from '../../ui/TitledCard';
import { GuideListItem } from './GuideListItem';
import { LESSON_IDS, LESSONS } from './lessons';

export function GuideScreen(): ReactElement {
  const navigation = useNavigation();
  const { termsStyle } = useSettings();
  return (
    <Screen>
      <Text color="textSecondary">Every stitch, step by step, in {termsStyle} terms.</Text>
      {GUIDE_GROUPS.map(({ title, ids }) => (
        <TitledCard key={title} title={title}>
          {ids.map((id) => (
            <GuideListItem key={id} id={id} />
          ))}
        </TitledCard>
      ))}
      <TitledCard title="Short lessons">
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
      </TitledCard>
    </Screen>
  );
}
