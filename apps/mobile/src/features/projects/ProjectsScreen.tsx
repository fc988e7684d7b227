import type { ProjectStatus, TypedRecord } from '@crochet/contracts';
import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useRecords } from '../../hooks/useRecords';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { VStack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';

const STATUS_SECTIONS: { status: ProjectStatus; title: string }[] = [
  { status: 'active', title: 'Active' },
  { status: 'paused', title: 'Paused' },
  { status: 'finished', title: 'Finished' },
];

export function ProjectsScreen(): ReactElement {
  const navigation = useNavigation();
  const projects = useRecords('project');
  return (
    <Screen footer={<Button label="New project" icon={Plus} onPress={() => navigation.navigate('NewProject')} />}>
      <ScreenTitle title="Projects" />
      {projects.length === 0 && (
        <EmptyState
          icon={Layers}
          title="No projects yet"
          message="Start from a pattern, or start blank and just count rows. Your place is saved with every tap."
        />
      )}
      {STATUS_SECTIONS.map(({ status, title }) => (
        <ProjectSection key={status} title={title} projects={projects.filter(({ data }) => data.status === status)} />
      ))}
    </Screen>
  );
}

function ProjectSection({
  title,
  projects,
}: {
  title: string;
  projects: TypedRecord<'project'>[];
}): ReactElement | null {
  if (projects.length === 0) {
    return null;
  }
  return (
    <VStack>
      <Heading>{title}</Heading>
      {projects.map(({ id, data }) => (
        <Card key={id}>
          <Text variant="bodyBold">{data.name}</Text>
        </Card>
      ))}
    </VStack>
  );
}
