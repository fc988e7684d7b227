import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { FakeClock } from '@crochet/fakes/FakeClock';
import { FakeNetwork } from '@crochet/fakes/FakeNetwork';
import { storeSession } from '@crochet/mobile/src/testing/storeSession';

/** Returns the services of a device that is online with `server` and has no account. */
export function createOnlineServices(server) {
  return { ...createFakeServices(), network: new FakeNetwork(server.url) };
}

/** Returns the services of a signed-in device. Two calls with the same `email` give two devices of one account. */
export async function createSignedInServices(server, userOptions = {}) {
  const services = createOnlineServices(server);
  storeSession(services, await server.call('createSession', userOptions));
  return services;
}

/** Returns the services of `deviceCount` devices that are signed in to one new account and whose clocks agree. */
export async function createAccountServices(server, deviceCount = 2) {
  const email = `${crypto.randomUUID()}@example.com`;
  const time = Date.now();
  const devices = [];
  while (devices.length < deviceCount) {
    devices.push({ ...(await createSignedInServices(server, { email })), clock: new FakeClock(time) });
  }
  return devices;
}
