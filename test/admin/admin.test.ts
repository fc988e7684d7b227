import { createUserSession } from '@crochet/dev-server/createUserSession';
import { FakeMailer } from '@crochet/dev-server/fakes/FakeMailer';
import { grantEditorRole } from '@crochet/server/modules/admin/editorRole';
import { createCatalogServer } from '@crochet/server/modules/catalog/testing/catalogRequests';
import { createRows } from '@crochet/server/modules/catalog/testing/createSource';
import { createTestUser } from '@crochet/server/testing/createTestUser';
import { setUpBrowser } from '@crochet/server/testing/setUpBrowser';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { openSignInLink, savePattern, writePattern } from './adminSteps';

const MISCOUNTED_ROWS = `${createRows()}\nRow 9: Ch 1, sc in each st across. (11)`;

const mailer = new FakeMailer();
const browser = setUpBrowser();
let catalog;
let serverUrl;
let page;

beforeEach(async () => {
  catalog = await createCatalogServer({ mailer });
  serverUrl = await catalog.server.listen({ host: '127.0.0.1', port: 0 });
  page = await browser.openPage();
});

async function signIn(email) {
  await page.goto(`${serverUrl}/admin`);
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a sign-in link' }).click();
  await page.getByText('We sent a link').waitFor();
  await openSignInLink(page, serverUrl, mailer.getMagicLink(email).url);
}

async function openPattern(overrides) {
  const { id } = await catalog.createPattern(overrides);
  await page.goto(`${serverUrl}/admin/#/patterns/${id}`);
}

function endAllSessions() {
  return catalog.server.context.database.system.deleteFrom('sessions').execute();
}

function expectText(locator) {
  return expect.poll(async () => (await locator.allInnerTexts()).join('\n'));
}

it('tells a user without the role that they are not an editor', async () => {
  await signIn('user@example.com');

  await expectText(page.getByRole('alert')).toContain('This account is not an editor');
});

it('lets a new editor sign in and publish a pattern', async () => {
  await grantEditorRole(catalog.server.context.database.system, 'editor@example.com');
  await signIn('editor@example.com');
  await writePattern(page, 'Teapot Mat');

  await savePattern(page, 'Published');

  await expect.poll(catalog.listTitles).toEqual(['Teapot Mat']);
});

