import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer } from './company';

/** Gives a test file its own server, which is a fresh install at the start of each test. */
export function serverForTests(options = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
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
