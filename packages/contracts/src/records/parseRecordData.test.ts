import { expect, it } from 'vitest';
import { z } from 'zod';

import { parseRecordData } from './parseRecordData';

const definition = {
  schema: z.object({ label: z.string(), step: z.int() }),
  migrations: [({ name }) => ({ label: name }), (data) => ({ ...data, step: 1 })],
};

it('applies every migration to data of version 1', () => {
  expect(parseRecordData(definition, { schemaVersion: 1, data: { name: 'Cuff' } })).toEqual({ label: 'Cuff', step: 1 });
});

it('applies no migration to data of the current version', () => {
  const data = { label: 'Cuff', step: 2 };

  expect(parseRecordData(definition, { schemaVersion: 3, data })).toEqual({ label: 'Cuff', step: 2 });
});

it('rejects data of a later version', () => {
  expect(() => parseRecordData(definition, { schemaVersion: 4, data: { label: 'Cuff', step: 2 } })).toThrow(
    'schemaVersion must be <= 3, received 4',
  );
});
