import { applyFix, detectTermsStyle, type PatternCheck, type RowFix } from '@crochet/pattern';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { ScreenFrame } from '../../ui/Screen';
import { CheckReport } from './CheckReport';
import type { PatternTextDraft } from './patternTextDraft';
import { TermsChoice } from './TermsChoice';

interface DraftReportProps {
  draft: PatternTextDraft;
  check: PatternCheck;
  onChange: (changes: Partial<PatternTextDraft>) => void;
  footer: ReactNode;
  /** Shown between the summary and the questions. */
  children?: ReactNode;
}

/** The check of unsaved text. It asks for the terms and the size where needed, and applies and undoes fixes. */
export function DraftReport({ draft, check, onChange, footer, children }: DraftReportProps): ReactElement {
  const [previousTexts, setPreviousTexts] = useState<string[]>([]);
  const hasAmbiguousTerms = useMemo(() => detectTermsStyle(draft.text) === 'ambiguous', [draft.text]);
  const sizeChoices = check.document.sizeNames.map((label, value) => ({ label, value }));
  const previousText = previousTexts.at(-1);

  function handleFix(fix: RowFix): void {
    setPreviousTexts([...previousTexts, draft.text]);
    onChange({ text: applyFix(draft.text, fix) });
  }

  function undoFix(text: string): void {
    setPreviousTexts(previousTexts.slice(0, -1));
    onChange({ text });
  }

  const actions = (
    <>
      {previousText !== undefined && (
        <Button label="Undo the last fix" icon={Undo2} variant="text" onPress={() => undoFix(previousText)} />
      )}
      {footer}
    </>
  );
  return (
    <ScreenFrame footer={actions}>
      <CheckReport check={check} onApplyFix={handleFix}>
        {children}
        {hasAmbiguousTerms && (
          <Card>
            <TermsChoice value={check.termsStyle} onChange={(termsStyle) => onChange({ termsStyle })} />
          </Card>
        )}
        {sizeChoices.length > 0 && (
          <Card>
            <ChoiceGroup
              label="Which size are you making?"
              choices={sizeChoices}
              value={draft.sizeIndex ?? 0}
              onChange={(sizeIndex) => onChange({ sizeIndex })}
            />
          </Card>
        )}
      </CheckReport>
    </ScreenFrame>
  );
}
