import { storeProject } from '@crochet/mobile/src/features/tracker/testing/builders';
import { addNote, chooseMenuItem, openTracker } from '@crochet/mobile/src/features/tracker/testing/openTracker';
import { BLANKET } from '@crochet/mobile/src/features/tracker/testing/patternTexts';
import { openTestAccountManager, openTestStores } from '@crochet/mobile/src/testing/openTestStores';
import { enterText, openTab, pressButton, renderApp } from '@crochet/mobile/src/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createAccountServices } from '../support/createDeviceServices';
import { renderTwoApps } from '../support/renderTwoApps';
import { setUpServer } from '../support/setUpServer';
import { waitWithClocksRunning } from '../support/waitWithClocksRunning';

const MAX_SYNC_DELAY_MS = 30_000;

const server = setUpServer();

/** Returns two devices of one account that both have the project "Scarf" at row 80. */
async function createSyncedDevices() {
  const devices = await createAccountServices(server);
  storeProject(devices[0], { name: 'Scarf', rowNumber: 80 });
  for (const services of devices) {
    const { recordSync } = openTestAccountManager(services).getSyncClient();
    await recordSync.pushChanges();
    await recordSync.pullChanges();
  }
  return devices;
}

async function openBlanketOnTwoDevices(rowNumber) {
  const [phone, tablet] = await createAccountServices(server);
  storeProject(phone, { text: BLANKET, rowNumber });
  const [phoneView, tabletView] = renderTwoApps(phone, tablet);
  await openTracker('Ridge Blanket', phoneView);
  await openTracker('Ridge Blanket', tabletView);
  const expectText = (view, text) =>
    waitWithClocksRunning([phone, tablet], () => expect(view.queryByText(text)).toBeVisible());
  return { tablet, phoneView, tabletView, expectText };
}

function waitUntilSent(services) {
  return waitFor(() => expect(openTestStores(services).envelopeStore.countUnsent()).toBe(0));
}

it('Offline sync', async () => {
  const [phone, tablet] = await createSyncedDevices();
  const [phoneView, tabletView] = renderTwoApps(phone, tablet);
  await openTracker('Scarf', phoneView);
  await openTracker('Scarf', tabletView);

  act(() => phone.network.setAirplaneMode(true));
  await addNote('Switch to the blue yarn', phoneView);
  await phoneView.findByText('Switch to the blue yarn');
  expect(tabletView.queryByText('Switch to the blue yarn')).toBeNull();
  act(() => phone.network.setAirplaneMode(false));

  expect(await tabletView.findByText('Switch to the blue yarn', {}, { timeout: MAX_SYNC_DELAY_MS })).toBeVisible();
});

it('Open-ended row repeat', async () => {
  const { phoneView, tabletView, expectText } = await openBlanketOnTwoDevices(136);

  await pressButton('Next row', phoneView);
  await expectText(tabletView, 'Row 137 · pattern row 5 · repeat 34');

  await chooseMenuItem('All rows', tabletView);
  await enterText('Row number', '199', tabletView);
  await pressButton('Go to row', tabletView);
  await pressButton(/End repeat/, tabletView);
  await pressButton('End after row 199', tabletView);
  await expectText(phoneView, 'Row 199 of 200 · pattern row 3 · repeat 50');

  await pressButton('Next row', phoneView);
  await expectText(tabletView, 'Row 200 of 200');
  expect(tabletView.getByRole('button', { name: 'sl st in each st across' })).toBeVisible();
});

it('restores a row that a stale device has overwritten', async () => {
  const { tablet, phoneView, tabletView, expectText } = await openBlanketOnTwoDevices(80);
  act(() => tablet.network.setAirplaneMode(true));
  await chooseMenuItem('All rows', phoneView);
  await enterText('Row number', '119', phoneView);
  await pressButton('Go to row', phoneView);
  await pressButton('Next row', phoneView);
  act(() => tablet.clock.advanceTime(20_000));
  await pressButton('Next row', tabletView);
  act(() => tablet.network.setAirplaneMode(false));
  await expectText(phoneView, /^Row 81 /);

  await chooseMenuItem('History', tabletView);
  await expectText(tabletView, /^Row 120 /);
  await pressButton(/^Return here: Row 120 /, tabletView);

  await expectText(phoneView, /^Row 120 /);
});

it('keeps the latest row when a stale device only opens the tracker', async () => {
  const [phone, tablet] = await createSyncedDevices();
  tablet.network.setAirplaneMode(true);
  tablet.clock.advanceTime(1000);
  const [phoneView, tabletView] = renderTwoApps(phone, tablet);
  await openTracker('Scarf', phoneView);
  await pressButton('Next row', phoneView);
  act(() => phone.appLifecycle.setForeground(false));
  await waitUntilSent(phone);

  await openTracker('Scarf', tabletView);
  act(() => tablet.clock.advanceTime(120_000));
  act(() => tablet.appLifecycle.setForeground(false));
  act(() => tablet.network.setAirplaneMode(false));

  await waitFor(() =>
    expect(openTestStores(tablet).recordStore.listRecords('projectPosition')).toMatchObject([
      { data: { rowNumber: 81 } },
    ]),
  );
});

it('shows a photo on the second device, taken from the library when the camera is denied', async () => {
  const [phone, tablet] = await createSyncedDevices();
  phone.photoPicker.isCameraDenied = true;
  const [phoneView, tabletView] = renderTwoApps(phone, tablet);
  for (const view of [phoneView, tabletView]) {
    await openTracker('Scarf', view);
    await pressButton('Photo', view);
  }

  await pressButton('Take a photo', phoneView);

  expect(await tabletView.findByLabelText('Progress photo')).toBeVisible();
  expect(phone.photoPicker.openedSources).toEqual(['library']);
});

it("keeps another device's count when a counter is renamed", async () => {
  const [phone, tablet] = await createSyncedDevices();
  const phoneClient = openTestAccountManager(phone).getSyncClient();
  const { id } = phoneClient.stores.recordStore.createRecord('counter', { label: 'Squares', value: 12, step: 1 });
  await phoneClient.recordSync.pushChanges();
  await renderApp(tablet);
  await openTab('Tools');
  await pressButton('Counters');
  await pressButton('Squares: 12');
  await enterText('Name', 'Motifs');
  phoneClient.stores.recordStore.updateRecord('counter', id, { value: 20 });
  await act(() => phoneClient.recordSync.pushChanges());
  await screen.findByText('20');

  await pressButton('Save counter');

  expect(await screen.findByRole('button', { name: 'Motifs: 20' })).toBeVisible();
});
