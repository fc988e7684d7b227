import type { KeepAwake } from '@crochet/mobile/src/services/KeepAwake';

export class FakeKeepAwake implements KeepAwake {
  lockCount = 0;

  acquireLock = (): (() => void) => {
    this.lockCount += 1;
    return () => {
      this.lockCount -= 1;
    };
  };
}
