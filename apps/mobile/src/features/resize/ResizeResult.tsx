import type { ResizedPattern, ResizePlan, ResizeTarget } from '@crochet/calculators';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import type { Units } from '../../formatting/formatMeasurements';
import { Badge } from '../../ui/Badge';
import { HStack } from '../../ui/Stack';
import { MaterialList } from '../patterns/MaterialList';
import { ComparisonBars } from '../tools/ComparisonBars';
import { ResultCard } from '../tools/ResultCard';
import { describeResized, formatSize, getMainChange } from './describeResize';

interface ResizeResultProps {
  resized: ResizedPattern;
  target: ResizeTarget;
  plan: ResizePlan;
  units: Units;
}

export function ResizeResult({ resized, target, plan, units }: ResizeResultProps): ReactElement {
  const { originalCm, resizedCm } = getMainChange(resized, plan);
  return (
    <>
      <ResultCard {...describeResized(resized, target, plan, units)}>
        <ComparisonBars
          reference={{ label: 'As written', value: originalCm, valueText: formatSize(originalCm, units) }}
          result={{ label: 'Resized', value: resizedCm, valueText: formatSize(resizedCm, units) }}
        />
        <HStack>
          <Badge label="Every new row adds up" tone="success" icon={CircleCheck} />
        </HStack>
      </ResultCard>
      <MaterialList pattern={resized.content} />
    </>
  );
}
