import { BASELINE_OFFSET, type ChartRow, PINNED_LABEL_RADIUS, type RowLabel } from '@crochet/geometry';
import { memo, type ReactElement } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';

import { type ColorName, type Colors, FONTS } from '../../ui/theme';
import { arePropsEqual } from './arePropsEqual';

export type MarkKind = 'note' | 'flag';

interface ChartRowLabelProps {
  row: ChartRow;
  label: RowLabel;
  markKind: MarkKind | undefined;
  isCurrent: boolean;
  /** Screen points per stitch width; negative for a mirrored chart. */
  scaleX: number;
  colors: Colors;
}

const MARK_RADIUS = 0.8;
const MARK_STROKE_WIDTH = 0.13;

/** Each path is centered on the origin, in multiples of the font size. */
const MARKS: Record<MarkKind, { color: ColorName; path: string }> = {
  note: { color: 'warning', path: 'M-.35-.29H.35M-.35 0H.35M-.35 .29H.08' },
  flag: { color: 'error', path: 'M-.26 .48V-.43H.4L.19-.18L.4 .08H-.26' },
};

/** The number of a row and its mark. Text is sized in screen points, since platforms lay out tiny fonts badly. */
export const ChartRowLabel = memo(function ChartRowLabel(props: ChartRowLabelProps): ReactElement {
  const { row, label, markKind, isCurrent, scaleX, colors } = props;
  const scale = Math.abs(scaleX);
  const x = label.x * scaleX;
  const y = (label.y + row.offsetY) * scale;
  const fontSize = label.fontSize * scale;
  return (
    <>
      {label.isPinned && (
        <Circle cx={x} cy={y} r={PINNED_LABEL_RADIUS * scale} fill={colors.surface} stroke={colors.border} />
      )}
      <Text
        transform={[1, 0, 0, 1, x, y + fontSize * BASELINE_OFFSET]}
        fontSize={fontSize}
        fontFamily={FONTS.bold}
        textAnchor="middle"
        fill={isCurrent ? colors.primary : colors.textSecondary}
      >
        {row.rowNumber}
      </Text>
      {markKind && (
        <G
          testID={`chart-${markKind}-${row.workedRowIndex}`}
          transform={[fontSize, 0, 0, fontSize, label.markX * scaleX, (label.markY + row.offsetY) * scale]}
        >
          <Circle r={MARK_RADIUS} fill={colors[MARKS[markKind].color]} />
          <Path d={MARKS[markKind].path} stroke={colors.surface} strokeWidth={MARK_STROKE_WIDTH} />
        </G>
      )}
    </>
  );
}, arePropsEqual);
