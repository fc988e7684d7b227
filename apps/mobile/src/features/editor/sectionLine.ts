import { groupRows, type PatternContent } from '@crochet/pattern';

import { formatSectionBody } from './toEditorValues';

/** One line of a section's text, identified by the text around it. */
export interface SectionLine {
  sectionIndex: number;
  prefix: string;
  suffix: string;
}

/** Finds the line that holds the row or step `instructionId`. */
export function findSectionLine(
  { sections }: PatternContent,
  sectionId?: string,
  instructionId?: string,
): SectionLine | undefined {
  const sectionIndex = sections.findIndex(({ id }) => id === sectionId);
  const section = sections[sectionIndex];
  if (!section) {
    return undefined;
  }
  const entries = groupRows(section);
  const lines = formatSectionBody(section).split('\n');
  const lineIndex = entries.findIndex((entry) =>
    (entry.kind === 'step' ? [entry.step] : entry.rows).some(({ id }) => id === instructionId),
  );
  // The counts differ when an instruction contains a line break.
  if (lineIndex === -1 || lines.length !== entries.length) {
    return undefined;
  }
  return {
    sectionIndex,
    prefix: [...lines.slice(0, lineIndex), ''].join('\n'),
    suffix: ['', ...lines.slice(lineIndex + 1)].join('\n'),
  };
}

/** Returns the line's part of `sectionText`, or `undefined` if the text around it has changed. */
export function extractLineText(sectionText: string, { prefix, suffix }: SectionLine): string | undefined {
  const rest = sectionText.slice(prefix.length);
  return sectionText.startsWith(prefix) && rest.endsWith(suffix)
    ? rest.slice(0, rest.length - suffix.length)
    : undefined;
}
