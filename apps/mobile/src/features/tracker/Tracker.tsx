import type { TypedRecord } from '@crochet/contracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenFrame } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { useProjectActivation } from '../projects/useProjectActivation';
import { CountingTarget } from './CountingTarget';
import { FinishProjectSheet } from './FinishProjectSheet';
import { type Cursor, getRowCount, getSectionCopyKey } from './position/cursor';
import { getFocus } from './position/focus';
import { findCursor, findNextIncompleteCursor } from './position/projectProgress';
import { isSameSectionCopy, type SectionCopyKey } from './position/sectionCopies';
import { getPrompt, INACTIVE_PROMPTS } from './prompts';
import { RowCounter } from './RowCounter';
import { TrackerHeader } from './TrackerHeader';
import { TrackerToolbar } from './TrackerToolbar';
import { useCounting } from './useCounting';
import { useConvertedProjectProgress } from './useProjectProgress';
import { useTapUnit } from './useTapUnit';
import { WorkArea } from './WorkArea';

interface TrackerProps {
  project: TypedRecord<'project'>;
  sectionCopyKey: SectionCopyKey | undefined;
}

export function Tracker({ project, sectionCopyKey }: TrackerProps): ReactElement {
  const navigation = useNavigation();
  const { resumeProject } = useProjectActivation();
  const [tapUnit] = useTapUnit();
  const [isFinishOffered, setIsFinishOffered] = useState(false);
  const { cursors, latestCursor } = useConvertedProjectProgress(project.id);
  const cursor = (sectionCopyKey && findCursor(cursors, sectionCopyKey)) ?? latestCursor;
  const nextCursor = findNextIncompleteCursor(cursors, cursor);
  const counting = useCounting(project.id, cursor, selectSectionCopy);

  const { status } = project.data;
  const isActive = status === 'active';
  const focus = getFocus(cursor, tapUnit);
  const prompt = isActive ? getPrompt(cursor, focus, nextCursor) : INACTIVE_PROMPTS[status];

  /** Counting also selects its piece, so that a tap on another device cannot switch the piece between two taps here. */
  function selectSectionCopy(selectedCursor: Cursor): void {
    const key = getSectionCopyKey(selectedCursor);
    if (!sectionCopyKey || !isSameSectionCopy(key, sectionCopyKey)) {
      navigation.setParams({ sectionCopyKey: key });
    }
  }

  function pressTarget(): void {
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

  return (
    <ScreenFrame>
      <TrackerHeader project={project} cursors={cursors} cursor={cursor} onSelectSectionCopy={selectSectionCopy} />
      <VStack flex={1} gap="sm" style={styles.content}>
        {getRowCount(cursor) > 0 && (
          <RowCounter cursor={cursor} disabled={!isActive} onChangeRow={counting.changeRow} />
        )}
        <WorkArea projectId={project.id} cursor={cursor} focus={focus} longText={prompt.longText} />
        <CountingTarget prompt={prompt} onPress={pressTarget} onUndo={isActive ? counting.undo : undefined} />
        <TrackerToolbar projectId={project.id} cursor={cursor} />
      </VStack>
      {isFinishOffered && <FinishProjectSheet projectId={project.id} onClose={() => setIsFinishOffered(false)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm } });
