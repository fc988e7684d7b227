import { MAX_PDF_BYTES } from '@crochet/contracts';
import { beforeEach, expect, it } from 'vitest';

import { createFileForm } from '../../testing/createFileForm';
import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { createPdf } from './testing/createPdf';

const TEXT = 'Rnd 1: 6 sc in magic ring (6)\nRnd 2: inc × 6 (12)';

let server;

beforeEach(async () => {
  server = await createTestServer();
});

async function uploadPdf(client, bytes) {
  return (await client.inject({ method: 'POST', url: '/imports/pdf', payload: createFileForm(bytes) })).json();
}

it('returns the text to an anonymous session', async () => {
  const user = await createTestUser(server, { isAnonymous: true });

  expect(await uploadPdf(user, await createPdf([[TEXT]]))).toEqual({ text: TEXT, pageNumbersWithoutText: [] });
});

it('rejects a request without a session', async () => {
  expect((await uploadPdf(server, await createPdf([[TEXT]]))).code).toBe('unauthenticated');
});

it('rejects a file over the size limit', async () => {
  const user = await createTestUser(server);

  expect((await uploadPdf(user, new Uint8Array(MAX_PDF_BYTES + 1))).code).toBe('payload_too_large');
});
