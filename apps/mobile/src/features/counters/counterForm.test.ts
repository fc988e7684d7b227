import { expect, it } from 'vitest';

import { counterFormSchema } from './counterForm';

it('ignores spaces around the values', () => {
  expect(counterFormSchema.parse({ label: ' Squares ', value: ' 12', step: '2 ' })).toEqual({
    label: 'Squares',
    value: 12,
    step: 2,
  });
});

it.each(['', '0', '-1', '1,5', 'two', '1000000'])('rejects the step "%s" and names the range', (step) => {
  const { error } = counterFormSchema.safeParse({ label: 'Squares', value: '0', step });

  expect(error.issues[0].message).toBe('Enter a whole number from 1 to 999,999.');
});
