import type { ProjectStatus } from '@crochet/contracts';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { useRecords } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { SessionExpiredNotice } from '../account/SessionExpiredNotice';
import { RecentlyDeleted } from '../patterns/RecentlyDeleted';
import { PausedProjectsNotice } from '../subscription/PausedProjectsNotice';
import { ProjectActionsSheet } from './ProjectActionsSheet';
import { ProjectSection } from './ProjectSection';
import { sortByLastUse } from './sortByLastUse';
import { useLastUsedProject } from './useLastUsedProject';
import { useProjectActivation } from './useProjectActivation';

const STATUS_SECTIONS: { status: ProjectStatus; title: string }[] = [
  { status: 'active', title: 'Active' },
  { status: 'paused', title: 'Paused' },
  { status: 'finished', title: 'Finished' },
];

export function ProjectsScreen(): ReactElement {
  const { recordStore } = useStores();
  const { openNewProject, restoreProject } = useProjectActivation();
  const [menuProjectId, setMenuProjectId] = useState<string | null>(null);
  // Counting changes the order without changing a project record.
  useLastUsedProject();
  const projects = sortByLastUse(recordStore, useRecords('project'));
  const menuProject = projects.find(({ id }) => id === menuProjectId);
  return (
    <Screen footer={<Button label="New project" icon={Plus} onPress={openNewProject} />}>
      <ScreenTitle title="Projects" />
      <SessionExpiredNotice />
      <PausedProjectsNotice />
      {projects.length === 0 && (
        <EmptyState
          icon={Layers}
          title="No projects yet"
          message="Start from a pattern, or start blank and just count rows. Your place is saved with every tap."
        />
      )}
      {STATUS_SECTIONS.map(({ status, title }) => (
        <ProjectSection
          key={status}
          title={title}
          projects={projects.filter(({ data }) => data.status === status)}
          onOpenMenu={setMenuProjectId}
        />
      ))}
      <RecentlyDeleted kind="project" getName={({ name }) => name} onRestore={restoreProject} />
      {menuProject && <ProjectActionsSheet project={menuProject} onClose={() => setMenuProjectId(null)} />}
    </Screen>
  );
}
