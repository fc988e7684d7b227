import type { StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Tally5 from 'lucide-react-native/icons/tally-5';
import { type ReactElement, useState } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { CounterCard } from './CounterCard';
import { CounterSheet } from './CounterSheet';
import { useCounters } from './useCounters';

/** The extra counters of a project or, without parameters, the standalone counters. */
export function CountersScreen({ route }: StaticScreenProps<{ projectId: string } | undefined>): ReactElement {
  const projectId = route.params?.projectId;
  const counters = useCounters(projectId);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen footer={<Button label="New counter" icon={Plus} onPress={() => setIsAdding(true)} />}>
      {counters.length === 0 && (
        <EmptyState
          icon={Tally5}
          title="No counters yet"
          message="Add one for anything you count: squares, increases, stripes or balls of yarn."
        />
      )}
      {counters.map((counter) => (
        <CounterCard key={counter.id} counter={counter} />
      ))}
      {isAdding && <CounterSheet projectId={projectId} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
