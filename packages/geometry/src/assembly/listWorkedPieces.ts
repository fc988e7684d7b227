import { expandSections, type PatternContent } from '@crochet/pattern';

import { memoizeByIdentity } from '../chart/memoizeByIdentity';
import { getItem } from '../chart/numbers';
import { buildStitchGraph } from '../graph/buildStitchGraph';
import type { Fabric, GraphNode } from '../graph/stitchGraph';
import type { WorkedPiece } from './piece';

/** Expands every section that has stitches. One without assembly data is a separate item. */
export const listWorkedPieces = memoizeByIdentity((content: PatternContent): WorkedPiece[] =>
  expandSections(content).flatMap((expansion, sectionIndex) => {
 const section = getItem(content.sections, sectionIndex);
    if (section.rows.length === 0) return [];
    const { name, constructionType } = section;
    const { fabrics, isInRounds } = buildStitchGraph(expansion, constructionType);
    const definition = content.assembly?.pieces.find((piece) => piece.name === name);
    return fabrics
      .filter(({ rows }) => rows.some(({ structure }) => structure.nodes.some(({ kind }) => kind === 'stitch')))
      .map((fabric, index) => ({ definition: index === 0 && definition ? definition : { name }, section, fabric, isInRounds }));
  }),
);

/** Returns the nodes of each distinct row of `fabric`. */
export function listDistinctNodes({ rows }: Fabric): GraphNode[] {
  return [...new Set(rows.map(({ structure }) => structure))].flatMap(({ nodes }) => nodes);
}

/** Returns the color keys of `fabric` in the order of their first use. */
export const listColorKeys = memoizeByIdentity((fabric: Fabric): string[] => [
  ...new Set(listDistinctNodes(fabric).flatMap(({ kind, colorKey }) => (kind === 'stitch' ? (colorKey ?? []) : []))),
]);
