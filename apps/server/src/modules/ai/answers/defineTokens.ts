import { ApiError, type TokenDefinition, type UnknownRows } from '@crochet/contracts';
import { tokenizeRow } from '@crochet/pattern';

import type { CallModel } from '../AiModels';
import { tokenDefinitionsOutputSchema } from '../outputSchemas';
import { DATA_INSTRUCTION } from '../sharedInstructions';

const INSTRUCTIONS = `You are a crochet technical editor. A program could not count "rows", which are written in the terms of "termsStyle", because they name stitches that it does not know. It already knows chains, slip stitches, the plain and post stitches, increases, decreases, repeats and totals.
Define each other stitch once:
- token: its name exactly as the rows spell it, without a quantity or a placement.
- meaning: how to work it, in one to three plain sentences, in the terms of the rows and with British spelling.
- consumedCount: the stitches of the previous row that one of it uses, skipped ones included.
- producedCount: the stitches that one of it leaves for the next row, without chains.
Give the usual meaning. A row may contain a mistake, so never choose counts to make its total fit. Omit a stitch that you do not recognise.

${DATA_INSTRUCTION}`;

/** A definition must name text of the rows, and must not replace a stitch that the engine counts. */
function isUnknownToken(token: string, { rows, termsStyle }: UnknownRows): boolean {
  const [first, second] = tokenizeRow(token, { termsStyle });
  const isKnownStitch = !second && typeof first?.stitch?.producedCount === 'number';
  return first !== undefined && !isKnownStitch && rows.some((row) => row.toLowerCase().includes(token.toLowerCase()));
}

export async function defineTokens(
  callModel: CallModel,
  input: UnknownRows,
): Promise<{ definitions: TokenDefinition[] }> {
  const output = await callModel({
    system: INSTRUCTIONS,
    messages: [{ role: 'user', text: JSON.stringify(input) }],
    outputName: 'tokenDefinitions',
    outputSchema: tokenDefinitionsOutputSchema,
  });
  const definitions = output.definitions.filter(({ token }) => isUnknownToken(token, input));
  if (definitions.length === 0) {
    throw new ApiError('ai_unknown_stitch', 'The model defined no token of the rows');
  }
  return { definitions };
}
