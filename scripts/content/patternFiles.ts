import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { AssemblyError } from '@crochet/geometry';
import { compilePatternSource, parsePatternSource, type LibraryPattern } from '@crochet/geometry/content';
import { categorySchema } from '@crochet/pattern';

export interface PatternFile {
  slug: string;
  sourcePath: string;
  imagePath: string;
}

const PATTERN_DIRECTORY = fileURLToPath(new URL('../../content/patterns', import.meta.url));
const SLUG = /^[a-z0-9]+(?:-[a-z0-9]+)*$/;

/** npm runs scripts in the project's root, and passes the caller's directory in `INIT_CWD`. */
const callerDirectory = process.env.INIT_CWD ?? process.cwd();

export function resolveArgumentPath(argument: string): string {
  return path.resolve(callerDirectory, argument);
}

/**
 * Lists the patterns that `selectors` name, or all of them. A selector is a slug, a file or a directory.
 *
 * @throws {RangeError} When a selector matches no pattern.
 */
export function listPatternFiles(selectors: readonly string[] = []): PatternFile[] {
  const files = readdirSync(PATTERN_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.yaml'))
    .sort()
    .map((name) => {
      const sourcePath = path.join(PATTERN_DIRECTORY, name);
      const slug = path.basename(name, '.yaml');
      return { slug, sourcePath, imagePath: path.join(path.dirname(sourcePath), `${slug}.webp`) };
    });
  if (selectors.length === 0) return files;
  const selectFiles = (selector: string): PatternFile[] => {
    const prefix = resolveArgumentPath(selector) + path.sep;
    const matches = files.filter(
      ({ slug, sourcePath }) => slug === selector || (sourcePath + path.sep).startsWith(prefix),
    );
    if (matches.length === 0) throw new RangeError(`No pattern matches "${selector}"`);
    return matches;
  };
  return [...new Set(selectors.flatMap(selectFiles))];
}

/** Reads and compiles one pattern. Its category is the name of its directory. */
export function loadPattern({ slug, sourcePath }: PatternFile): LibraryPattern {
  const category = categorySchema.safeParse(path.basename(path.dirname(sourcePath))).data;
  if (!category || !SLUG.test(slug)) {
    throw new RangeError(
      `the path must be CATEGORY/lower-case-slug.yaml, with one of ${categorySchema.options.join(', ')}`,
    );
  }
  return compilePatternSource(parsePatternSource(readFileSync(sourcePath, 'utf8')), { slug, category });
}

/** Prints each line of `message` after the file's path, and makes the command exit with 1. */
export function reportProblem({ sourcePath }: PatternFile, message: string): void {
  message.split('\n').forEach((line) => console.error(`${path.relative(callerDirectory, sourcePath)}: ${line}`));
  process.exitCode = 1;
}

/** Calls `visitPattern` for each of `files` in turn. An error is reported and does not stop the others. */
export async function forEachPattern<File extends PatternFile>(
  files: readonly File[],
  visitPattern: (libraryPattern: LibraryPattern, file: File) => unknown,
): Promise<void> {
  for (const file of files) {
    try {
      await visitPattern(loadPattern(file), file);
    } catch (error) {
      if (!(error instanceof Error)) throw error;
      reportProblem(file, error instanceof AssemblyError ? `${error.pieceName}: ${error.message}` : error.message);
    }
  }
}
