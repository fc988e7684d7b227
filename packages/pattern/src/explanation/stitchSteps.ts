import { type BaseStitchId, STITCHES } from '../stitches/stitchTable';
import { formatTimes } from './wording';

/** The wraps that are made before the hook enters the fabric. */
export const YARN_OVER_COUNTS: Record<BaseStitchId, number> = { sc: 0, hdc: 1, dc: 1, tr: 2, dtr: 3, trtr: 4 };

export const TOP_LOOPS = 'under both top loops of the next stitch';

const POST_PATHS = {
  front: 'from the front to the back and out to the front again, so that it passes behind the post of the next stitch',
  back: 'from the back to the front and out to the back again, so that it passes in front of the post of the next stitch',
};

/** Returns the steps up to the first loop that is pulled through the fabric. */
export function listOpeningSteps(baseId: BaseStitchId, hookPath: string): string[] {
  const yarnOverCount = YARN_OVER_COUNTS[baseId];
  const yarnOver = yarnOverCount === 1 ? 'Yarn over' : `Yarn over ${formatTimes(yarnOverCount)}`;
  return [
    yarnOverCount === 0 ? `Insert the hook ${hookPath}.` : `${yarnOver}, then insert the hook ${hookPath}.`,
    `Yarn over and pull up a loop. You have ${yarnOverCount + 2} loops on the hook.`,
  ];
}

/** Returns the steps that work loops off in pairs, which sc and hdc do not have. */
function listPairSteps(baseId: BaseStitchId): string[] {
  const stepCount = baseId === 'hdc' ? 0 : YARN_OVER_COUNTS[baseId];
  return Array.from(
    { length: stepCount },
    (_, index) => `Yarn over and pull through 2 loops, leaving ${stepCount + 1 - index} on the hook.`,
  );
}

function listClosingSteps(baseId: BaseStitchId): string[] {
  const lastLoops = baseId === 'hdc' ? 'all 3 loops' : 'both loops';
  return [...listPairSteps(baseId), `Yarn over and pull through ${lastLoops}.`];
}

export function listPlainSteps(baseId: BaseStitchId): string[] {
  return [...listOpeningSteps(baseId, TOP_LOOPS), ...listClosingSteps(baseId)];
}

export function listPostSteps(baseId: BaseStitchId, post: 'front' | 'back'): string[] {
  return [...listOpeningSteps(baseId, POST_PATHS[post]), ...listClosingSteps(baseId)];
}

export function listExtendedSteps(baseId: BaseStitchId): string[] {
  return [
    ...listOpeningSteps(baseId, TOP_LOOPS),
    'Yarn over and pull through the first loop only, as if making a chain.',
    ...listClosingSteps(baseId),
  ];
}

export function listFoundationSteps(baseId: BaseStitchId): string[] {
  return [
    `To begin, make a slip knot and chain ${STITCHES[baseId].height + 1}.`,
    ...listOpeningSteps(baseId, 'into the first chain that you made'),
    'Yarn over and pull through the first loop only. This is the chain at the base of the stitch.',
    ...listClosingSteps(baseId),
    'Repeat from step 2 for each further stitch, working under two strands of the last base chain.',
  ];
}

export function listTogetherSteps(baseId: BaseStitchId, stitchCount: number): string[] {
  const loopsPerStitch = baseId === 'hdc' ? 2 : 1;
  const loopCount = stitchCount * loopsPerStitch + 1;
  const otherStitches = stitchCount === 2 ? 'the next stitch' : `each of the next ${stitchCount - 1} stitches`;
  return [
    ...listOpeningSteps(baseId, TOP_LOOPS),
    ...listPairSteps(baseId),
    `Leave that stitch unfinished and do the same in ${otherStitches}. You have ${loopCount} loops on the hook.`,
    `Yarn over and pull through all ${loopCount} loops.`,
  ];
}
