import type { StitchTarget } from '../expansion/expandedRow';
import type { TargetNoun } from '../parser/syntaxTree';
import type { Feature } from './Layout';
import type { Track } from './Track';

interface TrackPosition {
  track: Track | null;
  position: number;
  end: number;
}

/** Each call gives a new object, because stitches that share a target object form a group. */
export function createUnknownTarget(): StitchTarget {
  return { kind: 'unknown', rowOffset: 1, indexes: [] };
}

/** The position of the hook along the slots that the row is worked into. */
export class Cursor {
  /** `null` when those slots are unknown. `position` then still counts the consumed stitches. */
  track: Track | null = null;
  /** The first slot that is not consumed. It exceeds `end` when the row consumes too many. */
  position = 0;
  end = 0;
  /** The number of slots from the position at which the track was entered to `end`. */
  workableCount = 0;
  /** Where the row continues after a chain that it works back along. */
  suspended: TrackPosition | null = null;
  /** What "same st" refers to. */
  target: StitchTarget | null = null;
  /** The stitches that the latest instruction worked into `target`. A group counts as 3. */
  targetStitchCount = 0;
  firstTarget: StitchTarget | null = null;
  skippedTarget: StitchTarget | null = null;
  /** Increases whenever a move depends on the order of the slots, and not only on their number. */
  layoutReadCount = 0;
  /** True once slots were passed over without an instruction, after which the consumed count has no meaning. */
  hasJumped = false;
  hasLeftTrack = false;
  /** True once a named position was not found. */
  hasFailed = false;

  clone(): Cursor {
    return Object.assign(new Cursor(), this);
  }

  enterTrack(track: Track | null, position = 0, end = track?.fabric.slotCount ?? 0): void {
    this.track = track;
    this.position = position;
    this.end = end;
    this.workableCount = end - position;
  }

  /** Works along `chain`, and then returns to the current position. */
  enterChain(chain: Track): void {
    const { track, position, end } = this;
    this.suspended ??= track && position < end ? { track, position, end } : null;
    this.enterTrack(chain);
  }

  leaveChain(): void {
    if (this.suspended) {
      const { track, position, end } = this.suspended;
      this.enterTrack(track, position, end);
      this.suspended = null;
    }
  }

  /** Continues at a position that the previous row does not describe. */
  leaveTrack(): void {
    this.track = null;
    this.suspended = null;
    this.hasJumped = true;
    this.hasLeftTrack = true;
  }

  isOnChain(): boolean {
    return this.track?.fabric.isFoundation ?? false;
  }

  isWithinTrack(): boolean {
    return !this.hasFailed && this.position <= this.end;
  }

  setTarget(target: StitchTarget): StitchTarget {
    this.target = target;
    this.firstTarget ??= target;
    return target;
  }

  /** Consumes the next `slotCount` slots as one target. */
  takeSlots(slotCount: number, kind: Feature['kind'] = 'stitch'): StitchTarget {
    const target = this.track?.createTarget(kind, this.position, slotCount) ?? createUnknownTarget();
    this.position += slotCount;
    return this.setTarget(target);
  }

  findFeature(noun: TargetNoun, end = this.end): Feature | null {
    this.layoutReadCount += this.track ? 1 : 0;
    return this.track?.findFeature(noun, this.position, end) ?? null;
  }

  listFeatures(noun: TargetNoun): Feature[] {
    this.layoutReadCount += this.track ? 1 : 0;
    return this.track?.listFeatures(noun, this.position, this.end) ?? [];
  }

  /** Consumes every slot up to the end of `feature`, which is `null` after a failed search. */
  takeFeature(feature: Feature | null): StitchTarget {
    if (!feature || !this.track) {
      this.hasFailed ||= this.track !== null;
      return this.setTarget(createUnknownTarget());
    }
    this.position = feature.start + feature.length;
    return this.setTarget(this.track.createTarget(feature.kind, feature.targetStart, feature.targetLength));
  }
}
