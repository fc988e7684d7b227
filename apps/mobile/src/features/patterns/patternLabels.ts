import type { Category, Difficulty, Pattern, SpecialStitch } from '@crochet/pattern';

export const CATEGORY_LABELS: Record<Category, string> = {
  amigurumi: 'Amigurumi',
  scarves: 'Scarves',
  blankets: 'Blankets',
  hats: 'Hats',
  gloves: 'Gloves',
  bags: 'Bags',
  baby: 'Baby gifts',
  home: 'Home',
};

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  beginner: 'Beginner',
  easy: 'Easy',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

/** Indexed by `yarnWeight`. */
export const YARN_WEIGHT_LABELS = ['Lace', 'Fingering', 'Sport', 'DK', 'Worsted', 'Bulky', 'Super bulky', 'Jumbo'];

export const SOURCE_LABELS: Record<Pattern['source'], string> = {
  curated: 'Saved from the library',
  generated: 'Written with AI',
  scanned: 'Scanned with AI',
  imported: 'Imported',
  manual: 'Written by you',
};

export function formatSpecialStitchName({ name, abbreviation }: SpecialStitch): string {
  return abbreviation ? `${name} (${abbreviation})` : name;
}

export function formatSectionHeading(name: string, copyCount: number): string {
  return copyCount > 1 ? `${name} (make ${copyCount})`.trimStart() : name;
}
