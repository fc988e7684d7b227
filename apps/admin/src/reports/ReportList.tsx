import { type AiReport, REPORT_REASON_LABELS } from '@crochet/contracts';
import { capitalize } from '@crochet/pattern';
import ReviewedIcon from '@mui/icons-material/Check';
import { Box, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable, DateField, DeleteWithConfirmButton } from 'react-admin';

import { ResourceList } from '../ui/ResourceList';

const Column = DataTable.Col<AiReport>;

const ANSWER_STYLE = { maxHeight: 240, overflowY: 'auto', overflowWrap: 'anywhere', whiteSpace: 'pre-wrap' };

export function ReportList(): ReactElement {
  return (
    <ResourceList
      sort={{ field: 'createdAt', order: 'DESC' }}
      empty={<Typography sx={{ p: 4 }}>No reported answers are waiting for review.</Typography>}
    >
      <DataTable bulkActionButtons={false} rowClick={false} size="medium" sx={{ td: { verticalAlign: 'top' } }}>
        <Column source="createdAt" label="Reported" field={DateField} />
        <Column source="tool" render={({ tool }) => capitalize(tool)} />
        <Column source="reason" render={({ reason }) => REPORT_REASON_LABELS[reason]} />
        <Column label="Answer" render={({ answer }) => <Box sx={ANSWER_STYLE}>{answer}</Box>} />
        <Column>
          <DeleteWithConfirmButton
            label="Reviewed"
            icon={<ReviewedIcon />}
            color="primary"
            confirmTitle="Remove this report?"
            confirmContent="It will be removed for every editor."
          />
        </Column>
      </DataTable>
    </ResourceList>
  );
}
