import { parseSignInCode } from '@crochet/contracts';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';

import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { HStack, VStack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { SignInLinkSheet } from './SignInLinkSheet';

interface LinkSentCardProps {
  email: string;
  isSending: boolean;
  onSendAgain: () => void;
  onChangeEmail: () => void;
}

/** Some mail apps open a link in their own browser, so the link can also be pasted. */
export function LinkSentCard({ email, isSending, onSendAgain, onChangeEmail }: LinkSentCardProps): ReactElement {
  const [linkText, setLinkText] = useState('');
  const [submittedCode, setSubmittedCode] = useState<string>();
  const code = parseSignInCode(linkText);

  /** Empties the field, since the next link would be pasted after the one that failed. */
  function sendAgain(): void {
    setLinkText('');
    onSendAgain();
  }

  return (
    <VStack>
      <Notice
        tone="success"
        icon={MailCheck}
        title="Check your e-mail"
        message={`We sent a link to ${email}. Open it on this device to sign in.`}
      />
      <TextField
        label="Or paste the link here"
        value={linkText}
        onChangeText={setLinkText}
        error={linkText.trim() !== '' && code === undefined ? 'Copy the whole link from the e-mail.' : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => setSubmittedCode(code)}
      />
      {code !== undefined && <Button label="Sign in with this link" onPress={() => setSubmittedCode(code)} />}
      <HStack justify="space-between" gap="none" wrap>
        <Button label="Send again" variant="text" isBusy={isSending} onPress={sendAgain} />
        <Button label="Change address" variant="text" onPress={onChangeEmail} />
      </HStack>
      {submittedCode !== undefined && (
        <SignInLinkSheet code={submittedCode} onClose={() => setSubmittedCode(undefined)} />
      )}
    </VStack>
  );
}
