import { expect, it } from 'vitest';

import { setSpeed, WRAP_YARN } from './motionSequences';
import { scheduleMotions } from './scheduleMotions';

function createScript(fields) {
  return { foundation: 'row', setup: [], steps: [[WRAP_YARN]], repeats: [], ...fields };
}

it('starts a step after the motions and pauses of the step before', () => {
  const script = createScript({ steps: [[WRAP_YARN, WRAP_YARN], [WRAP_YARN]] });
  expect(scheduleMotions(script).stepStartSeconds).toEqual([0.5, 5.5]);
});

it('finishes the setup before the first frame', () => {
  const [setup] = scheduleMotions(createScript({ setup: [WRAP_YARN] })).motions;
  expect(setup.startSeconds + setup.durationSeconds).toBeLessThan(0);
});

it('shortens a motion by its speed', () => {
  const script = createScript({ steps: [setSpeed([WRAP_YARN], 2)] });
  expect(scheduleMotions(script).motions[0].durationSeconds).toBe(1);
});

it('plays repeats at working speed after the steps', () => {
  const { repeatStartSeconds, motions } = scheduleMotions(createScript({ repeats: [[WRAP_YARN]] }));
  expect([repeatStartSeconds, motions[1].durationSeconds]).toEqual([3, 0.5]);
});
