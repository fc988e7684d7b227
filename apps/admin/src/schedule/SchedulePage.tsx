import AddIcon from '@mui/icons-material/Add';
import WarningIcon from '@mui/icons-material/WarningAmber';
import { Alert, Button, Card, Chip, List, ListItem, Stack, Typography } from '@mui/material';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Loading, Title } from 'react-admin';
import { Link } from 'react-router-dom';

import type { PatternRecord } from '../patterns/patternClient';
import { useAllPatterns } from '../patterns/useAllPatterns';
import { CatalogImage } from '../ui/CatalogImage';
import { LoadError } from '../ui/LoadError';
import { listComingWeeks, type Week } from './listComingWeeks';

const PUBLICATION_HOUR = 9;
const MAX_LISTED_COUNT = 12;

export function SchedulePage(): ReactElement {
  const { data: patterns, error } = useAllPatterns();
  if (!patterns) {
    return error ? <LoadError error={error} /> : <Loading />;
  }
  const weeks = listComingWeeks(patterns, new Date());
  const emptyCount = weeks.filter((week) => week.patterns.length === 0).length;
  return (
    <Stack spacing={2} sx={{ pt: 2 }}>
      <Title title="Coming weeks" />
      <Alert severity={emptyCount === 0 ? 'success' : 'warning'}>
        {emptyCount === 0
          ? `Each of these ${weeks.length} weeks has a new pattern.`
          : `There is no new pattern in ${emptyCount} of these ${weeks.length} weeks.`}
      </Alert>
      <Card>
        <List disablePadding>
          {weeks.map((week) => (
            <WeekItem key={week.start.valueOf()} {...week} />
          ))}
        </List>
      </Card>
    </Stack>
  );
}

function WeekItem({ start, patterns }: Week<PatternRecord>): ReactElement {
  const nextHour = dayjs().add(1, 'hour').startOf('hour');
  const scheduledAt = (start.isBefore(nextHour) ? nextHour : start.hour(PUBLICATION_HOUR)).toISOString();
  return (
    <ListItem divider sx={{ display: { xs: 'block', sm: 'flex' }, gap: 2, minHeight: 64 }}>
      <Typography sx={{ width: 140, flexShrink: 0, fontWeight: 700 }}>
        {start.format('D MMM')} – {start.endOf('isoWeek').format('D MMM')}
      </Typography>
      <Stack direction="row" sx={{ flex: 1, flexWrap: 'wrap', alignItems: 'center', columnGap: 1 }}>
        {patterns.length === 0 && (
          <Chip icon={<WarningIcon />} label="No pattern" size="small" color="warning" variant="outlined" />
        )}
        {patterns.slice(0, MAX_LISTED_COUNT).map(({ id, title, imageKey }) => (
          <Button
            key={id}
            component={Link}
            to={`/patterns/${id}`}
            color="inherit"
            startIcon={<CatalogImage imageKey={imageKey} size={36} />}
          >
            {title}
          </Button>
        ))}
        {patterns.length > MAX_LISTED_COUNT && `and ${patterns.length - MAX_LISTED_COUNT} more`}
      </Stack>
      <Button
        component={Link}
        to="/patterns/create"
        state={{ record: { status: 'scheduled', scheduledAt }, _scrollToTop: true }}
        startIcon={<AddIcon />}
      >
        Write one
      </Button>
    </ListItem>
  );
}
