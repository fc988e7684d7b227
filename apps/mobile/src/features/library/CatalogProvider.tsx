import { type ReactElement, type ReactNode, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { CatalogStore } from './CatalogStore';
import { CatalogContext } from './useCatalog';

/** The catalog is public, so all accounts on the device share it. */
export function CatalogProvider({ children }: { children: ReactNode }): ReactElement {
  const { bundledCatalog, storage } = useServices();
  const [store] = useState(() => new CatalogStore(bundledCatalog, storage.openStorage('catalog')));
  return <CatalogContext value={store}>{children}</CatalogContext>;
}
