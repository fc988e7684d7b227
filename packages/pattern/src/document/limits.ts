export const MAX_TEXT_LENGTH = 200_000;
/** Applies after ranges and row repeats are expanded. */
export const MAX_ROW_COUNT = 5_000;
export const MAX_STITCHES_PER_ROW = 10_000;
export const MAX_NESTING_DEPTH = 8;
/** Later sizes of a list are not checked. */
export const MAX_SIZE_COUNT = 16;
