import { FIBER_FAMILIES, type FiberFamily, getYarnName, listYarnRequirements, rankYarns } from '@crochet/calculators';
import type { PatternContent } from '@crochet/pattern';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { useStoredValue } from '../../hooks/useStoredValue';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Carousel } from '../../ui/Carousel';
import { Chip } from '../../ui/Chip';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { WrappingColumn } from '../../ui/WrappingColumn';
import { type Units, YARN_UNITS } from '../patterns/formatMeasurements';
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

export function SuggestionList({ original, pattern }: SuggestionListProps): ReactElement {
  const navigation = useNavigation();
  const [fiberFamily, setFiberFamily] = useState<FiberFamily>();
  const [filters, setFilters] = useStoredValue(YARN_FILTERS);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { control, input, units } = useToolForm(
    useCallback((formUnits: Units) => createAmountForm(formUnits, !pattern), [pattern]),
  );
  const suggestions = useMemo(
    () => rankYarns(original.profile, loadYarnCatalog(), { ...filters, fiberFamily, excludedName: original.name }),
    [original, filters, fiberFamily],
  );
  const patternRequirements = pattern ? listYarnRequirements(pattern) : [];
  const requirements = input?.amount ? [{ name: 'In all', meters: input.amount }] : patternRequirements;
  const { isWoolFree, isMachineWashable } = filters;

  function clearFilters(): void {
    setFilters({});
    setFiberFamily(undefined);
  }

  return (
    <Screen>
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
      {patternRequirements.length === 0 && (
        <FieldGroup>
          <NumberField
            control={control}
            name="amount"
            label="Yarn your project needs"
            unit={YARN_UNITS[units]}
            placeholder="Optional, to count the balls"
          />
        </FieldGroup>
      )}
      <VStack gap="sm">
        <Carousel role="radiogroup" aria-label="Fibre" gap={SPACING.sm}>
          {[undefined, ...FIBER_FAMILIES].map((family) => (
            <Chip
              key={family ?? 'any'}
              role="radio"
              label={family ? FIBER_LABELS[family] : 'Any fibre'}
              isSelected={family === fiberFamily}
              onPress={() => setFiberFamily(family)}
            />
          ))}
        </Carousel>
        <HStack gap="sm" wrap>
          <Chip
            role="checkbox"
            label="No wool"
            isSelected={isWoolFree}
            onPress={() => setFilters({ ...filters, isWoolFree: !isWoolFree })}
          />
          <Chip
            role="checkbox"
            label="Machine washable"
            isSelected={isMachineWashable}
            onPress={() => setFilters({ ...filters, isMachineWashable: !isMachineWashable })}
          />
        </HStack>
      </VStack>
      {suggestions.length === 0 && (
        <Notice message="No yarn of a similar weight passes these filters.">
          <Button label="Clear the filters" variant="text" onPress={clearFilters} />
        </Notice>
      )}
      {suggestions.slice(0, visibleCount).map((suggestion) => (
        <SuggestionCard
          key={getYarnName(suggestion.yarn)}
          suggestion={suggestion}
          requirements={requirements}
          units={units}
        />
      ))}
      {suggestions.length > visibleCount && (
        <Button label="Show more" variant="secondary" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
      <YarnDataCredit />
    </Screen>
  );
}
