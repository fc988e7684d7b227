import { ApiError, type GenerateInput, type PatternDraft, type RefineInput } from '@crochet/contracts';
import { convertPatternTerms, formatPattern } from '@crochet/pattern';

import type { FileContent } from '../../media/MediaStorage';
import { photoAnalysisOutputSchema } from '../outputSchemas';
import { DATA_INSTRUCTION } from '../sharedInstructions';
import { type DraftContext, writeVerifiedDraft } from './writeVerifiedDraft';

const MAX_REFINE_INPUT_LENGTH = 60_000;

const PHOTO_INSTRUCTIONS = `You are a crochet teacher who examines a photo. Return null unless it shows crocheted fabric; knitting, weaving and printed patterns do not count.
Otherwise describe the item well enough for a designer to recreate it: its pieces, shapes, colours, likely size and yarn weight, and the rows and stitches that you can count.
The construction is flatRows when rows turn, rounds when each round is joined and leaves a seam, and spiral when rounds run on without one.
Name each visible stitch in full, in US terms, with your confidence from 0 to 1. Give a low confidence where the photo is unclear.

${DATA_INSTRUCTION}`;

export function generatePattern(context: DraftContext, input: GenerateInput): Promise<PatternDraft> {
  return writeVerifiedDraft(context, {
    source: 'generated',
    task: 'Design the item that "prompt" describes, with the given "difficulty" and "yarnWeight".',
    searchText: input.prompt,
    message: { role: 'user', text: JSON.stringify(input) },
  });
}

export function refinePattern(context: DraftContext, { instruction, pattern }: RefineInput): Promise<PatternDraft> {
  const { title, category = '', yarnWeight, colors } = pattern;
  const draft = formatPattern(convertPatternTerms(pattern, 'US'));
  const text = JSON.stringify({ instruction, draft, yarnWeight, colors });
  if (text.length > MAX_REFINE_INPUT_LENGTH) {
    throw new ApiError('payload_too_large', `pattern must have <= ${MAX_REFINE_INPUT_LENGTH} characters`);
  }
  return writeVerifiedDraft(context, {
    source: 'generated',
    task: 'Change "draft" as "instruction" describes. Copy every name and line that need not change word for word.',
    searchText: `${title} ${category}`,
    message: { role: 'user', text },
  });
}

/** Analyzes the photo first, so that a photo without crochet costs one short call and the examples suit the item. */
export async function scanPhoto(context: DraftContext, image: FileContent): Promise<PatternDraft> {
  const { item } = await context.callModel({
    system: PHOTO_INSTRUCTIONS,
    messages: [{ role: 'user', text: JSON.stringify({ attachment: 'photo' }), image }],
    outputName: 'photoAnalysis',
    outputSchema: photoAnalysisOutputSchema,
  });
  if (item === null) {
    throw new ApiError('ai_no_crochet', 'The model found no crochet in the photo');
  }
  const draft = await writeVerifiedDraft(context, {
    source: 'scanned',
    task: 'Write a pattern that recreates the item in the photo, with the construction and stitches of its analysis.',
    searchText: `${item.category} ${item.description}`,
    message: { role: 'user', text: JSON.stringify(item), image },
  });
  const stitches = item.stitches.toSorted((first, second) => second.confidence - first.confidence);
  return { ...draft, analysis: { constructionType: item.constructionType, stitches } };
}
