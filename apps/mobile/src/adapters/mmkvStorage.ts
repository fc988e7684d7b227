import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorageFactory } from '../services/KeyValueStorage';

export const mmkvStorage: KeyValueStorageFactory = { openStorage: (instanceId) => createMMKV({ id: instanceId }) };
