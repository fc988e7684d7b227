import { emailSchema } from '@crochet/contracts';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';

import { Button } from '../../ui/Button';
import { VStack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';

interface EmailFormProps {
  defaultEmail: string;
  isSending: boolean;
  onSubmit: (email: string) => void;
}

export function EmailForm({ defaultEmail, isSending, onSubmit }: EmailFormProps): ReactElement {
  const [text, setText] = useState(defaultEmail);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const email = emailSchema.safeParse(text).data;

  function submitEmail(): void {
    setIsSubmitted(true);
    if (email !== undefined && !isSending) {
      onSubmit(email);
    }
  }

  return (
    <VStack>
      <TextField
        label="E-mail address"
        placeholder="you@example.com"
        value={text}
        onChangeText={setText}
        hint="No password needed. New here? This creates your account."
        error={isSubmitted && email === undefined ? 'Enter an address like you@example.com.' : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      <Button label="Send me a sign-in link" icon={Mail} isBusy={isSending} onPress={submitEmail} />
    </VStack>
  );
}
