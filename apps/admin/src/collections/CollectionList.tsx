import { type EditableCollection, orderCollectionsEndpoint } from '@crochet/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { DataTable, useListContext, useNotify, useRefresh } from 'react-admin';

import { sendRequest } from '../api/sendRequest';
import { ResourceList } from '../ui/ResourceList';
import { WIDE_ONLY_COLUMN } from '../ui/theme';
import { Banner } from './Banner';
import { MoveButtons } from './MoveButtons';

const Column = DataTable.Col<EditableCollection>;

export function CollectionList(): ReactElement {
  return (
    <ResourceList sort={{ field: 'order', order: 'ASC' }} perPage={Number.MAX_SAFE_INTEGER} pagination={false}>
      <CollectionTable />
    </ResourceList>
  );
}

function CollectionTable(): ReactElement {
  const ids = useListContext<EditableCollection>().data?.map(({ id }) => id) ?? [];
  const notify = useNotify();
  const refresh = useRefresh();
  const { mutate: saveOrder } = useMutation({
    mutationFn: (orderedIds: string[]) => sendRequest(orderCollectionsEndpoint, { body: { ids: orderedIds } }),
    onSuccess: () => refresh(),
    onError: ({ message }) => notify(message, { type: 'error' }),
  });
  return (
    <DataTable bulkActionButtons={false}>
      <Column label="Banner" render={(collection) => <Banner collection={collection} />} />
      <Column source="description" disableSort sx={WIDE_ONLY_COLUMN} />
      <Column
        label="Order"
        render={({ id, title }) => <MoveButtons ids={ids} id={id} title={title} onChange={saveOrder} />}
      />
    </DataTable>
  );
}
