import { AdjustableClock } from '@crochet/dev-server/fakes/AdjustableClock';
import { expect, it } from 'vitest';

import { createTestServer } from '../../testing/createTestServer';
import { createBearerHeaders, createTestUser } from '../../testing/createTestUser';
import { addMinutes } from '../../time';
import { sendMagicLink } from './magicLinks';
import { createEmail, requestCode, requestMagicLink, verifyCode } from './testing/signIn';

it('mails a link with a 256-bit code in the fragment', async () => {
  const server = await createTestServer();
  const email = createEmail();

  await requestMagicLink(server, email);

  expect(server.context.mailer.getMagicLink(email).url).toMatch(
    /^https:\/\/crochet\.example\/auth\/open#code=[\w-]{43}$/,
  );
});

it('creates a free account at the first sign-in', async () => {
  const server = await createTestServer();
  const email = createEmail();

  const { accessToken } = (await verifyCode(server, await requestCode(server, email))).json();

  const account = await server.inject({ url: '/account', headers: createBearerHeaders(accessToken) });
  expect(account.json().user).toMatchObject({ email, tier: 'free', isAnonymous: false, isEditor: false });
});

it('ignores case and surrounding spaces in the e-mail address', async () => {
  const server = await createTestServer();
  const user = await createTestUser(server, { email: 'ada@example.com' });
  await requestMagicLink(server, ' Ada@Example.COM ');

  const response = await verifyCode(server, server.context.mailer.getMagicLink('ada@example.com').code);

  expect(response.json().user.id).toBe(user.id);
});

it.each(['ada', 'ada@example.com, bo@example.com', 'ada@example.com\r\nBcc: bo@example.com'])(
  'rejects the address %j',
  async (email) => {
    const server = await createTestServer();

    expect((await requestMagicLink(server, email)).json().code).toBe('invalid_request');
  },
);

it('responds alike to an address with and without an account', async () => {
  const server = await createTestServer();
  const user = await createTestUser(server);

  const responses = [await requestMagicLink(server, user.email), await requestMagicLink(server, createEmail())];

  expect(responses.map((response) => response.json())).toEqual([{ expiresInMinutes: 15 }, { expiresInMinutes: 15 }]);
});

it('accepts one of several concurrent uses of a code', async () => {
  const server = await createTestServer();
  const code = await requestCode(server);

  const responses = await Promise.all([1, 2, 3, 4].map(() => verifyCode(server, code)));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400, 400, 400]);
});

it.each([
  [14, 200],
  [15, 400],
])('responds to a code after %i minutes with %i', async (minutes, expectedStatus) => {
  const clock = new AdjustableClock();
  const server = await createTestServer({ clock });
  const code = await requestCode(server);
  clock.setTime(addMinutes(clock.now(), minutes));

  expect((await verifyCode(server, code)).statusCode).toBe(expectedStatus);
});

it('stores the hash of the code', async () => {
  const server = await createTestServer();
  const code = await requestCode(server);

  const { rowCount } = await server.context.database.systemPool.query(
    'SELECT FROM magic_links WHERE code_hash = sha256($1)',
    [code],
  );

  expect(rowCount).toBe(1);
});

it('reveals the address of a code without consuming it', async () => {
  const server = await createTestServer();
  const email = createEmail();
  const code = await requestCode(server, email);

  const response = await server.inject({ method: 'POST', url: '/auth/inspect', payload: { code } });

  expect(response.json()).toEqual({ email });
  expect((await verifyCode(server, code)).statusCode).toBe(200);
});

it('limits the links to one address across instances', async () => {
  const [first, second] = [await createTestServer(), await createTestServer()];
  const email = createEmail();

  const responses = await Promise.all(
    [first, second, first, second, first, second].map((server) => requestMagicLink(server, email)),
  );

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 200, 200, 200, 429]);
});

it('reports a failure of the mail server', async () => {
  const server = await createTestServer({ mailer: { sendMail: () => Promise.reject(new Error('421')) } });

  expect((await requestMagicLink(server, createEmail())).json().code).toBe('service_unavailable');
});

it('removes the recipient from the logged failure of the mail server', async () => {
  const mailer = { sendMail: ({ to }) => Promise.reject(new Error(`550 <${to}> rejected`)) };
  const { context } = await createTestServer({ mailer });

  const error = await sendMagicLink(context, 'ada@example.com', 'app').catch((reason) => reason);

  expect(error.cause.message).toBe('Error: 550 <RECIPIENT> rejected');
});
