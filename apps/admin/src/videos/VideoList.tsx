import { FREE_VIDEO_IDS } from '@crochet/contracts';
import type { ReactElement } from 'react';
import { DataTable, DeleteWithConfirmButton } from 'react-admin';

import { ResourceList } from '../ui/ResourceList';
import type { VideoRecord } from './videoClient';

const Column = DataTable.Col<VideoRecord>;

export function VideoList(): ReactElement {
  return (
    <ResourceList sort={{ field: 'title', order: 'ASC' }} perPage={Number.MAX_SAFE_INTEGER} pagination={false}>
      <DataTable bulkActionButtons={false} size="medium">
        <Column source="title" sx={{ fontWeight: 700 }} />
        <Column label="Access" render={({ id }) => (FREE_VIDEO_IDS.includes(id) ? 'Free' : 'Pro')} />
        <Column
          source="durationSeconds"
          label="Length"
          render={({ durationSeconds }) => `${Math.round(durationSeconds)} s`}
        />
        <Column source="isFilmed" label="Video" render={({ isFilmed }) => (isFilmed ? 'Filmed' : 'Animation')} />
        <Column label="" render={({ isFilmed }) => isFilmed && <RestoreButton />} />
      </DataTable>
    </ResourceList>
  );
}

function RestoreButton(): ReactElement {
  return (
    <DeleteWithConfirmButton
      label="Go back to the animation"
      confirmTitle="Go back to the animation?"
      confirmContent="The filmed video will be deleted."
    />
  );
}
