import type { AssemblyPiece, PieceAttachment, PieceShape, Section } from '@crochet/pattern';

import type { Fabric } from '../graph/stitchGraph';
import type { Form } from '../surfaces/form';
import type { Sheet } from '../surfaces/sheet';

/** A section with its stitches and its assembly data. */
export interface WorkedPiece {
  definition: AssemblyPiece;
  section: Section;
  fabric: Fabric;
  isInRounds: boolean;
}

export type Join = NonNullable<PieceAttachment['by']>;

export interface Border {
  piece: WorkedPiece;
  /** The length of each edge that it is worked along, in stitch widths. */
  edgeLengths: number[];
}

/** A piece with a shape of its own. Borders and further motifs are part of the sheet of another piece. */
export interface ShapedPiece extends WorkedPiece {
  shape: PieceShape;
  form: Form;
  /** The flat fabric that `form` is made from, if there is one. */
  sheet: Sheet | null;
  borders: Border[];
  parent: ShapedPiece | null;
  /** The part that touches `parent`. */
  join: Join | null;
  closeEnd: AssemblyPiece['closeEnd'];
  hasFlap: boolean;
}

export interface PieceSet {
  workedPieces: WorkedPiece[];
  /** Each parent precedes its children. */
  shapedPieces: ShapedPiece[];
}

/** Returns false for a border and for a piece that is crocheted onto its parent. */
export function isSewnOn(attach: PieceAttachment | undefined): boolean {
  return attach !== undefined && !attach.worked && !attach.along;
}
