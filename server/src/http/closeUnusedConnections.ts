import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/** Clients open connections in advance. Node does not count one as idle until it has served a request. */
export function closeUnusedConnectionsOnShutdown(server: FastifyInstance): void {
  const sockets = new Set<Socket>();
  server.server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  server.addHook('preClose', (done) => {
    [...sockets].filter(({ bytesRead }) => bytesRead === 0).forEach((socket) => socket.destroy());
    done();
  });
}
