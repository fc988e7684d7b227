import type { Pattern } from '@crochet/pattern';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';

import { useRecord } from '../../hooks/useRecords';
import { useSavePattern } from '../../hooks/useSavePattern';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { RoundButton } from '../../ui/RoundButton';

interface SavePatternButtonProps {
  patternId: string;
  /** `undefined` while the steps are unavailable. A saved copy can still be removed then. */
  pattern: Pattern | undefined;
}

/** The saved copy has the library pattern's id, so saving it on two devices creates one record. */
export function SavePatternButton({ patternId, pattern }: SavePatternButtonProps): ReactElement | undefined {
  const { toasts } = useServices();
  const { recordStore } = useStores();
  const savePattern = useSavePattern();
  const isSaved = useRecord('pattern', patternId) !== undefined;

  function removePattern(): void {
    recordStore.deleteRecord('pattern', patternId);
    toasts.showSuccess('Removed from My patterns');
  }

  if (isSaved) {
    return <RoundButton icon={BookmarkCheck} label="Remove from My patterns" isPrimary onPress={removePattern} />;
  }
  return pattern && <RoundButton icon={Bookmark} label="Save" onPress={() => savePattern(pattern)} />;
}
