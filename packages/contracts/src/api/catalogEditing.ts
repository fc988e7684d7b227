import { categorySchema, patternSchema } from '@crochet/pattern';
import { z } from 'zod';

import { collectionSchema, contentKeySchema, patternSummarySchema } from '../catalog/catalog';
import { idParamsSchema } from './catalog';
import type { Endpoint } from './Endpoint';

/** Counts the writes of a row. An update states the revision that it is based on, or fails with `edit_conflict`. */
const revisionSchema = z.int32();

export const MAX_PATTERN_TITLE_LENGTH = 80;
/** The line of `content_rules_failed` for a pattern whose `imageKey` is `null`. */
export const MISSING_IMAGE_PROBLEM = 'picture: is missing';

const patternInputSchema = z.object({
  /** The fields of a file in content/patterns, without its date. A draft needs only a title. */
  source: z.looseObject({ title: z.string().trim().min(1).max(MAX_PATTERN_TITLE_LENGTH) }),
  category: categorySchema,
  imageKey: contentKeySchema.nullable(),
  imageSource: patternSchema.shape.imageSource.unwrap(),
  /** `null` for a draft or a withdrawn pattern. A later time schedules it. */
  publishedAt: z.iso.datetime().nullable(),
});
export type PatternInput = z.infer<typeof patternInputSchema>;

const editablePatternSchema = patternInputSchema.extend({ id: z.uuid(), title: z.string(), revision: revisionSchema });
export type EditablePattern = z.infer<typeof editablePatternSchema>;

/** The optional fields are missing while the source cannot be compiled or there is no image. */
const patternListItemSchema = z.object({
  ...editablePatternSchema.pick({ id: true, title: true, category: true, imageKey: true, publishedAt: true }).shape,
  ...patternSummarySchema.pick({ difficulty: true, isPro: true }).partial().shape,
});
export type PatternListItem = z.infer<typeof patternListItemSchema>;

const collectionInputSchema = collectionSchema.omit({ id: true, order: true });
export type CollectionInput = z.infer<typeof collectionInputSchema>;

const editableCollectionSchema = collectionSchema.extend({ revision: revisionSchema });
export type EditableCollection = z.infer<typeof editableCollectionSchema>;

export const listEditablePatternsEndpoint = {
  method: 'GET',
  url: '/editor/patterns',
  schema: { summary: 'Lists all patterns, drafts included', response: { 200: z.array(patternListItemSchema) } },
} satisfies Endpoint;

export const getEditablePatternEndpoint = {
  method: 'GET',
  url: '/editor/patterns/:id',
  schema: { summary: "Returns a pattern's source", params: idParamsSchema, response: { 200: editablePatternSchema } },
} satisfies Endpoint;

export const createPatternEndpoint = {
  method: 'POST',
  url: '/editor/patterns',
  schema: {
    summary: 'Adds a pattern. With a publishedAt, it must pass the content rules',
    body: patternInputSchema,
    response: { 200: editablePatternSchema },
  },
} satisfies Endpoint;

export const updatePatternEndpoint = {
  method: 'PUT',
  url: '/editor/patterns/:id',
  schema: {
    summary: 'Edits, schedules, publishes or withdraws a pattern. With a publishedAt, it must pass the content rules',
    params: idParamsSchema,
    body: patternInputSchema.extend({ revision: revisionSchema }),
    response: { 200: editablePatternSchema },
  },
} satisfies Endpoint;

export const listCollectionsEndpoint = {
  method: 'GET',
  url: '/editor/collections',
  schema: { summary: 'Lists all collections in order', response: { 200: z.array(editableCollectionSchema) } },
} satisfies Endpoint;

export const createCollectionEndpoint = {
  method: 'POST',
  url: '/editor/collections',
  schema: {
    summary: 'Adds a collection after the others',
    body: collectionInputSchema,
    response: { 200: editableCollectionSchema },
  },
} satisfies Endpoint;

export const updateCollectionEndpoint = {
  method: 'PUT',
  url: '/editor/collections/:id',
  schema: {
    summary: 'Edits a collection',
    params: idParamsSchema,
    body: collectionInputSchema.extend({ revision: revisionSchema }),
    response: { 200: editableCollectionSchema },
  },
} satisfies Endpoint;

export const deleteCollectionEndpoint = {
  method: 'DELETE',
  url: '/editor/collections/:id',
  schema: { summary: 'Deletes a collection, but not its patterns', params: idParamsSchema },
} satisfies Endpoint;

export const orderCollectionsEndpoint = {
  method: 'PUT',
  url: '/editor/collection-order',
  schema: { summary: 'Sets the order of the banners', body: z.object({ ids: z.array(z.uuid()) }) },
} satisfies Endpoint;

export const uploadCatalogImageEndpoint = {
  method: 'POST',
  url: '/editor/images',
  schema: {
    summary: 'Stores the JPEG, PNG or WebP image in the multipart field "file" as a public catalog image',
    consumes: ['multipart/form-data'],
    response: { 200: z.object({ key: contentKeySchema }) },
  },
} satisfies Endpoint;
