import type { PatternContent } from '@crochet/pattern';
import { type ReactElement, useState } from 'react';

import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { TitledGroup } from '../../ui/TitledGroup';
import { ChartPreview } from '../chart/ChartPreview';
import { getSectionName } from './patternLabels';

export function PatternCharts({ pattern }: { pattern: PatternContent }): ReactElement | null {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const choices = pattern.sections.flatMap((section, index) =>
    section.rows.length > 0 ? { value: index, label: getSectionName(section, index) } : [],
  );
  const choice = choices.find(({ value }) => value === selectedIndex) ?? choices[0];
  if (!choice) {
    return null;
  }
  return (
    <TitledGroup title="Chart">
      {choices.length > 1 && (
        <ChoiceGroup label="Piece" choices={choices} value={choice.value} onChange={setSelectedIndex} />
      )}
      <ChartPreview content={pattern} sectionIndex={choice.value} />
    </TitledGroup>
  );
}
