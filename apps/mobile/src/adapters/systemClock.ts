import type { Clock } from '../services/Clock';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  setTimeout: (callback, delayMs) => Number(setTimeout(callback, delayMs)),
  clearTimeout: (timerId) => clearTimeout(timerId),
};
