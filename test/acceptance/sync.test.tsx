import { storeProject } from '@crochet/mobile/src/features/tracker/testing/builders';
import { openTestAccountManager, openTestStores } from '@crochet/mobile/src/testing/openTestStores';
import { enterText, openTab, pressButton, renderApp } from '@crochet/mobile/src/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import { openTracker } from '../../apps/mobile/src/features/tracker/testing/openTracker';
import { createSignedInServices } from '../support/createDeviceServices';
import { renderTwoApps } from '../support/renderTwoApps';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

/** Returns two devices of one account that both have the project "Scarf" at row 80. */
async function createSyncedDevices(email) {
  const devices = [await createSignedInServices(server, { email }), await createSignedInServices(server, { email })];
  storeProject(devices[0], { name: 'Scarf', rowNumber: 80 });
  for (const services of devices) {
    const { recordSync } = openTestAccountManager(services).getSyncClient();
    await recordSync.pushChanges();
    await recordSync.pullChanges();
  }
  return devices;
}

function waitUntilSent(services) {
  return waitFor(() => expect(openTestStores(services).envelopeStore.countUnsent()).toBe(0));
}

it('Offline sync', async () => {
  const [phone, tablet] = await createSyncedDevices('offline@example.com');
  const [phoneView, tabletView] = renderTwoApps(phone, tablet);
  await openTracker('Scarf', phoneView);
  await openTracker('Scarf', tabletView);

  act(() => phone.network.setAirplaneMode(true));
  await pressButton('Note', phoneView);
  await enterText('Your note', 'Switch to the blue yarn', phoneView);
  await pressButton('Save note', phoneView);
  await phoneView.findByText('Switch to the blue yarn');
  expect(tabletView.queryByText('Switch to the blue yarn')).toBeNull();
  act(() => phone.network.setAirplaneMode(false));

  expect(await tabletView.findByText('Switch to the blue yarn', {}, { timeout: 30_000 })).toBeVisible();
});

it('keeps the latest row when a stale device only opens the tracker', async () => {
  const [phone, tablet] = await createSyncedDevices('stale@example.com');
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
  const [phone, tablet] = await createSyncedDevices('photo@example.com');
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
  const [phone, tablet] = await createSyncedDevices('counter@example.com');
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
