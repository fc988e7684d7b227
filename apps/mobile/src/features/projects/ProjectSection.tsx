import type { ProjectStatus, TypedRecord } from '@crochet/contracts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';

import { useRecords } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import { IconButton } from '../../ui/IconButton';
import { PagedList } from '../../ui/PagedList';
import { VStack } from '../../ui/Stack';
import { Heading } from '../../ui/Text';
import { ProjectCard } from './ProjectCard';
import { sortByLastUse } from './sortByLastUse';

const PAGE_SIZE = 12;

interface ProjectSectionProps {
  title: string;
  status: ProjectStatus;
  onOpenMenu: (projectId: string) => void;
}

export function ProjectSection({ title, status, onOpenMenu }: ProjectSectionProps): ReactElement | null {
  const { recordStore } = useStores();
  const projects = sortByLastUse(
    recordStore,
    useRecords('project').filter(({ data }) => data.status === status),
  );
  function renderProject(project: TypedRecord<'project'>): ReactElement {
    const { id, data } = project;
    const menuButton = <IconButton icon={Ellipsis} label={`Options for ${data.name}`} onPress={() => onOpenMenu(id)} />;
    return <ProjectCard key={id} project={project} action={menuButton} />;
  }

  if (projects.length === 0) {
    return null;
  }
  return (
    <VStack>
      <Heading>{title}</Heading>
      <PagedList items={projects} pageSize={PAGE_SIZE} renderItem={renderProject} />
    </VStack>
  );
}
