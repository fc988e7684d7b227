import type { PatternCheck } from '@crochet/pattern';
import { type ReactElement, useState } from 'react';

import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { DraftReport } from '../check/DraftReport';
import type { ImportDraft } from './importDraft';
import { SaveImportSheet } from './SaveImportSheet';

interface ImportReviewProps {
  draft: ImportDraft;
  check: PatternCheck;
  onChange: (changes: Partial<ImportDraft>) => void;
}

function describePagesWithoutText(pageNumbers: number[]): string {
  const pages = pageNumbers.length === 1 ? 'page' : 'pages';
  return `No text was found on ${pages} ${pageNumbers.join(', ')}. Any rows that are shown there as a picture are missing here.`;
}

export function ImportReview({ draft, check, onChange }: ImportReviewProps): ReactElement {
  const [isSaving, setIsSaving] = useState(false);
  const pageNumbers = draft.pdf?.pageNumbersWithoutText ?? [];
  const variant = check.summary.issueCount > 0 ? 'secondary' : 'primary';
  const footer = <Button label="Continue" variant={variant} onPress={() => setIsSaving(true)} />;
  return (
    <>
      <DraftReport draft={draft} check={check} onChange={onChange} footer={footer}>
        {pageNumbers.length > 0 && <Notice message={describePagesWithoutText(pageNumbers)} />}
      </DraftReport>
      {isSaving && (
        <SaveImportSheet
          draft={draft}
          onClose={(credit) => {
            setIsSaving(false);
            onChange({ credit });
          }}
          onSaved={() => setIsSaving(false)}
        />
      )}
    </>
  );
}
