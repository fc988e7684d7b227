import type { Controls } from './server/startInstance';

async function postToHost(path: string, body: unknown = {}) {
  const response = await fetch(process.env.TEST_SERVER_HOST_URL + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`POST ${path} failed: ${text}`);
  }
  return JSON.parse(text);
}

/** The real server on its own temporary database, in the process of `server/main.ts`. Under Jest, use `setUpServer`. */
export class HostedServer {
  /** Set once `start` has resolved. */
  url = '';
  private id = '';

  async start(environment: Record<string, string> = {}) {
    const { id, url } = await postToHost('/servers', environment);
    this.id = id;
    this.url = url;
  }

  async stop() {
    await postToHost(`/servers/${this.id}/stop`);
  }

  /** Runs one of the controls of `server/startInstance.ts` in the server's process. */
  async call<Name extends keyof Controls>(
    name: Name,
    ...parameters: Parameters<Controls[Name]>
  ): Promise<Awaited<ReturnType<Controls[Name]>>> {
    const { result } = await postToHost(`/servers/${this.id}/controls/${name}`, parameters);
    return result;
  }
}
