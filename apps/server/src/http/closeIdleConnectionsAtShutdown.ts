import type { Socket } from 'node:net';

import type { Server } from '../ServerModule';

/** Ends the two kinds of idle connection that Node's `close` waits for. */
export function closeIdleConnectionsAtShutdown(server: Server): void {
  const sockets = new Set<Socket>();
  server.server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  server.addHook('preClose', (done) => {
    // A keep-alive connection whose response ends during shutdown.
    server.server.keepAliveTimeout = 1;
    // A connection that a client has opened in advance and has not used.
    [...sockets].filter(({ bytesRead }) => bytesRead === 0).forEach((socket) => socket.destroy());
    // The port stays open until the other hooks have finished.
    server.server.on('connection', (socket: Socket) => socket.destroy());
    done();
  });
}
