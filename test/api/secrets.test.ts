import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { is, sql } from 'drizzle-orm';
import { getTableConfig, MySqlTable } from 'drizzle-orm/mysql-core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { clientFor } from '@/dev/company/actors';
import { importFile } from '@/dev/company/files';
import { LOCAL_SETTINGS } from '@/dev/server/local-server';
import { SEALED_TYPE } from '@/server/db/columns';
import { sealedHeader, setDataKey, unseal } from '@/server/db/data-key';
import { rotateDataKey } from '@/server/db/key-rotation';
import { migrateDatabase } from '@/server/db/migrate';
import { loggable } from '@/server/services/logger';
import { auditApi } from '@/shared/api/audit';
import { authApi } from '@/shared/api/auth';
import { employeeApi } from '@/shared/api/employees';
import { profileApi } from '@/shared/api/profile';
import { undoApi } from '@/shared/api/undo';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { captureLog } from '@/test/support/log';
import { everyRow } from '@/test/support/rows';
import { NUMBERS } from '@/test/support/whole-company';

const server = serverForTests({ environment: { LOG_LEVEL: 'http' } });

const everyValue = async () =>
  Object.values(await everyRow(server.context.db))
    .flat()
    .flatMap(Object.values);

const isSealed = (value) => Buffer.isBuffer(value) && value.indexOf(sealedHeader()) === 0;

test('sealed columns have a type of their own, and every table has the primary key that rotation and clusters need', () => {
  const tables = Object.values(import.meta.glob('/server/db/schema/*.ts', { eager: true }))
    .flatMap(Object.values)
    .filter((each) => is(each, MySqlTable))
    .map(getTableConfig);
  expect(
    tables
      .filter(({ columns, primaryKeys }) => !primaryKeys.length && !columns.some(({ primary }) => primary))
      .map(({ name }) => name),
  ).toEqual([]);
  const blobs = tables.flatMap(({ columns }) => columns).filter((column) => /blob/.test(column.getSQLType()));
  const sealed = blobs.filter((column) => isSealed(column.mapToDriverValue(Buffer.from('')))).map(({ name }) => name);
  expect(sealed).toEqual(expect.arrayContaining([...Object.keys(NUMBERS), 'jpeg', 'embedding']));
  expect(blobs.filter((column) => column.getSQLType() === SEALED_TYPE).map(({ name }) => name)).toEqual(sealed);
});

test('neither the database nor the log holds a number, photo, code or token as it is', async () => {
  const log = captureLog(server);
  const { hire, hr } = await setUpCompany(server);
  const ana = await hire({ ...NUMBERS, lastName: 'Dimaculangan', face: faces.own });
  await ana.punch();
  await hr(employeeApi.list, { search: 'Dimaculangan' });
  const code = await server.mailedCode(ana.email);
  const { token } = await server.anonymous(authApi.verify, { email: ana.email, code, deviceId: `phone-of-${ana.id}` });
  expect(await clientFor(server, token)(profileApi.get, {})).toMatchObject({ sss: NUMBERS.sss });

  // A mail that is still waiting, with a fault that quotes it.
  const send = vi
    .spyOn(server.context.mailer, 'send')
    .mockImplementation((mail) => Promise.reject(new Error(JSON.stringify(mail))));
  await server.anonymous(authApi.requestCode, { email: ana.email });
  await expect.poll(() => log.map(({ message }) => message), { timeout: 20_000 }).toContain('A job failed');
  const stored = (await everyValue()).map(String).join('\n');
  send.mockRestore();
  const { text } = await server.inbox.take(ana.email, 'sign-in code');

  const logged = JSON.stringify(log);
  for (const secret of [...Object.values(NUMBERS), token, new RegExp(`\\b${code}\\b`), text.slice(0, 27)])
    expect(stored + logged).not.toMatch(secret);
  const jpegStart = Buffer.from('ffd8ffdb0043', 'hex');
  expect((await everyValue()).filter((value) => Buffer.isBuffer(value) && value.includes(jpegStart))).toEqual([]);
  expect(logged).toContain('/auth/verify');
  for (const personal of ['Dimaculangan', ana.email, ana.id]) expect(logged).not.toContain(personal);
});

test('a failed query is logged by its code and request id, without its values', async () => {
  const log = captureLog(server);
  const fault = await server.context.db
    .execute(sql`select ${'₱45,000\n    at home'} from nowhere`)
    .catch((error) => error);
  expect(fault.message).toContain('₱45,000');
  expect(loggable(fault).fault).toBe('ER_NO_SUCH_TABLE');

  vi.spyOn(server.context.db, 'execute').mockRejectedValueOnce(fault);
  const response = await fetch(`${server.url}/health`);
  const requestId = response.headers.get('X-Request-Id');
  expect(await response.json()).toEqual({
    code: 'server_fault',
    requestId,
    message: expect.stringContaining(requestId),
  });
  expect(log).toContainEqual(expect.objectContaining({ level: 'error', requestId, route: '/health' }));
  expect(JSON.stringify(log)).not.toMatch(/45,000|at home/);
});

test('a command whose query fails prints the cause, without the values', async () => {
  const { db } = server.context;
  await db.execute(sql`alter table audit_entries add constraint refuse_all check (action = '')`);
  onTestFinished(async () => void (await db.execute(sql`alter table audit_entries drop constraint refuse_all`)));
  const env = { ...process.env, ...LOCAL_SETTINGS, DATABASE_URL: server.databaseUrl, SMTP_URL: server.inbox.url };
  const { stderr } = await promisify(execFile)(
    'npm',
    ['run', '-s', 'cli', '--', 'create-admin', 'hr@example.test', 'Ana', 'Dimaculangan'],
    { env },
  ).catch((failure) => failure);
  expect(stderr).toContain('The database could not do this');
  expect(stderr).not.toContain('Dimaculangan');
});

test('a wrong key stops the start, and after rotation the new key alone opens everything', async () => {
  captureLog(server);
  const [oldKey, newKey] = [LOCAL_SETTINGS.DATA_KEY, 'ab'.repeat(32)];
  onTestFinished(() => setDataKey(oldKey));
  const startWith = (key) => (setDataKey(key), migrateDatabase(server.databaseUrl));
  const opened = async () => (await everyValue()).filter(isSealed).map((value) => unseal(value).toString('base64'));
  const { hire, hr } = await setUpCompany(server);
  const ana = await hire({ ...NUMBERS, face: faces.own });
  await importFile(hr, 'employees', 'Employee no,First name,Last name,TIN\nE1,Ana,Cruz 1,999888777');
  const { undoId } = (await hr(auditApi.list, { search: 'masterlist' })).rows[0];
  await Promise.all(Array.from({ length: 110 }, () => hr(authApi.issueCode, { id: ana.id })));
  await startWith(oldKey);
  const before = await opened();

  await expect(startWith(newKey)).rejects.toThrow('DATA_KEY is not the key that this database is encrypted under');
  await startWith(`${newKey},${oldKey}`);
  expect(await rotateDataKey(server.context.db)).toBe(before.length);
  await startWith(newKey);
  expect(await opened()).toEqual(before);
  await hr(undoApi.undo, { id: undoId });
  expect(await hr(employeeApi.get, { id: ana.id })).toMatchObject(NUMBERS);
  expect(await ana.punch()).toMatchObject({ status: 'accepted' });

  await expect(startWith(oldKey)).rejects.toThrow('DATA_KEY is not the key');
  expect(await refusalOf(hr(employeeApi.get, { id: ana.id }))).toMatchObject({ status: 500 });
});
