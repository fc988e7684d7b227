import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorageFactory } from '../services/KeyValueStorage';

export const mmkvStorage: KeyValueStorageFactory = {
  // The default strategy discards the whole instance after a checksum error.
  openStorage: (instanceId) => createMMKV({ id: instanceId, recoveryStrategy: 'recover-on-error' }),
};