describe('as an editor', () => {
  beforeEach(async () => {
    const session = await createUserSession(catalog.server.context, { isEditor: true });
    await page.addInitScript((json) => localStorage.setItem('editorSession', json), JSON.stringify(session));
  });

  it('removes a reported AI answer after its review', async () => {
    const user = await createTestUser(catalog.server);
    await user.inject({
      method: 'POST',
      url: '/ai/reports',
      payload: { tool: 'chat', reason: 'incorrect', answer: 'Use <b>two</b> needles.' },
    });
    await page.goto(`${serverUrl}/admin/#/reports`);
    const row = page.getByRole('row', { name: 'Use <b>two</b> needles.' });

    await row.getByRole('button', { name: 'Reviewed' }).click();
    await page.getByRole('button', { name: 'Confirm' }).click();

    await expectText(page.getByRole('main')).toContain('No reported answers are waiting');
  });

  it('names a wrong row while the editor types', async () => {
    await openPattern();

    await page.getByRole('textbox', { name: 'Rows' }).fill(MISCOUNTED_ROWS);

    await expectText(page.getByRole('status')).toContain('Mat, row 9');
  });

  it('names a missing image before the editor saves', async () => {
    await openPattern({ imageKey: null, publishedAt: null });

    await expectText(page.getByRole('status')).toContain('picture: is missing');
  });

  it('keeps the rows of a piece when its removal is cancelled', async () => {
    await openPattern();

    await page.getByRole('button', { name: 'Remove this piece' }).click();
    await page.getByRole('button', { name: 'Cancel' }).click();

    expect(await page.getByRole('textbox', { name: 'Rows' }).inputValue()).toBe(createRows());
  });

  it('loads a list again after a failed request', async () => {
    await catalog.createPattern();
    await page.route('**/editor/patterns', (route) => route.abort(), { times: 1 });
    await page.goto(`${serverUrl}/admin/#/patterns`);

    await page.getByRole('button', { name: 'Try again' }).click();

    await expectText(page.getByRole('table')).toContain('Mug Mat');
  });

  it('previews the shape and the chart', async () => {
    await openPattern();

    for (const name of ['Shape', 'Chart']) {
      await page.getByRole('tab', { name }).click();
      await expect
        .poll(() => page.getByRole('img', { name }).evaluate((image) => image.naturalWidth))
        .toBeGreaterThan(0);
    }
  });

  it('keeps the typed rows when the server rejects them', async () => {
    await openPattern();
    await page.getByRole('textbox', { name: 'Rows' }).fill(MISCOUNTED_ROWS);

    await savePattern(page, 'Published');

    await expectText(page.getByRole('alert')).toMatch(/Not saved[^]*Mat, row 9/);
    expect(await page.getByRole('textbox', { name: 'Rows' }).inputValue()).toBe(MISCOUNTED_ROWS);
  });

  it('keeps the typed title when the session has ended', async () => {
    await openPattern();
    await page.getByRole('textbox', { name: 'Title' }).fill('Teapot Mat');
    await endAllSessions();

    await savePattern(page, 'Published');

    await expectText(page.getByRole('alert')).toContain('Your session has ended');
    expect(await page.getByRole('textbox', { name: 'Title' }).inputValue()).toBe('Teapot Mat');
  });

  it('opens on the sign-in page when the session has ended', async () => {
    await endAllSessions();

    await page.goto(`${serverUrl}/admin/`);

    await expectText(page.getByRole('heading')).toBe('Edit the library');
  });

  it('withdraws a pattern and publishes it again from the same form', async () => {
    await openPattern();

    await savePattern(page, 'Withdrawn');
    await page.getByRole('radio', { name: 'Not published' }).waitFor();
    expect(await catalog.listTitles()).toEqual([]);
    await savePattern(page, 'Published');

    await expect.poll(catalog.listTitles).toEqual(['Mug Mat']);
  });

  it('fills an empty week by scheduling a pattern', async () => {
    await page.clock.setSystemTime('2099-01-07T09:00:00Z');
    onTestFinished(() => page.clock.setSystemTime(Date.now()));
    await openPattern({ publishedAt: null });
    await page.getByRole('radio', { name: 'Scheduled' }).check();
    await page.getByLabel('Publish at').fill('2099-01-21T09:00');

    await savePattern(page, 'Scheduled');
    await page.getByText('Saved', { exact: true }).waitFor();
    await page.getByRole('menuitem', { name: 'Coming weeks' }).click();

    await expectText(page.getByRole('listitem').nth(2)).toContain('Mug Mat');
    await expectText(page.getByRole('listitem').nth(3)).toContain('No pattern');
  });

  it('creates a collection with the image of its pattern', async () => {
    await catalog.createPattern();
    await page.goto(`${serverUrl}/admin/#/collections/create`);
    await page.getByRole('textbox', { name: 'Title' }).fill('Tea time');
    await page.getByRole('textbox', { name: 'Description' }).fill('For the table.');
    await page.getByRole('combobox', { name: 'Add a pattern' }).fill('mug');
    await page.getByRole('option', { name: 'Mug Mat' }).click();
    await page.getByRole('button', { name: 'Put Mug Mat on the banner' }).click();

    await page.getByRole('button', { name: 'Save' }).click();

    await expect.poll(catalog.listBannerTitles).toEqual(['Tea time']);
  });

  it('replaces a stitch video and restores the animation', async () => {
    const getVideo = async () => (await catalog.server.inject('/videos/chain')).json();
    await page.goto(`${serverUrl}/admin/#/videos/chain`);
    await page.getByRole('spinbutton', { name: 'Step 1' }).fill('0.25');
    await page.locator('input[type=file]').setInputFiles('content/videos/chain.mp4');

    await page.getByRole('button', { name: 'Replace the video' }).click();
    await expect.poll(getVideo).toMatchObject({ isFilmed: true, stepStartSeconds: expect.arrayContaining([0.25]) });
    await page.getByRole('button', { name: 'Go back to the animation' }).click();
    await page.getByRole('button', { name: 'Confirm' }).click();

    await expect.poll(getVideo).toMatchObject({ isFilmed: false });
  });

  it('reorders the banners', async () => {
    const patternIds = [(await catalog.createPattern()).id];
    await catalog.createCollection({ title: 'Hats', patternIds });
    await catalog.createCollection({ title: 'Toys', patternIds });
    await page.goto(`${serverUrl}/admin/#/collections`);

    await page.getByRole('button', { name: 'Move Toys up' }).click();

    await expect.poll(catalog.listBannerTitles).toEqual(['Toys', 'Hats']);
  });
});
