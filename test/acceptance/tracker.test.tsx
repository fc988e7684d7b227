import { DEFAULT_SETTINGS, deriveRecordId } from '@crochet/contracts';
import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { storeProject } from '@crochet/mobile/src/features/tracker/testing/builders';
import { chooseMenuItem, openTracker } from '@crochet/mobile/src/features/tracker/testing/openTracker';
import { BLANKET } from '@crochet/mobile/src/features/tracker/testing/patternTexts';
import { openTestStores } from '@crochet/mobile/src/testing/openTestStores';
import { enterText, pressButton, renderApp } from '@crochet/mobile/src/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import { requestSignInLink } from '../../apps/mobile/src/features/account/testing/requestSignInLink';
import { createOnlineServices, createSignedInServices } from '../support/createDeviceServices';
import { renderTwoApps } from '../support/renderTwoApps';
import { setUpServer } from '../support/setUpServer';

const US_HAT = `Everyday Hat

Rnd 1: 8 sc in magic ring (8)
Rnd 2: 2 dc in each st around (16)
Rnd 3: [hdc in next st, 2 hdc in next st] x 8 (24)`;

const server = setUpServer({ PATH: process.env.PATH });

/** Retries `assert` while the clocks of `devices` run, so that their pending requests are sent. */
function waitWithClocksRunning(devices, assert) {
  return waitFor(() => {
    devices.forEach(({ clock }) => clock.advanceTime(1_000));
    assert();
  });
}

async function openBlanketOnTwoDevices(email, rowNumber) {
  const phone = await createSignedInServices(server, { email });
  const tablet = await createSignedInServices(server, { email });
  storeProject(phone, { text: BLANKET, rowNumber });
  const [phoneView, tabletView] = renderTwoApps(phone, tablet);
  await openTracker('Ridge Blanket', phoneView);
  await openTracker('Ridge Blanket', tabletView);
  const waitForText = (view, text) =>
    waitWithClocksRunning([phone, tablet], () => expect(view.getByText(text)).toBeVisible());
  return { tablet, phoneView, tabletView, waitForText };
}

it('Open-ended row repeat', async () => {
  const { phoneView, tabletView, waitForText } = await openBlanketOnTwoDevices('repeat@example.com', 136);

  await pressButton('Next row', phoneView);
  await waitForText(tabletView, 'Row 137 · pattern row 5 · repeat 34');

  await chooseMenuItem('All rows', tabletView);
  await enterText('Row number', '199', tabletView);
  await pressButton('Go to row', tabletView);
  await pressButton(/End repeat/, tabletView);
  await pressButton('End after row 199', tabletView);
  await waitForText(phoneView, 'Row 199 of 200 · pattern row 3 · repeat 50');

  await pressButton('Next row', phoneView);
  await waitForText(tabletView, 'Row 200 of 200');
  expect(tabletView.getByRole('button', { name: 'sl st in each st across' })).toBeVisible();
});

it('restores a row that a stale device has overwritten', async () => {
  const { tablet, phoneView, tabletView, waitForText } = await openBlanketOnTwoDevices('stale@example.com', 80);
  act(() => tablet.network.setAirplaneMode(true));
  await chooseMenuItem('All rows', phoneView);
  await enterText('Row number', '119', phoneView);
  await pressButton('Go to row', phoneView);
  await pressButton('Next row', phoneView);
  act(() => tablet.clock.advanceTime(20_000));
  await pressButton('Next row', tabletView);
  act(() => tablet.network.setAirplaneMode(false));
  await waitForText(phoneView, /^Row 81 /);

  await chooseMenuItem('History', tabletView);
  await waitForText(tabletView, /^Row 120 /);
  await pressButton(/^Return here: Row 120 /, tabletView);

  await waitForText(phoneView, /^Row 120 /);
});

it('US pattern in UK terms', async () => {
  const services = createFakeServices();
  const settings = { ...DEFAULT_SETTINGS, termsStyle: 'UK' };
  openTestStores(services).recordStore.saveRecord('settings', deriveRecordId('settings'), settings);
  storeProject(services, { text: US_HAT });
  await renderApp(services);
  await openTracker('Everyday Hat');
  expect(screen.getByText('UK terms')).toBeVisible();
  expect(screen.getByRole('button', { name: '8 dc in magic ring' })).toBeVisible();
  expect(screen.getByText('Make a magic ring. 1 double crochet in the ring')).toBeVisible();

  await pressButton('Next round');
  expect(screen.getByText(/^1 treble.* in the next stitch$/)).toBeVisible();

  await pressButton('2 tr in each st around');
  expect(screen.getByRole('heading', { name: /^Treble/ })).toBeVisible();
});

it('asks for sign-in, then exports the progress photos as an MP4 to the share sheet', async () => {
  const services = createOnlineServices(server);
  storeProject(services, { name: 'Scarf' });
  await renderApp(services);
  await openTracker('Scarf');
  await pressButton('Photo');
  await pressButton('Take a photo');
  await pressButton('Choose from your photos');

  await pressButton('Play time-lapse');
  await pressButton('Export video');
  await enterText('Or paste the link here', await requestSignInLink(server, 'video@example.com'));
  await pressButton('Sign in with this link');

  await waitWithClocksRunning([services], () => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  const [{ mimeType, content }] = services.shareSheet.sharedFiles;
  expect([mimeType, String.fromCharCode(...content.slice(4, 8))]).toEqual(['video/mp4', 'ftyp']);
});
