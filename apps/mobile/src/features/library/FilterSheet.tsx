import { formatCount } from '@crochet/pattern';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { Sheet } from '../../ui/Sheet';
import { SwitchField } from '../../ui/SwitchField';
import { DIFFICULTY_CHOICES, YARN_WEIGHT_CHOICES } from '../patterns/patternChoices';
import type { PatternFilter } from './filterPatterns';

const ANY_CHOICE = { value: null, label: 'Any' };

export interface FilterProps {
  filter: PatternFilter;
  matchCount: number;
  onChange: (changes: Partial<PatternFilter>) => void;
}

export function FilterSheet({
  filter,
  matchCount,
  onChange,
  onClose,
}: FilterProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Filters" onClose={onClose}>
      <SwitchField
        label="Free patterns only"
        value={filter.isFreeOnly}
        onChange={(isFreeOnly) => onChange({ isFreeOnly })}
      />
      <ChoiceGroup
        label="Difficulty"
        choices={[ANY_CHOICE, ...DIFFICULTY_CHOICES]}
        value={filter.difficulty}
        onChange={(difficulty) => onChange({ difficulty })}
      />
      <ChoiceGroup
        label="Yarn weight"
        choices={[ANY_CHOICE, ...YARN_WEIGHT_CHOICES]}
        value={filter.yarnWeight}
        onChange={(yarnWeight) => onChange({ yarnWeight })}
      />
      <Button label={`Show ${formatCount(matchCount, 'pattern')}`} onPress={onClose} />
      <Button
        label="Clear these filters"
        variant="text"
        disabled={!filter.isFreeOnly && filter.difficulty === null && filter.yarnWeight === null}
        onPress={() => onChange({ isFreeOnly: false, difficulty: null, yarnWeight: null })}
      />
    </Sheet>
  );
}
