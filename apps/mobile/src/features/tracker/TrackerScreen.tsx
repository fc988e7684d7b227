import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useRecord } from '../../hooks/useRecords';
import { Button } from '../../ui/Button';
import { Deferred } from '../../ui/Deferred';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import type { SectionCopyKey } from './position/sectionCopies';
import { Tracker } from './Tracker';
import { useProjectPattern } from './useProjectProgress';

const DELETED_STATE = {
  icon: Trash,
  title: 'This project was deleted',
  message: 'You can restore it under Recently deleted, in Projects.',
};
const MISSING_PATTERN_STATE = {
  icon: CloudDownload,
  title: 'The pattern is not here yet',
  message: 'Your place is safe. Connect to the internet, and the pattern will arrive from your other device.',
};

/** Without `sectionCopyKey`, the tracker shows the section copy that was counted last. */
type TrackerScreenProps = StaticScreenProps<{ projectId: string; sectionCopyKey?: SectionCopyKey }>;

export function TrackerScreen({ route }: TrackerScreenProps): ReactElement {
  const navigation = useNavigation();
  const { projectId, sectionCopyKey } = route.params;
  const project = useRecord('project', projectId);
  const pattern = useProjectPattern(projectId);
  if (project && (pattern || project.data.patternId === null)) {
    // The screen's transition starts before the rows that precede the user's are counted.
    return (
      <Deferred>
        <Tracker key={projectId} project={project} sectionCopyKey={sectionCopyKey} />
      </Deferred>
    );
  }
  return (
    <Screen>
      <EmptyState {...(project ? MISSING_PATTERN_STATE : DELETED_STATE)}>
        <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
