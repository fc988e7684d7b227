import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';

import { useRecords } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { HStack, VStack } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { isActiveProject } from '../projects/isActiveProject';
import { sortByLastUse } from '../projects/sortByLastUse';

export function PauseProjectCard({ onPaused }: { onPaused: () => void }): ReactElement {
  const { recordStore } = useStores();
  const activeProjects = useRecords('project').filter(isActiveProject);

  function pauseProject(projectId: string): void {
    recordStore.updateRecord('project', projectId, { status: 'paused' });
    onPaused();
  }

  return (
    <Card gap="xs">
      <Caption>Pausing is free, and keeps your place.</Caption>
      {sortByLastUse(recordStore, activeProjects).map(({ id, data }) => (
        <HStack key={id}>
          <VStack flex={1}>
            <Text variant="bodyBold" numberOfLines={2}>
              {data.name}
            </Text>
          </VStack>
          <Button
            label="Pause"
            accessibilityLabel={`Pause ${data.name}`}
            icon={Pause}
            variant="text"
            onPress={() => pauseProject(id)}
          />
        </HStack>
      ))}
    </Card>
  );
}
