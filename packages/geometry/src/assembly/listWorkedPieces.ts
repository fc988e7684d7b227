import { expandSections, type PatternContent, type Section } from '@crochet/pattern';

import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import { buildStitchGraph } from '../graph/buildStitchGraph';
import type { Fabric, GraphNode } from '../graph/stitchGraph';
import { getItem } from '../math/lists';
import type { WorkedPiece } from './piece';

const piecesByContent = new WeakMap<PatternContent, WorkedPiece[]>();

function expandPieces(content: PatternContent): WorkedPiece[] {
  return expandSections(content).flatMap((expansion, sectionIndex) => {
    const section = getItem(content.sections, sectionIndex);
    if (section.rows.length === 0) return [];
    const { name, constructionType } = section;
    const { fabrics, isInRounds } = buildStitchGraph(expansion, constructionType);
    const definition = content.assembly?.pieces.find((piece) => piece.name === name);
    return fabrics
      .filter(({ rows }) => rows.some(({ structure }) => structure.nodes.some(({ kind }) => kind === 'stitch')))
      .map((fabric, index) => ({
        definition: index === 0 && definition ? definition : { name },
        section,
        fabric,
        isInRounds,
      }));
  });
}

/** Expands every section that has stitches, once for each `content` object. */
export function listWorkedPieces(content: PatternContent): WorkedPiece[] {
  const pieces = piecesByContent.get(content) ?? expandPieces(content);
  piecesByContent.set(content, pieces);
  return pieces;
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
