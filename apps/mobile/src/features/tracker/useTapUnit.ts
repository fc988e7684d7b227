import { z } from 'zod';

import { useStoredValue } from '../../hooks/useStoredValue';
import type { ValueKey } from '../../storage/ValueStore';
import type { TapUnit } from './position/focus';

const TAP_UNIT: ValueKey<TapUnit> = { name: 'tapUnit', schema: z.enum(['stitch', 'run']), defaultValue: 'stitch' };

export function useTapUnit(): [TapUnit, (tapUnit: TapUnit) => void] {
  return useStoredValue(TAP_UNIT);
}
