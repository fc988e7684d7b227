import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from './Button';

interface PagedListProps<Item> {
  items: readonly Item[];
  pageSize: number;
  renderItem: (item: Item) => ReactNode;
}

/** Renders `items` into its parent's layout, one more page for each press of its button. */
export function PagedList<Item>({ items, pageSize, renderItem }: PagedListProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button label="Load more" variant="secondary" onPress={() => setVisibleCount(visibleCount + pageSize)} />
      )}
    </>
  );
}
