import { expandSections, type PatternContent, type Section } from '@crochet/pattern';

import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import { buildStitchGraphInSteps } from '../graph/buildStitchGraph';
import type { Fabric, GraphNode } from '../graph/stitchGraph';
import { getItem } from '../math/lists';
import { completeTask, type Task } from '../tasks/task';
import type { WorkedPiece } from './piece';

const piecesByContent = new WeakMap<PatternContent, WorkedPiece[]>();

function* expandPieces(content: PatternContent): Task<WorkedPiece[]> {
  const pieces: WorkedPiece[] = [];
  for (const [sectionIndex, expansion] of expandSections(content).entries()) {
    const section = getItem(content.sections, sectionIndex);
    if (section.rows.length === 0) continue;
    const { name, constructionType } = section;
    const { fabrics, isInRounds } = yield* buildStitchGraphInSteps(expansion, constructionType);
    const definition = content.assembly?.pieces.find((piece) => piece.name === name);
    const sectionPieces = fabrics
      .filter(({ rows }) => rows.some(({ structure }) => structure.nodes.some(({ kind }) => kind === 'stitch')))
      .map((fabric, index) => ({
        definition: index === 0 && definition ? definition : { name },
        section,
        fabric,
        isInRounds,
      }));
    pieces.push(...sectionPieces);
  }
  return pieces;
}

/** Expands every section that has stitches, once for each `content` object. */
export function* listWorkedPiecesInSteps(content: PatternContent): Task<WorkedPiece[]> {
  const pieces = piecesByContent.get(content) ?? (yield* expandPieces(content));
  piecesByContent.set(content, pieces);
  return pieces;
}

export function listWorkedPieces(content: PatternContent): WorkedPiece[] {
  return completeTask(listWorkedPiecesInSteps(content));
}

function listWorkedSections({ sections }: PatternContent): Section[] {
  return sections.filter(({ rows }) => rows.length > 0);
}

/** Lets `content` use the stitches of `original`, from which it must differ only in text that makes no stitch. */
export function reuseWorkedPieces(content: PatternContent, original: PatternContent): void {
  const [sections, originalSections] = [listWorkedSections(content), listWorkedSections(original)];
  const pieces = listWorkedPieces(original).map((piece) => ({
    ...piece,
    section: getItem(sections, originalSections.indexOf(piece.section)),
  }));
  piecesByContent.set(content, pieces);
}

/** Returns the values that `getValue` gives for the stitches of `fabric`, each once, in the order of first use. */
export function listDistinctValues<Value>({ rows }: Fabric, getValue: (node: GraphNode) => Value | null): Value[] {
  const values = new Set<Value | null>();
  for (const { nodes } of new Set(rows.map(({ structure }) => structure))) {
    for (const node of nodes) if (node.kind === 'stitch') values.add(getValue(node));
  }
  return [...values].filter((value) => value !== null);
}

export const listColorKeys = memoizeByIdentity((fabric: Fabric) =>
  listDistinctValues(fabric, ({ colorKey }) => colorKey),
);
