import { type NumberRange, YARN_WEIGHTS, type YarnWeight } from '@crochet/geometry';
import { createSequence } from '@crochet/geometry/math';
import { capitalize, STITCHES } from '@crochet/pattern';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { formatSwatchSize } from '../../formatting/formatMeasurements';
import { useSettings } from '../../hooks/useSettings';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { HStack } from '../../ui/Stack';
import { Caption, Heading, Text } from '../../ui/Text';
import { useColors } from '../../ui/useColors';
import { WrappingColumn } from '../../ui/WrappingColumn';
import { GAUGE_LABELS } from '../patterns/patternLabels';

const STRAND = { length: 84, height: 30 };
/** In points, by yarn weight. */
const STRAND_THICKNESSES = [2.5, 4, 5.5, 7, 9, 12, 16, 24];

function formatRange([minimum, maximum]: NumberRange, unit = ''): string {
  if (minimum === 0) {
    return `Up to ${maximum}${unit}`;
  }
  return maximum === Infinity ? `${minimum}${unit} or more` : `${minimum}–${maximum}${unit}`;
}

export function YarnWeightsScreen(): ReactElement {
  return (
    <Screen>
      <Text color="textSecondary">
        No label? Wind the yarn around a pencil, without gaps or stretching, and count the wraps in one inch (2.5 cm).
      </Text>
      {YARN_WEIGHTS.map((yarnWeight) => (
        <YarnWeightCard key={yarnWeight.weight} yarnWeight={yarnWeight} />
      ))}
      <Caption>
        From the Craft Yarn Council’s Standard Yarn Weight System. UK and Australian names are customary, and labels
        often suggest a slightly smaller hook.
      </Caption>
    </Screen>
  );
}

function YarnWeightCard({ yarnWeight }: { yarnWeight: YarnWeight }): ReactElement {
  const { termsStyle, units } = useSettings();
  const { weight, name, regionalNames, crochetGauge, hookMm, wrapsPerInch } = yarnWeight;
  const { abbreviation } = STITCHES[weight === 0 ? 'dc' : 'sc'].terms[termsStyle];
  const facts = {
    US: regionalNames.US.join(', '),
    UK: regionalNames.UK.join(', '),
    Australia: regionalNames.AU.join(', ') || 'No usual name',
    Hook: formatRange(hookMm, ' mm'),
    [GAUGE_LABELS[termsStyle]]: `${formatRange(crochetGauge)} ${abbreviation} to ${formatSwatchSize(units)}`,
    'Wraps per inch': formatRange(wrapsPerInch),
  };
  return (
    <Card gap="xs">
      <HStack justify="space-between" gap="none" wrap>
        <Heading>{`${weight} · ${name}`}</Heading>
        <Strand thickness={STRAND_THICKNESSES[weight] ?? 1} />
      </HStack>
      {Object.entries(facts).map(([label, value]) => (
        <HStack key={label} accessible align="baseline" gap="none" wrap>
          <WrappingColumn minWidth={80}>
            <Caption>{label}</Caption>
          </WrappingColumn>
          <WrappingColumn minWidth={120}>
            <Text>{capitalize(value)}</Text>
          </WrappingColumn>
        </HStack>
      ))}
    </Card>
  );
}

/** A length of plied yarn: one slanted stroke for each twist. */
function Strand({ thickness }: { thickness: number }): ReactElement {
  const colors = useColors();
  const pitch = 1.05 * thickness;
  const twists = createSequence(
    Math.floor((STRAND.length - thickness / 2) / pitch),
    (index) =>
      `M${index * pitch + 0.3 * thickness} ${STRAND.height / 2 + thickness / 4}l${0.8 * thickness} ${-thickness / 2}`,
  );
  return (
    <Svg width={STRAND.length} height={STRAND.height}>
      <Path d={twists.join('')} stroke={colors.primary} strokeWidth={thickness / 2} strokeLinecap="round" />
    </Svg>
  );
}
