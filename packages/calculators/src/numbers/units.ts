import { CM_PER_INCH, METERS_PER_YARD } from '@crochet/pattern';

export type Unit = 'mm' | 'cm' | 'm' | 'in' | 'yd' | 'g' | 'oz' | 'count';

interface UnitDefinition {
  quantity: 'length' | 'mass' | 'count';
  /** In centimeters or grams. */
  size: number;
  spellings: readonly string[];
}

const UNITS: Record<Unit, UnitDefinition> = {
  mm: { quantity: 'length', size: 0.1, spellings: ['mm'] },
  cm: { quantity: 'length', size: 1, spellings: ['cm', 'cms'] },
  m: { quantity: 'length', size: 100, spellings: ['m', 'meter', 'meters', 'metre', 'metres'] },
  in: { quantity: 'length', size: CM_PER_INCH, spellings: ['in', 'ins', 'inch', 'inches', '"', '”', '″'] },
  yd: { quantity: 'length', size: 100 * METERS_PER_YARD, spellings: ['yd', 'yds', 'yard', 'yards'] },
  g: { quantity: 'mass', size: 1, spellings: ['g', 'gr', 'gram', 'grams'] },
  oz: { quantity: 'mass', size: 28.3495, spellings: ['oz', 'ounce', 'ounces'] },
  count: {
    quantity: 'count',
    size: 1,
    spellings: ['st', 'sts', 'stitches', 'ch', 'sc', 'hdc', 'dc', 'tr', 'rows', 'rnds'],
  },
};

export function convertUnit(value: number, sourceUnit: Unit, targetUnit: Unit): number {
  return value * (UNITS[sourceUnit].size / UNITS[targetUnit].size);
}

/** Returns the number of `targetUnit` in the unit that `spelling` names, if it measures the same quantity. */
export function findConversionFactor(spelling: string, targetUnit: Unit): number | undefined {
  const target = UNITS[targetUnit];
  const source = Object.values(UNITS).find(({ spellings }) => spellings.includes(spelling));
  return source?.quantity === target.quantity ? source.size / target.size : undefined;
}
