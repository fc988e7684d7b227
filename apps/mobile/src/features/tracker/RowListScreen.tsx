import { capitalize, groupRows, type SectionEntry } from '@crochet/pattern';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { joinLabelParts } from '../../formatting/formatText';
import { useSettings } from '../../hooks/useSettings';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ScreenFrame } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatInstructionText } from './formatInstructionText';
import { type Cursor, getRowAnchor, getRowCount, isAfterLastRow } from './position/cursor';
import { moveToRowNumber, moveToWrittenRow } from './position/moves';
import { formatRowName, getRowNoun, getSectionCopyName } from './position/positionLabels';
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
        inputMode="numeric"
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
  const { units } = useSettings();
  const text = formatInstructionText(
    (entry.kind === 'step' ? entry.step : entry.rows[0]).text,
    cursor.sequence?.pattern,
    units,
  );
  const { rowId } = getRowAnchor(cursor);
  if (entry.kind === 'step') {
    return entry.step.id === rowId ? (
      <EntryCard label={formatRowName(cursor)} text={text} isCurrent />
    ) : (
      <Text color="textSecondary">{text}</Text>
    );
  }
  const isCurrent = entry.rows.some(({ id }) => id === rowId);
  const destination = isCurrent && !isAfterLastRow(cursor) ? cursor : moveToWrittenRow(cursor, entry.rows[0]);
  const label = joinLabelParts([entry.label, destination ? null : 'after the repeat']);
  const card = <EntryCard label={label} text={text} isCurrent={isCurrent} />;
  if (!onJump || !destination) {
    return card;
  }
  return (
    <Touchable label={`${entry.label}: ${text}`} aria-selected={isCurrent} onPress={() => onJump(destination)}>
      {card}
    </Touchable>
  );
}

function EntryCard({ label, text, isCurrent }: { label: string; text: string; isCurrent: boolean }): ReactElement {
  return (
    <Card gap="none" tone={isCurrent ? 'primary' : undefined} style={styles.row}>
      <Text variant="captionBold" color={isCurrent ? 'primary' : 'textSecondary'}>
        {joinLabelParts([label, isCurrent ? 'you are here' : null])}
      </Text>
      <Text>{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.screen },
  row: { paddingVertical: SPACING.sm },
});
