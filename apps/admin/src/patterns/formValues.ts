import type { PatternInput } from '@crochet/contracts';
import { patternSourceSchema } from '@crochet/geometry/content';
import type { YarnColor } from '@crochet/pattern';
import { parse as parseYaml, stringify as stringifyYaml } from 'yaml';
import { z } from 'zod';

import { getPublicationStatus, type PublicationStatus } from './publicationStatus';

/** react-admin holds an empty input as `null`. */
type Text = string | null | undefined;

/** The fields of a source that have an input of their own, unconverted. */
const PLAIN_FIELDS = ['title', 'description', 'difficulty', 'access', 'yarn', 'hookMm'];

export interface PatternFormValues extends Omit<PatternInput, 'source'> {
  plainFields: PatternInput['source'];
  colors: YarnColor[];
  pieces: { name: Text; rows: Text; assemblyYaml: Text }[];
  otherFieldsYaml: Text;
  status: PublicationStatus;
  scheduledAt: Text;
}

const fieldsSchema = z.record(z.string(), z.unknown());
const piecesSchema = z.array(z.looseObject({ name: z.string().catch(''), rows: z.string().catch('') })).catch([]);

export const NEW_PATTERN: PatternInput = {
  source: {
    title: '',
    difficulty: 'easy',
    access: 'pro',
    yarn: { weight: 4, fiber: 'cotton' },
    hookMm: 3.5,
    colors: { A: 'cream' },
    pieces: [{ name: 'Body' }],
  },
  category: 'amigurumi',
  imageKey: null,
  imageSource: 'photo',
  publishedAt: null,
};

function formatFields(fields: Record<string, unknown>): string {
  return Object.keys(fields).length === 0 ? '' : stringifyYaml(fields, { lineWidth: 0 }).trimEnd();
}

function parseFields(yamlText: Text): Record<string, unknown> {
  return fieldsSchema.parse(parseYaml(yamlText ?? '') ?? {});
}

/** Returns the error to show beside a YAML input, if it has one. */
export function validateYamlFields(yamlText: Text): string | undefined {
  try {
    parseFields(yamlText);
    return undefined;
  } catch (error) {
    return error instanceof z.ZodError ? 'Write one "name: value" a line' : (error as Error).message.split(':\n')[0];
  }
}

export function toFormValues({ source, ...input }: PatternInput, now: Date): PatternFormValues {
  const { colors, pieces, ...fields } = source;
  const selectFields = (isPlain: boolean): Record<string, unknown> =>
    Object.fromEntries(Object.entries(fields).filter(([name]) => PLAIN_FIELDS.includes(name) === isPlain));
  const colorsByKey = patternSourceSchema.shape.colors.catch({}).parse(colors);
  return {
    ...input,
    plainFields: { ...selectFields(true), title: source.title },
    colors: Object.entries(colorsByKey).map(([key, color]) => ({ key, ...color })),
    pieces: piecesSchema
      .parse(pieces)
      .map(({ name, rows, ...assembly }) => ({ name, rows: rows.trimEnd(), assemblyYaml: formatFields(assembly) })),
    otherFieldsYaml: formatFields(selectFields(false)),
    status: getPublicationStatus(input.publishedAt, now),
    scheduledAt: input.publishedAt,
  };
}

/** Throws if a YAML input fails `validateYamlFields`. */
export function toSource({ plainFields, colors, pieces, otherFieldsYaml }: PatternFormValues): PatternInput['source'] {
  return {
    ...parseFields(otherFieldsYaml),
    ...plainFields,
    colors: Object.fromEntries(colors.map(({ key, name, hex }) => [key, { name, hex }])),
    pieces: pieces.map(({ name, rows, assemblyYaml }) => ({ ...parseFields(assemblyYaml), name, rows })),
  };
}

export function toPatternInput(values: PatternFormValues, now: Date): PatternInput {
  const { category, imageKey, imageSource } = values;
  return { source: toSource(values), category, imageKey, imageSource, publishedAt: getPublishedAt(values, now) };
}

function getPublishedAt({ status, scheduledAt, publishedAt }: PatternFormValues, now: Date): string | null {
  if (status === 'published') {
    // An edit of a published pattern does not make it new again.
    return getPublicationStatus(publishedAt, now) === 'published' ? publishedAt : now.toISOString();
  }
  return status === 'scheduled' && scheduledAt ? new Date(scheduledAt).toISOString() : null;
}
