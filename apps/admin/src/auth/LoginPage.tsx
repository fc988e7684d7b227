import { emailSchema, sendMagicLinkEndpoint } from '@crochet/contracts';
import { Alert, Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Form, TextInput } from 'react-admin';
import type { FieldValues } from 'react-hook-form';

import { sendRequest } from '../api/sendRequest';
import { AuthCard } from './AuthCard';

function validateEmail(value: unknown): string | undefined {
  return emailSchema.safeParse(value).success ? undefined : 'Enter an address such as name@example.com';
}

export function LoginPage(): ReactElement {
  const { mutate, data, error, isPending, variables } = useMutation({
    mutationFn: (email: string) => sendRequest(sendMagicLinkEndpoint, { body: { email, target: 'admin' } }),
  });
  return (
    <AuthCard title="Edit the library">
      <Form noValidate onSubmit={({ email }: FieldValues) => mutate(String(email))}>
        <TextInput source="email" label="E-mail address" type="email" autoComplete="email" validate={validateEmail} />
        <Button type="submit" variant="contained" size="large" fullWidth loading={isPending}>
          Send me a sign-in link
        </Button>
      </Form>
      {data && (
        <Alert>
          We sent a link to {variables}. It works once, for {data.expiresInMinutes} minutes.
        </Alert>
      )}
      {error && <Alert severity="error">{error.message}</Alert>}
    </AuthCard>
  );
}
