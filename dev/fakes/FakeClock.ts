import type { Clock } from '@crochet/mobile/src/services/Clock';

interface Timer {
  id: number;
  dueTime: number;
  callback: () => void;
}

/** A clock that moves only through `advanceTime`. */
export class FakeClock implements Clock {
  /** Sorted by `dueTime`. */
  private timers: Timer[] = [];
  private nextTimerId = 1;

  constructor(private time = Date.now()) {}

  getTime = (): number => this.time;

  setTimeout = (callback: () => void, delayMs: number): number => {
    const id = this.nextTimerId++;
    this.timers.push({ id, dueTime: this.time + delayMs, callback });
    this.timers.sort((first, second) => first.dueTime - second.dueTime);
    return id;
  };

  clearTimeout = (timerId: number): void => {
    this.timers = this.timers.filter(({ id }) => id !== timerId);
  };

  /** Runs the timers that become due, in order. A negative `durationMs` sets the clock back. */
  advanceTime(durationMs: number): void {
    const endTime = this.time + durationMs;
    for (let timer = this.timers[0]; timer && timer.dueTime <= endTime; timer = this.timers[0]) {
      this.timers.shift();
      this.time = timer.dueTime;
      timer.callback();
    }
    this.time = endTime;
  }
}
