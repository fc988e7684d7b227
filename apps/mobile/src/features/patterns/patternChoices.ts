import { CATEGORY_LABELS, DIFFICULTY_LABELS, YARN_WEIGHT_LABELS } from '@crochet/contracts';
import { categorySchema, difficultySchema, termsStyleSchema } from '@crochet/pattern';

export const CATEGORY_CHOICES = categorySchema.options.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

export const DIFFICULTY_CHOICES = difficultySchema.options.map((value) => ({ value, label: DIFFICULTY_LABELS[value] }));

export const TERMS_CHOICES = termsStyleSchema.options.map((value) => ({ value, label: `${value} terms` }));

export const YARN_WEIGHT_CHOICES = YARN_WEIGHT_LABELS.map((name, value) => ({ value, label: `${name} (${value})` }));
