import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

/** Inputs beside a preview that stays in view. */
export function FormLayout({ preview, children }: { preview: ReactNode; children: ReactNode }): ReactElement {
  return (
    <Box sx={{ display: 'grid', gridTemplateColumns: { lg: 'minmax(0, 3fr) minmax(0, 2fr)' }, gap: 4, width: 1, p: 1 }}>
      <Stack spacing={2}>{children}</Stack>
      <Box
        component="aside"
        sx={{ position: 'sticky', top: 64, alignSelf: 'start', maxHeight: { lg: '80vh' }, overflow: 'auto' }}
      >
        {preview}
      </Box>
    </Box>
  );
}

export function FormSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title}>
      <Typography variant="h6" component="h2" gutterBottom>
        {title}
      </Typography>
      {children}
    </section>
  );
}

export function InputRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack direction={{ sm: 'row' }} sx={{ columnGap: 2, width: 1 }}>
      {children}
    </Stack>
  );
}
