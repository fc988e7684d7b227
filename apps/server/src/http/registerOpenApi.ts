import { errorResponseSchema } from '@crochet/contracts';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';

import type { Server } from '../ServerModule';

/** Serves `GET /openapi.json`, generated from the schemas of the routes that are registered after this call. */
export async function registerOpenApi(server: Server): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Crochet Pattern Companion API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const { schema } = document.route;
      const security = document.route.config?.access === 'public' ? [] : [{ session: [] }];
      const response = { ...(schema?.response as object | undefined), default: errorResponseSchema };
      return jsonSchemaTransform({ ...document, schema: { ...schema, security, response } });
    },
    transformObject: jsonSchemaTransformObject,
  });
  server.get('/openapi.json', { schema: { hide: true }, config: { access: 'public' } }, () => server.swagger());
}
