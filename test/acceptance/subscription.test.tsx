import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { bundledCatalog } from '@crochet/mobile/catalog';
import { searchLibrary } from '@crochet/mobile/src/features/library/testing/searchLibrary';
import { openSettings } from '@crochet/mobile/src/features/settings/testing/openSettings';
import { listActiveProjects } from '@crochet/mobile/src/features/subscription/projectLimit';
import { storeProject } from '@crochet/mobile/src/features/tracker/testing/builders';
import { openTestStores } from '@crochet/mobile/src/testing/openTestStores';
import { openTab, pressButton, renderApp, restartApp } from '@crochet/mobile/src/testing/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createOnlineServices, createSignedInServices } from '../support/createDeviceServices';
import { setUpServer } from '../support/setUpServer';

const MS_PER_DAY = 86_400_000;
const SUMMARIES = bundledCatalog.index.chunkKeys.flatMap(bundledCatalog.findChunk);
const PRO_TITLE = SUMMARIES.find(({ isPro }) => isPro).title;
const FREE_TITLE = SUMMARIES.find(({ isPro }) => !isPro).title;

const server = setUpServer();

/** Stores active projects. The last one is the most recently used. */
function storeProjects(services, names) {
  for (const name of names) {
    storeProject(services, { name });
    services.clock.advanceTime(1);
  }
  return services;
}

function listActiveNames(services) {
  const projects = listActiveProjects(openTestStores(services).recordStore);
  return projects.map(({ data }) => data.name).sort();
}

/** Returns a device whose clock is a day past the `proExpiresAt` that it has cached. */
async function createExpiredServices(userOptions) {
  const proExpiresAt = new Date(Date.now() + MS_PER_DAY).toISOString();
  const services = await createSignedInServices(server, { ...userOptions, proExpiresAt });
  services.clock.advanceTime(2 * MS_PER_DAY);
  return services;
}

describe('with 2 active projects on the free tier', () => {
  let services;

  beforeEach(async () => {
    services = storeProjects(createOnlineServices(server), ['Hat', 'Scarf']);
    await renderApp(services);
    await openTab('Projects');
  });

  it('Active-project limit', async () => {
    await pressButton('New project');

    expect(screen.getByText(/^The free plan keeps 2 projects active/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
  });

  it('continues to the new project after a purchase without an account', async () => {
    await pressButton('New project');

    await pressButton('Start free trial');
    await pressButton('Start blank');

    expect(listActiveNames(services)).toHaveLength(3);
  });

  it('continues to the new project after pausing one', async () => {
    await pressButton('New project');

    await pressButton('Pause Hat');

    expect(await screen.findByRole('button', { name: 'Start blank' })).toBeOnTheScreen();
    expect(listActiveNames(services)).toEqual(['Scarf']);
  });

  it('returns to the list when the paywall is closed', async () => {
    await pressButton('New project');

    await pressButton('Close');

    expect(await screen.findByRole('heading', { name: 'Active' })).toBeOnTheScreen();
    expect(screen.queryByText('Start blank')).toBeNull();
  });
});

it('opens the paywall when a pattern would start a third project', async () => {
  await renderApp(storeProjects({ ...createFakeServices(), bundledCatalog }, ['Hat', 'Scarf']));
  await searchLibrary(FREE_TITLE);
  await pressButton(FREE_TITLE);

  await pressButton('Start project');

  expect(screen.getByRole('button', { name: 'Pause Hat' })).toBeOnTheScreen();
});

describe('expiry', () => {
  it('Trial expiry', async () => {
    const services = { ...(await createExpiredServices({ tier: 'trial' })), bundledCatalog };
    services.network.setAirplaneMode(true);

    await renderApp(services);

    await searchLibrary(PRO_TITLE);
    expect(await screen.findByRole('button', { name: `${PRO_TITLE}, locked` })).toBeOnTheScreen();
    await openSettings();
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  describe('of a trial with 3 active projects, offline', () => {
    let services;
    let email;

    beforeEach(async () => {
      email = `${crypto.randomUUID()}@example.com`;
      services = storeProjects(await createExpiredServices({ email, tier: 'trial' }), ['Bear', 'Hat', 'Scarf']);
      services.network.setAirplaneMode(true);
      await renderApp(services);
      await openTab('Projects');
      await screen.findByText('Nothing is lost');
    });

    it('pauses the least recently used project', () => {
      expect(listActiveNames(services)).toEqual(['Hat', 'Scarf']);
    });

    it('lets the user swap the paused project in', async () => {
      await pressButton('Options for Bear');
      await pressButton('Resume');

      await pressButton('Pause Scarf');

      await waitFor(() => expect(listActiveNames(services)).toEqual(['Bear', 'Hat']));
    });

    it('resumes the project when the server reports that the trial became a subscription', async () => {
      await server.call('createSession', { email, tier: 'pro', proExpiresAt: null });

      act(() => services.network.setAirplaneMode(false));

      await waitFor(() => expect(listActiveNames(services)).toEqual(['Bear', 'Hat', 'Scarf']));
    });
  });

  it('keeps Pro for a subscriber whose renewal falls while offline', async () => {
    const services = await createExpiredServices({ tier: 'pro' });
    services.network.setAirplaneMode(true);
    await renderApp(storeProjects(services, ['Bear', 'Hat', 'Scarf']));

    await openSettings();

    expect(screen.getByText(/^Was due to renew on/)).toBeOnTheScreen();
    expect(listActiveNames(services)).toHaveLength(3);
  });

  it('pauses a project that exceeds the limit through sync', async () => {
    const account = { email: 'two-devices@example.com' };
    await renderApp(storeProjects(await createSignedInServices(server, account), ['Bear', 'Hat']));
    await openSettings();
    const query = "SELECT FROM records JOIN users ON users.id = owner_id WHERE email = $1 AND kind = 'project'";
    await waitFor(async () => expect(await server.call('runSql', query, [account.email])).toHaveLength(2));
    const tablet = storeProjects(await createSignedInServices(server, account), ['Scarf']);

    await restartApp(tablet);

    await waitFor(() => expect(listActiveNames(tablet)).toEqual(['Hat', 'Scarf']));
  });
});

describe('the paywall', () => {
  async function openPaywall(services) {
    await renderApp(services);
    await openSettings();
    await pressButton('See what Pro adds');
  }

  it("states the selected plan's price after the trial", async () => {
    await openPaywall(createOnlineServices(server));

    fireEvent.press(await screen.findByRole('radio', { name: /^Yearly/ }));

    expect(screen.getByText('7 days free, then £29.99 a year until you cancel')).toBeOnTheScreen();
  });

  it('offers no purchase from a store that the server cannot validate', async () => {
    const services = createOnlineServices(server);
    services.billing.store = 'googlePlay';

    await openPaywall(services);

    expect(await screen.findByText('This is not available at the moment.')).toBeOnTheScreen();
    expect(screen.queryByText('Start free trial')).toBeNull();
  });

  it('links to terms that the server serves', async () => {
    const services = createOnlineServices(server);
    await openPaywall(services);

    await pressButton('Terms of use');

    expect((await fetch(services.links.openedUrls[0])).status).toBe(200);
  });

  it('closes when a pending purchase is approved', async () => {
    const services = createOnlineServices(server);
    services.billing.nextStatus = 'pending';
    await openPaywall(services);
    await pressButton('Start free trial');
    await screen.findByText(/^Your purchase is waiting/);

    services.billing.approvePendingPurchase();

    expect(await screen.findByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
  });
});
