import type { ProjectStatus } from '@crochet/contracts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';

import { useRecords } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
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
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (projects.length === 0) {
    return null;
  }
  return (
    <VStack>
      <Heading>{title}</Heading>
      {projects.slice(0, visibleCount).map((project) => (
        <ProjectCard
          key={project.id}
          project={project}
          action={
            <IconButton
              icon={Ellipsis}
              label={`Options for ${project.data.name}`}
              onPress={() => onOpenMenu(project.id)}
            />
          }
        />
      ))}
      {projects.length > visibleCount && (
        <Button label="Show more" variant="text" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </VStack>
  );
}
