import { yarnWeightSchema } from '@crochet/pattern';
import { z } from 'zod';

const optionalAmountSchema = z.number().positive().optional();

/** What is known about a yarn. Gauges are stitches in 10 cm. */
export const yarnProfileSchema = z.object({
  weight: yarnWeightSchema,
  /** Empty when unknown. */
  fibers: z.array(z.object({ name: z.string(), percentage: z.number() })),
  skeinGrams: optionalAmountSchema,
  skeinMeters: optionalAmountSchema,
  knitGauge: optionalAmountSchema,
  crochetGauge: optionalAmountSchema,
  /** The hook of `crochetGauge`. */
  hookMm: optionalAmountSchema,
  texture: z.string().optional(),
  /** The product's name without its brand. */
  line: z.string().optional(),
  /** True when the source names the fibers without their percentages. */
  hasAssumedShares: z.boolean().optional(),
  /** The fields that a language model supplied, and that were not checked against a source. */
  modelLabelledFields: z.array(z.string()).optional(),
});
export type YarnProfile = z.infer<typeof yarnProfileSchema>;
export type Fiber = YarnProfile['fibers'][number];

/** An entry of yarns.json. Its sources are credited in docs/tools.md. */
export interface CatalogYarn extends YarnProfile {
  brand: string;
  line: string;
  isMachineWashable?: boolean;
  /** The latest year in which a source lists it for sale. */
  lastSeenYear?: number;
  sources: string[];
}

export function getYarnName({ brand, line }: CatalogYarn): string {
  return `${brand} ${line}`;
}

export function getMetersPer100g({ skeinGrams, skeinMeters }: YarnProfile): number | undefined {
  return skeinGrams && skeinMeters && (100 * skeinMeters) / skeinGrams;
}
