import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { getTimestamp } from '../../services/Clock';
import { addTokenDefinitions, TOKEN_DEFINITIONS } from '../ai/tokens/tokenDefinitions';
import { useProjectLimit } from '../subscription/useProjectLimit';
import { createProjectRecords, type NewProject } from './createProjectRecords';

interface ProjectActivation {
  /** Opens the screen that offers a pattern or a blank project. */
  openNewProject: () => void;
  /** Creates an active project and opens it. */
  startProject: (project: NewProject) => void;
  /** Makes a paused or finished project active. */
  resumeProject: (projectId: string) => void;
}

/** Starts and resumes projects. At the free limit, it opens the paywall first. */
export function useProjectActivation(): ProjectActivation {
  const navigation = useNavigation();
  const { clock, createId } = useServices();
  const { recordStore, accountValueStore } = useStores();
  const runWithinLimit = useProjectLimit();

  function createAndOpenProject(project: NewProject): void {
    const projectId = createId();
    const pattern =
      project.pattern && addTokenDefinitions(project.pattern, accountValueStore.getValue(TOKEN_DEFINITIONS));
    createProjectRecords(recordStore, { ...project, pattern, projectId, createdAt: getTimestamp(clock) });
    // Going back from the tracker leads to the project list, not to the form that started the project.
    navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true });
    navigation.navigate('Tracker', { projectId });
  }

  return {
    openNewProject: () => runWithinLimit(() => navigation.navigate('NewProject')),
    startProject: (project) => runWithinLimit(() => createAndOpenProject(project)),
    resumeProject: (projectId) =>
      runWithinLimit(() => recordStore.updateRecord('project', projectId, { status: 'active' })),
  };
}
