import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { declaredRoutes, wireSchemaOf } from '@/scripts/contract';
import { idempotencyKeys } from '@/server/db/schema/idempotency-keys';
import { keepsAnswer } from '@/shared/contract/idempotency';
import { isWrite } from '@/shared/contract/route';
import { digestOfEachTable } from '@/test/support/rows';
import { openSandbox } from './sandbox';

const routes = await declaredRoutes();
const writes = Object.keys(routes).filter((name) => isWrite(routes[name]));
let sandbox;

beforeAll(async () => void (sandbox = await openSandbox()));
afterEach(async () => void (await sandbox.undo()));
afterAll(() => sandbox.close());

test.each(writes)('%s, sent twice with one key, acts once', async (name) => {
  const route = routes[name];
  const [{ admitted, privy }, input = {}, file] = sandbox.table[name];
  const caller = privy.find((each) => admitted.includes(each));
  const key = randomUUID();

  const first = await sandbox.send(caller, route, input, file, key);
  expect(first).toMatchObject({ status: 200 });
  const afterFirst = await digestOfEachTable(sandbox.context.db);
  const second = await sandbox.send(caller, route, input, file, key);
  expect(await digestOfEachTable(sandbox.context.db)).toEqual(afterFirst);

  if (name === 'authApi.signOut') expect(second.status).toBe(401);
  else if (keepsAnswer(route)) expect(second).toEqual(first);
  else {
    expect(second).toMatchObject({ status: 409, reply: { code: 'already_done' } });
    expect(await sandbox.context.db.select().from(idempotencyKeys)).toMatchObject([{ answer: null }]);
  }
});

test('a write that answers with a token, secret or password declares it', () => {
  const holdsSecret = (name) =>
    /"\w*(token|secret|password)":/i.test(JSON.stringify(wireSchemaOf(routes[name].output)));
  expect(writes.filter(holdsSecret)).toContain('authApi.verify');
  expect(writes.filter((name) => holdsSecret(name) && !routes[name].secretAnswer)).toEqual([]);
});
