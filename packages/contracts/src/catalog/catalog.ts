import { categorySchema, difficultySchema, patternSchema, yarnWeightSchema } from '@crochet/pattern';
import { z } from 'zod';

const CONTENT_KEY = /^[0-9a-f]{20}$/;

/** A hash of the content that it names, so equal content has the same key in the app's bundle and on every server. */
export const contentKeySchema = z.string().regex(CONTENT_KEY);

/** What a grid shows and filters by. */
export const patternSummarySchema = z.object({
  id: z.uuid(),
  /** Changes with any edit of the pattern other than its date. */
  version: contentKeySchema,
  title: z.string(),
  /** `foldSearchText(title)`, which is too slow on a phone for a whole catalog. */
  searchText: z.string(),
  category: categorySchema,
  difficulty: difficultySchema,
  yarnWeight: yarnWeightSchema,
  workingMinutes: z.int().positive(),
  imageKey: contentKeySchema,
  isPro: z.boolean(),
  publishedAt: z.iso.datetime(),
});
export type PatternSummary = z.infer<typeof patternSummarySchema>;

/** True for a pattern that a new user can open and make. */
export function isStarterPattern({ isPro, difficulty }: PatternSummary): boolean {
  return !isPro && (difficulty === 'beginner' || difficulty === 'easy');
}

/** The fields of a Pro pattern that everyone may see. Parsing a pattern with it removes all others. */
export const patternPreviewSchema = patternSchema.pick({
  id: true,
  title: true,
  description: true,
  difficulty: true,
  yarnWeight: true,
  hookMm: true,
  finishedSize: true,
  workingMinutes: true,
  colors: true,
  materials: true,
  imageKey: true,
  imageSource: true,
  isPro: true,
});
export type PatternPreview = z.infer<typeof patternPreviewSchema>;

const bannerTintSchema = z.enum(['sage', 'butter', 'peach', 'rose', 'stone']);
export type BannerTint = z.infer<typeof bannerTintSchema>;

export const MAX_COLLECTION_TITLE_LENGTH = 40;
export const MAX_COLLECTION_DESCRIPTION_LENGTH = 200;

export const collectionSchema = z.object({
  id: z.uuid(),
  title: z.string().trim().min(1).max(MAX_COLLECTION_TITLE_LENGTH),
  description: z.string().trim().min(1).max(MAX_COLLECTION_DESCRIPTION_LENGTH),
  tint: bannerTintSchema,
  bannerImageKey: contentKeySchema,
  /** True when the patterns are meant to be made in the order of `patternIds`. */
  isSequence: z.boolean(),
  patternIds: z.array(z.uuid()).refine((ids) => new Set(ids).size === ids.length, 'must not repeat a pattern'),
  /** Banners are sorted by this number. */
  order: z.int(),
});
export type Collection = z.infer<typeof collectionSchema>;

/** Everything that Home shows, and the keys of the chunks that hold all summaries. */
export const catalogIndexSchema = z.object({
  key: contentKeySchema,
  collections: z.array(collectionSchema),
  newestPatterns: z.array(patternSummarySchema),
  /** The newest patterns that satisfy `isStarterPattern`. */
  starterPatterns: z.array(patternSummarySchema).default([]),
  /** The first patterns of the first collection that is a sequence. */
  sequencePatterns: z.array(patternSummarySchema).default([]),
  /** Concatenating the chunks in this order lists the newest pattern first. */
  chunkKeys: z.array(contentKeySchema),
});
export type CatalogIndex = z.infer<typeof catalogIndexSchema>;
