import { expect, test } from 'vitest';
import { importFile } from '@/dev/company/files';
import { StandInTerminal } from '@/dev/company/terminal';
import { punches } from '@/server/db/schema/punches';
import { terminalCallers, terminalTaps } from '@/server/db/schema/terminals';
import { auditApi } from '@/shared/api/audit';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { terminalApi } from '@/shared/api/terminals';
import { timeRecordApi } from '@/shared/api/time-records';
import { undoApi } from '@/shared/api/undo';
import { HOUR_MS } from '@/shared/calendar';
import { clockAt } from '@/shared/company-time';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { startServerBehindRelay } from '@/test/support/database-relay';
import { captureLog } from '@/test/support/log';
import { setUpPayroll } from '@/test/support/payroll';
import { everyRow } from '@/test/support/rows';
import { installTerminal } from '@/test/support/terminals';

const server = serverForTests({ environment: { LOG_LEVEL: 'http', TRUSTED_PROXIES: 'loopback' } });

const storedPunches = async () =>
  (await server.context.db.select().from(punches).orderBy(punches.at)).map(
    ({ at, type, typeInferred }) => `${clockAt(at)} ${typeInferred ? 'inferred' : type}`,
  );

async function setUp(model = {}) {
  const log = captureLog(server);
  const company = await setUpPayroll(server, {}, '2026-06-01 07:00');
  const ana = await company.hire();
  const matches = [{ terminalNo: '7', employeeId: ana.id }];
  await company.hr(terminalNumberApi.match, { officeId: company.office.id, matches });
  return { ...company, ana, log, terminal: await installTerminal(server, company, model) };
}

test('each firmware is greeted in its own words, and told the true time', async () => {
  const { terminal } = await setUp({ suffix: '.aspx' });
  server.clock.set(manila('2027-01-15 08:00'));
  const greeting = await terminal.call('cdata?options=all&pushver=2.4.1');
  expect(greeting.headers.get('Content-Type')).toContain('text/plain');
  expect(greeting.headers.get('Date')).toMatch(/^Fri, 15 Jan 2027 00:0\d:\d\d GMT$/);
  expect(greeting.text).toMatch(/^GET OPTION FROM: CKJ001\n/);
  expect(await terminal.start()).toMatchObject({
    ATTLOGStamp: '9999',
    TransFlag: 'TransData AttLog\tOpLog\tEnrollUser\tChgUser',
    TimeZone: '8',
    Realtime: '1',
  });
  expect((await terminal.call('cdata?options=all')).text).toContain('\nTransFlag=1100101000\n');
  expect((await terminal.call('cdata?options=all&pushver=3.2.0')).text).toContain('\nTimeZone=08:00\n');

  expect((await terminal.call('cdata?type=time')).text).toMatch(/^Time=2027-01-15T08:0\d:\d\d\+08:00$/);
  // 08:00 packs as 869040000, and this one is in UTC.
  expect((await terminal.call('rtdata?type=time')).text).toMatch(/^DateTime=869011\d{3},ServerTZ=\+0800$/);
  expect((await terminal.call('ping')).text).toBe('OK');
  expect((await terminal.call('cdata?table=ATTPHOTO', Buffer.from([255, 216, 0, 255]))).text).toBe('OK');

  terminal.model.address = `${server.url}${terminal.secretPath.toUpperCase()}/`;
  await terminal.poll();
  expect(await terminal.page()).toMatchObject({ firmware: 'Ver 8.0.4.6', usesSecret: true, isSilent: false });
});

test.each([undefined, 'text/plain', 'application/push;charset=UTF-8', 'application/x-www-form-urlencoded'])(
  'taps whose answer was lost count once, with Content-Type %s',
  async (contentType) => {
    const { terminal, ana } = await setUp({ contentType });
    await terminal.tapAt('2026-06-01 07:58', '007', 0);
    terminal.losesAnswers = true;
    expect(await terminal.tapAt('2026-06-01 17:02', 7, 1)).toBe(false);
    terminal.losesAnswers = false;
    await Promise.all([terminal.sendTaps(), terminal.sendTaps()]);
    expect(await storedPunches()).toEqual(['07:58 in', '17:02 out']);
    expect(await ana.call(timeRecordApi.myDay, { date: '2026-06-01' })).toMatchObject({ regularMin: 480 });
    expect(await terminal.page()).toMatchObject({ waiting: 0, clock: { isWrong: false } });
  },
);

