import { type Collection, collectionSchema, type PatternSummary } from '@crochet/contracts';
import { categorySchema, difficultySchema, yarnWeightSchema } from '@crochet/pattern';
import { v5 as createUuidV5 } from 'uuid';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

const COLLECTION_ID_NAMESPACE = '9c2e6a41-70d3-4b5f-8e1a-d47b03f6c295';
const MINUTES_PER_HOUR = 60;

const criteriaSchema = z.strictObject({
  categories: z.array(categorySchema).optional(),
  difficulties: z.array(difficultySchema).optional(),
  yarnWeights: z.array(yarnWeightSchema).optional(),
  maxHours: z.number().positive().optional(),
});

/** A file of content/collections. docs/publishing.md describes each field. */
const collectionSourceSchema = z.strictObject({
  ...collectionSchema.pick({ title: true, description: true, tint: true }).shape,
  order: z.int().positive(),
  banner: z.string(),
  sequence: z.boolean().default(false),
  patterns: z.array(z.string()).default([]),
  include: criteriaSchema.optional(),
});

type Candidate = Omit<PatternSummary, 'publishedAt'> & { slug: string };

/** Throws an error that names `fileName` if a field is invalid or a slug is not among `candidates`. */
export function compileCollection(fileName: string, yamlText: string, candidates: readonly Candidate[]): Collection {
  const { data, error } = collectionSourceSchema.safeParse(parseYaml(yamlText));
  if (error) {
    throw new Error(`${fileName}: ${z.prettifyError(error)}`);
  }
  const getCandidate = (slug: string): Candidate => {
    const candidate = candidates.find((other) => other.slug === slug);
    if (!candidate) {
      throw new Error(`${fileName}: no pattern with an image has the slug "${slug}"`);
    }
    return candidate;
  };
  const { banner, sequence, patterns, include, ...fields } = data;
  const members = [
    ...patterns.map(getCandidate),
    ...candidates.filter((candidate) => include && meetsCriteria(candidate, include)),
  ];
  return {
    id: createUuidV5(fileName, COLLECTION_ID_NAMESPACE),
    ...fields,
    bannerImageKey: getCandidate(banner).imageKey,
    isSequence: sequence,
    patternIds: [...new Set(members.map(({ id }) => id))],
  };
}

function meetsCriteria(candidate: Candidate, criteria: z.infer<typeof criteriaSchema>): boolean {
  const { categories, difficulties, yarnWeights, maxHours = Infinity } = criteria;
  return (
    (categories?.includes(candidate.category) ?? true) &&
    (difficulties?.includes(candidate.difficulty) ?? true) &&
    (yarnWeights?.includes(candidate.yarnWeight) ?? true) &&
    candidate.workingMinutes <= maxHours * MINUTES_PER_HOUR
  );
}
