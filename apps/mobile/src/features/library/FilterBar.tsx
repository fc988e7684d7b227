import { DIFFICULTY_LABELS, type PatternSummary, YARN_WEIGHT_LABELS } from '@crochet/contracts';
import { formatCount } from '@crochet/pattern';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useMemo } from 'react';

import { joinLabelParts } from '../../formatting/formatText';
import { ChoiceCarousel } from '../../ui/ChoiceGroup';
import { IconButton } from '../../ui/IconButton';
import { LiveText } from '../../ui/LiveText';
import { SearchField } from '../../ui/SearchField';
import { HStack, VStack } from '../../ui/Stack';
import { CATEGORY_CHOICES } from '../patterns/patternChoices';
import type { PatternFilter } from './filterPatterns';
import type { FilterProps } from './FilterSheet';

/** Names the filters that are hidden while the sheet is closed. */
function describeMatches({ difficulty, yarnWeight, isFreeOnly }: PatternFilter, matchCount: number): string {
  return joinLabelParts([
    formatCount(matchCount, 'pattern'),
    difficulty !== null && DIFFICULTY_LABELS[difficulty],
    yarnWeight !== null && YARN_WEIGHT_LABELS[yarnWeight],
    isFreeOnly && 'Free',
  ]);
}

interface FilterBarProps extends FilterProps {
  patterns: readonly PatternSummary[];
  onOpenSheet: () => void;
}

export function FilterBar({ patterns, filter, matchCount, onChange, onOpenSheet }: FilterBarProps): ReactElement {
  const categories = useMemo(
    () => CATEGORY_CHOICES.filter(({ value }) => patterns.some(({ category }) => category === value)),
    [patterns],
  );
  return (
    <VStack>
      <HStack gap="sm">
        <SearchField query={filter.query} onChange={(query) => onChange({ query })} />
        <IconButton icon={SlidersHorizontal} label="Filters" tone="primary" size={48} onPress={onOpenSheet} />
      </HStack>
      {categories.length > 1 && (
        <ChoiceCarousel
          label="Category"
          choices={[{ value: null, label: 'All' }, ...categories]}
          value={filter.category}
          onChange={(category) => onChange({ category })}
        />
      )}
      <LiveText variant="captionBold" color="textSecondary">
        {describeMatches(filter, matchCount)}
      </LiveText>
    </VStack>
  );
}
