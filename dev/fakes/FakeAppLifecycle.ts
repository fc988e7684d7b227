import type { AppLifecycle } from '@crochet/mobile/src/services/AppLifecycle';
import { Emitter } from '@crochet/mobile/src/services/Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly changes = new Emitter();
  private isInForeground = true;

  subscribe = this.changes.subscribe;

  isForeground = (): boolean => this.isInForeground;

  setForeground(isForeground: boolean): void {
    if (isForeground !== this.isInForeground) {
      this.isInForeground = isForeground;
      this.changes.emit();
    }
  }
}
