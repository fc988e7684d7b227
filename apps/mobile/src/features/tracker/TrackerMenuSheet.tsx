import type { TypedRecord } from '@crochet/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { type Choice, ChoiceGroup } from '../../ui/ChoiceGroup';
import { ProjectActionsSheet } from '../projects/ProjectActionsSheet';
import type { TapUnit } from './position/focus';
import { useTapUnit } from './useTapUnit';

const TAP_UNIT_CHOICES: Choice<TapUnit>[] = [
  { value: 'stitch', label: 'One stitch' },
  { value: 'run', label: 'A run of stitches' },
];

interface TrackerMenuSheetProps {
  project: TypedRecord<'project'>;
  onClose: () => void;
}

export function TrackerMenuSheet({ project, onClose }: TrackerMenuSheetProps): ReactElement {
  const navigation = useNavigation();
  const [tapUnit, setTapUnit] = useTapUnit();
  return (
    <ProjectActionsSheet project={project} onClose={onClose} onDeleted={() => navigation.goBack()}>
      {project.data.patternId !== null && (
        <ChoiceGroup label="Each tap counts" choices={TAP_UNIT_CHOICES} value={tapUnit} onChange={setTapUnit} />
      )}
    </ProjectActionsSheet>
  );
}
