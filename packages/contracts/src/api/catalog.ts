import { patternSchema } from '@crochet/pattern';
import { z } from 'zod';

import { catalogIndexSchema, contentKeySchema, patternPreviewSchema, patternSummarySchema } from '../catalog/catalog';
import type { Endpoint } from './Endpoint';

export const idParamsSchema = z.object({ id: z.uuid() });

const catalogUpdateSchema = z.object({
  /** `null` when the client's index is current. */
  index: catalogIndexSchema.nullable(),
  chunks: z.record(contentKeySchema, z.array(patternSummarySchema)),
});
export type CatalogUpdate = z.infer<typeof catalogUpdateSchema>;

export const getCatalogEndpoint = {
  method: 'GET',
  url: '/catalog',
  schema: {
    summary: 'Returns the index and the chunks of the published catalog, except those that the client has',
    /** The comma-separated keys of the client's index and chunks. */
    querystring: z.object({ knownKeys: z.string().default('') }),
    response: { 200: catalogUpdateSchema },
  },
} satisfies Endpoint;

export const getPatternEndpoint = {
  method: 'GET',
  url: '/catalog/patterns/:id',
  schema: {
    summary: 'Returns a published pattern. A Pro pattern requires an entitled session',
    params: idParamsSchema,
    response: { 200: patternSchema },
  },
} satisfies Endpoint;

export const getPatternPreviewEndpoint = {
  method: 'GET',
  url: '/catalog/patterns/:id/preview',
  schema: {
    summary: 'Returns a published pattern without its steps',
    params: idParamsSchema,
    response: { 200: patternPreviewSchema },
  },
} satisfies Endpoint;

export const getCatalogImageEndpoint = {
  method: 'GET',
  url: '/catalog/images/:key',
  schema: {
    summary: 'Returns the WebP image of a pattern or a banner',
    responseContentTypes: ['image/webp'],
    params: z.object({ key: contentKeySchema }),
  },
} satisfies Endpoint;

export function getCatalogImagePath(imageKey: string): string {
  return getCatalogImageEndpoint.url.replace(':key', imageKey);
}
