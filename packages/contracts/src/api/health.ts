import { z } from 'zod';

import type { Endpoint } from './Endpoint';

export const getHealthEndpoint = {
  method: 'GET',
  url: '/health',
  schema: {
    summary: 'Reports readiness: 200 when the database responds, otherwise 503',
    response: { 200: z.object({ status: z.literal('ok') }) },
  },
} satisfies Endpoint;
