import { AssemblyError, estimateGauge, measureFinishedSize } from '@crochet/geometry';
import { checkContent, type ContentRuleName, formatViolation, listMaterials } from '@crochet/geometry/content';
import {
  applyFixToPattern,
  checkPattern,
  importSectionText,
  type PatternContent,
  PatternError,
  type Section,
} from '@crochet/pattern';

import type { PatternProposal } from '../outputSchemas';

/** A proposal with more errors than this goes back to the model. */
const MAX_APPLIED_FIX_COUNT = 12;
/** Bounds the time that measuring takes. A king-size blanket has about 150,000 stitches. */
const MAX_STITCH_COUNT = 250_000;
/** These concern publishing, and not whether the item can be made. */
const IGNORED_RULES: ContentRuleName[] = [
  'isComplete',
  'statesStitchMultiple',
  'repeatsFitStitchMultiple',
  'rowRepeatsAreWhole',
];
const YARN_NOTE = 'The yarn amounts cover the crocheted stitches. Allow extra for any seams, pompoms, cords or fringe.';

export interface Verification {
  /** Absent unless every row is verified. */
  content?: PatternContent;
  findings: string[];
}

function createSections({ pieces, finishing }: PatternProposal): Section[] {
  let idCount = 0;
  const createId = (): string => `ai-${idCount++}`;
  const sections = pieces.map(({ name, copyCount, lines }) => ({
    ...importSectionText(lines.join('\n'), { termsStyle: 'US', createId }),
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
  return {
    ...fields,
    termsStyle: 'US',
    gauge: estimateGauge(proposal, 'sc'),
    materials: [],
    sections: createSections(proposal),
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

/** The engine does not read joins and folds from prose, so it can measure only an item that needs neither. */
function hasOverallSize({ sections, category }: PatternContent): boolean {
  const [section, ...otherSections] = sections.filter(({ rows }) => rows.length > 0);
  if (!section || otherSections.length > 0 || section.copyCount > 2) {
    return false;
  }
  const isUsedFlat = section.copyCount === 1 && (category === 'scarves' || category === 'blankets');
  return section.constructionType !== 'flatRows' || isUsedFlat;
}

function addMeasurements(content: PatternContent, { yarnWeight, fiber, notions }: PatternProposal): PatternContent {
  return {
    ...content,
    notes: [...new Set([...content.notes, YARN_NOTE])],
    finishedSize: hasOverallSize(content) ? measureFinishedSize(content) : undefined,
    materials: listMaterials(content, { yarn: { weight: yarnWeight, fiber }, notions }),
  };
}

function checkProposal(proposal: PatternProposal): Verification {
  const fixedContent = applyUnambiguousFixes(createContent(proposal));
  const { rows } = checkPattern(fixedContent);
  const stitchCount = rows.reduce((sum, { producedCount }) => sum + (producedCount ?? 0), 0);
  if (rows.length === 0 || stitchCount > MAX_STITCH_COUNT) {
    return { findings: [`the pattern must have numbered rows, with at most ${MAX_STITCH_COUNT} stitches in all`] };
  }
  if (rows.some(({ status }) => status !== 'verified')) {
    return { findings: checkContent(fixedContent).map(formatViolation) };
  }
  const content = addMeasurements(fixedContent, proposal);
  const violations = checkContent(content).filter(({ rule }) => !IGNORED_RULES.includes(rule));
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
