import type { Services } from '@crochet/mobile/src/services/Services';
import { v4 as createUuid } from 'uuid';

import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeHaptics } from './FakeHaptics';
import { FakeStorageFactory } from './FakeStorageFactory';
import { FakeToasts } from './FakeToasts';

export function createFakeServices(): Services {
  return {
    clipboard: new FakeClipboard(),
    clock: new FakeClock(),
    createId: () => createUuid(),
    haptics: new FakeHaptics(),
    storage: new FakeStorageFactory(),
    toasts: new FakeToasts(),
  };
}
