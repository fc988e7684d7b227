import { CATEGORY_LABELS, DIFFICULTY_LABELS } from '@crochet/contracts';
import { Chip } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable, DateField, SearchInput, SelectInput } from 'react-admin';

import { CatalogImage } from '../ui/CatalogImage';
import { ResourceList } from '../ui/ResourceList';
import { WIDE_ONLY_COLUMN } from '../ui/theme';
import { toChoices } from '../ui/toChoices';
import type { PatternRecord } from './patternClient';
import { STATUS_LABELS } from './publicationStatus';

const STATUS_COLORS = { draft: 'default', scheduled: 'warning', published: 'success' } as const;

const FILTERS = [
  <SearchInput key="q" source="q" alwaysOn />,
  <SelectInput key="status" source="status" choices={toChoices(STATUS_LABELS)} alwaysOn />,
  <SelectInput key="category" source="category" choices={toChoices(CATEGORY_LABELS)} alwaysOn />,
];

const Column = DataTable.Col<PatternRecord>;

export function PatternList(): ReactElement {
  return (
    <ResourceList filters={FILTERS} sort={{ field: 'publishedAt', order: 'DESC' }} perPage={25}>
      <DataTable bulkActionButtons={false}>
        <Column label="Picture" render={({ imageKey }) => <CatalogImage imageKey={imageKey} size={56} />} />
        <Column source="title" sx={{ fontWeight: 700 }} />
        <Column source="category" sx={WIDE_ONLY_COLUMN} render={({ category }) => CATEGORY_LABELS[category]} />
        <Column
          label="Difficulty"
          sx={WIDE_ONLY_COLUMN}
          render={({ difficulty }) => difficulty && DIFFICULTY_LABELS[difficulty]}
        />
        <Column
          source="isPro"
          label="Access"
          sx={WIDE_ONLY_COLUMN}
          render={({ isPro }) => isPro !== undefined && (isPro ? 'Pro' : 'Free')}
        />
        <Column
          source="status"
          render={({ status }) => (
            <Chip size="small" variant="outlined" label={STATUS_LABELS[status]} color={STATUS_COLORS[status]} />
          )}
        />
        <Column source="publishedAt" label="Date" sx={WIDE_ONLY_COLUMN} field={DateField} />
      </DataTable>
    </ResourceList>
  );
}
