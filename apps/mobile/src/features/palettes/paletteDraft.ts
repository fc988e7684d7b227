import { paletteSchema, type TypedRecord } from '@crochet/contracts';
import { YARN_SHADES } from '@crochet/geometry';
import { z } from 'zod';

import type { ValueKey } from '../../storage/ValueStore';

const paletteDraftSchema = z.object({
  /** The saved palette that is being edited. */
  paletteId: z.string().nullable(),
  colors: z.array(z.object({ hex: paletteSchema.shape.colors.element, isLocked: z.boolean() })).min(1),
});
export type PaletteDraft = z.infer<typeof paletteDraftSchema>;

const STARTING_HEXES = [YARN_SHADES.rust, YARN_SHADES.mustard, YARN_SHADES.cream, YARN_SHADES.teal];

export function createPaletteDraft(palette?: TypedRecord<'palette'>): PaletteDraft {
  const hexes = palette?.data.colors ?? STARTING_HEXES;
  return { paletteId: palette?.id ?? null, colors: hexes.map((hex) => ({ hex, isLocked: false })) };
}

export function listHexes({ colors }: PaletteDraft): string[] {
  return colors.map(({ hex }) => hex);
}

export const PALETTE_DRAFT: ValueKey<PaletteDraft> = {
  name: 'tools/palette',
  schema: paletteDraftSchema,
  defaultValue: createPaletteDraft(),
};
