import { formatSectionHeading, groupRows, type PatternContent } from '@crochet/pattern';

import { annotateLengths } from '../../formatting/annotateLengths';
import type { Units } from '../../formatting/formatMeasurements';
import { getSectionName } from './patternLabels';

export type InstructionLine =
  { kind: 'heading' | 'step'; text: string } | { kind: 'row'; label: string; text: string; rowCount: number };

/** Lists the headings, rows and steps of a pattern as the screen and the printout show them. */
export function listInstructionLines({ sections }: PatternContent, units: Units): InstructionLine[] {
  return sections.flatMap((section, sectionIndex): InstructionLine[] => {
    const name = sections.length === 1 ? section.name || 'Steps' : getSectionName(section, sectionIndex);
    const lines = groupRows(section).map((entry): InstructionLine =>
      entry.kind === 'step'
        ? { kind: 'step', text: annotateLengths(entry.step.text, units) }
        : {
            kind: 'row',
            label: entry.label,
            text: annotateLengths(entry.rows[0].text, units),
            rowCount: entry.rows.length,
          },
    );
    return [{ kind: 'heading', text: formatSectionHeading(name, section.copyCount) }, ...lines];
  });
}
