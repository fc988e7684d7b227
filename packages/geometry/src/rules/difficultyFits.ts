import { difficultySchema, type Difficulty, type PatternContent, STITCHES } from '@crochet/pattern';

import { listDistinctValues, listWorkedPieces } from '../assembly/listWorkedPieces';
import type { WorkedPiece } from '../assembly/piece';
import type { GraphRow } from '../graph/stitchGraph';
import { countColorChanges } from '../measurement/countColorChanges';
import type { ContentRule } from './contentRule';

interface Requirement {
  difficulty: Difficulty;
  reason: string;
}

const MAX_PIECE_COUNTS = { beginner: 5, easy: 9 };
/** A pattern with this many different rows can be advanced whatever its stitches. */
const MIN_INTRICATE_ROW_COUNT = 30;
const MAX_EASY_SPECIAL_STITCH_COUNT = 3;
const MAX_EASY_COLORWORK_ROW_COUNT = 12;
const MIN_COLORWORK_CHANGE_COUNT = 3;

function listSpecialStitchNames(pieces: readonly WorkedPiece[]): string[] {
  const names = pieces
    .flatMap(({ fabric }) => listDistinctValues(fabric, ({ stitch }) => stitch))
    .filter(({ group, height }) => group === 'post' || group === 'special' || height > STITCHES.dc.height)
    .map(({ terms }) => terms.US.name.toLowerCase());
  return [...new Set(names)];
}

function isColorworkRow({ structure }: GraphRow): boolean {
  return countColorChanges(structure) >= MIN_COLORWORK_CHANGE_COUNT;
}

function listRequirements(content: PatternContent): Requirement[] {
  const pieces = listWorkedPieces(content);
  const specialNames = listSpecialStitchNames(pieces);
  const colorworkRowCount = pieces.flatMap(({ fabric }) => fabric.rows).filter(isColorworkRow).length;
  const requirements: (Requirement | false)[] = [
    specialNames.length > 0 && {
      difficulty: specialNames.length > MAX_EASY_SPECIAL_STITCH_COUNT ? 'intermediate' : 'easy',
      reason: `uses ${specialNames.join(', ')}`,
    },
    colorworkRowCount > 0 && {
      difficulty: colorworkRowCount > MAX_EASY_COLORWORK_ROW_COUNT ? 'intermediate' : 'easy',
      reason: `has ${colorworkRowCount} rows of colourwork`,
    },
    pieces.length > MAX_PIECE_COUNTS.beginner && {
      difficulty: pieces.length > MAX_PIECE_COUNTS.easy ? 'intermediate' : 'easy',
      reason: `has ${pieces.length} different pieces`,
    },
    content.yarnWeight === 0 && { difficulty: 'easy', reason: 'uses lace-weight yarn' },
  ];
  return requirements.filter((requirement) => requirement !== false);
}

/** The stated difficulty is at least what the techniques require, and `advanced` requires more than `beginner` allows. */
export const checkDifficultyFits: ContentRule = (content) => {
  const { difficulty, sections } = content;
  if (!difficulty) return [];
  const getRank = (level: Difficulty): number => difficultySchema.options.indexOf(level);
  const requirements = listRequirements(content);
  const distinctRowCount = new Set(sections.flatMap(({ rows }) => rows.map(({ text }) => text))).size;
  if (difficulty === 'advanced' && requirements.length === 0 && distinctRowCount < MIN_INTRICATE_ROW_COUNT) {
    return [{ message: 'is marked advanced, but has only basic stitches and few different rows' }];
  }
  return requirements
    .filter((requirement) => getRank(requirement.difficulty) > getRank(difficulty))
    .map((requirement) => ({
      message: `is marked ${difficulty}, but ${requirement.reason}, which is at least ${requirement.difficulty}`,
    }));
};
