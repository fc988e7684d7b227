import { listYarnRequirements, listYarnSizes } from '@crochet/calculators';
import { getYarnWeight } from '@crochet/geometry';
import type { PatternContent } from '@crochet/pattern';
import { memo, type ReactElement } from 'react';

import { formatYarnLength } from '../../formatting/formatMeasurements';
import { formatPercentage } from '../../formatting/formatText';
import { useSettings } from '../../hooks/useSettings';
import { Card } from '../../ui/Card';
import { HStack } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { TitledGroup } from '../../ui/TitledGroup';
import { WrappingColumn } from '../../ui/WrappingColumn';
import { listSizeLines } from '../patterns/listPatternFacts';

/** The size that the unchanged rows give in each yarn weight. */
export const YarnSizeTable = memo(function YarnSizeTable({ pattern }: { pattern: PatternContent }): ReactElement {
  const { units } = useSettings();
  const totalMeters = listYarnRequirements(pattern).reduce((sum, { meters }) => sum + meters, 0);
  return (
    <TitledGroup title="Same rows, different yarn">
      <Card gap="lg">
        {listYarnSizes(pattern).map(({ yarnWeight, hookMm, scale, finishedSize, isOriginal }) => {
          const color = isOriginal ? 'primary' : 'text';
          return (
            <HStack key={yarnWeight} accessible align="flex-start" gap="none" wrap>
              <WrappingColumn minWidth={120}>
                <Text variant="bodyBold" color={color}>
                  {getYarnWeight(yarnWeight).commonName}
                </Text>
                <Caption>
                  {`${hookMm} mm hook`}
                  {totalMeters > 0 && `\n${formatYarnLength(totalMeters * scale, units)} of yarn`}
                </Caption>
              </WrappingColumn>
              <WrappingColumn minWidth={100}>
                <Text variant="bodyBold" color={color} align="right">
                  {isOriginal ? 'As written' : formatPercentage(scale)}
                </Text>
                <Caption align="right">{listSizeLines(finishedSize, units).join('\n')}</Caption>
              </WrappingColumn>
            </HStack>
          );
        })}
      </Card>
      <Caption>
        {pattern.yarnWeight === undefined && 'The pattern names no yarn weight, so worsted is assumed. '}
        These are estimates. Choose eyes, buttons and other trims to match the new size.
      </Caption>
    </TitledGroup>
  );
});
