import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createScratchDatabase } from '@/dev/server/database';
import { startTestServer } from './company';
import { rewindShots } from './faces';

/** Migrating takes seconds, so a worker's files take turns in one database, which is dropped when the run ends. */
async function openWorkerDatabase() {
  const database = await createScratchDatabase(`${inject('databasePrefix')}_${process.env.VITEST_POOL_ID}`);
  await database.empty();
  return { ...database, drop: database.empty };
}

export function startServerForFile(options = {}) {
  rewindShots();
  return startTestServer({ openDatabase: openWorkerDatabase, ...options });
}

/** Gives a test file its own server, which is a fresh install at the start of each test. */
export function serverForTests(options = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => void Object.assign(server, await startServerForFile(options)));
  beforeEach(() => server.reset());
  afterAll(() => server.close());
  return server;
}

/** The refusal that a call must end in. */
export const refusalOf = (call) =>
  call.then(
    (reply) => Promise.reject(new Error(`The call was not refused, and gave ${JSON.stringify(reply)}`)),
    (error) => (error.body ? { status: error.status, ...error.body } : Promise.reject(error)),
  );
