import { convertUnit } from '@crochet/calculators';
import { ITEM_SIZES } from '@crochet/geometry';
import { capitalize } from '@crochet/pattern';
import type { ReactElement } from 'react';

import type { Units } from '../../formatting/formatMeasurements';
import { Card } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';
import { Sheet } from '../../ui/Sheet';
import { Caption } from '../../ui/Text';
import { TitledGroup } from '../../ui/TitledGroup';

interface SizePresetSheetProps {
  units: Units;
  /** Receives whole numbers of `units`. */
  onSelect: (width: number, length: number) => void;
  onClose: () => void;
}

const GROUP_TITLES = { scarf: 'Scarves', blanket: 'Blankets' };

export function SizePresetSheet({ units, onSelect, onClose }: SizePresetSheetProps): ReactElement {
  const roundToUnits = (sizeCm: number): number => Math.round(convertUnit(sizeCm, 'cm', units));
  const sizes = ITEM_SIZES.map((size) => ({
    ...size,
    width: roundToUnits(size.widthCm),
    length: roundToUnits(size.lengthCm),
  })).sort((first, second) => first.width * first.length - second.width * second.length);
  return (
    <Sheet title="Standard sizes" onClose={onClose}>
      {Object.entries(GROUP_TITLES).map(([kind, title]) => (
        <TitledGroup key={kind} title={title}>
          <Card gap="sm">
            {sizes
              .filter((size) => size.kind === kind)
              .map(({ name, width, length }) => (
                <ListItem
                  key={name}
                  title={capitalize(name)}
                  description={`${width} × ${length} ${units}`}
                  trailing={null}
                  onPress={() => onSelect(width, length)}
                />
              ))}
          </Card>
        </TitledGroup>
      ))}
      <Caption>These are customary sizes from published guides, and designers vary.</Caption>
    </Sheet>
  );
}
