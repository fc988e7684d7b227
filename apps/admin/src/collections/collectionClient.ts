import {
  type CollectionInput,
  createCollectionEndpoint,
  deleteCollectionEndpoint,
  listCollectionsEndpoint,
  updateCollectionEndpoint,
} from '@crochet/contracts';

import type { ResourceClient } from '../api/ResourceClient';
import { sendRequest } from '../api/sendRequest';

export const collectionClient: ResourceClient<CollectionInput> = {
  listRecords: () => sendRequest(listCollectionsEndpoint),
  createRecord: (body) => sendRequest(createCollectionEndpoint, { body }),
  updateRecord: (id, body) => sendRequest(updateCollectionEndpoint, { params: { id }, body }),
  deleteRecord: (id) => sendRequest(deleteCollectionEndpoint, { params: { id } }),
};
