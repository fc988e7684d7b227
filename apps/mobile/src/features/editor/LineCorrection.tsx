import type { Pattern } from '@crochet/pattern';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { NOTATION_INPUT_PROPS } from '../check/PatternTextField';
import type { EditorValues } from './editorForm';
import { SectionCheck } from './SectionCheck';
import { extractLineText, type SectionLine } from './sectionLine';
import { useTermsHint } from './useTermsHint';

interface LineCorrectionProps {
  original: Pattern;
  line: SectionLine;
  /** The whole editor, shown on request or once a draft or a fix has changed another line. */
  children: ReactNode;
}

/** Edits one row or step. */
export function LineCorrection({ original, line, children }: LineCorrectionProps): ReactElement {
  const { control, setValue } = useFormContext<EditorValues>();
  const termsHint = useTermsHint();
  const [isExpanded, setIsExpanded] = useState(false);
  const name = `sections.${line.sectionIndex}.text` as const;
  const sections = useWatch({ control, name: 'sections' });
  const lineText = extractLineText(sections[line.sectionIndex]?.text ?? '', line);
  if (lineText === undefined && !isExpanded) {
    setIsExpanded(true);
  }
  if (isExpanded || lineText === undefined) {
    return <>{children}</>;
  }
  return (
    <>
      <TextField
        label="Your correction"
        hint={termsHint}
        value={lineText}
        onChangeText={(text) => setValue(name, line.prefix + text + line.suffix)}
        multiline
        {...NOTATION_INPUT_PROPS}
      />
      <SectionCheck original={original} sectionIndex={line.sectionIndex} />
      <Button label="Edit the whole pattern" variant="secondary" onPress={() => setIsExpanded(true)} />
    </>
  );
}
