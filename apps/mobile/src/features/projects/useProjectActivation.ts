import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { getTimestamp } from '../../services/Clock';
import { createProjectRecords, type NewProject } from './createProjectRecords';

interface ProjectActivation {
  /** Opens the screen that offers a pattern or a blank project. */
  openNewProject: () => void;
  /** Creates an active project and opens it. */
  startProject: (project: NewProject) => void;
  /** Makes a paused or finished project active. */
  resumeProject: (projectId: string) => void;
  /** Restores a deleted project with the status that it had. */
  restoreProject: (projectId: string) => void;
}

/** Every path to an active project goes through this hook. */
export function useProjectActivation(): ProjectActivation {
  const navigation = useNavigation();
  const { clock, createId } = useServices();
  const { recordStore } = useStores();
  return {
    openNewProject: () => navigation.navigate('NewProject'),
    startProject: (project) => {
      const projectId = createId();
      createProjectRecords(recordStore, { ...project, projectId, createdAt: getTimestamp(clock) });
      // Going back from the tracker leads to the project list, not to the form that started the project.
      navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true });
      navigation.navigate('Tracker', { projectId });
    },
    resumeProject: (projectId) => recordStore.updateRecord('project', projectId, { status: 'active' }),
    restoreProject: (projectId) => recordStore.restoreRecord('project', projectId),
  };
}
