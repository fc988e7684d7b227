import { DEFAULT_SETTINGS, deriveRecordId, type Settings } from '@crochet/contracts';

import { useRecord } from './useRecords';
import { useStores } from './useStores';

const SETTINGS_ID = deriveRecordId('settings');

export function useSettings(): Settings {
  return useRecord('settings', SETTINGS_ID)?.data ?? DEFAULT_SETTINGS;
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { recordStore } = useStores();
  const settings = useSettings();
  return (changes) => recordStore.saveRecord('settings', SETTINGS_ID, { ...settings, ...changes });
}
