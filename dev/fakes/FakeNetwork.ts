import { Emitter } from '@crochet/mobile/src/services/Emitter';
import type { Network } from '@crochet/mobile/src/services/Network';

/** Sends real requests to `serverUrl`, except in airplane mode. Without a `serverUrl` it is always offline. */
export class FakeNetwork implements Network {
  /** The method and path of each request that was sent, such as `POST /sync/push`. */
  readonly sentRequests: string[] = [];
  /** Replace it to drop, delay or answer a request. `sendRequest` forwards the request to the server. */
  interceptRequest = (_request: string, sendRequest: () => Promise<Response>): Promise<Response> => sendRequest();

  private readonly changes = new Emitter();
  private connection = new AbortController();

  constructor(readonly serverUrl = '') {}

  subscribe = this.changes.subscribe;

  isOnline = (): boolean => this.serverUrl !== '' && !this.connection.signal.aborted;

  fetch: typeof fetch = async (input, options = {}) => {
    if (!this.isOnline()) {
      throw new TypeError('Network request failed');
    }
    const { pathname } = new URL(input instanceof Request ? input.url : input);
    const request = `${options.method ?? 'GET'} ${pathname}`;
    const signal = AbortSignal.any([this.connection.signal, ...(options.signal ? [options.signal] : [])]);
    this.sentRequests.push(request);
    return this.interceptRequest(request, () => fetch(input, { ...options, signal }));
  };

  /** Turning it on also ends the requests in flight. */
  setAirplaneMode(isOn: boolean): void {
    this.connection.abort();
    if (!isOn) {
      this.connection = new AbortController();
    }
    this.changes.emit();
  }
}
