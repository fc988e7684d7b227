import type { ContentRule } from './contentRule';

const JOIN_ALL_ROUNDS = /\bJoin (?:each|every) round with\b/;

/** A note that joins all rounds, without naming a piece, contradicts a piece that is worked in a spiral. */
export const checkNotesMatchRounds: ContentRule = ({ notes, sections }) => {
  if (!notes.some((note) => JOIN_ALL_ROUNDS.test(note))) return [];
  return sections
    .filter(({ constructionType }) => constructionType === 'spiral')
    .map(({ name }) => ({ sectionName: name, message: 'is worked in a spiral, but a note says to join each round' }));
};
