import { GUIDE_GROUPS } from '@crochet/pattern';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useEntitlement } from '../../hooks/useEntitlement';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { Card } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';
import { Screen } from '../../ui/Screen';
import { SwitchField } from '../../ui/SwitchField';
import { Text } from '../../ui/Text';
import { TitledCard } from '../../ui/TitledCard';
import { GuideListItem } from './GuideListItem';
import { LESSON_IDS, type LessonId, LESSONS } from './lessons';

const [FIRST_LESSON_ID, ...OTHER_LESSON_IDS] = LESSON_IDS;

function LessonListItem({ id }: { id: LessonId }): ReactElement {
  const navigation = useNavigation();
  const { title, summary, icon } = LESSONS[id];
  return (
    <ListItem title={title} description={summary} icon={icon} onPress={() => navigation.navigate('Lesson', { id })} />
  );
}

export function GuideScreen(): ReactElement {
  const { termsStyle, handedness } = useSettings();
  const updateSettings = useUpdateSettings();
  const { tier } = useEntitlement();
  return (
    <Screen>
      <Text color="textSecondary">
        Every stitch, step by step, in {termsStyle} terms.{tier === 'free' && ' The written steps are all free.'}
      </Text>
      <Card>
        <LessonListItem id={FIRST_LESSON_ID} />
      </Card>
      <Card>
        <SwitchField
          label="I am left-handed"
          description="Mirrors every video and chart"
          value={handedness === 'left'}
          onChange={(isLeftHanded) => updateSettings({ handedness: isLeftHanded ? 'left' : 'right' })}
        />
      </Card>
      {GUIDE_GROUPS.map(({ title, ids }) => (
        <TitledCard key={title} title={title}>
          {ids.map((id) => (
            <GuideListItem key={id} id={id} />
          ))}
        </TitledCard>
      ))}
      <TitledCard title="Short lessons">
        {OTHER_LESSON_IDS.map((id) => (
          <LessonListItem key={id} id={id} />
        ))}
      </TitledCard>
    </Screen>
  );
}
