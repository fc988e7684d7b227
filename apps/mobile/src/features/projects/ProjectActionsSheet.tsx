import { MAX_PROJECT_NAME_LENGTH, type ProjectStatus, RESTORE_PERIOD_DAYS, type TypedRecord } from '@crochet/contracts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { Button } from '../../ui/Button';
import { ListItem } from '../../ui/ListItem';
import { Sheet } from '../../ui/Sheet';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useProjectActivation } from './useProjectActivation';

interface ProjectActionsSheetProps {
  project: TypedRecord<'project'>;
  onClose: () => void;
  onDeleted?: () => void;
  /** Further items, shown first. */
  children?: ReactNode;
}

const STATUS_ACTIONS = {
  active: { title: 'Resume', icon: Play },
  paused: { title: 'Pause', icon: Pause },
  finished: { title: 'Mark as finished', icon: CircleCheck },
};
const NEXT_STATUSES: Record<ProjectStatus, ProjectStatus[]> = {
  active: ['paused', 'finished'],
  paused: ['active', 'finished'],
  finished: ['active'],
};

export function ProjectActionsSheet({ project, onClose, onDeleted, children }: ProjectActionsSheetProps): ReactElement {
  const { toasts } = useServices();
  const { recordStore } = useStores();
  const { name } = project.data;
  const [page, setPage] = useState<'menu' | 'rename' | 'delete'>('menu');
  const [draftName, setDraftName] = useState(name);
  const isNameEmpty = draftName.trim() === '';

  function saveName(): void {
    onClose();
    if (!isNameEmpty && draftName !== name) {
      recordStore.updateRecord('project', project.id, { name: draftName.trim() });
    }
  }

  function deleteProject(): void {
    onClose();
    recordStore.deleteRecord('project', project.id);
    toasts.showSuccess('Project deleted');
    onDeleted?.();
  }

  if (page === 'rename') {
    return (
      <Sheet title="Rename project" onClose={saveName}>
        <TextField
          label="Project name"
          value={draftName}
          onChangeText={setDraftName}
          error={isNameEmpty ? 'Give the project a name.' : undefined}
          maxLength={MAX_PROJECT_NAME_LENGTH}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={saveName}
        />
        <Button label="Save name" disabled={isNameEmpty} onPress={saveName} />
      </Sheet>
    );
  }
  if (page === 'delete') {
    return (
      <Sheet title="Delete this project?" onClose={onClose}>
        <Text>
          You can restore “{name}” for {RESTORE_PERIOD_DAYS} days, with your place, notes and photos.
        </Text>
        <Button label="Delete project" variant="destructive" onPress={deleteProject} />
        <Button label="Keep project" variant="text" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      {children}
      <VStack gap="sm">
        <ListItem title="Rename" icon={Pencil} trailing={null} onPress={() => setPage('rename')} />
        <StatusItems project={project} onClose={onClose} />
        <ListItem title="Delete" icon={Trash} tone="error" trailing={null} onPress={() => setPage('delete')} />
      </VStack>
    </Sheet>
  );
}

function StatusItems({ project, onClose }: Pick<ProjectActionsSheetProps, 'project' | 'onClose'>): ReactElement[] {
  const { recordStore } = useStores();
  const { resumeProject } = useProjectActivation();

  function changeStatus(status: ProjectStatus): void {
    onClose();
    if (status === 'active') {
      resumeProject(project.id);
    } else {
      recordStore.updateRecord('project', project.id, { status });
    }
  }

  return NEXT_STATUSES[project.data.status].map((status) => (
    <ListItem key={status} {...STATUS_ACTIONS[status]} trailing={null} onPress={() => changeStatus(status)} />
  ));
}
