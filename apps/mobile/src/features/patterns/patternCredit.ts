import type { PatternContent } from '@crochet/pattern';
import { z } from 'zod';

const URL_SCHEME = /^[a-z]+:/i;
const webUrlSchema = z.httpUrl();

/** People leave the scheme out when they type a link. */
function toSourceUrl(text: string): string | undefined {
  const url = text.trim();
  return webUrlSchema.safeParse(URL_SCHEME.test(url) ? url : `https://${url}`).data;
}

/** The fields that name a pattern and credit its designer, as the import review and the editor ask for them. */
export const creditValuesSchema = z.object({ title: z.string(), designerName: z.string(), sourceUrl: z.string() });
export type CreditValues = z.infer<typeof creditValuesSchema>;

/** The rules that the values must meet to be saved. */
export const creditFormSchema = creditValuesSchema.extend({
  title: z.string().trim().min(1, 'Give the pattern a title.'),
  sourceUrl: z
    .string()
    .refine((text) => text.trim() === '' || toSourceUrl(text), 'Enter a web address, such as example.com/bear.'),
});

type PatternCredit = Pick<PatternContent, keyof CreditValues>;

export function toCreditValues({ title, designerName = '', sourceUrl = '' }: PatternCredit): CreditValues {
  return { title, designerName, sourceUrl };
}

export function toPatternCredit({ title, designerName, sourceUrl }: CreditValues): PatternCredit {
  return { title: title.trim(), designerName: designerName.trim() || undefined, sourceUrl: toSourceUrl(sourceUrl) };
}
