import { expect, it } from 'vitest';

import { setSpeed, WRAP_YARN } from './motionSequences';
import { getSceneSeconds, scheduleMotions } from './scheduleMotions';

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

it('starts a replay after the closing pause of a script without repeats', () => {
  expect(scheduleMotions(createScript({})).repeatStartSeconds).toBe(4.5);
});

it.each([
  ['a time before the replay to itself', 2, 2],
  ['the start of the replay to the first frame', 4.5, 0],
  ['the middle of a replayed motion to the middle of its source', 5.25, 1.5],
  ['a time after the replay to the end of the last motion', 7, 2.5],
])('maps %s', (_name, videoSeconds, expectedSeconds) => {
  expect(getSceneSeconds(scheduleMotions(createScript({})), videoSeconds)).toBe(expectedSeconds);
});