test('a bad line holds up no other, and is counted', async () => {
  const { terminal } = await setUp();
  server.clock.set(manila('2026-06-01 17:05'));
  const lines = ['7\t2026-06-01 07:58:03\t0\t1', '7\t2026-06-31 08:00:00\t0\t1', '7\t2026-06-01 1', '\u0001ÿ'];
  const body = [...lines, '7\t2026-06-01 17:02:00\t1\t15\t\t0\t0\t\t\t', ''].join('\r\n');
  expect((await terminal.call('cdata?table=ATTLOG&Stamp=9999', body)).text).toBe('OK:5');
  expect(await storedPunches()).toEqual(['07:58 in', '17:02 out']);
  expect((await terminal.page()).unreadable).toMatchObject({ lines: 3 });
});

test('nothing is acknowledged while the database is down, and it all counts afterwards', async () => {
  const { terminal } = await setUp();
  const other = await startServerBehindRelay(server);
  terminal.model.address = other.url + terminal.secretPath;
  await terminal.start();
  other.cutDatabaseOff();
  terminal.record(7, manila('2026-06-01 07:58'), 0);
  terminal.record(7, manila('2026-06-01 17:02'), 1);
  other.clock.set(manila('2026-06-04 09:00'));
  expect(await terminal.sendTaps()).toBe(false);
  expect((await terminal.call('getrequest')).status).toBe(503);

  await other.bringDatabaseBack();
  await terminal.poll();
  expect(await terminal.sendTaps()).toBe(true);
  expect(await storedPunches()).toEqual(['07:58 in', '17:02 out']);
});

test('old firmware resumes from its stamp, and a whole history sent again adds nothing', async () => {
  const { hr, terminal } = await setUp({ firmware: 'old', linesPerUpload: 1 });
  await terminal.tapAt('2026-06-01 07:58', 7, 0);
  await terminal.tapAt('2026-06-01 17:02', 7, 1);
  await terminal.tapAt('2026-06-01 17:30', 99, 1);
  const stamp = String(Date.parse('2026-06-01T17:30Z') / 1000);
  expect(await terminal.start()).toMatchObject({ Stamp: stamp });

  await hr(terminalApi.askForHistory, { id: terminal.id, start: '2026-05-01', end: '2026-06-01' });
  await terminal.idleUntil('2026-06-02 09:00');
  const query = 'QUERY ATTLOG StartTime=2026-05-01 00:00:00\tEndTime=2026-06-01 23:59:59';
  expect(terminal.commands.slice(-2)).toEqual([`DATA ${query}`, query]);
  expect(await terminal.page()).toMatchObject({ history: { status: 'done' }, waiting: 1, clock: { isWrong: false } });
  expect(await storedPunches()).toEqual(['07:58 in', '17:02 out']);

  // Resuming from a stamp in the future would skip every tap until then.
  terminal.clockAheadMs = 9000 * HOUR_MS;
  await terminal.tapAt('2026-06-02 10:00', 7);
  expect(await terminal.start()).toMatchObject({ Stamp: stamp });
});

