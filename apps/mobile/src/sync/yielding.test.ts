import { FakeClock } from '@crochet/fakes/FakeClock';
import { expect, it } from 'vitest';

import { collectInTimeSlices } from './yielding';

it('lets a waiting task run once the time slice has elapsed', async () => {
  const clock = new FakeClock();
  let hasTaskRun = false;
  setTimeout(() => (hasTaskRun = true), 0);
  function* iterateSlowly() {
    for (let index = 0; index < 3; index++) {
      clock.advanceTime(5);
      yield hasTaskRun;
    }
  }

  expect(await collectInTimeSlices(iterateSlowly(), clock)).toEqual([false, false, true]);
});
