import { yarnColorSchema } from '@crochet/pattern';
import { z } from 'zod';

export const MIN_PALETTE_COLOR_COUNT = 2;
export const MAX_PALETTE_COLOR_COUNT = 8;
export const MAX_PALETTE_NAME_LENGTH = 60;

export const paletteSchema = z.object({
  name: z.string().min(1).max(MAX_PALETTE_NAME_LENGTH),
  colors: z.array(yarnColorSchema.shape.hex).min(MIN_PALETTE_COLOR_COUNT).max(MAX_PALETTE_COLOR_COUNT),
});
