import { act } from '@testing-library/react-native';

import { HostedServer } from './HostedServer';

/** The App keeps running while a test awaits the server, so each call is an `act` scope. */
class AppServer extends HostedServer {
  override async call(name, ...parameters) {
    return await act(() => super.call(name, ...parameters));
  }
}

/** Call at the top level of a Jest file: runs one server for all of its tests. */
export function setUpServer(environment?: Record<string, string>): HostedServer {
  const server = new AppServer();
  beforeAll(() => server.start(environment));
  afterAll(() => server.stop());
  return server;
}
