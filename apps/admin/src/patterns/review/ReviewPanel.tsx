import { Alert, AlertTitle, Box, LinearProgress, Stack, Tab, Tabs, Typography } from '@mui/material';
import { type ReactElement, useState } from 'react';

import type { Figure, Review } from './createReview';
import { useReview } from './useReview';

type Previews = NonNullable<Review['previews']>;

export function ReviewPanel(): ReactElement {
  const { data: review, error, isFetching } = useReview();
  return (
    <Stack spacing={1}>
      <LinearProgress aria-label="Checking" sx={{ visibility: isFetching ? 'visible' : 'hidden' }} />
      {error && <Alert severity="error">The pattern could not be checked: {error.message}</Alert>}
      {review && <ProblemList problems={review.problems} />}
      {review?.previews && <PreviewTabs previews={review.previews} />}
    </Stack>
  );
}

function ProblemList({ problems }: Pick<Review, 'problems'>): ReactElement {
  if (problems.length === 0) {
    return <Alert role="status">Every row adds up, and the content rules pass.</Alert>;
  }
  return (
    <Alert role="status" severity="warning">
      <AlertTitle>Fix before publishing</AlertTitle>
      <Box component="ul" sx={{ m: 0, pl: 2 }}>
        {problems.map((problem, index) => (
          <li key={index}>{problem}</li>
        ))}
      </Box>
    </Alert>
  );
}

function PreviewTabs({ previews }: { previews: Previews }): ReactElement {
  const [tab, setTab] = useState<keyof Previews>('shapes');
  return (
    <>
      <Tabs variant="fullWidth" value={tab} onChange={(_event, value: keyof Previews) => setTab(value)}>
        <Tab value="shapes" label="Shape" />
        <Tab value="charts" label="Chart" />
        <Tab value="text" label="Full text" />
      </Tabs>
      {tab === 'text' ? (
        <Typography variant="body2" sx={{ whiteSpace: 'pre-wrap' }}>
          {previews.text}
        </Typography>
      ) : (
        previews[tab].map((figure, index) => <SvgFigure key={index} {...figure} />)
      )}
    </>
  );
}

function SvgFigure({ label, svg }: Figure): ReactElement {
  return (
    <figure>
      <Typography component="figcaption" variant="subtitle2">
        {label}
      </Typography>
      <Box
        component="img"
        alt={label}
        src={`data:image/svg+xml,${encodeURIComponent(svg)}`}
        sx={{ width: 1, borderRadius: 1, bgcolor: 'common.white' }}
      />
    </figure>
  );
}
