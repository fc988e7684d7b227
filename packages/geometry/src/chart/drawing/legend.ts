import type { Loop, StitchDefinition, TermsStyle, YarnColor } from '@crochet/pattern';

import type { Chart } from '../layoutChart';
import { getRowSymbols } from './symbolChunks';

export interface LegendEntry {
  /** `null` for the dashes of a row that the engine cannot read. */
  stitch: StitchDefinition | null;
  loop: Loop;
  label: string;
}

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

/** Returns each symbol of `chart` once, in order of first use. */
export function listLegendEntries(chart: Chart, termsStyle: TermsStyle): LegendEntry[] {
  const entries = new Map<string, LegendEntry>();
  const shapesByStructure = new Map(chart.rows.map(({ shape }) => [shape.structure, shape]));
  for (const { stitch, loop } of [...shapesByStructure.values()].flatMap(getRowSymbols)) {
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
