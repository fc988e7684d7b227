import type { MotifLayout, PatternContent, Section } from '@crochet/pattern';

import { buildPieces } from '../assembly/buildPieces';
import { listMotifUses, type MotifUse } from '../assembly/buildSheet';
import { countPanels } from '../assembly/countCopies';
import { listColorKeys } from '../assembly/listWorkedPieces';
import type { ShapedPiece } from '../assembly/piece';
import { createSequence } from '../math/lists';
import { getJoinColorKey } from '../measurement/measureYarn';
import { listMotifCells } from '../surfaces/joinMotifs';
import { getPieceNoun, joinPhrases, joinWords } from './wording';

const QUARTER_TURN_WORDING = ['', 'a quarter turn clockwise', 'a half turn', 'a quarter turn anticlockwise'];

function describeVariant({ variant, piece, count }: MotifUse, index: number, panelCount: number): string {
  const writtenKeys = listColorKeys(piece.fabric);
  const changes = writtenKeys.flatMap((key, position) => {
    const replacement = variant.colors?.[position] ?? key;
    return replacement === key ? [] : `${replacement} in place of ${key}`;
  });
  const colors = changes.length > 0 ? `with ${joinPhrases(changes)}` : 'as written';
  const turn = variant.quarterTurns
    ? `, and lay them out with ${QUARTER_TURN_WORDING[variant.quarterTurns] ?? ''}`
    : '';
  return `For version ${index + 1}, crochet ${count * panelCount} ${getPieceNoun(piece.definition, count * panelCount)} ${colors}${turn}.`;
}

/** Returns the shortest prefix of `items` whose repetition gives all of them. */
function getRepeatUnit<Item>(items: readonly Item[]): readonly Item[] {
  const period = items.findIndex(
    (_, length) => length > 0 && items.every((item, index) => item === items[index % length]),
  );
  return period === -1 ? items : items.slice(0, period);
}

function isSingleLine({ rows, columns }: MotifLayout): boolean {
  return rows === 1 || columns === 1;
}

function describeArrangement(layout: MotifLayout): string {
  const cells = listMotifCells(layout);
  const lines = createSequence(layout.rows, (index) =>
    cells.filter(({ rowIndex }) => rowIndex === index).map(({ variantIndex }) => variantIndex + 1),
  );
  if (isSingleLine(layout)) {
    const versions = getRepeatUnit(lines.flat());
    return `The versions go ${versions.join('-')}${versions.length < cells.length ? ', repeated to the end' : ''}.`;
  }
  const listedLines = getRepeatUnit(lines.map((line) => line.join('-'))).map(
    (line, index) => `line ${index + 1}, ${line}`,
  );
  return `From the top, the versions go: ${listedLines.join('; ')}${listedLines.length < lines.length ? '; then repeat from line 1' : ''}.`;
}

function describeGrid(layout: MotifLayout): string {
  const { rows, columns, grid } = layout;
  if (isSingleLine(layout)) return `one line of ${listMotifCells(layout).length}`;
  return `${rows} lines of ${columns}${grid === 'hexagon' ? ` and ${columns - 1} alternately, points upwards` : ''}`;
}

function listUses(piece: ShapedPiece, content: PatternContent): MotifUse[] {
  const { motifs } = piece.definition;
  return motifs ? listMotifUses(piece, motifs, buildPieces(content).workedPieces) : [];
}

/** Returns the section after which all the fabric of `piece` exists: that of its last motif, or else its own. */
export function findLastSection(piece: ShapedPiece, content: PatternContent): Section {
  const motifSections = listUses(piece, content).map((use) => use.piece.section);
  return content.sections.filter((section) => motifSections.includes(section)).at(-1) ?? piece.section;
}

/** Returns the steps that count each colorway of a motif; none when there is only one. */
export function describeMotifVariants(piece: ShapedPiece, content: PatternContent): string[] {
  const uses = listUses(piece, content);
  return uses.length > 1 ? uses.map((use, index) => describeVariant(use, index, countPanels(piece, content))) : [];
}

/** Returns "squares", or "motifs" when they come from several sections. */
export function getMotifNoun(piece: ShapedPiece, content: PatternContent): string {
  return listUses(piece, content).some((use) => use.piece.fabric !== piece.fabric)
    ? 'motifs'
    : getPieceNoun(piece.definition, 2);
}

/** Returns the steps that lay out and join the motifs of `piece`, if it has any. */
export function describeMotifJoining(piece: ShapedPiece, content: PatternContent): string[] {
  const { motifs } = piece.definition;
  if (!motifs) return [];
  const panelCount = countPanels(piece, content);
  const uses = listUses(piece, content);
  return [
    joinWords(
      `Block the ${getMotifNoun(piece, content)} to the same size and lay them out${panelCount > 1 ? ` as ${panelCount} panels, each` : ''} in ${describeGrid(motifs)}.`,
      uses.length > 1 && describeArrangement(motifs),
    ),
    `With ${getJoinColorKey(piece) ?? 'matching yarn'} and the right sides facing up, whipstitch neighbouring edges together through the back loops, stitch for stitch.`,
  ];
}
