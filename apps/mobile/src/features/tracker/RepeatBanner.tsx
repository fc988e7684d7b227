import { capitalize, type RowRepeat } from '@crochet/pattern';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Banner } from './Banner';
import { formatInstructionText } from './formatInstructionText';
import type { Cursor } from './position/cursor';
import { getRowNoun } from './position/positionLabels';
import { listRepeatEndings, reopenRepeat, type RepeatEnding } from './position/rowRepeats';
import { isStepRepeat } from './position/rowSteps';
import { SideTile } from './SideTile';

const ENDING_LABELS: Record<RepeatEnding['kind'], (rowName: string) => string> = {
  noRows: () => 'Go on without counting',
  previousRow: (rowName) => `${capitalize(rowName)} was my last`,
  currentRow: (rowName) => `End after ${rowName}`,
  currentPass: (rowName) => `Complete this repeat, to ${rowName}`,
};

interface RepeatBannerProps {
  cursor: Cursor;
  repeat: RowRepeat;
  onJump: (destination: Cursor) => void;
  /** Shows only the action, as a `SideTile`. */
  isTile?: boolean;
}

/** Shows the condition of an open-ended row repeat, and lets the user end it. */
export function RepeatBanner({ cursor, repeat, onJump, isTile = false }: RepeatBannerProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { units } = useSettings();
  const step = cursor.sequence?.section.steps.find(({ id }) => id === repeat.stepId);
  const text = formatInstructionText(step?.text ?? '', cursor.sequence?.pattern, units);
  const isEnded = cursor.sequence?.repeatRowCounts[repeat.stepId] !== undefined;
  const noun = getRowNoun(cursor);
  // The text of a row step is on the screen already, as the instruction of each of its rows.
  const labels = isStepRepeat(repeat)
    ? {
        message: isEnded ? `Need more ${noun}s in this step?` : 'This step goes on until you end it.',
        end: 'End step',
        reopen: `Add ${noun}s`,
        title: 'End the step',
      }
    : { message: text, end: 'End repeat', reopen: 'Repeat more', title: 'End the repeat' };
  const actionLabel = isEnded ? labels.reopen : labels.end;
  const handlePress = (): void => (isEnded ? onJump(reopenRepeat(cursor, repeat)) : setIsSheetOpen(true));
  return (
    <>
      {isTile ? (
        <SideTile label={`${labels.message} ${actionLabel}`} onPress={handlePress}>
          <Icon icon={Repeat} color="primary" size={18} />
          <Text variant="captionBold" color="primary" align="center" allowFontScaling={false}>
            {actionLabel}
          </Text>
        </SideTile>
      ) : (
        <Banner icon={Repeat} tone="primary" text={labels.message} actionLabel={actionLabel} onPress={handlePress} />
      )}
      {isSheetOpen && (
        <Sheet title={labels.title} onClose={() => setIsSheetOpen(false)}>
          <Text>{text}</Text>
          {listRepeatEndings(cursor, repeat).map(({ kind, lastRowNumber, destination }) => (
            <Button
              key={kind}
              label={ENDING_LABELS[kind](`${noun} ${lastRowNumber}`)}
              variant="secondary"
              onPress={() => {
                setIsSheetOpen(false);
                onJump(destination);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
