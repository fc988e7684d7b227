import { capitalize, groupRows, type SectionEntry } from '@crochet/pattern';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ScreenFrame } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { type Cursor, getRowAnchor, getRowCount } from './position/cursor';
import { moveToRow, moveToRowNumber } from './position/moves';
import { getRowNoun, getSectionCopyName } from './position/positionLabels';
import { findCursor } from './position/projectProgress';
import { findOpenEndedRepeat } from './position/rowRepeats';
import type { SectionCopyKey } from './position/sectionCopies';
import { RepeatBanner } from './RepeatBanner';
import { useJump } from './useJump';
import { useConvertedProjectProgress } from './useProjectProgress';

type RowListScreenProps = StaticScreenProps<{ projectId: string; sectionCopyKey: SectionCopyKey }>;

/** The whole text of one section copy. In an active project, a row or its number moves the tracker there. */
export function RowListScreen({ route }: RowListScreenProps): ReactElement {
  const { projectId, sectionCopyKey } = route.params;
  const jumpTo = useJump(projectId);
  const { cursors, latestCursor } = useConvertedProjectProgress(projectId);
  const cursor = findCursor(cursors, sectionCopyKey) ?? latestCursor;
  const { sequence } = cursor;
  const repeat = findOpenEndedRepeat(cursor);
  const notes = sequence?.pattern.notes ?? [];
  return (
    <ScreenFrame>
      <FlatList
        data={sequence ? groupRows(sequence.section) : []}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <VStack gap="lg">
            {jumpTo && getRowCount(cursor) > 0 && <RowNumberForm cursor={cursor} onJump={jumpTo} />}
            {jumpTo && repeat && <RepeatBanner cursor={cursor} repeat={repeat} onJump={jumpTo} />}
            {sequence && <Heading>{getSectionCopyName(cursor) ?? sequence.pattern.title}</Heading>}
          </VStack>
        }
        renderItem={({ item }) => <EntryItem entry={item} cursor={cursor} onJump={jumpTo} />}
        ListFooterComponent={
          <VStack>
            {notes.length > 0 && <Heading>Pattern notes</Heading>}
            <Text>{notes.join('\n\n')}</Text>
          </VStack>
        }
      />
    </ScreenFrame>
  );
}

function RowNumberForm({ cursor, onJump }: { cursor: Cursor; onJump: (destination: Cursor) => void }): ReactElement {
  const noun = getRowNoun(cursor);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitNumber(): void {
    const destination = moveToRowNumber(cursor, Number(text));
    if (destination) {
      onJump(destination);
    } else {
      setError(`There is no ${noun} ${text.trim()} here.`);
    }
  }

  return (
    <VStack gap="sm">
      <TextField
        label={`${capitalize(noun)} number`}
        hint="Undo brings you back to the stitch you are on now."
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        keyboardType="number-pad"
        maxLength={6}
      />
      <Button label={`Go to ${noun}`} disabled={text.trim() === ''} onPress={submitNumber} />
    </VStack>
  );
}

interface EntryItemProps {
  entry: SectionEntry;
  cursor: Cursor;
  onJump: ((destination: Cursor) => void) | null;
}

function EntryItem({ entry, cursor, onJump }: EntryItemProps): ReactElement {
  if (entry.kind === 'step') {
    return <Text color="textSecondary">{entry.step.text}</Text>;
  }
  const [firstRow] = entry.rows;
  const isCurrent = entry.rows.some(({ id }) => id === getRowAnchor(cursor).rowId);
  const workedRowIndex = cursor.sequence?.workedRows.findIndex(({ row }) => row === firstRow) ?? 0;
  const card = (
    <Card gap="none" tone={isCurrent ? 'primary' : undefined} style={styles.row}>
      <Text variant="captionBold" color={isCurrent ? 'primary' : 'textSecondary'}>
        {isCurrent ? `${entry.label} · you are here` : entry.label}
      </Text>
      <Text>{firstRow.text}</Text>
    </Card>
  );
  if (!onJump) {
    return card;
  }
  return (
    <Touchable
      label={`${entry.label}: ${firstRow.text}`}
      aria-selected={isCurrent}
      onPress={() => onJump(moveToRow(cursor, workedRowIndex))}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.screen },
  row: { paddingVertical: SPACING.sm },
});
