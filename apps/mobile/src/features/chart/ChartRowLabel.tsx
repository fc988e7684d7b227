import { BASELINE_OFFSET, type ChartRow, placeRowLabel } from '@crochet/geometry';
import { memo, type ReactElement } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';

import { type Colors, FONTS, type Tone, TONES } from '../../ui/theme';

export type MarkKind = 'note' | 'flag';

interface ChartRowLabelProps {
  row: ChartRow;
  markKind: MarkKind | undefined;
  isCurrent: boolean;
  /** Screen points per stitch width; negative for a mirrored chart. */
  scaleX: number;
  colors: Colors;
}

const MARK_RADIUS = 0.5;

/** Each path is centered on the origin, in stitch widths. */
const MARKS: Record<MarkKind, { tone: Tone; path: string }> = {
  note: { tone: 'success', path: 'M-.22-.18H.22M-.22 0H.22M-.22 .18H.05' },
  flag: { tone: 'warning', path: 'M-.16 .3V-.27H.25L.12-.11L.25 .05H-.16' },
};

/** The number of a row and its mark. Text is sized in screen points, since platforms lay out tiny fonts badly. */
export const ChartRowLabel = memo(function ChartRowLabel(props: ChartRowLabelProps): ReactElement {
  const { row, markKind, isCurrent, scaleX, colors } = props;
  const { center, fontSize, markCenter } = placeRowLabel(row.shape);
  const scale = Math.abs(scaleX);
  const mark = markKind && MARKS[markKind];
  return (
    <>
      <Text
        x={center.x * scaleX}
        y={(center.y + row.offsetY + fontSize * BASELINE_OFFSET) * scale}
        fontSize={fontSize * scale}
        fontFamily={FONTS.bold}
        textAnchor="middle"
        fill={isCurrent ? colors.primary : colors.textSecondary}
      >
        {row.rowNumber}
      </Text>
      {mark && (
        <G
          testID={`chart-${markKind}-${row.workedRowIndex}`}
          transform={[scale, 0, 0, scale, markCenter.x * scaleX, (markCenter.y + row.offsetY) * scale]}
        >
          <Circle r={MARK_RADIUS} fill={colors[TONES[mark.tone].foreground]} />
          <Path d={mark.path} stroke={colors.surface} strokeWidth={0.08} />
        </G>
      )}
    </>
  );
});
