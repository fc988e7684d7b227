/** The source of time. It also satisfies XState's `clock` option. */
export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
  setTimeout: (callback: () => void, delayMs: number) => number;
  clearTimeout: (timerId: number) => void;
}

export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTime()).toISOString();
}
