import type { Pattern } from '@crochet/pattern';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRecords } from '../../hooks/useRecords';
import { Button } from '../../ui/Button';
import { HStack } from '../../ui/Stack';
import { WrappingColumn } from '../../ui/WrappingColumn';
import { isActiveProject } from '../projects/isActiveProject';
import { useProjectActivation } from '../projects/useProjectActivation';

/** Offers an active project of `pattern` first, so that the user does not start again by mistake. */
export function StartProjectButton({ pattern }: { pattern: Pattern }): ReactElement {
  const navigation = useNavigation();
  const { startProject } = useProjectActivation();
  const project = useRecords('project')
    .filter(isActiveProject)
    .find(({ data }) => data.patternId === pattern.id);
  if (!project) {
    return <Button label="Start project" onPress={() => startProject({ pattern })} />;
  }
  return (
    <HStack gap="sm" wrap>
      <WrappingColumn minWidth={114}>
        <Button label="Start another" variant="text" onPress={() => startProject({ pattern })} />
      </WrappingColumn>
      <WrappingColumn minWidth={156}>
        <Button label="Continue project" onPress={() => navigation.navigate('Tracker', { projectId: project.id })} />
      </WrappingColumn>
    </HStack>
  );
}
