import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Serves on a free loopback port. */
export async function serveOnLoopback(app: RequestListener) {
  // It closes no idle connection, since a caller on a busy machine may be reusing it at that moment.
  const listener = createServer({ keepAliveTimeout: 0 }, app);
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => listener.close().closeAllConnections(),
  };
}
