import type {
  CreateParams,
  DataProvider,
  DeleteParams,
  GetListParams,
  GetOneParams,
  RaRecord,
  UpdateParams,
} from 'react-admin';

import { collectionClient } from '../collections/collectionClient';
import { patternClient } from '../patterns/patternClient';
import { reportClient } from '../reports/reportClient';
import { videoClient } from '../videos/videoClient';
import { queryRecords } from './queryRecords';
import type { ResourceClient } from './ResourceClient';

const CLIENTS = { collections: collectionClient, patterns: patternClient, reports: reportClient, videos: videoClient };

function getClient(resource: string): ResourceClient {
  return CLIENTS[resource as keyof typeof CLIENTS];
}

async function getRecord(client: ResourceClient, id: string): Promise<RaRecord> {
  const record = (await client.getRecord?.(id)) ?? (await client.listRecords()).find((other) => other.id === id);
  if (!record) {
    throw new Error('This no longer exists.');
  }
  return record;
}

/** Has no methods for bulk actions or references, which no page uses. */
export const dataProvider = {
  getList: async (resource: string, params: GetListParams) =>
    queryRecords(await getClient(resource).listRecords(), params),
  getOne: async (resource: string, { id }: GetOneParams) => ({
    data: await getRecord(getClient(resource), String(id)),
  }),
  create: async (resource: string, { data }: CreateParams) => ({
    data: await getClient(resource).createRecord?.(data),
  }),
  update: async (resource: string, { id, data }: UpdateParams) => ({
    data: await getClient(resource).updateRecord?.(String(id), { ...data, revision: Number(data.revision) }),
  }),
  delete: async (resource: string, { id }: DeleteParams<RaRecord>) => {
    await getClient(resource).deleteRecord?.(String(id));
    return { data: { id } };
  },
} as DataProvider;
