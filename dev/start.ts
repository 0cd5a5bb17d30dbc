import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';
import getPort from 'get-port';
import { employees } from '@/server/db/schema/employees';
import { loadDemoCompany } from './demo/load';
import { DEV_BUNDLE, DEV_DATABASE, DEV_HOST, DEV_PORT } from './server/addresses';
import { createDatabase, databaseUrl, dropDatabase, tablesOf } from './server/database';
import { startLocalServer } from './server/local-server';

/** This table exists while the demo loads, so that a load which was cut off starts over. */
const LOADING = 'demo_is_loading';

async function prepareDatabase(fresh: boolean | undefined) {
  if (fresh || (await tablesOf(DEV_DATABASE)).includes(LOADING)) await dropDatabase(DEV_DATABASE);
  await createDatabase(DEV_DATABASE);
  const server = await startLocalServer(databaseUrl(DEV_DATABASE));
  const { db } = server.context;
  if (!(await db.$count(employees))) {
    console.log('Loading the demo company…');
    await db.execute(`create table ${LOADING} (id int primary key)`);
    await loadDemoCompany(server);
    await db.execute(`drop table ${LOADING}`);
  }
  await server.close();
}

async function announceWhenBundled() {
  console.log('Bundling the app…');
  const url = `http://${['127.0.0.1', '0.0.0.0', '::'].includes(DEV_HOST) ? 'localhost' : DEV_HOST}:${DEV_PORT}`;
  const isServed = () =>
    fetch(`${url}${DEV_BUNDLE}`).then(
      ({ status }) => status <= 500,
      () => false,
    );
  while (!(await isServed())) await pause(500);
  console.log(`\nTapat is ready. Open ${url}\n`);
}

async function main() {
  const { fresh } = parseArgs({ options: { fresh: { type: 'boolean' } } }).values;
  if ((await getPort({ port: DEV_PORT, host: DEV_HOST })) !== DEV_PORT)
    throw new Error(`Port ${DEV_PORT} is in use: set PORT to another.`);
  await prepareDatabase(fresh);
  const bundlerPort = await getPort({ port: 8081 });
  const { result } = concurrently(
    [
      {
        name: 'api',
        command: 'tsx watch --clear-screen=false dev/server/index.ts',
        env: { BUNDLER_PORT: bundlerPort },
      },
      {
        name: 'app',
        command: `expo start --port ${bundlerPort}`,
        env: { EXPO_OFFLINE: 1, EXPO_NO_TELEMETRY: 1, EXPO_NO_TYPESCRIPT_SETUP: 1 },
      },
    ],
    // The bundler's own address would only mislead, and its errors show in the browser.
    { killOthersOn: ['failure', 'success'], hide: ['app'] },
  );
  void announceWhenBundled();
  await result.catch(() =>
    Promise.reject(new Error('The API or the bundler stopped. `npx expo start` shows the bundler’s own messages.')),
  );
}

main().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
