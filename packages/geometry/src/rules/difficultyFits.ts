import { difficultySchema, type Difficulty, type PatternContent } from '@crochet/pattern';

import { listDistinctValues, listWorkedPieces } from '../assembly/listWorkedPieces';
import type { ContentRule } from './contentRule';

interface Demand {
  difficulty: Difficulty;
  reason: string;
}

const MAX_PIECE_COUNTS = { beginner: 5, easy: 9 };
/** A pattern with this many different rows can be advanced whatever its stitches. */
const MIN_INTRICATE_ROW_COUNT = 30;

function listDemands(content: PatternContent): Demand[] {
  const pieces = listWorkedPieces(content);
  const stitches = [...new Set(pieces.flatMap(({ fabric }) => listDistinctValues(fabric, ({ stitch }) => stitch)))];
  const specialNames = [
    ...new Set(
      stitches
        .filter(({ group, height }) => group === 'post' || group === 'special' || height > 3)
        .map(({ terms }) => terms.US.name.toLowerCase()),
    ),
  ];
  const colorworkRowCount = pieces
    .flatMap(({ fabric }) => fabric.rows)
    .filter(
      ({ structure: { nodes } }) =>
        nodes.filter(({ colorKey }, index) => index > 1 && colorKey !== nodes[index - 1]?.colorKey).length > 2,
    ).length;
  const demands: (Demand | false)[] = [
    specialNames.length > 0 && {
      difficulty: specialNames.length > 3 ? 'intermediate' : 'easy',
      reason: `uses ${specialNames.join(', ')}`,
    },
    colorworkRowCount > 0 && {
      difficulty: colorworkRowCount > 12 ? 'intermediate' : 'easy',
      reason: `has ${colorworkRowCount} rows of colourwork`,
    },
    pieces.length > MAX_PIECE_COUNTS.beginner && {
      difficulty: pieces.length > MAX_PIECE_COUNTS.easy ? 'intermediate' : 'easy',
      reason: `has ${pieces.length} different pieces`,
    },
    content.yarnWeight === 0 && { difficulty: 'easy', reason: 'uses lace-weight yarn' },
  ];
  return demands.filter((demand) => demand !== false);
}

/** The stated difficulty is at least what the techniques demand, and `advanced` is earned. */
export const difficultyFits: ContentRule = (content) => {
  const { difficulty, sections } = content;
  if (!difficulty) return [];
  const getRank = (level: Difficulty): number => difficultySchema.options.indexOf(level);
  const demands = listDemands(content);
  const distinctRowCount = new Set(sections.flatMap(({ rows }) => rows.map(({ text }) => text))).size;
  if (difficulty === 'advanced' && demands.length === 0 && distinctRowCount < MIN_INTRICATE_ROW_COUNT) {
    return [{ message: 'is marked advanced, but has only basic stitches and few different rows' }];
  }
  return demands
    .filter((demand) => getRank(demand.difficulty) > getRank(difficulty))
    .map((demand) => ({
      message: `is marked ${difficulty}, but ${demand.reason}, which is at least ${demand.difficulty}`,
    }));
};
