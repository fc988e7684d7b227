import type { TypedRecord } from '@crochet/contracts';
import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Clock from 'lucide-react-native/icons/clock';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Spool from 'lucide-react-native/icons/spool';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Tally5 from 'lucide-react-native/icons/tally-5';
import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { Card } from '../../ui/Card';
import { type Choice, ChoiceGroup } from '../../ui/ChoiceGroup';
import { ListItem } from '../../ui/ListItem';
import { Text } from '../../ui/Text';
import { AskAboutRowItem } from '../chat/AskAboutRowItem';
import { formatTermsLabel } from '../patterns/patternLabels';
import { ProjectActionsSheet } from '../projects/ProjectActionsSheet';
import { type Cursor, getRowAnchor, getSectionCopyKey } from './position/cursor';
import { getFocus, type TapUnit } from './position/focus';
import { getRowNoun } from './position/positionLabels';
import { useProjectPattern } from './useProjectProgress';
import { useTapUnit } from './useTapUnit';

const TAP_UNIT_CHOICES: Choice<TapUnit>[] = [
  { value: 'stitch', label: 'One stitch' },
  { value: 'run', label: 'A run of stitches' },
];

const PROJECT_LINKS = [
  { routeName: 'Annotations', title: 'Notes and checkpoints', icon: StickyNote },
  { routeName: 'PositionHistory', title: 'History', icon: Clock },
  { routeName: 'Counters', title: 'Extra counters', icon: Tally5 },
  { routeName: 'Materials', title: 'Hook and yarn', icon: Spool },
  { routeName: 'Timelapse', title: 'Time-lapse', icon: Clapperboard },
] as const;

interface TrackerMenuSheetProps {
  project: TypedRecord<'project'>;
  cursor: Cursor;
  onClose: () => void;
}

export function TrackerMenuSheet({ project, cursor, onClose }: TrackerMenuSheetProps): ReactElement {
  const navigation = useNavigation();
  const { termsStyle } = useSettings();
  const [tapUnit, setTapUnit] = useTapUnit();
  const projectId = project.id;
  const pattern = useProjectPattern(projectId);
  const noun = getRowNoun(cursor);
  const { sectionId, rowId } = getRowAnchor(cursor);
  const focus = getFocus(cursor, tapUnit);
  const stepId = focus.kind === 'step' ? focus.step.id : null;

  function openRowList(): void {
    onClose();
    navigation.navigate('RowList', { projectId, sectionCopyKey: getSectionCopyKey(cursor) });
  }

  function openEditor(): void {
    onClose();
    navigation.navigate('PatternEditor', {
      projectId,
      sectionId: sectionId ?? undefined,
      instructionId: stepId ?? rowId ?? undefined,
    });
  }

  function openLink(routeName: (typeof PROJECT_LINKS)[number]['routeName']): void {
    onClose();
    navigation.navigate(routeName, { projectId });
  }

  return (
    <ProjectActionsSheet project={project} onClose={onClose} onDeleted={() => navigation.goBack()}>
      {pattern && (
        <>
          <Text color="textSecondary">Shown in {formatTermsLabel(termsStyle, pattern.termsStyle)}</Text>
          <ChoiceGroup label="Each tap counts" choices={TAP_UNIT_CHOICES} value={tapUnit} onChange={setTapUnit} />
        </>
      )}
      <Card gap="sm">
        <ListItem
          title={pattern ? `All ${noun}s` : 'Go to a row'}
          description={pattern ? `Read ahead, or go to a ${noun}` : undefined}
          icon={ListOrdered}
          onPress={openRowList}
        />
        {pattern && (
          <ListItem
            title={`Correct this ${stepId !== null || rowId === null ? 'step' : noun}`}
            icon={PencilLine}
            onPress={openEditor}
          />
        )}
        <AskAboutRowItem cursor={cursor} onClose={onClose} />
        {PROJECT_LINKS.map(({ routeName, title, icon }) => (
          <ListItem key={routeName} title={title} icon={icon} onPress={() => openLink(routeName)} />
        ))}
      </Card>
    </ProjectActionsSheet>
  );
}
