import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { clientFor, sessionOf } from '@/dev/company/actors';
import { startLocalServer } from '@/dev/server/local-server';
import { oneTimeCodes } from '@/server/db/schema/accounts';
import { announcements } from '@/server/db/schema/announcements';
import { idempotencyKeys } from '@/server/db/schema/idempotency-keys';
import { forgetExpiredAccess } from '@/server/features/accounts/expiry';
import { handle } from '@/server/http/handler';
import { LONGEST_ANSWER_BYTES } from '@/server/http/idempotency';
import { payMeasurer } from '@/server/features/payroll/measure';
import { runHandler } from '@/server/http/write-path';
import { announcementApi } from '@/shared/api/announcements';
import { authApi } from '@/shared/api/auth';
import { employeeApi } from '@/shared/api/employees';
import { mediaApi } from '@/shared/api/media';
import { officeApi } from '@/shared/api/offices';
import { deletionApi } from '@/shared/api/privacy';
import { HOUR_MS, MINUTE_MS } from '@/shared/calendar';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';

const server = serverForTests();
const NEWS = { title: 'Payday moves', body: 'It is on Friday.' };

const count = (table) => server.context.db.$count(table);

/** `keyed` is HR, sending every call under one key. */
async function setUp() {
  const company = await setUpCompany(server);
  const { token } = await sessionOf(server, company.admin.id, 'admin');
  const key = randomUUID();
  return { ...company, token, key, keyed: clientFor(server, token, key) };
}

test('sendings that reach two servers together act once, and a repeat says that it is one', async () => {
  const { token, key } = await setUp();
  const other = await startLocalServer(server.databaseUrl, { now: server.clock.now().toISOString() });
  try {
    const sites = [server, other, server, other, server, other];
    const replies = await Promise.all(sites.map((site) => clientFor(site, token, key)(announcementApi.create, NEWS)));
    expect(replies).toEqual(sites.map(() => replies[0]));
  } finally {
    await other.close();
  }
  const repeat = await fetch(server.url + announcementApi.create.path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', 'Idempotency-Key': key },
    body: JSON.stringify({ body: NEWS.body, title: NEWS.title }, null, 2),
  });
  expect(repeat.headers.get('Idempotent-Replayed')).toBe('true');
  expect(await count(announcements)).toBe(1);
});

test('a key is tied to its body, route and caller', async () => {
  const { keyed, key, hire } = await setUp();
  const { id } = await keyed(announcementApi.create, NEWS);
  const reused = { status: 422, code: 'key_reused' };
  expect(await refusalOf(keyed(announcementApi.create, { ...NEWS, title: 'Other' }))).toMatchObject(reused);
  expect(await refusalOf(keyed(announcementApi.remove, { id }))).toMatchObject(reused);

  const { token } = await sessionOf(server, (await hire({ role: 'admin' })).id, 'admin');
  await clientFor(server, token, key)(announcementApi.create, NEWS);
  expect(await refusalOf(clientFor(server, token, 'k'.repeat(256))(announcementApi.create, NEWS))).toMatchObject({
    status: 400,
  });
  expect(await count(announcements)).toBe(2);
});

test('a key is tied to a file’s bytes', async () => {
  const { keyed } = await setUp();
  const jpeg = await faces.nobody.selfie();
  const upload = (...parts) => keyed(mediaApi.upload, {}, new Blob(parts));
  expect(await upload(jpeg)).toEqual(await upload(jpeg));
  expect(await refusalOf(upload(jpeg, ' '))).toMatchObject({ code: 'key_reused' });
});

test('a refusal is not remembered', async () => {
  const { hr, keyed, office } = await setUp();
  expect(await refusalOf(keyed(officeApi.create, office))).toHaveProperty('fields.name');
  await hr(officeApi.update, { ...office, name: 'Old Makati' });
  expect(await keyed(officeApi.create, office)).toMatchObject({ name: 'Makati' });
});

const runUnderOneKey = (output, work) =>
  runHandler(
    handle({ ...authApi.requestCode, output }, work),
    { ...server.context, input: {} } as never,
    { key: 'key' },
    payMeasurer,
  );

test('work that is cut off leaves no key, so its repeat is done', async () => {
  const dropOwnConnection = ({ db }) => db.execute(sql`kill connection_id()`);
  await expect(runUnderOneKey(z.string(), dropOwnConnection)).rejects.toThrow();
  expect(await runUnderOneKey(z.string(), async () => 'done')).toEqual({ body: 'done', replayed: false });
});

test('an answer that is too long is not kept, and its repeat still does nothing', async () => {
  const send = () => runUnderOneKey(z.string(), async () => 'x'.repeat(LONGEST_ANSWER_BYTES));
  await send();
  await expect(send()).rejects.toMatchObject({ code: 'already_done' });
});

test('a key lasts a day, and is then cleared away', async () => {
  const { admin, key, keyed } = await setUp();
  await keyed(announcementApi.create, NEWS);
  async function repeatAfter(hours) {
    server.clock.advance(hours * HOUR_MS);
    await clientFor(server, (await sessionOf(server, admin.id, 'admin')).token, key)(announcementApi.create, NEWS);
    await forgetExpiredAccess.run(server.context, undefined, undefined);
    return count(announcements);
  }
  expect([await repeatAfter(23), await repeatAfter(2), await repeatAfter(1)]).toEqual([1, 2, 2]);
  server.clock.advance(24 * HOUR_MS);
  await forgetExpiredAccess.run(server.context, undefined, undefined);
  expect(await count(idempotencyKeys)).toBe(0);
});

test('under a key, one code is sent while it is fresh, and every wrong try counts', async () => {
  const { email } = (await setUp()).admin;
  const keyed = clientFor(server, undefined, 'key');
  await keyed(authApi.requestCode, { email });
  await keyed(authApi.requestCode, { email });
  const { text } = await server.inbox.take(email, 'sign-in code');
  const guess = () =>
    refusalOf(keyed(authApi.verifyAdmin, { email, code: text.includes('000000') ? '111111' : '000000' }));
  await guess();
  await guess();
  expect(await server.context.db.select().from(oneTimeCodes)).toMatchObject([{ wrongTries: 2 }]);
  server.clock.advance(6 * MINUTE_MS);
  await keyed(authApi.requestCode, { email });
  expect(await count(oneTimeCodes)).toBe(2);
});

test('a stored answer is sealed, and erasure removes it without letting the repeat act', async () => {
  const { hr, keyed, hire } = await setUp();
  const { id } = await hire();
  const edit = { ...(await hr(employeeApi.get, { id })), address: '12 Mabini Street' };
  await keyed(employeeApi.update, edit);
  const { db } = server.context;
  expect((await db.select().from(idempotencyKeys))[0].answer).toContain('Mabini');
  expect(String((await db.execute(sql`select answer from idempotency_keys`))[0][0].answer)).not.toContain('Mabini');

  await hr(deletionApi.grant, await hr(deletionApi.record, { employeeId: id }));
  expect(await db.select().from(idempotencyKeys)).toMatchObject([{ answer: null }]);
  expect(await refusalOf(keyed(employeeApi.update, edit))).toMatchObject({ status: 409, code: 'already_done' });
});
