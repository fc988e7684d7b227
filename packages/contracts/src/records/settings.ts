import { termsStyleSchema } from '@crochet/pattern';
import { z } from 'zod';

export const settingsSchema = z.object({
  termsStyle: termsStyleSchema.default('US'),
  units: z.enum(['cm', 'in']).default('cm'),
  handedness: z.enum(['right', 'left']).default('right'),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
