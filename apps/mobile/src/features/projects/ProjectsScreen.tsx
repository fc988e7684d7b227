import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { useRecords } from '../../hooks/useRecords';
import { Button } from '../../ui/Button';
import { Deferred } from '../../ui/Deferred';
import { EmptyState } from '../../ui/EmptyState';
import { RecentlyDeleted } from '../../ui/RecentlyDeleted';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { SessionExpiredNotice } from '../account/SessionExpiredNotice';
import { PausedProjectsNotice } from '../subscription/PausedProjectsNotice';
import { ProjectActionsSheet } from './ProjectActionsSheet';
import { ProjectSection } from './ProjectSection';
import { useLastUsedProject } from './useLastUsedProject';
import { useProjectActivation } from './useProjectActivation';

export function ProjectsScreen(): ReactElement {
  const { openNewProject } = useProjectActivation();
  const [menuProjectId, setMenuProjectId] = useState<string | null>(null);
  // Counting changes the order without changing a project record.
  useLastUsedProject();
  const projects = useRecords('project');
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
      <ProjectSection title="Active" status="active" onOpenMenu={setMenuProjectId} />
      <Deferred>
        <ProjectSection title="Paused" status="paused" onOpenMenu={setMenuProjectId} />
        <ProjectSection title="Finished" status="finished" onOpenMenu={setMenuProjectId} />
      </Deferred>
      <RecentlyDeleted kind="project" getName={({ name }) => name} />
      {menuProject && <ProjectActionsSheet project={menuProject} onClose={() => setMenuProjectId(null)} />}
    </Screen>
  );
}
