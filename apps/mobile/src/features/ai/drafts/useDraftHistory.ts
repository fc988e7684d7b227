import { useStoredValue } from '../../../hooks/useStoredValue';
import { useStores } from '../../../hooks/useStores';
import { DRAFT_HISTORY_KEYS, type DraftHistory, type DraftTool } from './draftHistory';

type UpdateHistory = (update: (history: DraftHistory) => DraftHistory) => void;

/** An update reads the stored history, since a response can arrive long after the render. */
export function useDraftHistory(tool: DraftTool): [DraftHistory, UpdateHistory] {
  const key = DRAFT_HISTORY_KEYS[tool];
  const { accountValueStore } = useStores();
  const [history, setHistory] = useStoredValue(key);
  return [history, (update) => setHistory(update(accountValueStore.getValue(key)))];
}
