import { CATEGORY_LABELS, DIFFICULTY_LABELS, type PatternSummary, YARN_WEIGHT_LABELS } from '@crochet/contracts';
import { categorySchema, formatCount } from '@crochet/pattern';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useMemo } from 'react';

import { joinLabelParts } from '../../formatting/formatText';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { Carousel } from '../../ui/Carousel';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { PatternFilter } from './filterPatterns';
import type { FilterProps } from './FilterSheet';
import { SearchField } from './SearchField';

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
  const matchDescription = describeMatches(filter, matchCount);
  useVoiceOverAnnouncement(matchDescription);
  const categories = useMemo(
    () => categorySchema.options.filter((category) => patterns.some((pattern) => pattern.category === category)),
    [patterns],
  );
  return (
    <VStack>
      <HStack gap="sm">
        <SearchField query={filter.query} onChange={(query) => onChange({ query })} />
        <IconButton icon={SlidersHorizontal} label="Filters" tone="primary" size={48} onPress={onOpenSheet} />
      </HStack>
      {categories.length > 1 && (
        <Carousel role="radiogroup" aria-label="Category" gap={SPACING.sm}>
          {[null, ...categories].map((category) => (
            <Chip
              key={category ?? 'all'}
              role="radio"
              label={category === null ? 'All' : CATEGORY_LABELS[category]}
              isSelected={category === filter.category}
              onPress={() => onChange({ category })}
            />
          ))}
        </Carousel>
      )}
      <Text variant="captionBold" color="textSecondary" aria-live="polite">
        {matchDescription}
      </Text>
    </VStack>
  );
}
