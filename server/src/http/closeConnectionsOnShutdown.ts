import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/** Closes the connections that would keep `server.close()` waiting after the last response. */
export function closeConnectionsOnShutdown(server: FastifyInstance): void {
  const sockets = new Set<Socket>();
  server.server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  server.addHook('preClose', (done) => {
    // Otherwise the connection of each running request stays open for 72 s after its response.
    server.server.keepAliveTimeout = 1;
    // Clients open connections in advance. Node does not count one as idle until it has served a request.
    [...sockets].filter(({ bytesRead }) => bytesRead === 0).forEach((socket) => socket.destroy());
    done();
  });
}
