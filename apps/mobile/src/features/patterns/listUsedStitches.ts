import { type InstructionNode, parseRow, type PatternContent, type StitchDefinition, STITCHES } from '@crochet/pattern';

/** The parser does not distinguish a magic ring from a ring of chains. */
export const MAGIC_RING = /\b(?:magic|adjustable|mr|mc)\b/i;

function listNodeStitches(node: InstructionNode, rowText: string): StitchDefinition[] {
  switch (node.kind) {
    case 'stitch': {
      const hasMagicRing = node.placements.some(({ start, end }) => MAGIC_RING.test(rowText.slice(start, end)));
      return hasMagicRing ? [STITCHES.mr, node.stitch] : [node.stitch];
    }
    case 'join':
      return [node.stitch];
    case 'chain':
      return [STITCHES.ch];
    case 'ring':
      return [STITCHES.mr];
    case 'group':
    case 'repeat':
      return node.children.flatMap((child) => listNodeStitches(child, rowText));
    default:
      return [];
  }
}

/** Returns each standard stitch that the rows name, in order of first use. */
export function listUsedStitches({ sections, termsStyle, colors }: PatternContent): StitchDefinition[] {
  const rowTexts = new Set(sections.flatMap(({ rows }) => rows.map(({ text }) => text)));
  const stitches = [...rowTexts]
    .flatMap((text) => parseRow(text, { termsStyle, colors }).nodes.flatMap((node) => listNodeStitches(node, text)))
    .filter(({ id }) => id !== 'custom');
  return [...new Map(stitches.map((stitch) => [stitch.terms.US.name, stitch])).values()];
}
