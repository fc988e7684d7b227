import type { BillingPeriod } from '@crochet/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Plan } from '../../services/Billing';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Icon } from '../../ui/Icon';
import { Spinner } from '../../ui/Spinner';
import { HStack, VStack } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { describePlan } from './describePlan';

interface PlanPickerProps {
  query: UseQueryResult<Plan[]>;
  selectedPeriod: BillingPeriod | undefined;
  onSelect: (period: BillingPeriod) => void;
}

export function PlanPicker({ query, selectedPeriod, onSelect }: PlanPickerProps): ReactElement {
  if (query.isPending) {
    return <Spinner label="Loading prices" style={styles.spinner} />;
  }
  if (query.isLoadingError) {
    return (
      <ErrorNotice title="We could not load the prices" error={query.error} onRetry={() => void query.refetch()} />
    );
  }
  return (
    <VStack role="radiogroup" aria-label="Plan" gap="sm">
      {query.data.map((plan) => (
        <PlanOption
          key={plan.period}
          plan={plan}
          isSelected={plan.period === selectedPeriod}
          onPress={() => onSelect(plan.period)}
        />
      ))}
    </VStack>
  );
}

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  onPress: () => void;
}

function PlanOption({ plan, isSelected, onPress }: PlanOptionProps): ReactElement {
  const colors = useColors();
  const { name, price, trial, terms } = describePlan(plan);
  const borderColor = isSelected ? colors.primary : colors.border;
  return (
    <Touchable
      role="radio"
      label={`${name}, ${terms}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
    >
      <HStack>
        <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'primary' : 'outline'} />
        <HStack flex={1} gap="xs" justify="space-between" wrap>
          <VStack gap="none">
            <Text variant="bodyBold">{name}</Text>
            {trial !== null && <Caption>{trial}</Caption>}
          </VStack>
          <Text variant="heading">{price}</Text>
        </HStack>
      </HStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: SPACING.xxl },
  option: {
    minHeight: 60,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
});
