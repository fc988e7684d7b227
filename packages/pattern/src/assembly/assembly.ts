import { z } from 'zod';

import { detailSchema } from './detail';
import { directionSchema, edgeSchema, locationsSchema } from './location';

const pieceShapeSchema = z.enum([
  // Pieces in rounds.
  'stuffed',
  'firm',
  'soft',
  'flattened',
  'ring',
  // Rows, flat rounds and joined motifs.
  'flat',
  'tube',
  'folded',
  'pouch',
  'pillow',
  'coil',
  'rolled',
]);
export type PieceShape = z.infer<typeof pieceShapeSchema>;

const attachmentSchema = z.strictObject({
  /** The name of the parent piece. */
  to: z.string(),
  /** The position on the parent; its `end` by default. */
  at: locationsSchema.optional(),
  /** The part of this piece that touches the parent. */
  by: z.enum(['end', 'start', 'side', 'face', 'ends', 'edge', 'flap']).optional(),
  /** Makes this piece a border along edges of a flat parent. */
  along: edgeSchema.optional(),
  /** True when the piece's own text crochets it onto the parent, so that there is nothing to sew. */
  worked: z.boolean().optional(),
  /** For `by: side`, the round of this piece that touches the parent. */
  ownRound: z.int().positive().optional(),
  /** Moves the piece into the parent, in stitches. */
  sink: z.number().optional(),
  /** A sentence that follows the derived instruction. */
  note: z.string().optional(),
});
export type PieceAttachment = z.infer<typeof attachmentSchema>;

const motifVariantSchema = z.strictObject({
  /** Another motif of the same size. */
  piece: z.string().optional(),
  /** Replaces the motif's colors, in the order of their first use. */
  colors: z.array(z.string()).optional(),
  quarterTurns: z.int().min(1).max(3).optional(),
});
export type MotifVariant = z.infer<typeof motifVariantSchema>;

const motifLayoutSchema = z.strictObject({
  grid: z.enum(['square', 'hexagon']).optional(),
  columns: z.int().min(1).max(30),
  rows: z.int().min(1).max(30),
  variants: z.array(motifVariantSchema).min(1).optional(),
  /** Variant numbers from 1, top row first, repeated to fill the grid. Diagonal stripes by default. */
  tile: z.array(z.array(z.int().positive()).min(1)).min(1).optional(),
  /** The key of the joining color; the motif's last color by default. */
  joinColor: z.string().optional(),
});
export type MotifLayout = z.infer<typeof motifLayoutSchema>;

const closureSchema = z.enum(['gather', 'seam']);

export const assemblyPieceSchema = z.strictObject({
  /** The name of its section. */
  name: z.string().min(1),
  /** The plural of `name`, where it is irregular. */
  plural: z.string().optional(),
  shape: pieceShapeSchema.optional(),
  /** Where the free end points; without a joined end, where Rnd 1 or the last flat row points. */
  direction: directionSchema.optional(),
  /** Where the front of the piece faces. */
  facing: directionSchema.optional(),
  /** The stitch at the center front; by default the one halfway through the round. */
  front: z.strictObject({ round: z.int().positive(), stitch: z.number().positive() }).optional(),
  bend: z.strictObject({ degrees: z.number().min(1).max(720), toward: directionSchema }).optional(),
  /** Curves the side edges forwards, or backwards when negative. */
  cup: z.number().min(-1).max(1).optional(),
  /** The thickness from front to back as a fraction of the width. */
  depth: z.number().min(0.02).max(1).optional(),
  closeStart: closureSchema.optional(),
  closeEnd: closureSchema.optional(),
  /** The depth of a brim or cuff that is folded outwards. */
  cuffCm: z.number().positive().optional(),
  /** The number of segments into which wraps of yarn divide a stuffed piece. */
  lobes: z.int().min(2).max(12).optional(),
  /** Gathers the middle with wraps of yarn, as for a bow. */
  pinch: z.boolean().optional(),
  /** For `tube`, the edges that are sewn together; `ends` by default. */
  seam: z.enum(['ends', 'sides']).optional(),
  /** For `folded`, the number of last rows that form a flap. */
  flapRows: z.int().positive().optional(),
  /** A sentence that follows the derived instruction for its seams or its shaping. */
  note: z.string().optional(),
  motifs: motifLayoutSchema.optional(),
  attach: attachmentSchema.optional(),
  /** Makes it a separate item of a set, with this many copies. */
  separate: z.int().min(1).max(8).optional(),
  details: z.array(detailSchema).max(40).optional(),
});
export type AssemblyPiece = z.infer<typeof assemblyPieceSchema>;

const viewSchema = z.strictObject({
  pose: z
    .enum([
      'standing',
      'lying',
      'draped',
      'turnedBack',
      'stacked',
      'looped',
      'wrapped',
      'folded',
      'rippled',
      'rolled',
      'worn',
    ])
    .optional(),
  /** Degrees by which the camera moves to the right. */
  azimuth: z.number().min(-180).max(180).optional(),
  elevation: z.number().min(5).max(85).optional(),
  zoom: z.number().min(0.5).max(3).optional(),
  background: z.enum(['cream', 'blush', 'peach', 'butter', 'sage', 'sky', 'lilac', 'stone']).optional(),
});
export type AssemblyView = z.infer<typeof viewSchema>;

/** How the sections form the finished item. The sewing instructions, the size and the image all derive from it. */
export const assemblySchema = z.strictObject({
  pieces: z.array(assemblyPieceSchema).min(1).max(40),
  /** True when the whole item is made twice, as mittens are. */
  pair: z.boolean().optional(),
  /** A key of the standard size table, such as "head woman". */
  fit: z.string().optional(),
  view: viewSchema.optional(),
});
export type Assembly = z.infer<typeof assemblySchema>;
