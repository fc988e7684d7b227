import { deleteAiReportEndpoint, listAiReportsEndpoint } from '@crochet/contracts';

import type { ResourceClient } from '../api/ResourceClient';
import { sendRequest } from '../api/sendRequest';

export const reportClient: ResourceClient = {
  listRecords: async () => (await sendRequest(listAiReportsEndpoint)).reports,
  deleteRecord: (id) => sendRequest(deleteAiReportEndpoint, { params: { id } }),
};
