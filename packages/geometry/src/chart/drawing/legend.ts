import { type Loop, type StitchDefinition, STITCHES, type TermsStyle, type YarnColor } from '@crochet/pattern';

import type { RowStructure } from '../../graph/stitchGraph';
import { getItem } from '../../math/lists';
import type { Chart } from '../layoutChart';
import { ATTACHMENT_STITCHES } from './placeAttachment';
import { findShortIncrease } from './placeSymbols';

export interface LegendEntry {
  /** `null` for the dashes of a row that the engine cannot read. */
  stitch: StitchDefinition | null;
  loop: Loop;
  label: string;
}

type SymbolKind = Omit<LegendEntry, 'label'>;

const LOOP_SUFFIXES: Record<Loop, string> = {
  both: '',
  back: ', back loop only',
  front: ', front loop only',
  third: ', third loop',
};

function formatStitchLabel(stitch: StitchDefinition | null, loop: Loop, termsStyle: TermsStyle): string {
  if (!stitch) return 'not charted: follow the written row';
  const { name, abbreviation } = stitch.terms[termsStyle];
  return (name === abbreviation ? name : `${name} (${abbreviation})`) + LOOP_SUFFIXES[loop];
}

/** Lists what the symbols of a row stand for, without placing them. Of equal neighbors it keeps one. */
function listSymbolKinds({ nodes, groups, attachments }: RowStructure): SymbolKind[] {
  if (nodes.length === 0) return [{ stitch: STITCHES.mr, loop: 'both' }];
  const kinds = nodes.map((node): SymbolKind =>
    node.kind === 'stitch' ? node : { stitch: node.stitch, loop: 'both' },
  );
  for (const group of groups.filter(({ firstIndex, lastIndex }) => lastIndex > firstIndex)) {
    const stitch = findShortIncrease(group, nodes);
    if (stitch)
      kinds.fill({ stitch, loop: getItem(nodes, group.firstIndex).loop }, group.firstIndex, group.lastIndex + 1);
  }
  return [
    ...kinds.filter(
      ({ stitch, loop }, index) => stitch !== kinds[index - 1]?.stitch || loop !== kinds[index - 1]?.loop,
    ),
    ...attachments.map(({ kind }): SymbolKind => ({ stitch: ATTACHMENT_STITCHES[kind], loop: 'both' })),
  ];
}

/** Returns each symbol of `chart` once, in the order of the rows that first use them. */
export function listLegendEntries(chart: Chart, termsStyle: TermsStyle): LegendEntry[] {
  const entries = new Map<string, LegendEntry>();
  const structures = new Set(chart.rows.map(({ shape }) => shape.structure));
  for (const { stitch, loop } of [...structures].flatMap(listSymbolKinds)) {
    const label = formatStitchLabel(stitch, loop, termsStyle);
    if (!entries.has(label)) entries.set(label, { stitch, loop, label });
  }
  return [...entries.values()];
}

export function formatYarnLabel({ key, name }: YarnColor): string {
  return name === '' || name.toLowerCase() === key.toLowerCase() ? key : `${name} (${key})`;
}

/** Returns sentences on how to read `chart`. */
export function describeReadingOrder({ panels, isInRounds }: Chart, isMirrored: boolean): string[] {
  const rowSentence = 'Work from the foundation upwards, and start each row at its number.';
  const sentences = {
    rows: rowSentence,
    rounds: `Start in the centre and work ${isMirrored ? 'clockwise' : 'anticlockwise'}.`,
    tube: 'Rounds that form a tube are drawn opened out: start each one at its number.',
  };
  return isInRounds ? [...new Set(panels.map(({ kind }) => sentences[kind]))] : [rowSentence];
}
