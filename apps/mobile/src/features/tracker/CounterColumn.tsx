import type { TypedRecord } from '@crochet/contracts';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { Caption, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useAddToCounter } from '../counters/useAddToCounter';
import { useCounters } from '../counters/useCounters';
import { SideTile } from './SideTile';
import { MAX_FONT_SCALE } from './useTrackerLayout';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE, align: 'center' } as const;

/** The extra counters on a small phone. They only add here; the Counters screen has their other controls. */
export function CounterColumn({ projectId }: { projectId: string }): ReactElement | null {
  const counters = useCounters(projectId);
  if (counters.length === 0) {
    return null;
  }
  return (
    <ScrollView persistentScrollbar style={styles.column} contentContainerStyle={styles.content}>
      {counters.map((counter) => (
        <CounterTile key={counter.id} counter={counter} />
      ))}
    </ScrollView>
  );
}

function CounterTile({ counter }: { counter: TypedRecord<'counter'> }): ReactElement {
  const addToCounter = useAddToCounter(counter);
  const { label, value, step } = counter.data;
  useVoiceOverAnnouncement(`${label}: ${value}`);
  return (
    <SideTile label={`${label}: ${value}. Add ${step}`} aria-live="polite" onPress={() => addToCounter(step)}>
      <Caption {...TEXT_PROPS}>{label}</Caption>
      <Text {...TEXT_PROPS} variant="heading" adjustsFontSizeToFit>
        {value}
      </Text>
      <Text {...TEXT_PROPS} variant="captionBold" color="primary">
        +{step}
      </Text>
    </SideTile>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.xs },
});
