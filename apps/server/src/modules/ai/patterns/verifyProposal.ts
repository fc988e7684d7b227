import { AssemblyError, estimateGauge, measureFinishedSize } from '@crochet/geometry';
import {
  checkContent,
  type ContentRuleName,
  findMainStitch,
  formatViolation,
  listMaterials,
} from '@crochet/geometry/content';
import {
  applyFixToPattern,
  checkPattern,
  importSectionText,
  type PatternContent,
  PatternError,
  type Section,
} from '@crochet/pattern';

import type { PatternProposal } from '../outputSchemas';
import { stripMarkdown } from '../stripMarkdown';
import { assembleContent, type AssembledContent } from './assembleContent';

/** A proposal with more errors than this goes back to the model. */
const MAX_APPLIED_FIX_COUNT = 12;
/** Bounds the time that measuring takes. A king-size blanket has about 150,000 stitches. */
const MAX_STITCH_COUNT = 250_000;
/** These concern publishing or a stated size, and not whether the item can be made. */
const IGNORED_RULES: ContentRuleName[] = [
  'isComplete',
  'sizeMatches',
  'statesStitchMultiple',
  'repeatsFitStitchMultiple',
  'rowRepeatsAreWhole',
];
/** Rows that repeat "until it measures 180 cm" have no count, so the size and the yarn would omit them. */
const OPEN_ENDED_REPEAT = /\b(?:until|desired)\b[^.,]*\b(?:measures?|long|length|tall|height|wide|size|cm|inches)\b/i;
const ESTIMATE_NOTE =
  'The size and yarn amounts are estimated from the stitches. Allow extra yarn for any seams, pompoms, cords or fringe.';

export interface Verification {
  /** Absent unless every row is verified. */
  content?: PatternContent;
  findings: string[];
}

function createSections({ pieces, finishing }: PatternProposal): Section[] {
  let idCount = 0;
  const createId = (): string => `ai-${idCount++}`;
  const sections = pieces.map(({ name, copyCount, lines }) => ({
    ...importSectionText(stripMarkdown(lines.join('\n')), { termsStyle: 'US', createId }),
    id: createId(),
    name,
    copyCount,
  }));
  if (finishing.length === 0) {
    return sections;
  }
  const steps = finishing.map((text) => ({ id: createId(), text, afterRowId: null }));
  return [
    ...sections,
    { id: createId(), name: 'Finishing', constructionType: 'flatRows', copyCount: 1, rows: [], steps, rowRepeats: [] },
  ];
}

function createContent(proposal: PatternProposal): PatternContent {
  const { fiber, notions, pieces, finishing, ...fields } = proposal;
  const sections = createSections(proposal);
  return {
    ...fields,
    termsStyle: 'US',
    gauge: estimateGauge(proposal, findMainStitch(sections)),
    materials: [],
    sections,
  };
}

/** Stops at the first issue that has no fix or several, since the fixes of later rows depend on its correction. */
function applyUnambiguousFixes(content: PatternContent, remainingCount = MAX_APPLIED_FIX_COUNT): PatternContent {
  const [issue] = checkPattern(content).issues;
  const [fix, ...otherFixes] = issue?.fixes ?? [];
  return issue && fix && otherFixes.length === 0 && remainingCount > 0
    ? applyUnambiguousFixes(applyFixToPattern(content, issue, fix), remainingCount - 1)
    : content;
}

function addMeasurements(
  content: PatternContent,
  { yarnWeight, fiber, notions }: PatternProposal,
  assembled: AssembledContent | undefined,
): PatternContent {
  const countedContent = assembled?.usesEveryCopy ? assembled.content : content;
  return {
    ...content,
    notes: [...new Set([...content.notes, ESTIMATE_NOTE])],
    finishedSize: assembled && measureFinishedSize(assembled.content),
    materials: listMaterials(countedContent, { yarn: { weight: yarnWeight, fiber }, notions }),
  };
}

function listOpenEndedRepeats({ pieces }: PatternProposal): string[] {
  return pieces.flatMap(({ name, lines }) =>
    lines
      .filter((line) => OPEN_ENDED_REPEAT.test(line))
      .map((line) => `${name}: give row numbers in place of "${line}"`),
  );
}

function checkProposal(proposal: PatternProposal): Verification {
  const fixedContent = applyUnambiguousFixes(createContent(proposal));
  const { rows } = checkPattern(fixedContent);
  const stitchCount = rows.reduce((sum, { producedCount }) => sum + (producedCount ?? 0), 0);
  if (rows.length === 0 || stitchCount > MAX_STITCH_COUNT) {
    return { findings: [`the pattern must have numbered rows, with at most ${MAX_STITCH_COUNT} stitches in all`] };
  }
  const openEndedRepeats = listOpenEndedRepeats(proposal);
  if (rows.some(({ status }) => status !== 'verified')) {
    return { findings: [...openEndedRepeats, ...checkContent(fixedContent).map(formatViolation)] };
  }
  if (openEndedRepeats.length > 0) {
    return { findings: openEndedRepeats };
  }
  const assembled = assembleContent(fixedContent, proposal);
  const content = addMeasurements(fixedContent, proposal, assembled);
  const violations = [
    ...checkContent(content).filter(({ rule }) => !IGNORED_RULES.includes(rule)),
    ...(assembled?.borderViolations ?? []),
  ];
  return { content, findings: violations.map(formatViolation) };
}

/** Counts a model's pattern, corrects what has only one fix, computes its size and materials, and applies the shape rules. */
export function verifyProposal(proposal: PatternProposal): Verification {
  try {
    return checkProposal(proposal);
  } catch (error) {
    if (error instanceof PatternError || error instanceof AssemblyError) {
      return { findings: [error.message] };
    }
    throw error;
  }
}
