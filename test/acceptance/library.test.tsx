import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createPatternEndpoint, sendMagicLinkEndpoint, updatePatternEndpoint } from '@crochet/contracts';
import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { emptyCatalog } from '@crochet/fakes/emptyCatalog';
import { bundledCatalog } from '@crochet/mobile/catalog';
import { searchLibrary } from '@crochet/mobile/src/features/library/testing/searchLibrary';
import { openTestAccountManager } from '@crochet/mobile/src/testing/openTestStores';
import { enterText, openTab, pressButton, renderApp, restartApp } from '@crochet/mobile/src/testing/renderApp';
import { createRows, createSource } from '@crochet/server/modules/catalog/testing/createSource';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createOnlineServices, createSignedInServices } from '../support/createDeviceServices';
import { setUpServer } from '../support/setUpServer';

const EDITOR = { email: 'editor@example.com', isEditor: true };
const IMAGE_KEY = 'a'.repeat(20);
const BUNDLED_SUMMARIES = bundledCatalog.index.chunkKeys.flatMap(bundledCatalog.findChunk);

const server = setUpServer();

async function openPattern(buttonName) {
  await openTab('Library');
  await pressButton(buttonName);
}

it('Home banners', async () => {
  const titles = bundledCatalog.index.collections.map(({ title }) => title);
  await server.call('seedCatalog');
  const services = { ...(await createSignedInServices(server)), bundledCatalog };

  expect(titles.length).toBeGreaterThan(1);
  for (const title of titles) {
    await renderApp(services);
    await pressButton(title);
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
    screen.unmount();
  }
});

describe('offline, with the bundled catalog', () => {
  it('reads no chunk or pattern for Home', async () => {
    const readData = jest.fn();

    await renderApp({
      ...createFakeServices(),
      bundledCatalog: { ...bundledCatalog, findChunk: readData, findPattern: readData },
    });

    expect(readData).not.toHaveBeenCalled();
  });

  it('has the steps of exactly the free patterns', () => {
    expect(BUNDLED_SUMMARIES.filter(({ id }) => bundledCatalog.findPattern(id))).toEqual(
      BUNDLED_SUMMARIES.filter(({ isPro }) => !isPro),
    );
  });

  it('starts a project from a free pattern and continues it from Home', async () => {
    const [{ title }] = BUNDLED_SUMMARIES.filter(({ isPro }) => !isPro).sort(
      (first, second) => first.workingMinutes - second.workingMinutes,
    );
    const services = { ...createFakeServices(), bundledCatalog };
    await renderApp(services);
    await searchLibrary(title);
    await pressButton(title);

    await pressButton('Start project');
    await restartApp(services);

    expect(await screen.findByRole('button', { name: `Continue project: ${title}` })).toBeOnTheScreen();
  });
});

describe('in a library of 50 patterns', () => {
  beforeEach(async () => {
    const summaries = Array.from({ length: 50 }, (_, index) => ({
      ...BUNDLED_SUMMARIES[0],
      id: String(index),
      category: index < 10 ? 'hats' : 'bags',
      difficulty: index % 2 === 0 ? 'easy' : 'advanced',
    }));
    const index = { ...emptyCatalog.index, chunkKeys: ['all'] };
    await renderApp({
      ...createFakeServices(),
      bundledCatalog: { ...emptyCatalog, index, findChunk: () => summaries },
    });
    await openTab('Library');
  });

  it('loads 24 more at a press', async () => {
    expect(await screen.findByText('Showing 24 of 50')).toBeOnTheScreen();

    await pressButton('Load more');

    expect(screen.getByText('Showing 48 of 50')).toBeOnTheScreen();
  });

  it('combines a category with a filter from the sheet', async () => {
    fireEvent.press(await screen.findByRole('radio', { name: 'Hats' }));
    await pressButton('Filters');
    fireEvent.press(screen.getByRole('radio', { name: 'Advanced' }));
    await pressButton('Show 5 patterns');

    expect(screen.getByText('5 patterns · Advanced')).toBeOnTheScreen();
  });

  it('offers to reset a search that matches nothing', async () => {
    await enterText('Search by title', 'zzzz');

    await pressButton('Show all patterns');

    expect(screen.getByText('50 patterns')).toBeOnTheScreen();
  });
});

