import { getPatternYarn, yarnProfileSchema } from '@crochet/calculators';
import type { PatternContent } from '@crochet/pattern';
import { z } from 'zod';

import type { ValueKey } from '../../storage/ValueStore';

const originalYarnSchema = z.object({ name: z.string(), profile: yarnProfileSchema });
/** The yarn that the user wants to replace. */
export type OriginalYarn = z.infer<typeof originalYarnSchema>;

/** The filters that describe the user rather than one project. */
const filtersSchema = z.object({
  isWoolFree: z.boolean().optional(),
  isMachineWashable: z.boolean().optional(),
});

export const LAST_ORIGINAL_YARN: ValueKey<OriginalYarn | null> = {
  name: 'substitution/original',
  schema: originalYarnSchema.nullable(),
  defaultValue: null,
};
export const YARN_FILTERS: ValueKey<z.infer<typeof filtersSchema>> = {
  name: 'substitution/filters',
  schema: filtersSchema,
  defaultValue: {},
};

export function findOriginalYarn(pattern: PatternContent): OriginalYarn | null {
  const profile = getPatternYarn(pattern);
  return profile ? { name: `The yarn for ${pattern.title}`, profile } : null;
}
