import { createFakeServices } from '@crochet/fakes/createFakeServices';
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
