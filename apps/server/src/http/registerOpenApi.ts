import { type Endpoint, errorResponseSchema } from '@crochet/contracts';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Server } from '../ServerModule';

const uploadSchema = z.object({ file: z.file() });

/** Serves `GET /openapi.json`, generated from the schemas of the routes that are registered after this call. */
export async function registerOpenApi(server: Server): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Crochet Pattern Companion API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const schema = (document.route.schema ?? {}) as Endpoint['schema'];
      const security = document.route.config?.access === 'public' ? [] : [{ session: [] }];
      const body = schema.consumes ? uploadSchema : schema.body;
      const response = { ...describeSuccess(schema), default: errorResponseSchema };
      return jsonSchemaTransform({ ...document, schema: { ...schema, security, body, response } });
    },
    transformObject: jsonSchemaTransformObject,
  });
  server.get('/openapi.json', { schema: { hide: true }, config: { access: 'public' } }, () => server.swagger());
}

function describeSuccess({ response, responseContentTypes }: Endpoint['schema']): object {
  if (responseContentTypes) {
    return { 200: { content: Object.fromEntries(responseContentTypes.map((type) => [type, { schema: z.file() }])) } };
  }
  return response ?? { 204: z.null() };
}
