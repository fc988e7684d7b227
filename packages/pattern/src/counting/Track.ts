import type { StitchTarget } from '../expansion/expandedRow';
import type { TargetNoun } from '../parser/syntaxTree';
import { createAssumedFabric, type Fabric } from './fabric';
import { type Feature, Layout } from './Layout';

/** The slots that a row is worked along: the previous row, or a chain. Positions count in the working direction. */
export class Track {
  readonly fabric: Fabric;
  readonly isReversed: boolean;
  private layout: Layout | null = null;
  /** The index of the first slot in the row that holds it; `null` when that is the previous row. */
  private readonly ownRowIndex: number | null;

  constructor(fabric: Fabric, isReversed: boolean, ownRowIndex: number | null = null) {
    this.fabric = fabric;
    this.isReversed = isReversed;
    this.ownRowIndex = ownRowIndex;
  }

  /** Creates the track of `length` chains that the row itself made, starting at its stitch `firstIndex`. */
  static createForChain(length: number, firstIndex: number, isReversed: boolean): Track {
    return new Track({ ...createAssumedFabric(length), isFoundation: true }, isReversed, firstIndex);
  }

  reverse(): Track {
    return new Track(this.fabric, !this.isReversed, this.ownRowIndex);
  }

  /** A position past the last slot continues at the first, as a round does. Past a flat row it is unknown. */
  createTarget(kind: Feature['kind'], position: number, length: number): StitchTarget {
    const { slotCount, isRound, isFoundation } = this.fabric;
    if (position + length > slotCount && !isRound && !isFoundation) {
      return { kind: 'unknown', rowOffset: 1, indexes: [] };
    }
    const indexes: number[] = [];
    for (let offset = 0; offset < length && slotCount > 0; offset++) {
      const index = (position + offset) % slotCount;
      indexes.push((this.ownRowIndex ?? 0) + (this.isReversed ? slotCount - 1 - index : index));
    }
    return { kind, rowOffset: this.ownRowIndex === null ? 1 : 0, indexes };
  }

  /** Returns the first feature named by `noun` that starts in `[position, end)`. */
  findFeature(noun: TargetNoun, position: number, end: number): Feature | null {
    const features = this.getLayout().listFeatures(noun);
    const { slotCount } = this.fabric;
    const slotIndex = position % slotCount;
    let low = 0;
    let high = features.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((features[middle]?.start ?? 0) < slotIndex) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    const feature = features[low] ?? features[0];
    const shift = (Math.floor(position / slotCount) + (low === features.length ? 1 : 0)) * slotCount;
    if (!feature || feature.start + shift >= end) {
      return null;
    }
    return shift === 0
      ? feature
      : { ...feature, start: feature.start + shift, targetStart: feature.targetStart + shift };
  }

  listFeatures(noun: TargetNoun, position: number, end: number): Feature[] {
    const features: Feature[] = [];
    for (let feature = this.findFeature(noun, position, end); feature;) {
      features.push(feature);
      feature = this.findFeature(noun, feature.start + feature.length, end);
    }
    return features;
  }

  private getLayout(): Layout {
    const { fabric, isReversed } = this;
    this.layout ??= new Layout(isReversed ? [...fabric.getSlots()].reverse() : fabric.getSlots(), fabric.isRound);
    return this.layout;
  }
}
