import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { createTestServer } from './testing/createTestServer';
import { createTestUser } from './testing/createTestUser';
import { testEnvironment } from './testing/testEnvironment';

function runEditorCommand(...commandArguments) {
  const nodeArguments = ['--import', 'tsx', `${import.meta.dirname}/setEditorRole.ts`, ...commandArguments];
  return promisify(execFile)(process.execPath, nodeArguments, { env: testEnvironment });
}

it.each([
  ['grant', false, 200],
  ['revoke', true, 403],
])('applies "%s" to an open session, whatever the case of the address', async (action, isEditor, expectedStatus) => {
  const user = await createTestUser(await createTestServer(), { isEditor });

  await runEditorCommand(action, user.email.toUpperCase());

  expect((await user.inject({ url: '/editor/patterns' })).statusCode).toBe(expectedStatus);
});

it('fails to revoke the role of an unknown address', async () => {
  await expect(runEditorCommand('revoke', 'nobody@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account has the e-mail address nobody@example.com'),
  });
});
