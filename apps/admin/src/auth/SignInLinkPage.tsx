import { Alert, Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useLogin } from 'react-admin';
import { Link, useSearchParams } from 'react-router-dom';

import { AuthCard } from './AuthCard';

/** The target of the mailed link. It waits for a click, so that a mail scanner which runs scripts consumes nothing. */
export function SignInLinkPage(): ReactElement {
  const [searchParams] = useSearchParams();
  const login = useLogin();
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => login({ code: searchParams.get('code') }, '/'),
  });
  return (
    <AuthCard title="Finish signing in">
      <Button variant="contained" size="large" loading={isPending} onClick={() => mutate()}>
        Sign in
      </Button>
      {error && <Alert severity="error">{error.message}</Alert>}
      <Button component={Link} to="/login">
        Ask for a new link
      </Button>
    </AuthCard>
  );
}
