import { fileURLToPath } from 'node:url';

import fastifyStatic from '@fastify/static';
import { z } from 'zod';

import { registerPageHeaders } from '../../http/registerPageHeaders';
import type { ServerModule } from '../../ServerModule';

const ADMIN_DIRECTORY = fileURLToPath(new URL('../../../../admin/dist', import.meta.url));
const ASSET_NAME = /^[\w-]+(\.[\w-]+)+$/;

const config = { access: 'public' } as const;
const schema = { hide: true };

/** Serves the files that `npm run build` makes of apps/admin. They hold no data; the /editor routes authorize that. */
export const adminModule: ServerModule = {
  async registerRoutes(server) {
    await registerPageHeaders(server, { mediaSrc: ['blob:'] });
    await server.register(fastifyStatic, { root: ADMIN_DIRECTORY, serve: false });

    // A relative redirect also works when PUBLIC_URL has a path.
    server.get('/admin', { config, schema }, (_request, reply) => reply.redirect('admin/'));
    server.get('/admin/', { config, schema }, (_request, reply) => reply.sendFile('index.html'));
    server.get(
      '/admin/assets/:name',
      { config, schema: { ...schema, params: z.object({ name: z.string().regex(ASSET_NAME) }) } },
      ({ params }, reply) => reply.sendFile(`assets/${params.name}`, { maxAge: '1y', immutable: true }),
    );
  },
};
