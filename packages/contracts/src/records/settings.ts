import { termsStyleSchema } from '@crochet/pattern';
import { z } from 'zod';

export const settingsSchema = z.object({
  termsStyle: termsStyleSchema.default('US'),
  units: z.enum(['cm', 'in']).default('cm'),
  handedness: z.enum(['right', 'left']).default('right'),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

const UK_TERMS_REGION_CODES = ['AU', 'GB', 'GG', 'IE', 'IM', 'JE', 'NZ', 'ZA'];
const UK_SETTINGS: Settings = { ...DEFAULT_SETTINGS, termsStyle: 'UK' };
const US_SETTINGS: Settings = { ...DEFAULT_SETTINGS, units: 'in' };

/** Returns the settings that apply until the user chooses their own. `regionCode` is from ISO 3166-1. */
export function getRegionalSettings(regionCode: string | null): Settings {
  if (regionCode === 'US') {
    return US_SETTINGS;
  }
  return UK_TERMS_REGION_CODES.includes(regionCode ?? '') ? UK_SETTINGS : DEFAULT_SETTINGS;
}
