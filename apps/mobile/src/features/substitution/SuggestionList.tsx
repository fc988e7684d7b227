import { FIBER_FAMILIES, type FiberFamily, getYarnName, listYarnRequirements, rankYarns } from '@crochet/calculators';
import type { PatternContent } from '@crochet/pattern';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { type Units, YARN_UNITS } from '../../formatting/formatMeasurements';
import { useStoredValue } from '../../hooks/useStoredValue';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ChoiceCarousel } from '../../ui/ChoiceGroup';
import { Notice } from '../../ui/Notice';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { WrappingColumn } from '../../ui/WrappingColumn';
import { FieldGroup } from '../tools/FieldGroup';
import { NumberField } from '../tools/NumberField';
import { useToolForm } from '../tools/useToolForm';
import { summarizeYarn } from './describeYarn';
import { createAmountForm } from './labelForm';
import { loadYarnCatalog } from './loadYarnCatalog';
import { type OriginalYarn, YARN_FILTERS } from './originalYarn';
import { SuggestionCard } from './SuggestionCard';
import { YarnDataCredit } from './YarnDataCredit';

interface SuggestionListProps {
  original: OriginalYarn;
  pattern: PatternContent | undefined;
}

const PAGE_SIZE = 5;
const FIBER_LABELS: Record<FiberFamily, string> = {
  cotton: 'Cotton or linen',
  wool: 'Wool',
  acrylic: 'Acrylic',
  polyester: 'Polyester or nylon',
  hair: 'Alpaca or mohair',
  silky: 'Bamboo or silk',
};
const FIBER_CHOICES = [
  { value: undefined, label: 'Any fibre' },
  ...FIBER_FAMILIES.map((value) => ({ value, label: FIBER_LABELS[value] })),
];
const FILTERS = [
  { name: 'isWoolFree', label: 'No wool' },
  { name: 'isMachineWashable', label: 'Machine washable' },
] as const;

export function SuggestionList({ original, pattern }: SuggestionListProps): ReactElement {
  const [fiberFamily, setFiberFamily] = useState<FiberFamily>();
  const [filters, setFilters] = useStoredValue(YARN_FILTERS);
  const { control, input, units } = useToolForm(
    useCallback((formUnits: Units) => createAmountForm(formUnits, !pattern), [pattern]),
  );
  const suggestions = useMemo(
    () => rankYarns(original.profile, loadYarnCatalog(), { ...filters, fiberFamily, excludedName: original.name }),
    [original, filters, fiberFamily],
  );
  const patternRequirements = pattern ? listYarnRequirements(pattern) : [];
  const requirements = input?.amount ? [{ name: 'In all', meters: input.amount }] : patternRequirements;

  function clearFilters(): void {
    setFilters({});
    setFiberFamily(undefined);
  }

  return (
    <Screen>
      <OriginalYarnCard original={original} units={units} />
      {patternRequirements.length === 0 && (
        <FieldGroup hint="Enter it to see how many balls to buy.">
          <NumberField
            control={control}
            name="amount"
            label="Yarn your project needs"
            unit={YARN_UNITS[units]}
            placeholder="Optional"
          />
        </FieldGroup>
      )}
      <VStack gap="sm">
        <ChoiceCarousel label="Fibre" choices={FIBER_CHOICES} value={fiberFamily} onChange={setFiberFamily} />
        <FilterChips />
      </VStack>
      {suggestions.length === 0 && (
        <Notice message="No yarn of a similar weight passes these filters.">
          <Button label="Clear the filters" variant="text" onPress={clearFilters} />
        </Notice>
      )}
      <PagedList
        items={suggestions}
        pageSize={PAGE_SIZE}
        renderItem={(item) => (
          <SuggestionCard key={getYarnName(item.yarn)} suggestion={item} requirements={requirements} units={units} />
        )}
      />
      <YarnDataCredit />
    </Screen>
  );
}

function OriginalYarnCard({ original, units }: { original: OriginalYarn; units: Units }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card tone="primary">
      <HStack gap="xs" wrap>
        <WrappingColumn accessible minWidth={120}>
          <Text variant="bodyBold">{original.name}</Text>
          <Text variant="caption">{summarizeYarn(original.profile, units)}</Text>
        </WrappingColumn>
        <Button
          label="Change"
          accessibilityLabel="Change the yarn to replace"
          variant="text"
          onPress={() => navigation.navigate('YarnSearch')}
        />
      </HStack>
    </Card>
  );
}

function FilterChips(): ReactElement {
  const [filters, setFilters] = useStoredValue(YARN_FILTERS);
  return (
    <HStack gap="sm" wrap>
      {FILTERS.map(({ name, label }) => (
        <Chip
          key={name}
          role="checkbox"
          label={label}
          isSelected={filters[name]}
          onPress={() => setFilters({ ...filters, [name]: !filters[name] })}
        />
      ))}
    </HStack>
  );
}
