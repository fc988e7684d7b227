import type { StitchRecipes } from '../parser/createRowParser';
import type { InstructionNode } from '../parser/syntaxTree';
import { type StitchDefinition, STITCHES } from '../stitches/stitchTable';
import type { Fabric } from './fabric';
import type { Preferences } from './Interpretation';

/** Whether a turning chain counts as a stitch, by its length. */
export type ChainRules = ReadonlyMap<number | 'any', boolean>;

/** Everything that the text before a row contributes to counting it. Never mutated. */
export interface RowContext {
  /** The previous row; `null` when it is unknown or the piece has none. */
  fabric: Fabric | null;
  /** False when `fabric` is a guess, so that a row that does not fit it is not reported. */
  isCertain: boolean;
  /** The stitches that the latest partial row left unworked, where a later row may rejoin the yarn. */
  unworkedCount: number;
  /** Chains and rings that are written before the row, in a step or at the end of the previous row. */
  pendingNodes: readonly InstructionNode[];
  /** True when `pendingNodes` start a piece. */
  isFoundationPending: boolean;
  isTurnPending: boolean;
  isFastenedOff: boolean;
  /** `null` before the first row of a piece. */
  isRound: boolean | null;
  colorKey: string | null;
  /** The stitch that inc and dec are made of in a row that names no other. */
  baseStitch: StitchDefinition;
  chainRules: ChainRules;
  recipes: StitchRecipes;
  preferences: Preferences;
}

export const NO_NODES: readonly InstructionNode[] = [];

export const INITIAL_CONTEXT: RowContext = {
  fabric: null,
  isCertain: false,
  unworkedCount: 0,
  pendingNodes: NO_NODES,
  isFoundationPending: false,
  isTurnPending: false,
  isFastenedOff: false,
  isRound: null,
  colorKey: null,
  baseStitch: STITCHES.sc,
  chainRules: new Map(),
  recipes: new Map(),
  preferences: {},
};

/** The possible states after a block, the most likely first. */
export type Contexts = readonly RowContext[];

export function markUncertain(contexts: Contexts): RowContext[] {
  return contexts.map((context) => (context.isCertain ? { ...context, isCertain: false } : context));
}

export function replaceFabric(contexts: Contexts, fabric: Fabric | null): RowContext[] {
  return contexts.slice(0, 1).map((context) => ({ ...context, fabric, isCertain: false, isFastenedOff: false }));
}
