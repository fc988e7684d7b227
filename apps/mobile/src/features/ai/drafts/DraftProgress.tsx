import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { Spinner } from '../../../ui/Spinner';

export function DraftProgress({ title }: { title: string }): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={Sparkles}
        title={title}
        message="The AI drafts it, then the app counts every row. It can take a minute or two. You can leave, and it will wait for you here."
      >
        <Spinner label={title} size="large" />
      </EmptyState>
    </Screen>
  );
}
