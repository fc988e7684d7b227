import { deriveRecordId, getRegionalSettings, type Settings } from '@crochet/contracts';

import { useRecord } from './useRecords';
import { useServices } from './useServices';
import { useStores } from './useStores';

const SETTINGS_ID = deriveRecordId('settings');

export function useSettings(): Settings {
  const { regionCode } = useServices();
  return useRecord('settings', SETTINGS_ID)?.data ?? getRegionalSettings(regionCode);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { recordStore } = useStores();
  const settings = useSettings();
  return (changes) => recordStore.saveRecord('settings', SETTINGS_ID, { ...settings, ...changes });
}
