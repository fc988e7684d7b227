export { describeStitches, type StitchDescription } from './describeStitches';
export { explainPatternStitch, explainStitch } from './explainStitch';
export type { Explanation } from './explanation';
export { YARN_OVER_COUNTS } from './stitchSteps';
export { capitalize, formatCount, pluralize } from './wording';
export { explainRow, type ExplainRowOptions, type RowExplanation } from './explainRow';
export type { RowStep } from './listRowSteps';
export type { ChipKind, RowChip } from './listChips';
