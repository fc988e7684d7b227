import { ApiError, type YarnDescription } from '@crochet/contracts';

import type { CallModel } from '../AiModels';
import { yarnOutputSchema } from '../outputSchemas';
import { DATA_INSTRUCTION } from '../sharedInstructions';

const INSTRUCTIONS = `You work in a yarn shop. State what the label of the commercial yarn "name" says:
- weight: the Craft Yarn Council category, from 0 (lace) to 7 (jumbo).
- fibers: generic names in lower case, such as wool, cotton, acrylic or polyester, with their percentages.
- skeinGrams and skeinMeters: the size of one ball.
- texture: one word in lower case, such as smooth, chenille, boucle, roving, brushed or tape.
- gauge: the stitches in 10 cm, and whether they are knitted or crocheted.
The user will buy yarn from your answer. Use null for a figure that you do not know, and return null for the yarn if you do not recognise this exact brand and line. Never guess from the name.

${DATA_INSTRUCTION}`;

export async function describeYarn(callModel: CallModel, name: string): Promise<YarnDescription> {
  const { yarn } = await callModel({
    system: INSTRUCTIONS,
    messages: [{ role: 'user', text: JSON.stringify({ name }) }],
    outputName: 'yarn',
    outputSchema: yarnOutputSchema,
  });
  if (yarn === null) {
    throw new ApiError('ai_unknown_yarn', 'The model does not know the yarn');
  }
  return yarn;
}
