import { RESTORE_PERIOD_DAYS } from '@crochet/contracts';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function MissingPattern(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={FileQuestionMark}
        title="This pattern was deleted"
        message={`You can restore it from “Recently deleted” for ${RESTORE_PERIOD_DAYS} days.`}
      />
    </Screen>
  );
}