describe('with the server', () => {
  let editorApi;

  beforeAll(async () => {
    editorApi = openTestAccountManager(await createSignedInServices(server, EDITOR)).api;
    await server.call('runSql', "INSERT INTO catalog_images VALUES ($1, '')", [IMAGE_KEY]);
  });

  beforeEach(() => server.call('runSql', 'DELETE FROM catalog_patterns'));

  function publishPattern(access) {
    const body = {
      source: createSource({ access }),
      category: 'home',
      imageKey: IMAGE_KEY,
      imageSource: 'photo',
      publishedAt: '2020-01-06T00:00:00.000Z',
    };
    return editorApi.request(createPatternEndpoint, { body });
  }

  async function updatePattern(pattern, changes) {
    await act(() => editorApi.request(updatePatternEndpoint, { params: pattern, body: { ...pattern, ...changes } }));
  }

  async function publishInAdmin(title) {
    await editorApi.request(sendMagicLinkEndpoint, { body: { email: EDITOR.email, target: 'admin' } });
    const { url } = await server.call('getMagicLink', EDITOR.email);
    await promisify(execFile)(process.execPath, [
      '--import',
      'tsx',
      'test/admin/publishInBrowser.ts',
      server.url,
      url,
      title,
    ]);
  }

  async function saveInApp(services) {
    await renderApp(services);
    await openPattern('Mug Mat');
    await pressButton('Save');
    return services;
  }

  async function openSavedPatternOffline(services) {
    screen.unmount();
    services.network.setAirplaneMode(true);
    await renderApp(services);
    await openTab('Library');
    await pressButton('My patterns');
    await pressButton('Mug Mat');
  }

  it('shows a pattern that an editor publishes in the admin while the app runs', async () => {
    await renderApp(createOnlineServices(server));

    await act(() => publishInAdmin('Teapot Mat'));
    await openPattern('Teapot Mat');

    expect(await screen.findByRole('button', { name: 'Start project' })).toBeOnTheScreen();
  });

  it('shows a free user the paywall, and behind it a Pro pattern without its steps', async () => {
    await publishPattern('pro');
    await renderApp(createOnlineServices(server));

    await openPattern('Mug Mat, locked');
    await pressButton('Close');

    expect(await screen.findByText('You will need')).toBeOnTheScreen();
    expect(screen.queryByText(/each st/)).toBeNull();
  });

  it('opens a saved Pro pattern offline', async () => {
    await publishPattern('pro');
    const services = await saveInApp(await createSignedInServices(server, { tier: 'pro' }));

    await openSavedPatternOffline(services);

    expect(await screen.findByText(/sc in each st across/)).toBeOnTheScreen();
  });

  it("carries an editor's correction over to the saved copy", async () => {
    const pattern = await publishPattern('free');
    const services = await saveInApp(createOnlineServices(server));
    await updatePattern(pattern, { source: createSource({ rows: createRows(9) }) });
    await restartApp(services);
    await openPattern('Mug Mat');
    await screen.findByText(/2.9$/);

    await openSavedPatternOffline(services);

    expect(await screen.findByText(/2.9$/)).toBeOnTheScreen();
  });

  it('loads the steps once the connection returns', async () => {
    await publishPattern('free');
    const services = createOnlineServices(server);
    await renderApp(services);
    await screen.findByText('Latest patterns');
    await act(async () => services.network.setAirplaneMode(true));
    await pressButton('Mug Mat');
    await screen.findByText('Needs a connection');

    await act(async () => services.network.setAirplaneMode(false));

    expect(await screen.findByRole('button', { name: 'Start project' })).toBeOnTheScreen();
  });

  it('says so when the open pattern has been withdrawn', async () => {
    const pattern = await publishPattern('free');
    const services = createOnlineServices(server);
    await renderApp(services);
    await pressButton('Mug Mat');
    await screen.findByRole('button', { name: 'Start project' });
    await act(async () => services.appLifecycle.setForeground(false));

    await updatePattern(pattern, { publishedAt: null });
    await act(async () => services.appLifecycle.setForeground(true));

    expect(await screen.findByText('This pattern is no longer in the library')).toBeOnTheScreen();
  });
});
