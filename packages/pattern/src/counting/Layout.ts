import type { TargetNoun } from '../parser/syntaxTree';
import type { StitchDefinition } from '../stitches/stitchTable';
import type { Slot } from './fabric';

/** Consecutive slots that one instruction can name: a stitch, a chain space, a shell. */
export interface Feature {
  start: number;
  length: number;
  /** Where the hook goes: the feature itself, or the center of a group. */
  kind: 'stitch' | 'space' | 'between';
  targetStart: number;
  targetLength: number;
}

interface Space extends Feature {
  chainLength: number;
  /** True when the stitches on both sides share a position, as at the corner of a granny square. */
  isInGroup: boolean;
}

interface Group extends Feature {
  stitchCount: number;
  writtenStitch: StitchDefinition;
}

export const SQUARE_CORNER_COUNT = 4;
const MIN_CORNER_STITCH_COUNT = 3;

function createFeature(kind: Feature['kind'], start: number, length: number): Feature {
  return { start, length, kind, targetStart: start, targetLength: length };
}

/** Creates the gap after the slot at `start`. Working into it consumes only that slot. */
function createGap(start: number): Feature {
  return { ...createFeature('between', start, 2), length: 1 };
}

/** Returns the `features` that satisfy `predicate`, or all of them when none does: designers name them loosely. */
function preferFeatures<Item>(features: Item[], predicate: (feature: Item) => boolean): Item[] {
  const preferred = features.filter(predicate);
  return preferred.length > 0 ? preferred : features;
}

/** True when "next `named`" can refer to `stitch`: "next sc" also means an sc2tog. */
export function matchesStitch(stitch: StitchDefinition, named: StitchDefinition): boolean {
  if (named.group === 'basic' && stitch.group !== 'special' && stitch.group !== 'post') {
    return stitch.baseId === named.baseId;
  }
  return stitch.id === named.id || (named.id === 'cluster' && stitch.group === 'decrease');
}

function isSameNoun(a: TargetNoun, b: TargetNoun): boolean {
  return (
    a.kind === b.kind &&
    a.stitch === b.stitch &&
    a.chainLength === b.chainLength &&
    a.isCorner === b.isCorner &&
    a.isCenter === b.isCenter
  );
}

/** The features of a row, in the direction in which the next row meets them. */
export class Layout {
  private readonly slots: readonly Slot[];
  private readonly isRound: boolean;
  private readonly featuresByNoun = new Map<TargetNoun, Feature[]>();

  constructor(slots: readonly Slot[], isRound: boolean) {
    this.slots = slots;
    this.isRound = isRound;
  }

  /** Lists the features that `noun` names, in order. */
  listFeatures(noun: TargetNoun): Feature[] {
    return this.featuresByNoun.get(noun) ?? this.addNoun(noun);
  }

  /** A row can name the same features in many instructions. */
  private addNoun(noun: TargetNoun): Feature[] {
    const equalNoun = [...this.featuresByNoun.keys()].find((other) => isSameNoun(other, noun));
    const features = equalNoun ? this.listFeatures(equalNoun) : this.findFeatures(noun);
    this.featuresByNoun.set(noun, features);
    return features;
  }

  private findFeatures(noun: TargetNoun): Feature[] {
    switch (noun.kind) {
      case 'space':
        return this.findSpaces(noun);
      case 'group':
        return this.findGroups(noun.stitch);
      case 'corner':
        return this.findCorners(noun);
      case 'between':
        return this.findStitchGaps();
      case 'chain':
        return this.findSlots((slot) => slot.isChain);
      case 'stitchOrChain':
        return this.findSlots(() => true);
      case 'stitchOrSpace':
        return [...this.findSlots((slot) => !slot.isChain), ...this.listSpaces()].sort((a, b) => a.start - b.start);
      default:
        return noun.isCenter
          ? this.findCenters()
          : this.findSlots((slot) => !slot.isChain && (!noun.stitch || matchesStitch(slot.stitch, noun.stitch)));
    }
  }

  private findSlots(predicate: (slot: Slot) => boolean): Feature[] {
    const features: Feature[] = [];
    this.slots.forEach((slot, index) => {
      if (predicate(slot)) {
        features.push(createFeature('stitch', index, 1));
      }
    });
    return features;
  }

  private listSpaces(): Space[] {
    const { slots } = this;
    const spaces: Space[] = [];
    let start = 0;
    let chainLength = 0;
    slots.forEach(({ isChain, stitch }, index) => {
      if (!isChain) {
        start = index + 1;
        chainLength = 0;
        return;
      }
      chainLength += Math.max(1, stitch.height);
      if (!slots[index + 1]?.isChain) {
        const target = slots.at(start - 1)?.target;
        const isInGroup = Boolean(target) && target === (slots[index + 1] ?? slots[0])?.target;
        const length = index + 1 - start;
        spaces.push({ start, length, kind: 'space', targetStart: start, targetLength: length, chainLength, isInGroup });
      }
    });
    return spaces;
  }

