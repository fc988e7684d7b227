import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { Button } from '../../ui/Button';
import { HStack, VStack } from '../../ui/Stack';
import { TextField, type TextFieldProps } from '../../ui/TextField';

interface PatternTextFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** The keyboard must not correct crochet notation. */
export const NOTATION_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export const PATTERN_PLACEHOLDER = 'Rnd 1: 6 sc in magic ring (6)\nRnd 2: inc in each st around (12)';

/** A notation field with a Paste button while it is empty, and otherwise a Clear button that can be undone. */
export function PatternTextField(props: PatternTextFieldProps): ReactElement {
  const { value, onChangeText } = props;
  const { clipboard, toasts } = useServices();
  const [clearedText, setClearedText] = useState('');

  async function pasteText(): Promise<void> {
    const text = await clipboard.readText();
    if (text === '') {
      toasts.showError('Copy some text first');
    } else {
      onChangeText(text);
    }
  }

  function clearText(): void {
    setClearedText(value);
    onChangeText('');
  }

  return (
    <VStack gap="none">
      <TextField multiline placeholder={PATTERN_PLACEHOLDER} {...NOTATION_INPUT_PROPS} {...props} />
      <HStack justify="flex-end">
        {value === '' && clearedText !== '' && (
          <Button label="Undo" icon={Undo2} variant="text" onPress={() => onChangeText(clearedText)} />
        )}
        {value === '' ? (
          <Button label="Paste" icon={ClipboardPaste} variant="text" onPress={() => void pasteText()} />
        ) : (
          <Button label="Clear" icon={Eraser} variant="text" onPress={clearText} />
        )}
      </HStack>
    </VStack>
  );
}
