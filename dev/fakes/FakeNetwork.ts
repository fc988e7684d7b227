import { Emitter } from '@crochet/mobile/src/services/Emitter';
import type { Network } from '@crochet/mobile/src/services/Network';

/** Drops, delays or answers a request. `sendRequest` forwards it to the server. */
type Interceptor = (sendRequest: () => Promise<Response>) => Promise<Response>;

/** Sends real requests to `serverUrl`, except in airplane mode. Without a `serverUrl` it is always offline. */
export class FakeNetwork implements Network {
  /** The method and path of each request that was sent, such as `POST /sync/push`. */
  readonly sentRequests: string[] = [];
  /** The sent requests that the server has not answered yet. */
  readonly pendingRequests: string[] = [];

  private readonly changes = new Emitter();
  private readonly interceptors = new Map<string, Interceptor>();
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
    const sendRequest = (): Promise<Response> => this.trackRequest(request, fetch(input, { ...options, signal }));
    const interceptor = this.interceptors.get(request);
    this.interceptors.delete(request);
    return interceptor ? interceptor(sendRequest) : sendRequest();
  };

  /** Passes the next `request` through `interceptor`. */
  interceptOnce(request: string, interceptor: Interceptor): void {
    this.interceptors.set(request, interceptor);
  }

  /** Turning it on also ends the requests in flight. */
  setAirplaneMode(isOn: boolean): void {
    this.connection.abort();
    if (!isOn) {
      this.connection = new AbortController();
    }
    this.changes.emit();
  }

  private trackRequest(request: string, response: Promise<Response>): Promise<Response> {
    this.pendingRequests.push(request);
    return response.finally(() => this.pendingRequests.splice(this.pendingRequests.indexOf(request), 1));
  }
}
