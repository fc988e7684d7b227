import type { Loop, StitchDefinition } from '@crochet/pattern';

import type { Point } from '../../math/point';

/** The line width of every symbol, in stitch widths. */
export const SYMBOL_STROKE_WIDTH = 0.075;

/** A stitch and the position of its symbol. */
export interface SymbolPlacement {
  /** `null` for a stitch of a row that the engine cannot read. */
  stitch: StitchDefinition | null;
  loop: Loop;
  /** The symbol extends from `foot` to `top`. For a chain or a ring they are the ends of its long axis. */
  foot: Point;
  top: Point;
  /** For a decrease, the foot of each leg. Empty for other stitches. */
  legFeet: readonly Point[];
  /** The unit direction of the top bar. */
  tangent: Point;
  /** The width that the symbol may occupy at its top. */
  width: number;
}
