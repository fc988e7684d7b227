import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import { Button } from '../../ui/Button';

interface UndoableFix<Value> {
  saveFixed: (fixedValue: Value) => void;
  /** `null` while there is nothing to undo. */
  undoButton: ReactElement | null;
}

/** Remembers `value` before each fix, so that the fixes can be undone one by one. */
export function useUndoableFix<Value>(value: Value, saveValue: (value: Value) => void): UndoableFix<Value> {
  const [previousValues, setPreviousValues] = useState<Value[]>([]);
  const previousValue = previousValues.at(-1);

  function saveFixed(fixedValue: Value): void {
    setPreviousValues([...previousValues, value]);
    saveValue(fixedValue);
  }

  if (previousValue === undefined) {
    return { saveFixed, undoButton: null };
  }
  const undoFix = (): void => {
    setPreviousValues(previousValues.slice(0, -1));
    saveValue(previousValue);
  };
  return { saveFixed, undoButton: <Button label="Undo the last fix" icon={Undo2} variant="text" onPress={undoFix} /> };
}
