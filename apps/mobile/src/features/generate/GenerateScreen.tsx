import type { GenerateInput, RefineInput } from '@crochet/contracts';
import type { ReactElement } from 'react';

import { useStoredValue } from '../../hooks/useStoredValue';
import { useStores } from '../../hooks/useStores';
import { ProgressCard } from '../../ui/ProgressCard';
import { DRAFT_HISTORY_KEYS } from '../ai/drafts/draftHistory';
import { DraftProgress } from '../ai/drafts/DraftProgress';
import { DraftView } from '../ai/drafts/DraftView';
import { useDraftRequest } from '../ai/drafts/useDraftRequest';
import { DraftImage } from './DraftImage';
import { GenerateForm } from './GenerateForm';
import { REFINE_INSTRUCTION } from './generateValues';
import { RefineCard } from './RefineCard';

export function GenerateScreen(): ReactElement {
  const { accountValueStore } = useStores();
  const [{ drafts, currentIndex }] = useStoredValue(DRAFT_HISTORY_KEYS.generate);
  const request = useDraftRequest('generate', async (ai, input: GenerateInput | RefineInput) => {
    const draft = await ('prompt' in input ? ai.generatePattern(input) : ai.refinePattern(input));
    accountValueStore.setValue(REFINE_INSTRUCTION, '');
    return draft;
  });

  const draft = drafts[currentIndex];
  if (!draft) {
    return request.isPending ? <DraftProgress title="Writing your pattern" /> : <GenerateForm request={request} />;
  }
  return (
    <DraftView
      tool="generate"
      draft={draft}
      previousPattern={drafts[currentIndex - 1]?.pattern}
      image={<DraftImage pattern={draft.pattern} />}
      progress={request.isPending ? <ProgressCard message="Refining, and counting every row again…" /> : undefined}
    >
      {!request.isPending && <RefineCard pattern={draft.pattern} request={request} />}
    </DraftView>
  );
}
