import type { PatternContent } from '@crochet/pattern';

import { AssemblyError } from '../assembly/AssemblyError';
import { buildModel } from '../assembly/buildModel';
import { closedPiecesClose } from './closedPiecesClose';
import type { ContentRule, RuleViolation } from './contentRule';
import { difficultyFits } from './difficultyFits';
import { edgeCountsFit } from './edgeCountsFit';
import { fitsStandardSize } from './fitsStandardSize';
import { flatPiecesLieFlat } from './flatPiecesLieFlat';
import { gaugeIsPlausible } from './gaugeIsPlausible';
import { glovesHaveThumbs } from './glovesHaveThumbs';
import { isComplete } from './isComplete';
import { isSafeForBabies } from './isSafeForBabies';
import { materialsCoverYarn } from './materialsCoverYarn';
import { notesMatchRounds } from './notesMatchRounds';
import { piecesAreAttached } from './piecesAreAttached';
import { repeatsFitStitchMultiple } from './repeatsFitStitchMultiple';
import { rowRepeatsAreWhole } from './rowRepeatsAreWhole';
import { rowsAreVerified } from './rowsAreVerified';
import { sizeMatches } from './sizeMatches';
import { statesStitchMultiple } from './statesStitchMultiple';

const assemblyIsValid: ContentRule = (content) => {
  try {
    buildModel(content).items.forEach((item) => item.listOrnaments());
    return [];
  } catch (error) {
    if (error instanceof AssemblyError) return [{ sectionName: error.pieceName, message: error.message }];
    throw error;
  }
};

/** The other rules measure the stitches and the assembled item, which is meaningless until these pass. */
const PRECONDITIONS = { rowsAreVerified, assemblyIsValid };

const RULES = {
  edgeCountsFit,
  gaugeIsPlausible,
  flatPiecesLieFlat,
  closedPiecesClose,
  sizeMatches,
  fitsStandardSize,
  glovesHaveThumbs,
  materialsCoverYarn,
  piecesAreAttached,
  difficultyFits,
  isSafeForBabies,
  notesMatchRounds,
  isComplete,
  statesStitchMultiple,
  repeatsFitStitchMultiple,
  rowRepeatsAreWhole,
};

export type ContentRuleName = keyof typeof PRECONDITIONS | keyof typeof RULES;

export interface ContentViolation extends RuleViolation {
  rule: ContentRuleName;
}

function applyRules(rules: Partial<Record<ContentRuleName, ContentRule>>, content: PatternContent): ContentViolation[] {
  return Object.entries(rules).flatMap(([name, rule]) =>
    rule(content).map((violation) => ({ rule: name as ContentRuleName, ...violation })),
  );
}

/**
 * Applies the rules that a pattern must pass to be published.
 *
 * @throws {PatternError} When the pattern exceeds an input limit.
 */
export function checkContent(content: PatternContent): ContentViolation[] {
  const violations = applyRules(PRECONDITIONS, content);
  return violations.length > 0 ? violations : applyRules(RULES, content);
}

/** Returns "Head, row 7: makes 41 stitches, but states 42". */
export function formatViolation({ sectionName, rowIndex, message }: RuleViolation): string {
  const location = [sectionName, rowIndex !== undefined && `row ${rowIndex}`].filter(Boolean).join(', ');
  return location ? `${location}: ${message}` : message;
}
