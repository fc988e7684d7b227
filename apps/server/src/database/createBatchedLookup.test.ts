import { expect, it, vi } from 'vitest';

import { createBatchedLookup } from './createBatchedLookup';

it('resolves concurrent lookups with one call', async () => {
  const findValues = vi.fn(async (keys) => keys.map((key) => key.toUpperCase()));
  const findValue = createBatchedLookup(findValues);

  expect(await Promise.all([findValue('a'), findValue('b')])).toEqual(['A', 'B']);
  expect(findValues).toHaveBeenCalledOnce();
});

it('starts a new batch after a failure', async () => {
  const findValue = createBatchedLookup(vi.fn(async (keys) => keys).mockRejectedValueOnce(new Error('Disconnected')));

  await expect(findValue('a')).rejects.toThrow('Disconnected');
  expect(await findValue('b')).toBe('b');
});
