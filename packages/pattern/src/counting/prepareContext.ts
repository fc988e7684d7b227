import { flattenNodes, isPlaceable, isStitchWork } from '../parser/nodes';
import { createAssumedFabric } from './fabric';
import { SQUARE_CORNER_COUNT } from './Layout';
import { findFirstPlacement, type RowPlan } from './planRow';
import type { RowContext } from './rowContext';
import { isLandmark } from './takeTarget';

function addRecipes(context: RowContext, { recipes }: RowPlan): RowContext {
  const isKnown = recipes.every(([name, recipe]) => context.recipes.get(name) === recipe);
  return isKnown ? context : { ...context, recipes: new Map([...context.recipes, ...recipes]) };
}

/** Decides which stitches a row is worked into when it attaches new yarn, or starts a section after a finished piece. */
function selectFabric(context: RowContext, { nodes }: RowPlan): RowContext {
  const openingLength = Math.max(0, nodes.findIndex(isStitchWork));
  if (openingLength === 0 && context.pendingNodes.length === 0 && !context.isFastenedOff) {
    return context;
  }
  const opening = context.pendingNodes.concat(nodes.slice(0, openingLength));
  const join = opening.find((node) => node.kind === 'join');
  const placement =
    join?.purpose === 'attachYarn' && !context.isFoundationPending
      ? (findFirstPlacement(opening) ?? join.placement)
      : null;
  if (
    placement?.position === 'next' &&
    placement.target.kind === 'stitch' &&
    !isLandmark(placement.target) &&
    context.isRound !== true
  ) {
    // "Skip next 12 sts, join yarn in next st" continues on the stitches that an earlier row left unworked.
    const fabric = context.unworkedCount > 0 ? createAssumedFabric(context.unworkedCount) : null;
    return { ...context, fabric, isCertain: false, unworkedCount: 0 };
  }
  if (placement && placement !== join?.placement) {
    return { ...context, isCertain: false };
  }
  const isAfterFinishedPiece = context.isFastenedOff && context.isRound === null;
  const isElsewhere =
    placement?.position === 'nth' || placement?.position === 'last' || placement?.target.kind === 'skipped';
  return isAfterFinishedPiece || (isElsewhere && context.isRound !== true) ? { ...context, fabric: null } : context;
}

/** Gives four corner spaces to a round of which only the total is known, when the next round works into them. */
function assumeSquare(context: RowContext, plan: RowPlan): RowContext {
  const { fabric } = context;
  if (!plan.hasSpaceTarget || !fabric?.isRound || fabric.stitches.length > 0 || fabric.hasChains) {
    return context;
  }
  const spaces = flattenNodes(plan.nodes)
    .filter(isPlaceable)
    .flatMap(({ placements }) => placements.map(({ target }) => target))
    .filter(({ kind }) => kind !== 'stitch');
  const corner = spaces.find(({ kind, isCorner }) => kind === 'space' && isCorner);
  const hasOnlyCorners = spaces.every(
    ({ kind, isCorner, chainLength }) => isCorner || (kind === 'space' && chainLength === corner?.chainLength),
  );
  if (!corner || !hasOnlyCorners || fabric.stitchCount % SQUARE_CORNER_COUNT !== 0) {
    return context;
  }
  const square = createAssumedFabric(fabric.stitchCount, SQUARE_CORNER_COUNT, corner.chainLength ?? 1);
  return { ...context, fabric: { ...square, isRound: true }, isCertain: false };
}

/** Adapts the context after the previous row to the row that `plan` describes. */
export function prepareContext(context: RowContext, plan: RowPlan): RowContext {
  return assumeSquare(selectFabric(addRecipes(context, plan), plan), plan);
}
