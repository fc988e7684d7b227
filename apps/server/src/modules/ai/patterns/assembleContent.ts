import { checkContent, type ContentViolation } from '@crochet/geometry/content';
import type { Assembly, AssemblyPiece, PatternContent, PieceAttachment } from '@crochet/pattern';

import type { PatternProposal } from '../outputSchemas';

type ProposedPiece = PatternProposal['pieces'][number];

export interface AssembledContent {
  content: PatternContent;
  /** False when the assembly uses a piece more or less often than the pattern makes it. */
  usesEveryCopy: boolean;
  borderViolations: ContentViolation[];
}

function toAttachment({ to, by, positions }: NonNullable<ProposedPiece['attachment']>): PieceAttachment {
  if (by === 'border') {
    return { to, along: 'all' };
  }
  return { to, by, at: positions.length > 0 ? positions : undefined };
}

function toAssemblyPiece({ name, shape, direction, flapRowCount, grid, attachment }: ProposedPiece): AssemblyPiece {
  return {
    name,
    shape,
    direction: direction ?? undefined,
    flapRows: flapRowCount > 0 ? flapRowCount : undefined,
    motifs: grid ?? undefined,
    attach: attachment ? toAttachment(attachment) : undefined,
  };
}

/** Returns `undefined` unless the pieces form one item, since a set of several has no overall size. */
function createAssembly({ pieces }: PatternProposal): Assembly | undefined {
  const [root, ...otherRoots] = pieces.filter(({ attachment }) => attachment === null);
  if (!root || otherRoots.length > 0) {
    return undefined;
  }
  const joinsItsCopies = root.grid !== null || root.shape === 'pouch' || root.shape === 'pillow';
  return { pieces: pieces.map(toAssemblyPiece), pair: root.copyCount === 2 && !joinsItsCopies };
}

function checkAssembly(content: PatternContent): AssembledContent | undefined {
  const violations = checkContent(content);
  if (violations.some(({ rule }) => rule === 'assemblyIsValid')) {
    return undefined;
  }
  return {
    content,
    usesEveryCopy: violations.every(({ rule }) => rule !== 'piecesAreAttached'),
    borderViolations: violations.filter(({ rule }) => rule === 'edgeCountsFit'),
  };
}

/**
 * Adds the model's assembly data to `content`, or returns `undefined` when the data does not fit the rows. The result
 * is only measured: the data is too coarse to draw the item or to derive its steps.
 */
export function assembleContent(content: PatternContent, proposal: PatternProposal): AssembledContent | undefined {
  const assembly = createAssembly(proposal);
  try {
    return assembly && checkAssembly({ ...content, assembly });
  } catch (error) {
    // A shape that the piece is too small for, such as a bag folded from two rounds, has no geometry.
    if (error instanceof RangeError) {
      return undefined;
    }
    throw error;
  }
}
