import type { Clipboard } from '@crochet/mobile/src/services/Clipboard';

export class FakeClipboard implements Clipboard {
  text = '';

  readText = (): Promise<string> => Promise.resolve(this.text);
}
