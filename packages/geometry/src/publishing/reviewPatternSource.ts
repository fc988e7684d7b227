import { type Category, type Pattern, PatternError } from '@crochet/pattern';
import { z } from 'zod';

import { AssemblyError } from '../assembly/AssemblyError';
import { checkContent, formatViolation } from '../rules/checkContent';
import { compilePatternSource } from '../source/compilePatternSource';
import { patternSourceSchema } from '../source/patternSource';

/** In the admin, the publication date is not part of the source. */
const undatedSourceSchema = z.strictObject(patternSourceSchema.shape).omit({ published: true, week: true });

export interface SourceReview {
  /** `undefined` when the source cannot be compiled. */
  pattern?: Pattern;
  /** For an editor. Empty when the pattern may be published. */
  problems: string[];
}

/** Compiles the fields of a pattern's source and applies the content rules. The admin and the server both call it. */
export function reviewPatternSource(fields: unknown, category: Category): SourceReview {
  const { data: source, error } = undatedSourceSchema.safeParse(fields, {
    error: ({ input }) => ((input ?? '') === '' ? 'is missing' : undefined),
  });
  if (error) {
    return { problems: error.issues.map(({ path, message }) => `${formatFieldPath(path)}: ${message}`) };
  }
  try {
    const { pattern } = compilePatternSource(source, { slug: source.title, category });
    return { pattern, problems: checkContent(pattern).map(formatViolation) };
  } catch (cause) {
    if (cause instanceof AssemblyError) {
      return { problems: [`${cause.pieceName}: ${cause.message}`] };
    }
    if (cause instanceof PatternError) {
      return { problems: [cause.message] };
    }
    throw cause;
  }
}

/** Counts list items from 1: "pieces 2 rows". */
function formatFieldPath(path: readonly PropertyKey[]): string {
  return path.map((key) => (typeof key === 'number' ? key + 1 : String(key))).join(' ') || 'pattern';
}
