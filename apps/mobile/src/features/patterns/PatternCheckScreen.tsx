import {
  applyFixToPattern,
  checkPattern,
  type ExtraStitch,
  type Pattern,
  type PatternIssue,
  type RowFix,
} from '@crochet/pattern';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo } from 'react';

import { useRecord } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import { ScreenFrame } from '../../ui/Screen';
import { CheckReport } from '../check/CheckReport';
import { useUndoableFix } from '../check/useUndoableFix';

/** Checks any pattern. Fixes can be applied to one that the user owns and has saved. */
export function PatternCheckScreen({ route }: StaticScreenProps<{ pattern: Pattern }>): ReactElement {
  const { recordStore } = useStores();
  const record = useRecord('pattern', route.params.pattern.id);
  const isEditable = record !== undefined && record.data.source !== 'curated';
  const pattern = isEditable ? record.data : route.params.pattern;
  const check = useMemo(() => checkPattern(pattern), [pattern]);
  const checkWithStitches = useCallback(
    (extraStitches: ExtraStitch[]) => checkPattern(pattern, { extraStitches }),
    [pattern],
  );
  const { saveFixed, undoButton } = useUndoableFix(pattern, (next) => recordStore.saveRecord('pattern', next.id, next));

  function handleFix(fix: RowFix, issue: PatternIssue): void {
    saveFixed(applyFixToPattern(pattern, issue, fix));
  }

  return (
    <ScreenFrame footer={undoButton}>
      <CheckReport
        check={check}
        checkWithStitches={checkWithStitches}
        onApplyFix={isEditable ? handleFix : undefined}
      />
    </ScreenFrame>
  );
}
