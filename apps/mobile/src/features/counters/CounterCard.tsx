import type { TypedRecord } from '@crochet/contracts';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useStores } from '../../hooks/useStores';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { HStack } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { COUNTING_TARGET_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { CounterSheet } from './CounterSheet';
import { useAddToCounter } from './useAddToCounter';

/** A counter with its buttons. Its value opens the form. */
export const CounterCard = memo(function CounterCard({ counter }: { counter: TypedRecord<'counter'> }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const [valueBeforeReset, setValueBeforeReset] = useState<number | null>(null);
  const addToCounter = useAddToCounter(counter);
  const { recordStore } = useStores();
  const { label, value, step } = counter.data;
  const valueLabel = `${label}: ${value}`;
  useVoiceOverAnnouncement(valueLabel);

  function addToValue(amount: number): void {
    addToCounter(amount);
    setValueBeforeReset(null);
  }

  function resetValue(): void {
    recordStore.updateRecord('counter', counter.id, { value: 0 });
    setValueBeforeReset(value);
    setIsEditing(false);
  }

  function undoReset(previousValue: number): void {
    recordStore.updateRecord('counter', counter.id, { value: previousValue });
    setValueBeforeReset(null);
  }

  return (
    <Card gap="none" style={styles.card}>
      <HStack gap="none">
        <IconButton
          icon={Minus}
          label={`${label}: subtract ${step}`}
          size={COUNTING_TARGET_SIZE}
          disabled={value === 0}
          onPress={() => addToValue(-step)}
        />
        <Touchable
          label={valueLabel}
          accessibilityHint="Edits this counter"
          aria-live="polite"
          onPress={() => setIsEditing(true)}
          style={styles.value}
        >
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Caption align="center" numberOfLines={2}>
            {label}
          </Caption>
        </Touchable>
        <IconButton
          icon={Plus}
          label={`${label}: add ${step}`}
          size={COUNTING_TARGET_SIZE}
          onPress={() => addToValue(step)}
        />
      </HStack>
      {valueBeforeReset !== null && value === 0 && (
        <Button
          label="Undo reset"
          accessibilityLabel={`${label}: undo reset`}
          variant="text"
          onPress={() => undoReset(valueBeforeReset)}
        />
      )}
      {isEditing && <CounterSheet counter={counter} onReset={resetValue} onClose={() => setIsEditing(false)} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  value: { flex: 1, alignItems: 'center', paddingVertical: SPACING.xs },
});
