import { type GenerateInput, MAX_PROMPT_LENGTH } from '@crochet/contracts';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useStoredValue } from '../../hooks/useStoredValue';
import { AlternateDraftNotice } from '../../ui/AlternateDraftNotice';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { TextField } from '../../ui/TextField';
import { DraftRequestScreen } from '../ai/drafts/DraftRequestScreen';
import type { AiRequestState } from '../ai/useAiRequest';
import { DIFFICULTY_CHOICES, YARN_WEIGHT_CHOICES } from '../patterns/patternChoices';
import { GENERATE_INPUT, getPromptError } from './generateValues';

export function GenerateForm({ request }: { request: AiRequestState<GenerateInput> }): ReactElement {
  const [input, setInput] = useStoredValue(GENERATE_INPUT);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitForm(): void {
    setIsSubmitted(true);
    if (getPromptError(input.prompt, true) === undefined) {
      Keyboard.dismiss();
      request.submit(input);
    }
  }

  const action = { label: 'Write my pattern', icon: Sparkles, onPress: submitForm };
  return (
    <DraftRequestScreen tool="generate" error={request.error} action={action}>
      <AlternateDraftNotice draftKey={GENERATE_INPUT} noun="request" />
      <TextField
        label="What would you like to make?"
        placeholder="A palm-sized sleepy fox in rust and cream"
        multiline
        value={input.prompt}
        onChangeText={(prompt) => {
          setInput({ ...input, prompt });
          request.reset();
        }}
        hint={`Say what it is, how big and in which colours.\n${input.prompt.length} of ${MAX_PROMPT_LENGTH} characters`}
        error={getPromptError(input.prompt, isSubmitted)}
      />
      <ChoiceGroup
        label="Difficulty"
        choices={DIFFICULTY_CHOICES}
        value={input.difficulty}
        onChange={(difficulty) => setInput({ ...input, difficulty })}
      />
      <ChoiceGroup
        label="Yarn weight"
        choices={YARN_WEIGHT_CHOICES}
        value={input.yarnWeight}
        onChange={(yarnWeight) => setInput({ ...input, yarnWeight })}
      />
    </DraftRequestScreen>
  );
}
