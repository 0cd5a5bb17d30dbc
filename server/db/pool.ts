import { setMaxListeners } from 'node:events';
import { connect } from 'node:net';
import { createPool, type PoolConnection } from 'mysql2/promise';
import { connectionOptions } from './connection-options';
import { DatabaseUnavailable } from './errors';

export interface PoolLimits {
  connections: number;
  /** How long work may wait for a free connection. */
  waitMs: number;
}

const KEEP_ALIVE_MS = 10_000;

/** Connections to one host. */
export function openPool(url: string, { connections, waitMs }: PoolLimits) {
  const abandoned = new AbortController();
  const { signal } = abandoned;
  setMaxListeners(0, signal);
  const pool = createPool({
    ...connectionOptions(url),
    connectionLimit: connections,
    stream: ({ config: { host, port } }: { config: { host: string; port: number } }) =>
      connect({ host, port, signal, noDelay: true, keepAlive: true, keepAliveInitialDelay: KEEP_ALIVE_MS }),
  });
  // Under REPEATABLE READ a count taken after a lock can still miss rows, which would let limits be passed.
  pool.pool.on('connection', (connection) =>
    connection.query('set session transaction isolation level read committed', () => {}),
  );

  return {
    url,
    /** The driver would wait without end, so one stuck table could hang every request. */
    borrow: () =>
      new Promise<PoolConnection>((resolve, reject) => {
        let late = false;
        const deadline = setTimeout(() => {
          late = true;
          reject(new DatabaseUnavailable('NO_FREE_CONNECTION'));
        }, waitMs);
        pool
          .getConnection()
          .then(
            (connection) => (late ? connection.release() : resolve(connection)),
            ({ code }: { code?: string }) => reject(new DatabaseUnavailable(code ?? 'POOL_CLOSED')),
          )
          .finally(() => clearTimeout(deadline));
      }),
    close: () => pool.end().catch(() => {}),
    /** Fails whatever still waits on a host that may never answer. */
    abandon() {
      void this.close();
      abandoned.abort();
    },
  };
}
