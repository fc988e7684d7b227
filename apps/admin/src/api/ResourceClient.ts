import type { RaRecord } from 'react-admin';

/** The requests behind one react-admin resource. `Values` are those of its form. */
export interface ResourceClient<Values = unknown> {
  /** Returns all records. The data provider filters, sorts and pages them. */
  listRecords(): Promise<RaRecord[]>;
  getRecord?(id: string): Promise<RaRecord>;
  createRecord?(values: Values): Promise<RaRecord>;
  updateRecord?(id: string, values: Values & { revision: number }): Promise<RaRecord>;
  deleteRecord?(id: string): Promise<void>;
}
