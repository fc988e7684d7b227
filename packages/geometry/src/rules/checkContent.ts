import type { PatternContent } from '@crochet/pattern';

import { AssemblyError } from '../assembly/AssemblyError';
import { buildModel } from '../assembly/buildModel';
import { checkClosedPiecesClose } from './closedPiecesClose';
import type { ContentRule, RuleViolation } from './contentRule';
import { checkDifficultyFits } from './difficultyFits';
import { checkEdgeCountsFit } from './edgeCountsFit';
import { checkFitsStandardSize } from './fitsStandardSize';
import { checkFlatPiecesLieFlat } from './flatPiecesLieFlat';
import { checkGaugeIsPlausible } from './gaugeIsPlausible';
import { checkGlovesHaveThumbs } from './glovesHaveThumbs';
import { checkCompleteness } from './isComplete';
import { checkBabySafety } from './isSafeForBabies';
import { checkMaterialsCoverYarn } from './materialsCoverYarn';
import { checkNotesFitDerivedSteps } from './notesFitDerivedSteps';
import { checkNotesMatchRounds } from './notesMatchRounds';
import { checkPiecesAreAttached } from './piecesAreAttached';
import { checkRepeatsFitStitchMultiple } from './repeatsFitStitchMultiple';
import { checkRowRepeatsAreWhole } from './rowRepeatsAreWhole';
import { checkRowsAreVerified } from './rowsAreVerified';
import { checkSizeMatches } from './sizeMatches';
import { checkStitchMultipleIsStated } from './statesStitchMultiple';

const checkAssemblyIsValid: ContentRule = (content) => {
  try {
    buildModel(content).items.forEach((item) => item.listOrnaments());
    return [];
  } catch (error) {
    if (error instanceof AssemblyError) return [{ sectionName: error.pieceName, message: error.message }];
    throw error;
  }
};

/** The other rules measure the stitches and the assembled item, which is meaningless until these pass. */
const PRECONDITIONS = { rowsAreVerified: checkRowsAreVerified, assemblyIsValid: checkAssemblyIsValid };

const RULES = {
  edgeCountsFit: checkEdgeCountsFit,
  gaugeIsPlausible: checkGaugeIsPlausible,
  flatPiecesLieFlat: checkFlatPiecesLieFlat,
  closedPiecesClose: checkClosedPiecesClose,
  sizeMatches: checkSizeMatches,
  fitsStandardSize: checkFitsStandardSize,
  glovesHaveThumbs: checkGlovesHaveThumbs,
  materialsCoverYarn: checkMaterialsCoverYarn,
  piecesAreAttached: checkPiecesAreAttached,
  difficultyFits: checkDifficultyFits,
  isSafeForBabies: checkBabySafety,
  notesFitDerivedSteps: checkNotesFitDerivedSteps,
  notesMatchRounds: checkNotesMatchRounds,
  isComplete: checkCompleteness,
  statesStitchMultiple: checkStitchMultipleIsStated,
  repeatsFitStitchMultiple: checkRepeatsFitStitchMultiple,
  rowRepeatsAreWhole: checkRowRepeatsAreWhole,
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
