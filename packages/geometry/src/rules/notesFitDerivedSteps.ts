import type { AssemblyPiece } from '@crochet/pattern';

import { statesSeam } from '../instructions/notes';
import type { ContentRule } from './contentRule';

/** "first" as an adverb at the end of a clause, and not as in "like the first". */
const TRAILING_FIRST = /(?<!\bthe) first[,.]/;
const OPEN_SEAM_WORDS = /\bleav(?:e|ing)\b[^.]*\bopen\b/i;

function listProblems({ note, attach, details = [] }: AssemblyPiece): string[] {
  const sewingNote = attach?.worked ? undefined : attach?.note;
  const notes = [note, sewingNote, ...details.map((detail) => detail.note)];
  const hasLatePreparation = notes.some((text) => TRAILING_FIRST.test(text ?? ''));
  const reopensSeam = OPEN_SEAM_WORDS.test(sewingNote ?? '') && !statesSeam(sewingNote);
  return [
    ...(hasLatePreparation ? ['a note says what to do first, but follows its step; start it with "First"'] : []),
    ...(reopensSeam ? ['a note leaves open a seam that the derived step closes; start it with "Sew"'] : []),
  ];
}

/** A designer's note neither comes too late for its derived step nor contradicts it. */
export const checkNotesFitDerivedSteps: ContentRule = ({ assembly }) =>
  (assembly?.pieces ?? []).flatMap((piece) =>
    listProblems(piece).map((message) => ({ sectionName: piece.name, message })),
  );
