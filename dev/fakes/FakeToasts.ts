import type { Toasts } from '@crochet/mobile/src/services/Toasts';

export class FakeToasts implements Toasts {
  readonly successTitles: string[] = [];
  readonly errorTitles: string[] = [];

  showSuccess = (title: string): void => {
    this.successTitles.push(title);
  };

  showError = (title: string): void => {
    this.errorTitles.push(title);
  };
}
