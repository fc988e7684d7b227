import { Card, CssBaseline, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

export function AuthCard({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card component="main" sx={{ maxWidth: 420, mx: 'auto', mt: '15vh', p: 4 }}>
      <CssBaseline enableColorScheme />
      <Stack spacing={2}>
        <Typography color="primary" sx={{ fontWeight: 700 }}>
          Crochet Companion
        </Typography>
        <Typography variant="h5" component="h1">
          {title}
        </Typography>
        {children}
      </Stack>
    </Card>
  );
}
