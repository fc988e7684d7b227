import { createTemporaryDatabase } from '@crochet/dev-server/databases';
import { afterAll, inject } from 'vitest';

/** The importing test file's own clone of the template: Vitest evaluates this module once for each test file. */
export const testDatabase = await createTemporaryDatabase(inject('templateDatabaseName'));

afterAll(() => testDatabase.drop());
