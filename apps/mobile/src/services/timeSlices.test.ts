import { FakeClock } from '@crochet/fakes/FakeClock';
import { expect, it, vi } from 'vitest';

import { collectInTimeSlices, runInTimeSlices } from './timeSlices';

/** Starts a task of `stepCount` steps of 5 ms, which returns the result of `finish`. */
function startTask(stepCount, finish = () => 'chart') {
  const clock = new FakeClock();
  const handlers = { onResult: vi.fn(), onError: vi.fn() };
  function* runSteps() {
    for (let index = 0; index < stepCount; index++) {
      yield clock.advanceTime(5);
    }
    return finish();
  }
  return { clock, ...handlers, cancel: runInTimeSlices(runSteps(), clock, handlers) };
}

it('completes a short task synchronously', () => {
  expect(startTask(1).onResult).toHaveBeenCalledWith('chart');
});

it('interrupts a long task', () => {
  expect(startTask(5).onResult).not.toHaveBeenCalled();
});

it('completes a long task in later slices', () => {
  const { clock, onResult } = startTask(3);

  clock.advanceTime(0);

  expect(onResult).toHaveBeenCalledWith('chart');
});

it('does not continue a canceled task', () => {
  const { clock, onResult, cancel } = startTask(3);

  cancel();
  clock.advanceTime(0);

  expect(onResult).not.toHaveBeenCalled();
});

it('reports an error in a later slice', () => {
  const error = new RangeError('index out of range');
  const { clock, onError } = startTask(3, () => {
    throw error;
  });

  clock.advanceTime(0);

  expect(onError).toHaveBeenCalledWith(error);
});

it('collects the items of every slice', async () => {
  const clock = new FakeClock();
  function* iterateSlowly() {
    for (const item of ['a', 'b', 'c']) {
      clock.advanceTime(5);
      yield item;
    }
  }
  const collection = collectInTimeSlices(iterateSlowly(), clock);

  clock.advanceTime(0);

  expect(await collection).toEqual(['a', 'b', 'c']);
});
