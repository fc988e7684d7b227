import { ServerProcess } from './ServerProcess';

/** Call at the top level of a Jest file: runs one server for all of its tests. */
export function setUpServer(environment?: Record<string, string>) {
  const server = new ServerProcess();
  beforeAll(() => server.start(environment));
  afterAll(() => server.stop());
  return server;
}
