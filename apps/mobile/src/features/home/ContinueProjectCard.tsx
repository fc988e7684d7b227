import type { TypedRecord } from '@crochet/contracts';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { RoundButton } from '../../ui/RoundButton';
import { ProjectCard } from '../projects/ProjectCard';

export function ContinueProjectCard({ project }: { project: TypedRecord<'project'> }): ReactElement {
  const navigation = useNavigation();
  const openTracker = (): void => navigation.navigate('Tracker', { projectId: project.id });
  return (
    <ProjectCard
      key={project.id}
      project={project}
      caption="Continue project"
      action={<RoundButton icon={Play} label="Continue counting" isPrimary onPress={openTracker} />}
    />
  );
}
