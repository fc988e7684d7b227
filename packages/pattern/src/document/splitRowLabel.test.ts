import { expect, it } from 'vitest';

import { splitRowLabel } from './splitRowLabel';

it.each(['Rnd 1: 6 sc (6)', '1) 6 sc (6)', '6 sc (6)', ' R1\n6 sc\n(6)'])('returns the instruction of %j', (text) => {
  expect(splitRowLabel(text).instruction).toBe('6 sc (6)');
});
