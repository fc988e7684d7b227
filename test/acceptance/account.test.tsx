import { sendMagicLinkEndpoint } from '@crochet/contracts';
import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { FakeIdentityProvider } from '@crochet/fakes/FakeIdentityProvider';
import { requestSignInLink } from '@crochet/mobile/src/features/account/testing/requestSignInLink';
import { openSettings } from '@crochet/mobile/src/features/settings/testing/openSettings';
import { storeProject } from '@crochet/mobile/src/features/tracker/testing/builders';
import { openTestAccountManager, openTestStores } from '@crochet/mobile/src/testing/openTestStores';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '@crochet/mobile/src/testing/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createOnlineServices, createSignedInServices } from '../support/createDeviceServices';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

function getAuthState(services) {
  return openTestAccountManager(services).authSession.getState();
}

async function requestLinkOnAnotherDevice(email) {
  await openTestAccountManager(createOnlineServices(server)).api.request(sendMagicLinkEndpoint, { body: { email } });
  return (await server.call('getMagicLink', email)).url;
}

describe('Sign-in', () => {
  it('is shown at the first launch only', async () => {
    const services = createFakeServices();
    launchApp(services);

    await pressButton('Continue without account');
    screen.unmount();
    launchApp(services);

    await screen.findAllByText('Projects');
    expect(screen.queryByLabelText('E-mail address')).toBeNull();
  });

  it('completes through a requested link, and returns to the screen that opened it', async () => {
    const services = createOnlineServices(server);
    storeProject(services, { name: 'Scarf' });
    await renderApp(services);
    await openSettings();
    await pressButton('Sign in');
    const url = await requestSignInLink(server, ' Warm@Example.com ');

    act(() => services.links.receiveUrl(url));

    expect(await screen.findByText('Everything is synced')).toBeVisible();
    expect(screen.getByText('warm@example.com')).toBeVisible();
  });

  it('completes when the link launches the app', async () => {
    const services = createOnlineServices(server);
    launchApp(services);
    services.links.initialUrl = await requestSignInLink(server, 'cold@example.com');

    screen.unmount();
    launchApp(services);

    await screen.findAllByText('Projects');
    expect(getAuthState(services).user.email).toBe('cold@example.com');
  });

  it('completes through a pasted link', async () => {
    const services = createOnlineServices(server);
    launchApp(services);

    await enterText('Or paste the link here', `<${await requestSignInLink(server, 'pasted@example.com')}>\n`);
    await pressButton('Sign in with this link');

    await screen.findAllByText('Projects');
    expect(getAuthState(services).user.email).toBe('pasted@example.com');
  });

  it('shows the email and asks, for a link that this device did not request', async () => {
    const services = createOnlineServices(server);
    services.links.initialUrl = await requestLinkOnAnotherDevice('other@example.com');
    launchApp(services);

    expect(await screen.findByText('other@example.com')).toBeVisible();
    expect(getAuthState(services).status).toBe('local');
    await pressButton('Yes, sign me in');

    await waitFor(() => expect(getAuthState(services).status).toBe('signedIn'));
  });

  it('leaves local mode intact after an invalid link', async () => {
    const services = createOnlineServices(server);
    storeProject(services, { name: 'Scarf' });
    services.links.initialUrl = 'crochet://auth/open#code=expired';
    await renderApp(services);

    await screen.findByText(/has expired or was already used/);
    await pressButton('OK');
    await openTab('Projects');

    expect(screen.getByRole('button', { name: 'Scarf' })).toBeVisible();
  });

  it('keeps the typed email when offline', async () => {
    launchApp(createFakeServices());

    await enterText('E-mail address', 'ada@example.com');
    await pressButton('Send me a sign-in link');

    expect(await screen.findByText('Needs a connection')).toBeVisible();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ada@example.com');
  });

  it.each([
    ['apple', 'Sign in with Apple'],
    ['google', 'Sign in with Google'],
  ])('completes through %s', async (name, label) => {
    const email = `${name}@example.com`;
    const services = { ...createOnlineServices(server), identityProviders: [new FakeIdentityProvider(name, email)] };
    launchApp(services);

    await pressButton(label);

    await screen.findAllByText('Projects');
    expect(getAuthState(services).user.email).toBe(email);
  });

  it('is offered beside the kept projects after the session expires', async () => {
    const services = await createSignedInServices(server);
    storeProject(services, { name: 'Scarf' });
    await server.call('runSql', 'DELETE FROM sessions WHERE owner_id = $1', [getAuthState(services).user.id]);

    await renderApp(services);
    await openTab('Projects');

    expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Scarf' })).toBeVisible();
  });
});

describe('Settings', () => {
  it('keeps the preferences after a restart', async () => {
    const services = createFakeServices();
    const labels = ['UK terms', 'Inches', 'Left hand'];
    await renderApp(services);
    await openSettings();

    labels.forEach((name) => fireEvent.press(screen.getByRole('radio', { name })));
    await restartApp(services);
    await openSettings();

    labels.forEach((name) => expect(screen.getByRole('radio', { name })).toBeChecked());
  });

  async function startSignOutWithUnsentProject() {
    const services = await createSignedInServices(server);
    services.network.setAirplaneMode(true);
    storeProject(services, { name: 'Scarf' });
    await renderApp(services);
    await openSettings();
    await pressButton('Sign out');
  }

  it('warns before signing out with unsent changes', async () => {
    await startSignOutWithUnsentProject();
    expect(screen.getByText('1 change not sent yet')).toBeVisible();
  });

  it("hides the account's unsent project after a sign-out", async () => {
    await startSignOutWithUnsentProject();

    await pressButton('Sign out anyway');

    await pressButton('Continue without account');
    await openTab('Projects');
    expect(screen.getByText('No projects yet')).toBeVisible();
  });

  it('deletes the account and clears the device', async () => {
    const services = await createSignedInServices(server);
    storeProject(services, { name: 'Scarf' });
    const { instanceId } = openTestStores(services);
    await renderApp(services);
    await openSettings();

    await pressButton('Delete account');
    await pressButton('Delete everything');

    expect(await screen.findByText('Your account has been deleted')).toBeVisible();
    expect(services.storage.openStorage(instanceId).getAllKeys()).toEqual([]);
  });

  it('restores an export after the data was erased, without an account', async () => {
    const services = createFakeServices();
    const listProjects = () => openTestStores(services).recordStore.listRecords('project');
    storeProject(services, { name: 'Scarf' });
    await renderApp(services);
    await openSettings();
    await pressButton('Export my data');
    await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
    await pressButton('Erase my data');
    await pressButton('Erase everything');
    await pressButton('Continue without account');
    expect(listProjects()).toEqual([]);

    services.documentPicker.document = services.shareSheet.sharedFiles[0];
    await openSettings();
    await pressButton('Restore from a file');
    await pressButton('Restore');

    await waitFor(() => expect(listProjects()).toMatchObject([{ data: { name: 'Scarf' } }]));
  });
});

it('recovers from a render error with the data intact', async () => {
  const services = await createSignedInServices(server);
  services.network.setAirplaneMode(true);
  storeProject(services, { name: 'Scarf' });
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(services.links, 'subscribe').mockImplementationOnce(() => {
    throw new Error('Native module failure');
  });
  launchApp(services);

  await pressButton('Try again');
  consoleError.mockRestore();
  await openTab('Projects');

  expect(screen.getByRole('button', { name: 'Scarf' })).toBeVisible();
});
