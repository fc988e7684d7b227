import type { PatternContent } from '@crochet/pattern';

import type { ContentRule } from './contentRule';

const BABY_WORDS = /\b(?:baby|babies|newborn|preemie|infant|lovey|crib|cot|pram|stroller|months)\b/i;
const HAZARD_WORDS =
  /\b(?:safety (?:eye|nose)|button|bead|pom-?pom|tassel|fringe|drawstring|cord|ribbon|pipe cleaner|wire|pellet|magnet)s?\b/gi;
const NEGATION_WORDS = /\b(?:no|not|never|without)\b/i;

function isForBaby({ category, title, assembly }: PatternContent): boolean {
  // A toy such as "Baby Dragon" depicts a baby, and is not for one.
  return (
    category === 'baby' || BABY_WORDS.test(assembly?.fit ?? '') || (category !== 'amigurumi' && BABY_WORDS.test(title))
  );
}

/** Anything for a baby has embroidered features and no small parts, cords or pompoms. */
export const checkBabySafety: ContentRule = (content) => {
  if (!isForBaby(content)) return [];
  const detailKinds = (content.assembly?.pieces ?? []).flatMap(({ details = [] }) => details.map(({ kind }) => kind));
  const unsafeKinds = detailKinds.filter((kind) => kind !== 'embroidery');
  const sentences = [
    ...content.materials.map(({ name }) => name),
    ...content.sections.flatMap(({ name, steps }) => [name, ...steps.flatMap(({ text }) => text.split('. '))]),
  ];
  const mentions = sentences.flatMap((sentence) =>
    NEGATION_WORDS.test(sentence) ? [] : (sentence.toLowerCase().match(HAZARD_WORDS) ?? []),
  );
  return [...new Set(unsafeKinds.length > 0 ? unsafeKinds : mentions)].map((hazard) => ({
    message: `is for a baby, so it must not have "${hazard}"`,
  }));
};
