import { Alert, Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useRefresh } from 'react-admin';

export function LoadError({ error }: { error: Error }): ReactElement {
  const refresh = useRefresh();
  const retryButton = (
    <Button color="inherit" size="small" onClick={() => refresh()}>
      Try again
    </Button>
  );
  return (
    <Alert severity="error" action={retryButton}>
      {error.message}
    </Alert>
  );
}
