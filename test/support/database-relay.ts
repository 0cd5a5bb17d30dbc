import { once } from 'node:events';
import { createConnection, createServer } from 'node:net';
import { onTestFinished } from 'vitest';
import { startLocalServer } from '@/dev/server/local-server';

/** A second server on the same database, through a line that the test can cut and mend. */
export async function startServerBehindRelay({ databaseUrl, clock }) {
  const database = new URL(databaseUrl);
  const sockets = [];
  const relay = createServer((inbound) => {
    const outbound = createConnection(Number(database.port || 3306), database.hostname);
    sockets.push(
      inbound.on('error', () => {}),
      outbound.on('error', () => {}),
    );
    inbound.pipe(outbound).pipe(inbound);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address();
  const relayed = Object.assign(new URL(database), { host: `127.0.0.1:${port}` }).href;
  const server = await startLocalServer(relayed, { now: clock.now() });
  onTestFinished(() => server.close().then(() => void relay.close()));
  server.context.log.silent = true;
  return {
    ...server,
    cutDatabaseOff() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
    bringDatabaseBack: () => once(relay.listen(port, '127.0.0.1'), 'listening'),
  };
}
