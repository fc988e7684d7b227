import type { Motion } from '@crochet/pattern';

import { LOOP_AGES, WRAP_PHASES } from '../scene';
import { type Choreographer, FIRST_SLOT } from './Choreographer';

/** The room that the loops on the hook make for the wrap. An earlier yarn over is wider than a loop. */
const LOOP_CLEARANCE = 22;
const YARN_OVER_CLEARANCE = 40;

export function wrapYarn(work: Choreographer, nextMotion: Motion | undefined): void {
  const staysOnHook = nextMotion?.kind === 'wrapYarn' || nextMotion?.kind === 'insertHook';
  const end = staysOnHook ? 0.7 : 1;
  const [nearestLoop] = work.hookLoops;
  if (nearestLoop && work.openInsertions.length === 0) {
    const clearance = nearestLoop.gates.length > 0 ? LOOP_CLEARANCE : YARN_OVER_CLEARANCE;
    work.arrangeLoops(work.hookLoops, FIRST_SLOT + clearance, [0, 0.35 * end]);
    work.slideHook(-clearance, [0, 0.35 * end]);
  }
  const { tracks } = work.addLoop();
  work.animate(tracks, { wrapPhase: WRAP_PHASES.raised }, [0, 0.4 * end]);
  work.animate(tracks, { wrapPhase: WRAP_PHASES.draped }, [0.32 * end, 0.8 * end]);
  work.animate(tracks, { wrapPhase: WRAP_PHASES.caught }, [0.75 * end, end]);
  if (staysOnHook && nearestLoop) {
    work.slideHook(nearestLoop.tracks.shaftOffset.finalValue - FIRST_SLOT - work.scene.slotSpacing, [end, 1]);
    work.arrangeLoops(work.hookLoops, FIRST_SLOT, [end, 1]);
    work.animate(tracks, { age: LOOP_AGES.onHook }, [0.8, 1]);
  }
}
