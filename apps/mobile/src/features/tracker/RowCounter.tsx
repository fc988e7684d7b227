import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { IconButton } from '../../ui/IconButton';
import { LiveText } from '../../ui/LiveText';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { COUNTING_TARGET_SIZE } from '../../ui/theme';
import { type Cursor, getRowAnchor, isAfterLastRow, isLastRow } from './position/cursor';
import { formatRowLabel, getRowNoun } from './position/positionLabels';
import { MAX_FONT_SCALE } from './useTrackerLayout';

interface RowCounterProps {
  cursor: Cursor;
  disabled: boolean;
  onChangeRow: (offset: 1 | -1) => void;
}

export function RowCounter({ cursor, disabled, onChangeRow }: RowCounterProps): ReactElement {
  const noun = getRowNoun(cursor);
  const hasNextRow = !isLastRow(cursor) && !isAfterLastRow(cursor);
  return (
    <VStack gap="none">
      <HStack gap="xs" justify="space-between">
        <IconButton
          icon={Minus}
          label={`Previous ${noun}`}
          tone="primary"
          size={COUNTING_TARGET_SIZE}
          disabled={disabled || cursor.workedRowIndex === 0}
          onPress={() => onChangeRow(-1)}
        />
        <Text aria-hidden variant="counter" allowFontScaling={false}>
          {getRowAnchor(cursor).rowNumber}
        </Text>
        <IconButton
          icon={hasNextRow ? Plus : Check}
          label={hasNextRow ? `Next ${noun}` : `Finish last ${noun}`}
          tone="primary"
          size={COUNTING_TARGET_SIZE}
          disabled={disabled || isAfterLastRow(cursor)}
          onPress={() => onChangeRow(1)}
        />
      </HStack>
      <LiveText
        variant="caption"
        color="textSecondary"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatRowLabel(cursor)}
      </LiveText>
    </VStack>
  );
}
