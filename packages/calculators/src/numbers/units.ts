import { CM_PER_INCH, METERS_PER_YARD } from '@crochet/pattern';

const UNIT_IDS = ['mm', 'cm', 'm', 'in', 'ft', 'yd', 'g', 'oz', 'count'] as const;
export type Unit = (typeof UNIT_IDS)[number];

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
  in: { quantity: 'length', size: CM_PER_INCH, spellings: ['in', 'ins', 'inch', 'inches', '"', '”', '″', "''", '’’'] },
  ft: { quantity: 'length', size: 12 * CM_PER_INCH, spellings: ['ft', 'foot', 'feet', "'", '’'] },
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

/** Returns the unit that `spelling` names, if it can be converted to `targetUnit`. */
export function findUnit(spelling: string, targetUnit: Unit): Unit | undefined {
  const { quantity } = UNITS[targetUnit];
  return UNIT_IDS.find((id) => UNITS[id].quantity === quantity && UNITS[id].spellings.includes(spelling));
}
