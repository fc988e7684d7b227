import type { BaseStitchId } from '../stitches/stitchTable';
import type { GuideId } from './guideIds';
import type { Foundation, Motion, VideoScript } from './motion';
import {
  closeLoops,
  insertHook,
  type Insertion,
  listFanInsertions,
  listSlipStitchSteps,
  listStitchSteps,
  listUnfinishedSteps,
  PULL_UP_LOOP,
  repeatItem,
  setSpeed,
  workChains,
  workFan,
  workStitches,
  WRAP_YARN,
} from './motionSequences';

/** The speed of a plain stitch that is only one part of the technique on show. */
const FAMILIAR_SPEED = 1.7;
/** The speed of the same stitch again within one step. Its loops can still be counted. */
const REPEATED_SPEED = 3;
const NEIGHBOR_COUNT = 4;
const RING_STITCH_COUNT = 6;
const RESULT_HOLD: Motion = { kind: 'hold', speed: 2 };
const IN_RING: Insertion = { target: 'ring' };

/** Shows `steps` beside stitches of `neighborId`, then once more at working speed. */
function createRowScript(neighborId: BaseStitchId, steps: Motion[][], spacer: Motion[] = []): VideoScript {
  return {
    foundation: 'row',
    setup: workStitches(neighborId, NEIGHBOR_COUNT),
    steps,
    repeats: [[...spacer, ...steps.flat()]],
  };
}

function createPlainScript(baseId: BaseStitchId, insertion?: Insertion, foundation: Foundation = 'row'): VideoScript {
  const steps = listStitchSteps(baseId, insertion);
  const setup = workStitches(baseId, NEIGHBOR_COUNT, insertion);
  return { foundation, setup, steps, repeats: repeatItem(steps.flat(), baseId === 'sc' ? 2 : 1) };
}

function createDecreaseScript(baseId: BaseStitchId): VideoScript {
  return createRowScript(baseId, [
    ...listUnfinishedSteps(baseId, { leanDegrees: -8 }),
    listUnfinishedSteps(baseId, { leanDegrees: 8 }).flat(),
    closeLoops(baseId === 'hdc' ? 5 : 3),
  ]);
}

/** Returns two steps: the first of `parts`, then all the others faster. */
function listGroupSteps([first = [], ...others]: Motion[][]): Motion[][] {
  return [setSpeed(first, FAMILIAR_SPEED), setSpeed(others.flat(), REPEATED_SPEED)];
}

/** Ends the last of `steps` with a pause on the finished work. */
function holdResult(steps: Motion[][]): Motion[][] {
  return steps.map((motions, index) => (index === steps.length - 1 ? [...motions, RESULT_HOLD] : motions));
}

function listUnfinishedFan(baseId: BaseStitchId, insertions: Insertion[]): Motion[][] {
  return insertions.map((insertion) => listUnfinishedSteps(baseId, insertion).flat());
}

function setFamiliarSpeed(steps: Motion[][]): Motion[][] {
  return steps.map((motions) => setSpeed(motions, FAMILIAR_SPEED));
}

function listRingOpeningSteps(): Motion[][] {
  return [[{ kind: 'formRing' }], [insertHook(IN_RING), WRAP_YARN, PULL_UP_LOOP]];
}

function listSlipKnotSteps(): Motion[][] {
  return [...listRingOpeningSteps(), [{ kind: 'closeRing' }]];
}

function listMagicRingSteps(): Motion[][] {
  return [
    ...listRingOpeningSteps(),
    workChains(1),
    [
      ...workStitches('sc', 1, IN_RING),
      ...setSpeed(workStitches('sc', RING_STITCH_COUNT - 1, IN_RING), REPEATED_SPEED),
    ],
    [{ kind: 'closeRing' }],
  ];
}

function createPuffScript(): VideoScript {
  const [first = [], ...others] = listUnfinishedFan('hdc', listFanInsertions(3, 30));
  return createRowScript(
    'dc',
    holdResult([first, setSpeed(others.flat(), FAMILIAR_SPEED), closeLoops(7)]),
    workStitches('dc', 1),
  );
}

function createBobbleScript(): VideoScript {
  const steps = [...listGroupSteps(listUnfinishedFan('dc', listFanInsertions(5, 21))), closeLoops(6)];
  return createRowScript('dc', holdResult(steps), workStitches('dc', 2));
}

function createPopcornScript(): VideoScript {
  const insertions = listFanInsertions(5, 0).map((insertion, index) => ({
    ...insertion,
    leanDegrees: 24 - 21 * index,
  }));
  const steps: Motion[][] = [
    listGroupSteps(workFan('dc', insertions)).flat(),
    [{ kind: 'dropLoop' }],
    [insertHook({ target: 5 })],
    [{ kind: 'catchLoop' }, PULL_UP_LOOP],
  ];
  return createRowScript('dc', holdResult(steps), workStitches('dc', 2));
}

function createShellScript(): VideoScript {
  const steps = listGroupSteps(workFan('dc', listFanInsertions(5, 27, 2)));
  return createRowScript('sc', holdResult(steps), workStitches('sc', 1, { skipCount: 2 }));
}

