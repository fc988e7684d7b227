import { Emitter } from '@crochet/mobile/src/services/Emitter';
import type { Links } from '@crochet/mobile/src/services/Links';

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  readonly openedUrls: string[] = [];
  private readonly urls = new Emitter<string>();

  subscribe = this.urls.subscribe;

  getInitialUrl = (): Promise<string | null> => Promise.resolve(this.initialUrl);

  openUrl = (url: string): Promise<void> => {
    this.openedUrls.push(url);
    return Promise.resolve();
  };

  /** Simulates a tap on a link while the app runs. */
  receiveUrl(url: string): void {
    this.urls.emit(url);
  }
}
