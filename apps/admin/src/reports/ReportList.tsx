import { type AiReport, REPORT_REASON_LABELS } from '@crochet/contracts';
import { capitalize } from '@crochet/pattern';
import { Box, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable, DateField, DeleteWithConfirmButton, List } from 'react-admin';

const Column = DataTable.Col<AiReport>;

const ANSWER_STYLE = { maxHeight: 240, overflowY: 'auto', overflowWrap: 'anywhere', whiteSpace: 'pre-wrap' };

export function ReportList(): ReactElement {
  return (
    <List
      sort={{ field: 'createdAt', order: 'DESC' }}
      exporter={false}
      empty={<Typography sx={{ p: 4 }}>No reported answers are waiting for review.</Typography>}
    >
      <DataTable bulkActionButtons={false} rowClick={false}>
        <Column source="createdAt" label="Reported" field={DateField} />
        <Column source="tool" render={({ tool }) => capitalize(tool)} />
        <Column source="reason" render={({ reason }) => REPORT_REASON_LABELS[reason]} />
        <Column label="Answer" render={({ answer }) => <Box sx={ANSWER_STYLE}>{answer}</Box>} />
        <Column>
          <DeleteWithConfirmButton
            label="Reviewed"
            confirmTitle="Remove this report?"
            confirmContent="It will be removed for every editor."
            successMessage="Report removed"
          />
        </Column>
      </DataTable>
    </List>
  );
}
