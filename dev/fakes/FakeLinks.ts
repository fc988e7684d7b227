import { Emitter } from '@crochet/mobile/src/services/Emitter';
import type { Links } from '@crochet/mobile/src/services/Links';

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  private readonly urls = new Emitter<string>();

  subscribe = this.urls.subscribe;

  getInitialUrl = (): Promise<string | null> => Promise.resolve(this.initialUrl);

  /** Simulates a tap on a link while the app runs. */
  receiveUrl(url: string): void {
    this.urls.emit(url);
  }
}
