import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** PUBLIC_URL contains the port, so the port is chosen before the server listens. */
export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}
