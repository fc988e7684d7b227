import type { Category, Difficulty } from '@crochet/pattern';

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
export const YARN_WEIGHT_LABELS = ['Lace', 'Fingering', 'Sport', 'DK', 'Worsted', 'Chunky', 'Super chunky', 'Jumbo'];
