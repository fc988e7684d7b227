import type { Explanation } from '@crochet/pattern';
import type { ReactElement } from 'react';

import { Sheet } from '../../ui/Sheet';
import { ExplanationDetails } from './ExplanationDetails';

interface ExplanationSheetProps {
  explanation: Explanation;
  onClose: () => void;
}

export function ExplanationSheet({ explanation, onClose }: ExplanationSheetProps): ReactElement {
  return (
    <Sheet title={explanation.title} onClose={onClose}>
      <ExplanationDetails explanation={explanation} />
    </Sheet>
  );
}
