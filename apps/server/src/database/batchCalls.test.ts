import { expect, it, vi } from 'vitest';

import { batchCalls } from './batchCalls';

const findRows = async (ids) => ids.map((id) => ({ id }));

it('resolves concurrent calls with one batch', async () => {
  const runBatch = vi.fn(findRows);
  const findRow = batchCalls(runBatch);

  expect(await Promise.all([findRow('a'), findRow('b')])).toEqual([{ id: 'a' }, { id: 'b' }]);
  expect(runBatch).toHaveBeenCalledOnce();
});

it('starts a new batch after a failure', async () => {
  const findRow = batchCalls(vi.fn(findRows).mockRejectedValueOnce(new Error('Disconnected')));

  await expect(findRow('a')).rejects.toThrow('Disconnected');
  expect(await findRow('b')).toEqual({ id: 'b' });
});