test('a command is repeated until it is given up, and setting the clock asks for the last days', async () => {
  const { hr, terminal } = await setUp();
  await hr(terminalApi.askForHistory, { id: terminal.id, start: '2026-05-01', end: '2026-05-02' });
  const asked = [];
  for (const hour of ['08', '09', '10', '11']) {
    server.clock.set(manila(`2026-06-01 ${hour}:00`));
    asked.push((await terminal.call('getrequest')).text.includes('ATTLOG'));
  }
  expect(asked).toEqual([true, true, true, false]);
  expect((await terminal.page()).history.status).toBe('failed');

  await terminal.call('cdata?table=OPERLOG&OpStamp=55', 'OPLOG 21\t0\t2026-06-01 11:00:00\t0\t0\t0\t0');
  await hr(terminalApi.setClock, { id: terminal.id });
  await terminal.poll();
  expect(terminal.commands).toEqual([
    'DATA QUERY ATTLOG StartTime=2026-05-30 00:00:00\tEndTime=2026-06-01 23:59:59',
    'SET OPTIONS TimeZone=480',
    expect.stringMatching(/^SET OPTIONS DateTime=84909\d{4}$/),
  ]);
  expect(await terminal.start()).toMatchObject({ OpStamp: '55' });
});

test('the access-control dialect registers, and its door events become punches', async () => {
  const { hr, terminal } = await setUp({ firmware: 'door' });
  const settings = await terminal.start();
  expect(settings).toMatchObject({ registry: 'ok', SessionID: expect.stringMatching(/^[\da-f]{32}$/) });
  expect(await terminal.start()).toEqual(settings);
  expect((await terminal.call('registry', 'DeviceType=acc')).text).toBe(`RegistryCode=${settings.RegistryCode}`);
  expect((await terminal.call('push', '')).text).toContain('TransTables=User Transaction');

  await terminal.tapAt('2026-06-01 07:58', 7, 0);
  const others = ['pin=0\tevent=200', 'pin=7\tevent=27'].map((event) => `time=2026-06-01 08:03:00\t${event}`);
  expect((await terminal.call('cdata?table=rtlog', others.join('\n'))).text).toBe('OK');
  await terminal.tapAt('2026-06-01 17:02', 7, 1);
  expect(await storedPunches()).toEqual(['07:58 in', '17:02 out']);
  expect(await terminal.page()).toMatchObject({ isAccessControl: true, unreadable: null, waiting: 0 });
  const days = { id: terminal.id, start: '2026-06-01', end: '2026-06-01' };
  expect(await refusalOf(hr(terminalApi.askForHistory, days))).toMatchObject({ code: 'not_supported' });
});

test('no password, card, fingerprint or secret is stored or logged', async () => {
  const { terminal, log } = await setUp({ firmware: 'door' });
  await terminal.enrol(41, 'JOSE RIZAL');
  await terminal.call('cdata?table=USERINFO', Buffer.from('PIN=42\tName=NIÑO PEÑA\tPasswd=sesame99', 'latin1'));
  await terminal.call('cdata?table=rtlog', 'pin=41\tcardno=7781234');
  for (const user of [41, 42]) await terminal.tapAt('2026-06-01 08:00', user, 0);
  expect((await terminal.page()).unmatched.rows).toMatchObject([{ name: 'JOSE RIZAL' }, { name: 'NIÑO PEÑA' }]);

  const logged = JSON.stringify(log);
  expect(logged).toContain('/iclock/cdata');
  expect(logged).not.toContain('RIZAL');
  const kept = logged + JSON.stringify(await everyRow(server.context.db));
  for (const secret of ['sesame99', '7781234', 'RmluZ2VycHJpbnQ', terminal.secretPath.slice(3)])
    expect(kept).not.toContain(secret);
});

