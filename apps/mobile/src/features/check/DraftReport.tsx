import { applyFix, detectTermsStyle, type ExtraStitch, type PatternCheck } from '@crochet/pattern';
import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';

import { Card } from '../../ui/Card';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { ScreenFrame } from '../../ui/Screen';
import { CheckReport } from './CheckReport';
import { checkDraft, type PatternTextDraft } from './patternTextDraft';
import { TermsChoice } from './TermsChoice';
import { useUndoableFix } from './useUndoableFix';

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
  const { saveFixed, undoButton } = useUndoableFix(draft.text, (text) => onChange({ text }));
  const hasAmbiguousTerms = useMemo(() => detectTermsStyle(draft.text) === 'ambiguous', [draft.text]);
  const checkWithStitches = useCallback((extraStitches: ExtraStitch[]) => checkDraft(draft, extraStitches), [draft]);
  const sizeChoices = check.document.sizeNames.map((label, value) => ({ label, value }));
  const actions = (
    <>
      {undoButton}
      {footer}
    </>
  );
  return (
    <ScreenFrame footer={actions}>
      <CheckReport
        check={check}
        checkWithStitches={checkWithStitches}
        onApplyFix={(fix) => saveFixed(applyFix(draft.text, fix))}
      >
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
