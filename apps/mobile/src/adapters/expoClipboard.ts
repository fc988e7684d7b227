import { getStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../services/Clipboard';

export const expoClipboard: Clipboard = { readText: () => getStringAsync() };