function createVStitchScript(): VideoScript {
  const [first = [], second = []] = workFan('dc', listFanInsertions(2, 56, 2));
  const steps = holdResult(setFamiliarSpeed([first, workChains(1, 'forward'), second]));
  return { foundation: 'row', setup: repeatItem(steps, 2).flat(2), steps, repeats: [steps.flat()] };
}

function createPicotScript(): VideoScript {
  const [insertion, wrap, pull] = listSlipStitchSteps({ target: 3, part: 'side' });
  const steps = [setSpeed(workChains(3), FAMILIAR_SPEED), insertion, [...wrap, ...pull]];
  return createRowScript('sc', steps, workStitches('sc', 2));
}

function createGrannyScript(): VideoScript {
  const cluster = workFan('dc', listFanInsertions(3, 27, 3));
  const steps = [...holdResult(listGroupSteps(cluster)), workChains(1, 'forward')];
  return { foundation: 'spaces', setup: repeatItem(steps, 2).flat(2), steps, repeats: [steps.flat()] };
}

const SCRIPT_FACTORIES: Record<GuideId, () => VideoScript> = {
  'slip-knot': () => ({ foundation: 'slipKnot', setup: [], steps: listSlipKnotSteps(), repeats: [] }),
  chain: () => ({
    foundation: 'slipKnot',
    setup: listSlipKnotSteps().flat(),
    steps: [[{ kind: 'hold' }], ...workChains(1).map((motion) => [motion])],
    repeats: repeatItem(workChains(1), 5),
  }),
  'magic-ring': () => ({ foundation: 'magicRing', setup: [], steps: holdResult(listMagicRingSteps()), repeats: [] }),
  'working-into-chain': () => ({
    foundation: 'chain',
    setup: [...listSlipKnotSteps().flat(), ...workChains(5, 'backward'), ...workChains(1)],
    steps: [[{ kind: 'hold' }], ...listStitchSteps('sc', { target: 2, part: 'back' })],
    repeats: repeatItem(workStitches('sc', 1, { part: 'back' }), 3),
  }),
  turning: () => ({
    foundation: 'shortRow',
    setup: workStitches('sc', NEIGHBOR_COUNT + 1),
    steps: [workChains(1), [{ kind: 'turnWork' }], workStitches('sc', 1, { target: 2 })],
    repeats: [workStitches('sc', 1)],
  }),
  'joining-round': () => ({
    foundation: 'magicRing',
    setup: listMagicRingSteps().flat(),
    steps: [[{ kind: 'hold' }], ...listSlipStitchSteps({ target: RING_STITCH_COUNT })],
    repeats: [],
  }),
  'changing-color': () => ({
    ...createPlainScript('sc'),
    steps: [listUnfinishedSteps('sc').flat(), [{ kind: 'changeYarn' }], closeLoops(2)],
  }),
  'fastening-off': () => ({
    foundation: 'shortRow',
    setup: workStitches('sc', NEIGHBOR_COUNT + 1),
    steps: [[{ kind: 'cutYarn' }], workChains(1), [{ kind: 'pullTail' }], [{ kind: 'tightenLoop' }]],
    repeats: [],
  }),
  'slip-stitch': () => ({
    foundation: 'row',
    setup: repeatItem(listSlipStitchSteps(), NEIGHBOR_COUNT).flat(2),
    steps: listSlipStitchSteps(),
    repeats: repeatItem(listSlipStitchSteps().flat(), 2),
  }),
  'single-crochet': () => createPlainScript('sc'),
  'half-double-crochet': () => createPlainScript('hdc'),
  'double-crochet': () => createPlainScript('dc'),
  treble: () => createPlainScript('tr'),
  'double-treble': () => createPlainScript('dtr'),
  increase: () =>
    createRowScript('sc', workFan('sc', listFanInsertions(2, 38)), workStitches('sc', 1, { leanDegrees: -6 })),
  'dc-increase': () =>
    createRowScript('dc', holdResult(setFamiliarSpeed(workFan('dc', listFanInsertions(2, 24)))), workStitches('dc', 1)),
  decrease: () => createDecreaseScript('sc'),
  'invisible-decrease': () =>
    createRowScript('sc', [
      ...repeatItem([insertHook({ part: 'front' })], 2),
      [WRAP_YARN, PULL_UP_LOOP],
      closeLoops(2),
    ]),
  hdc2tog: () => createDecreaseScript('hdc'),
  dc2tog: () => createDecreaseScript('dc'),
  'back-loop': () => createPlainScript('sc', { part: 'back' }),
  'front-loop': () => createPlainScript('sc', { part: 'front' }),
  'front-post': () => createPlainScript('dc', { part: 'frontPost' }, 'frontPosts'),
  'back-post': () => createPlainScript('dc', { part: 'backPost' }, 'backPosts'),
  puff: createPuffScript,
  bobble: createBobbleScript,
  popcorn: createPopcornScript,
  shell: createShellScript,
  'v-stitch': createVStitchScript,
  picot: createPicotScript,
  'granny-cluster': createGrannyScript,
};

export function getVideoScript(id: GuideId): VideoScript {
  return SCRIPT_FACTORIES[id]();
}