test('a refused terminal keeps its taps until it has the right address', async () => {
  const { hr, terminal } = await setUp();
  const { id } = terminal;
  await terminal.tapAt('2026-06-01 07:58', 7, 0);
  const statusAt = async (address, serial = 'CKJ001', headers = {}) =>
    (await fetch(`${address}/iclock/ping?SN=${serial}`, { headers })).status;
  expect(await statusAt(server.url)).toBe(401);
  expect(await statusAt(terminal.model.address, 'CKJ002')).toBe(401);
  expect(await statusAt(terminal.model.address, 'CKJ001', { 'X-Forwarded-Proto': 'http' })).toBe(403);
  expect(await statusAt(terminal.model.address, 'CKJ001', { 'X-Forwarded-Proto': 'https' })).toBe(200);

  const renewed = await hr(terminalApi.renew, { id });
  expect(await terminal.tapAt('2026-06-01 17:02', 7, 1)).toBe(false);
  terminal.model.address = server.url + renewed.secretPath;
  server.clock.set(manila('2026-06-02 07:00'));
  await terminal.start();
  expect(await storedPunches()).toEqual(['07:58 in', '17:02 out']);

  await hr(terminalApi.revoke, { id });
  expect(await terminal.tapAt('2026-06-02 08:00', 7, 0)).toBe(false);
  expect(await statusAt(server.url)).toBe(401);
  server.clock.set(manila('2026-06-02 12:00'));
  expect(await terminal.page()).toMatchObject({ isRevoked: true, isSilent: false });
  terminal.model.address = server.url + (await hr(terminalApi.renew, { id })).secretPath;
  await terminal.start();
  expect((await terminal.page()).heldDays).toMatchObject([{ hold: 'late', date: '2026-06-02' }]);
});

test('unknown serial numbers are shown to HR, and can’t fill the database', async () => {
  const { hr, office } = await setUp();
  const { db } = server.context;
  const stranger = (serial) => new StandInTerminal({ serial, address: server.url, now: server.clock.now });
  for (let number = 1000; number < 1040; number++) expect(await stranger(`X${number}`).tap(7)).toBe(false);
  expect(await db.$count(terminalCallers)).toBeLessThanOrEqual(16);
  expect(await db.$count(terminalTaps)).toBe(0);

  const serials = async () => (await hr(terminalApi.callers, {})).map(({ serial }) => serial);
  expect(await serials()).toContain('X1039');
  const fields = { officeId: office.id, name: 'Back door', serial: ' x1039 ' };
  await hr(terminalApi.approve, fields);
  expect(await serials()).not.toContain('X1039');
  expect(await refusalOf(hr(terminalApi.approve, fields))).toHaveProperty('fields.serial');
});

test('later taps correct the keys of earlier ones, across two terminals', async () => {
  const company = await setUp();
  const { terminal } = company;
  const backDoor = await installTerminal(server, company, { serial: 'CKJ002' });
  await terminal.tapAt('2026-06-01 07:58', 7, 1);
  await terminal.tapAt('2026-06-01 07:59', 7, 0);
  await backDoor.tapAt('2026-06-01 17:00', 7, 1);
  await terminal.tapAt('2026-06-01 17:01', 7, 0);
  expect(await storedPunches()).toEqual(['07:58 in', '17:00 out', '17:01 in']);
  await terminal.tapAt('2026-06-02 08:00', 7, 0);
  expect(await storedPunches()).toEqual(['07:58 inferred', '17:00 inferred', '08:00 inferred']);
  const day = await company.ana.call(timeRecordApi.myDay, { date: '2026-06-01' });
  expect(day).toMatchObject({ regularMin: 480, exceptions: [] });
});

test('a tap that is both pushed and imported counts once, and outlasts the import’s undo', async () => {
  const { hr, office, terminal } = await setUp();
  await terminal.tapAt('2026-06-01 07:58', 7, 0);
  terminal.record(7, manila('2026-06-01 17:02'), 1);
  server.clock.set(manila('2026-06-02 09:00'));
  const file = terminal.log.map(({ user, time, state }) => `${user}\t${time}\t1\t${state}\t1\t0`).join('\r\n');
  const choices = { officeId: office.id, start: '2026-06-01', end: '2026-06-01' };
  expect(await importFile(hr, 'punches', file, choices)).toMatchObject({ 'New punches': 1, 'Already in Tapat': 1 });
  await terminal.sendTaps();
  expect(await storedPunches()).toEqual(['07:58 in', '17:02 out']);

  await hr(undoApi.undo, { id: (await hr(auditApi.list, { search: 'Import terminal log' })).rows[0].undoId });
  expect(await storedPunches()).toEqual(['07:58 in', '17:02 out']);
});
