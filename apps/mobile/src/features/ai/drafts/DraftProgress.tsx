import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { useColors } from '../../../ui/useColors';

export function DraftProgress({ title }: { title: string }): ReactElement {
  const colors = useColors();
  return (
    <Screen>
      <EmptyState
        icon={Sparkles}
        title={title}
        message="The AI drafts it, then the app counts every row. It can take a minute or two. You can leave, and it will wait for you here."
      >
        <ActivityIndicator accessibilityLabel={title} size="large" color={colors.primary} />
      </EmptyState>
    </Screen>
  );
}