  private findSpaces({ chainLength, isCorner }: TargetNoun): Feature[] {
    const spaces = preferFeatures(this.listSpaces(), (space) => space.chainLength === chainLength);
    if (spaces.length === 0 && chainLength !== null) {
      // In corner-to-corner crochet, the ch 3 of each block is a stitch and a space.
      return this.findSlots((slot) => slot.isTurningChain === true);
    }
    if (isCorner) {
      return preferFeatures(spaces, (space) => space.isInGroup);
    }
    // In granny stitch without chains, "next sp" is the gap between two groups.
    const gaps = chainLength === null ? this.findGaps().filter((gap) => gap.kind === 'between') : [];
    const isGrannyStitch = gaps.length > 0 && this.findGroups(null).some((group) => group.kind !== 'space');
    return isGrannyStitch ? [...spaces, ...gaps].sort((a, b) => a.start - b.start) : spaces;
  }

  private createGroup(start: number, members: readonly Slot[], writtenStitch: StitchDefinition): Group {
    const chainCount = members.filter((slot) => slot.isChain).length;
    const center =
      chainCount > 0
        ? createFeature('space', start + members.findIndex((slot) => slot.isChain), chainCount)
        : createFeature('stitch', start + Math.floor(members.length / 2), 1);
    return { ...center, start, length: members.length, stitchCount: members.length - chainCount, writtenStitch };
  }

  private findGroups(named: StitchDefinition | null): Group[] {
    const { slots } = this;
    const groups: Group[] = [];
    let start = 0;
    for (let first = slots[0]; first; first = slots[start]) {
      let end = start + 1;
      for (let index = end; first.target && index < slots.length; index++) {
        if (slots[index]?.target === first.target) {
          end = index + 1;
        } else if (!slots[index]?.isChain || first.target.kind === 'ring') {
          break;
        }
      }
      if (end - start > 1) {
        groups.push(this.createGroup(start, slots.slice(start, end), first.writtenStitch));
      }
      start = end;
    }
    if (!named) {
      return groups;
    }
    const example = groups.find((group) => group.writtenStitch.id === named.id);
    return preferFeatures(groups, ({ stitchCount }) =>
      example ? stitchCount === example.stitchCount : (stitchCount === 2) === (named.id === 'vst'),
    );
  }

  private findGroupCenters(): Feature[] {
    return this.findGroups(null)
      .filter((group) => group.stitchCount >= MIN_CORNER_STITCH_COUNT)
      .map((group) => createFeature(group.kind, group.targetStart, group.targetLength));
  }

  /** "Center st" is that of a group, or else of the row. */
  private findCenters(): Feature[] {
    const centers = this.findGroupCenters();
    return centers.length > 0 ? centers : [createFeature('stitch', Math.floor(this.slots.length / 2), 1)];
  }

  private findCorners(noun: TargetNoun): Feature[] {
    const spaces = noun.stitch ? [] : this.findSpaces({ ...noun, isCorner: true });
    const corners = spaces.length > 0 ? spaces : this.findGroupCenters();
    if (corners.length > 0 || !this.isRound || this.slots.length < 2 * SQUARE_CORNER_COUNT) {
      return corners;
    }
    // Only the total of the previous round is known, so it is taken for a square.
    const sideLength = this.slots.length / SQUARE_CORNER_COUNT;
    return Array.from({ length: SQUARE_CORNER_COUNT }, (_, index) =>
      createFeature('stitch', Math.floor((index + 0.5) * sideLength), 1),
    );
  }

  /** Lists the chain spaces between groups, and the gaps where two groups touch. */
  private findGaps(): Feature[] {
    const gaps = this.findGroups(null)
      .filter(
        (group, index, groups) =>
          group.start + group.length === (groups[index + 1]?.start ?? (this.isRound ? this.slots.length : -1)),
      )
      .map(({ start, length }) => createGap(start + length - 1));
    return [...this.listSpaces().filter((space) => !space.isInGroup), ...gaps].sort((a, b) => a.start - b.start);
  }

  /** In a row without groups, "sp between sts" is the gap after any stitch. */
  private findStitchGaps(): Feature[] {
    const groupGaps = this.findGaps();
    const gapCount = this.slots.length - (this.isRound ? 0 : 1);
    return groupGaps.length > 1 ? groupGaps : Array.from({ length: gapCount }, (_, start) => createGap(start));
  }
}
