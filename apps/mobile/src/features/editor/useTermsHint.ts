import { useWatch } from 'react-hook-form';

import { useSettings } from '../../hooks/useSettings';
import type { EditorValues } from './editorForm';

/** Unlike every other screen, the editor shows rows unconverted. Returns a hint where that makes a difference. */
export function useTermsHint(): string | undefined {
  const termsStyle = useWatch<EditorValues, 'termsStyle'>({ name: 'termsStyle' });
  const settings = useSettings();
  return termsStyle === settings.termsStyle
    ? undefined
    : `This pattern is written in ${termsStyle} terms, so use those here.`;
}
