import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

/** Serves the files in `root` on loopback, with byte ranges. */
export async function serveDirectory(root: string) {
  const server = fastify({ forceCloseConnections: true }).register(fastifyStatic, { root });
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}
