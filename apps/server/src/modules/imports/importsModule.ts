import { ApiError, extractPdfTextEndpoint, MAX_PDF_BYTES } from '@crochet/contracts';

import { readUploadedFile } from '../../http/readUploadedFile';
import type { ServerModule } from '../../ServerModule';
import { enforceRateLimit, getClientNetwork, type RateLimit } from '../rateLimits/enforceRateLimit';
import { extractPdfText } from './extractPdfText';

/** Anyone can create anonymous sessions, so the limit applies to the network and not to the user. */
const PDFS_PER_NETWORK: RateLimit = { name: 'pdfsPerNetwork', maxRequestCount: 30, windowSeconds: 600 };
const MAX_CHILD_PROCESS_COUNT = 4;

export const importsModule: ServerModule = {
  registerRoutes(server, context) {
    let childProcessCount = 0;
    server.route({
      ...extractPdfTextEndpoint,
      config: { access: 'session' },
      handler: async (request) => {
        await enforceRateLimit(context, PDFS_PER_NETWORK, getClientNetwork(request));
        const bytes = await readUploadedFile(request, MAX_PDF_BYTES);
        if (childProcessCount >= MAX_CHILD_PROCESS_COUNT) {
          throw new ApiError('service_unavailable', `${MAX_CHILD_PROCESS_COUNT} PDFs are already being read`);
        }
        childProcessCount += 1;
        try {
          return await extractPdfText(bytes);
        } finally {
          childProcessCount -= 1;
        }
      },
    });
  },
};
