import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../testing/createTestServer';
import { createTestUser } from '../../testing/createTestUser';
import { setUpBrowser } from '../../testing/setUpBrowser';
import { requestCode, verifyCode } from '../auth/testing/signIn';

const browser = setUpBrowser();

async function openPage(server, path) {
  const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  const page = await browser.openPage();
  await page.goto(serverUrl + path);
  return page;
}

describe('the sign-in page', () => {
  it('links to the app with the code', async () => {
    const page = await openPage(await createTestServer(), '/auth/open#code=a-B_3');

    expect(await page.getByRole('link', { name: 'Open the app' }).getAttribute('href')).toBe(
      'crochet://auth/open#code=a-B_3',
    );
  });

  it('does not consume the code', async () => {
    const server = await createTestServer();
    const code = await requestCode(server);

    await openPage(server, `/auth/open#code=${code}`);

    expect((await verifyCode(server, code)).statusCode).toBe(200);
  });
});

describe('the account deletion page', () => {
  it('deletes the account after the mailed link and a confirmation', async () => {
    const server = await createTestServer();
    const user = await createTestUser(server);
    const page = await openPage(server, '/account/delete');

    await page.getByLabel('E-mail address').fill(user.email);
    await page.getByRole('button', { name: 'E-mail me the link' }).click();
    await page.getByRole('heading', { name: 'Check your e-mail' }).waitFor();
    const { pathname, hash } = new URL(server.context.mailer.getMagicLink(user.email).url);
    await page.goto(server.listeningOrigin + pathname + hash);
    await page.getByRole('button', { name: 'Delete my account' }).click();
    await page.getByRole('heading', { name: 'Your account is deleted' }).waitFor();

    expect((await user.inject({ url: '/account' })).json().code).toBe('account_deleted');
  });

  it('offers a new link when the code is invalid', async () => {
    const page = await openPage(await createTestServer(), '/account/delete#code=expired');

    await page.getByRole('button', { name: 'E-mail me the link' }).waitFor();

    expect(await page.getByRole('alert').textContent()).toContain('This link has expired');
  });
});

describe('the association files', () => {
  const environment = {
    APPLICATION_ID: 'com.example.crochet',
    APPLE_TEAM_ID: 'TEAM',
    ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB, CC:DD',
  };

  it('associate the sign-in page with the iOS app', async () => {
    const server = await createTestServer({ environment });

    const response = await server.inject('/.well-known/apple-app-site-association');

    expect(response.json().applinks.details).toEqual([
      { appIDs: ['TEAM.com.example.crochet'], components: [{ '/': '/auth/open' }] },
    ]);
  });

  it('associate the host with the Android app', async () => {
    const server = await createTestServer({ environment });

    const response = await server.inject('/.well-known/assetlinks.json');

    expect(response.json()[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'com.example.crochet',
      sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
    });
  });
});

it.each([
  ['/legal/terms', '<h1>Terms of use</h1>'],
  ['/legal/privacy', '<h1>Privacy policy</h1>'],
])('serves %s by default', async (url, expectedHeading) => {
  const response = await (await createTestServer()).inject({ url });

  expect(response.body).toContain(expectedHeading);
});

it.each(['/legal/terms', '/legal/privacy'])('names the configured publisher in %s', async (url) => {
  const environment = { PUBLISHER_NAME: 'Loop & <Hook> Ltd', PUBLISHER_EMAIL: 'hello@example.com' };

  const page = await openPage(await createTestServer({ environment }), url);

  expect(await page.getByRole('main').innerText()).toMatch(/“We” are Loop & <Hook> Ltd\. .* at hello@example\.com\./);
});

it('redirects /legal/terms to TERMS_URL', async () => {
  const configuredServer = await createTestServer({ environment: { TERMS_URL: 'https://example.com/terms' } });

  expect((await configuredServer.inject({ url: '/legal/terms' })).headers.location).toBe('https://example.com/terms');
});
