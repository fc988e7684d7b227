import { getSmoothStep } from '@crochet/geometry/math';

/** An animated number. Its tweens add up, so overlapping ones blend into one curved movement. */
export class Track {
  private readonly tweens: { change: number; startSeconds: number; endSeconds: number }[] = [];
  /** The value after every tween that has been added. */
  finalValue: number;

  constructor(private readonly initialValue = 0) {
    this.finalValue = initialValue;
  }

  addTween(value: number, startSeconds: number, endSeconds: number): void {
    if (value !== this.finalValue) {
      this.tweens.push({ change: value - this.finalValue, startSeconds, endSeconds });
      this.finalValue = value;
    }
  }

  getValue(seconds: number): number {
    let value = this.initialValue;
    for (const { change, startSeconds, endSeconds } of this.tweens) {
      value += change * getSmoothStep(startSeconds, endSeconds, seconds);
    }
    return value;
  }
}

export type Tracks<Values> = Record<keyof Values, Track>;

export function createTracks<Values extends Record<string, number>>(initialValues: Values): Tracks<Values> {
  const entries = Object.entries(initialValues).map(([name, value]) => [name, new Track(value)]);
  return Object.fromEntries(entries) as Tracks<Values>;
}

export function sampleTracks<Name extends string>(tracks: Record<Name, Track>, seconds: number): Record<Name, number> {
  const values = {} as Record<Name, number>;
  for (const name in tracks) {
    values[name] = tracks[name].getValue(seconds);
  }
  return values;
}
