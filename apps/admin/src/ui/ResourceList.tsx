import type { ReactElement } from 'react';
import {
  CreateButton,
  List,
  type ListProps,
  Pagination,
  TopToolbar,
  useListContext,
  useResourceDefinition,
} from 'react-admin';

import { LoadError } from './LoadError';

/** A list that shows a failed request in place, where react-admin would show a notification over an empty table. */
export function ResourceList(props: ListProps): ReactElement {
  const { hasCreate } = useResourceDefinition();
  const actions = (
    <TopToolbar>
      <CreateButton variant="contained" size="medium" />
    </TopToolbar>
  );
  return (
    <List
      actions={hasCreate ? actions : false}
      error={<ListError />}
      pagination={<ListPagination />}
      queryOptions={{ onError: () => undefined }}
      {...props}
    />
  );
}

function ListError(): ReactElement | null {
  const { error } = useListContext();
  return error && <LoadError error={error} />;
}

function ListPagination(): ReactElement | null {
  return useListContext().error ? null : <Pagination />;
}
