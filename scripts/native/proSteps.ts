import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Pattern } from '@crochet/pattern';

/** Bytecode and minified code both keep these characters verbatim. Shorter rows also occur in the app's examples. */
const SEARCHABLE_ROW = /^[\w ,.;:*()[\]-]{24,}$/;

/** Returns the distinct rows that can be searched for, longest first. */
function listRowTexts({ sections }: Pattern): string[] {
  const texts = new Set(sections.flatMap(({ rows }) => rows.map(({ text }) => text)));
  return [...texts].filter((text) => SEARCHABLE_ROW.test(text)).sort((first, second) => second.length - first.length);
}

/** Returns the code of each platform that `exportBundles` wrote to `outputDirectory`. */
export function readBundles(outputDirectory: string): Buffer[] {
  return ['ios', 'android'].map((platform) => {
    const directory = join(outputDirectory, '_expo/static/js', platform);
    const names = readdirSync(directory).filter((name) => !name.endsWith('.map'));
    return Buffer.concat(names.map((name) => readFileSync(join(directory, name))));
  });
}

/**
 * Searches `bundle` for the longest row that each Pro or scheduled pattern shares with no free one. The longest row of
 * each free pattern must be found, which also proves that the search works.
 */
export function findBundledStepErrors(bundle: Buffer, patterns: readonly Pattern[]): string[] {
  const freePatterns = patterns.filter(({ isPro, publishedAt }) => !isPro && publishedAt !== null);
  const freeText = JSON.stringify(freePatterns);
  const missing = freePatterns.filter((pattern) => !bundle.includes(listRowTexts(pattern)[0] ?? ''));
  const leaked = patterns.filter((pattern) => {
    const text = listRowTexts(pattern).find((row) => !freeText.includes(row));
    return text !== undefined && bundle.includes(text);
  });
  return [
    ...missing.map(({ title }) => `The release bundle lacks the steps of the free pattern "${title}"`),
    ...leaked.map(({ title }) => `The release bundle contains steps of the Pro or scheduled pattern "${title}"`),
  ];
}
