import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { FakeAdBanner } from '@crochet/fakes/FakeAdBanner';
import { FakeAds } from '@crochet/fakes/FakeAds';
import { bundledCatalog } from '@crochet/mobile/catalog';
import { searchLibrary } from '@crochet/mobile/src/features/library/testing/searchLibrary';
import { openSettings } from '@crochet/mobile/src/features/settings/testing/openSettings';
import { storeProject } from '@crochet/mobile/src/features/tracker/testing/builders';
import { openTab, pressButton, renderApp } from '@crochet/mobile/src/testing/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createOnlineServices, createSignedInServices } from '../support/createDeviceServices';
import { setUpServer } from '../support/setUpServer';

const FREE_TITLE = bundledCatalog.index.chunkKeys.flatMap(bundledCatalog.findChunk).find(({ isPro }) => !isPro).title;
const server = setUpServer();

describe('ads', () => {
  it('starts no consent flow outside the Library', async () => {
    const services = createOnlineServices(server);
    storeProject(services, { name: 'Hat' });
    await renderApp(services);

    await openTab('Projects');
    await pressButton('Hat');

    expect(services.ads.consentRequestCount).toBe(0);
  });

  it("reserves the banner's height, and requests it only after consent", async () => {
    const services = { ...createOnlineServices(server), ads: new FakeAds(FakeAdBanner) };
    let answerForm;
    services.ads.consent = new Promise((resolve) => (answerForm = resolve));
    await renderApp(services);
    await openTab('Library');
    expect(screen.getByTestId('ad-slot')).toHaveStyle({ height: 66 });
    expect(screen.queryByText(/test ad/i)).toBeNull();

    answerForm({ canRequestAds: true, isTrackingAllowed: false });

    expect(await screen.findByText('Test ad')).toBeOnTheScreen();
    expect(screen.getByTestId('ad-slot')).toHaveStyle({ height: 66 });
  });

  it('removes the banner of an earlier answer after the privacy options', async () => {
    const services = { ...createOnlineServices(server), ads: new FakeAds(FakeAdBanner) };
    services.ads.consent = { canRequestAds: true, isTrackingAllowed: true };
    await renderApp(services);
    await openTab('Library');
    await screen.findByText('Personalised test ad');
    await openSettings();

    await pressButton('Ad privacy options');

    await waitFor(() => expect(screen.queryAllByText(/test ad/, { includeHiddenElements: true })).toHaveLength(0));
    expect(services.ads.privacyOptionsCount).toBe(1);
  });

  it('has no slot with Pro', async () => {
    await renderApp(await createSignedInServices(server, { tier: 'pro' }));

    await openTab('Library');

    expect(screen.queryByTestId('ad-slot')).toBeNull();
  });
});

describe('monitoring', () => {
  it('sends nothing without an account', async () => {
    const services = createFakeServices();
    await renderApp(services);
    await openSettings();

    await pressButton('See what Pro adds');

    expect(services.analytics.events).toEqual([]);
    expect(services.crashReporter.isReporting).toBe(false);
  });

  describe('with an account', () => {
    let services;

    beforeEach(async () => {
      services = await createSignedInServices(server);
    });

    it('sends pattern_opened', async () => {
      services.network.setAirplaneMode(true);
      await renderApp({ ...services, bundledCatalog });
      await searchLibrary(FREE_TITLE);

      await pressButton(FREE_TITLE);

      await screen.findByText('Start project');
      expect(services.analytics.events).toEqual([{ name: 'pattern_opened', source: 'curated', isPro: false }]);
    });

    it('sends project_row_changed', async () => {
      storeProject(services, { name: 'Hat' });
      await renderApp(services);
      await pressButton('Continue project: Hat');

      await pressButton('Next row');

      expect(services.analytics.events).toEqual([{ name: 'project_row_changed', direction: 'forward' }]);
    });

    it('sends paywall_shown until usage statistics are turned off', async () => {
      await renderApp(services);
      await openSettings();
      await pressButton('See what Pro adds');
      await pressButton('Close');

      fireEvent(screen.getByLabelText('Share usage statistics'), 'valueChange', false);
      await pressButton('See what Pro adds');

      expect(services.analytics.events).toEqual([{ name: 'paywall_shown', reason: 'request' }]);
    });

    it('reports crashes until that is turned off', async () => {
      await renderApp(services);
      await openSettings();
      expect(services.crashReporter.isReporting).toBe(true);

      fireEvent(screen.getByLabelText('Send crash reports'), 'valueChange', false);

      expect(services.crashReporter.isReporting).toBe(false);
    });
  });
});
