import type { TypedRecord } from '@crochet/contracts';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { ScreenFrame } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { type Annotation, getAnnotationText } from '../annotations/annotations';
import { ANNOTATION_STYLES } from '../annotations/annotationStyles';
import { useRowAnnotations } from '../annotations/useRowAnnotations';
import { formatAnnouncement } from '../handsFree/formatAnnouncement';
import { HandsFreeButton } from '../handsFree/HandsFreeButton';
import { useHandsFree } from '../handsFree/useHandsFree';
import { useProjectActivation } from '../projects/useProjectActivation';
import { OverwrittenRowBanner } from '../workSessions/OverwrittenRowBanner';
import { CountingTarget } from './CountingTarget';
import { FinishProjectSheet } from './FinishProjectSheet';
import { getAnchorRowIndex, getRowCount, isAfterLastRow } from './position/cursor';
import { getFocus } from './position/focus';
import { findNextIncompleteCursor } from './position/projectProgress';
import { findOpenEndedRepeat } from './position/rowRepeats';
import type { SectionCopyKey } from './position/sectionCopies';
import { getPrompt, INACTIVE_PROMPTS } from './prompts';
import { RepeatBanner } from './RepeatBanner';
import { RowCounter } from './RowCounter';
import { TrackerHeader } from './TrackerHeader';
import { TrackerToolbar } from './TrackerToolbar';
import { useTapUnit } from './useTapUnit';
import { useTracker } from './useTracker';
import { useTrackerLayout } from './useTrackerLayout';
import { WorkArea } from './WorkArea';

interface TrackerProps {
  project: TypedRecord<'project'>;
  sectionCopyKey: SectionCopyKey | undefined;
}

export function Tracker({ project, sectionCopyKey }: TrackerProps): ReactElement {
  const { resumeProject } = useProjectActivation();
  const { units } = useSettings();
  const [tapUnit] = useTapUnit();
  const { isCompact } = useTrackerLayout();
  const [isFinishOffered, setIsFinishOffered] = useState(false);
  const { cursors, cursor, countedAt, isWorking, counting, selectSectionCopy } = useTracker(project, sectionCopyKey);
  const { marks, annotations } = useRowAnnotations(project.id, cursor.sequence, getAnchorRowIndex(cursor));

  const { status } = project.data;
  const isActive = status === 'active';
  const nextCursor = findNextIncompleteCursor(cursors, cursor);
  const repeat = findOpenEndedRepeat(cursor);
  const focus = getFocus(cursor, tapUnit);
  const prompt = isActive ? getPrompt(cursor, focus, nextCursor, units) : INACTIVE_PROMPTS[status];
  const voiceHint = focus.kind === 'manual' ? 'Say next, next row, back' : 'Say next, back, repeat';
  const handsFree = useHandsFree({
    isAllowed: isWorking,
    announcement: formatAnnouncement(cursor, prompt, annotations.flatMap(listSpokenParts)),
    moveKey: countedAt,
    onNext: followPrompt,
    onNextRow: () => (isAfterLastRow(cursor) ? followPrompt() : counting.changeRow(1)),
    onBack: counting.undo,
  });

  function followPrompt(): void {
    if (!isActive) {
      resumeProject(project.id);
    } else if (focus.kind !== 'complete') {
      counting.advance();
    } else if (nextCursor) {
      selectSectionCopy(nextCursor);
    } else {
      setIsFinishOffered(true);
    }
  }

  const repeatControl = isActive && repeat && (
    <RepeatBanner cursor={cursor} repeat={repeat} onJump={counting.jumpTo} isTile={isCompact} />
  );
  return (
    <ScreenFrame>
      <TrackerHeader project={project} cursors={cursors} cursor={cursor} onSelectSectionCopy={selectSectionCopy} />
      <VStack flex={1} gap="sm" style={styles.content}>
        {getRowCount(cursor) > 0 && (
          <RowCounter cursor={cursor} disabled={!isActive} onChangeRow={counting.changeRow} />
        )}
        {isActive && <OverwrittenRowBanner projectId={project.id} cursor={cursor} onJump={counting.jumpTo} />}
        <WorkArea
          projectId={project.id}
          cursor={cursor}
          focus={focus}
          marks={marks}
          longText={prompt.longText}
          annotations={annotations}
          repeatControl={repeatControl}
        />
        <CountingTarget
          prompt={prompt}
          countedAt={isActive ? countedAt : null}
          voiceHint={handsFree.isOn ? voiceHint : undefined}
          onPress={followPrompt}
          onUndo={isActive ? counting.undo : undefined}
          accessory={
            isActive && handsFree.isAvailable && <HandsFreeButton isOn={handsFree.isOn} onPress={handsFree.toggle} />
          }
        />
        <TrackerToolbar projectId={project.id} sequence={cursor.sequence} />
      </VStack>
      {isFinishOffered && <FinishProjectSheet projectId={project.id} onClose={() => setIsFinishOffered(false)} />}
    </ScreenFrame>
  );
}

function listSpokenParts(annotation: Annotation): string[] {
  return [ANNOTATION_STYLES[annotation.kind].name, getAnnotationText(annotation)];
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs } });
