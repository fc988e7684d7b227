import type { MotifLayout, PatternContent } from '@crochet/pattern';

import { buildPieces } from '../assembly/buildPieces';
import { listMotifUses, type MotifUse } from '../assembly/buildSheet';
import { countInstances, countPanels } from '../assembly/countCopies';
import { listColorKeys } from '../assembly/listWorkedPieces';
import type { ShapedPiece } from '../assembly/piece';
import { getJoinColorKey } from '../measurement/measureYarn';
import { listMotifCells } from '../surfaces/joinMotifs';
import { createSequence } from '../surfaces/sequences';
import { referToPiece } from './describeLocation';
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

function describeArrangement(layout: MotifLayout): string {
  const cells = listMotifCells(layout);
  const lines = createSequence(layout.rows, (index) =>
    cells
      .filter(({ rowIndex }) => rowIndex === index)
      .map(({ variantIndex }) => variantIndex + 1)
      .join('-'),
  );
  const period = lines.findIndex(
    (_, length) => length > 0 && lines.every((line, index) => line === lines[index % length]),
  );
  const listed = period === -1 ? lines : lines.slice(0, period);
  return `From the top, the order of the versions in each line is ${listed.join(', then ')}${period === -1 ? '' : ', and the same again to the bottom'}.`;
}

/** Returns the steps that make the colorways of a motif and join them. */
export function describeMotifJoining(piece: ShapedPiece, layout: MotifLayout, content: PatternContent): string[] {
  const uses = listMotifUses(piece, layout, buildPieces(content).workedPieces);
  const panelCount = countPanels(piece, content);
  const { rows, columns, grid } = layout;
  const isMixed = uses.some((use) => use.piece.fabric !== piece.fabric);
  const lineCount = rows === 1 ? 'one line' : `${rows} lines`;
  const lines =
    grid === 'hexagon'
      ? `${lineCount} of ${columns} and ${columns - 1} alternately, points upwards`
      : `${lineCount} of ${columns}`;
  return [
    ...(uses.length > 1 ? uses.map((use, index) => describeVariant(use, index, panelCount)) : []),
    joinWords(
      `Block the ${isMixed ? 'motifs' : getPieceNoun(piece.definition, 2)} to the same size and lay them out${panelCount > 1 ? ` as ${panelCount} panels, each` : ''} in ${lines}.`,
      uses.length > 1 && describeArrangement(layout),
    ),
    `With ${getJoinColorKey(piece) ?? 'matching yarn'} and the right sides facing up, whipstitch neighbouring edges together through the back loops, stitch for stitch.`,
  ];
}

function describeSeams(piece: ShapedPiece, content: PatternContent): string | undefined {
  const { definition, shape, form } = piece;
  const { motifs, seam, flapRows } = definition;
  const isSeveral = countInstances(piece, content) > 1;
  const fabric = `${isSeveral ? 'each' : 'the'} ${motifs ? 'panel' : getPieceNoun(definition)}`;
  const panels = `${isSeveral ? 'each pair of' : 'the two'} ${motifs ? 'panels' : getPieceNoun(definition, 2)}`;
  const seamPosition = content.category === 'gloves' ? '' : ', with the seam at the back';
  switch (shape) {
    case 'tube':
      return seam === 'sides' || motifs
        ? `Sew the two side edges of ${fabric} together to form a tube${seamPosition}.`
        : `Sew the last row of ${fabric} to its starting edge, stitch for stitch, to form a tube${seamPosition}.`;
    case 'folded':
      return flapRows
        ? `Keep the last ${flapRows} rows of ${fabric} free for the flap. Fold the rest in half, right side out, and sew up both sides. Fold the flap over the front.`
        : `Fold ${fabric} in half, right side out, so that its top and bottom edges meet, and sew up both sides.`;
    case 'pouch':
      return `Hold ${panels} together, right sides out, and whipstitch ${form.kind === 'tube' ? 'both sides and the bottom' : 'around the edge, leaving the top third open'}.`;
    case 'pillow':
      return `Hold ${panels} together, right sides out, and whipstitch three quarters of the way around. Stuff evenly, then close the seam.`;
    case 'coil':
      return `Twist ${fabric} into a corkscrew with your fingers.`;
    case 'rolled':
      return `Roll up ${fabric} along its starting edge, and stitch through the base as you go.`;
    default:
      return undefined;
  }
}

function describeClosure(closure: 'gather' | 'seam' | undefined, edge: string): string | undefined {
  if (closure === 'seam') return `Press the ${edge} flat and sew it closed.`;
  return (
    closure &&
    `Weave a length of yarn in and out of the ${edge}, pull it tight to close the hole and secure it on the inside.`
  );
}

/** Returns the steps that give `piece` its shape once it is crocheted. */
export function describeShaping(piece: ShapedPiece, content: PatternContent): string[] {
  const { definition, sheet, fabric } = piece;
  const { closeStart, closeEnd, lobes, pinch, cuffCm } = definition;
  const noun = getPieceNoun(definition);
  const yarn = listColorKeys(fabric)[0] ?? 'matching yarn';
  const [firstStep, ...otherSteps] = [
    describeSeams(piece, content),
    describeClosure(closeStart, sheet ? 'bottom edge' : `starting edge of the ${noun}`),
    sheet ? describeClosure(closeEnd, 'top edge') : undefined,
    lobes &&
      `Thread a long length of ${yarn} through the centre of the ${noun}. Take it around the outside and through the centre again ${lobes} times, pulling it tight to form even segments, and knot it underneath.`,
    pinch &&
      `Pinch the middle of the ${noun} into pleats, wind ${yarn} firmly around them about ten times, and secure the ends at the back.`,
    cuffCm &&
      `Fold ${cuffCm} cm at the open edge of ${sheet ? 'the tube' : referToPiece(piece, countInstances(piece, content))} to the outside.`,
  ].filter((step) => typeof step === 'string');
  return [joinWords(firstStep, definition.note), ...otherSteps].filter(Boolean);
}
