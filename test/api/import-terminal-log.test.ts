import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { importFile, uploadFile } from '@/dev/company/files';
import { factChanges } from '@/server/db/schema/fact-changes';
import { importParts } from '@/server/db/schema/imports';
import { punches } from '@/server/db/schema/punches';
import { auditApi } from '@/shared/api/audit';
import { loggedNameApi } from '@/shared/api/logged-names';
import { officeApi } from '@/shared/api/offices';
import { punchReviewApi } from '@/shared/api/punch-review';
import { punchApi } from '@/shared/api/punches';
import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { timeRecordApi } from '@/shared/api/time-records';
import { undoApi } from '@/shared/api/undo';
import { clockAt } from '@/shared/company-time';
import { serverForTests } from '@/test/support/api';
import { MAKATI, manila, setUpCompany } from '@/test/support/company';
import { previewOf, problemsOf } from '@/test/support/imports';

const server = serverForTests();

/** Each line is `number date time state`. */
const logOf = (...lines) =>
  lines.map((line) => line.replace(/(\S+) (.+) (\d+)$/, '    $1\t$2:00\t1\t$3\t1\t0')).join('\r\n');
const storedPunches = () => server.context.db.select().from(punches).orderBy(punches.at);

async function setUp(options = {}) {
  const company = await setUpCompany(server, options);
  const ana = await company.hire();
  await company.hr(terminalNumberApi.match, {
    officeId: company.office.id,
    matches: [{ terminalNo: '007', employeeId: ana.id }],
  });
  server.clock.set(manila('2026-06-10 09:00'));
  return { ...company, ana, choices: { officeId: company.office.id, start: '2026-06-01', end: '2026-06-15' } };
}

test('a log becomes time records, and every line is accounted for', async () => {
  const { hr, ana, hire, choices } = await setUp();
  const ben = await hire({ employeeNo: '0044' });
  const log = logOf(
    '7 2026-06-02 08:30 0',
    '7 2026-06-02 12:00 2',
    '7 2026-06-02 12:58 3',
    '7 2026-06-02 17:00 1',
    '7 2026-06-01 07:58 1',
    '7 2026-06-01 17:02 1',
    '7 2026-06-01 17:03 1',
    '7 2000-01-01 00:04 0',
    '7 2026-06-11 08:00 0',
    '44 2026-06-01 08:00 0',
    '7 1990-00--8 -16:-29 0',
  );
  const preview = await previewOf(hr, 'punches', log, choices);
  expect(preview.unmatched).toEqual([{ terminalNo: '44', lines: 1, likely: { id: ben.id, name: 'Ana Cruz 2' } }]);
  expect(preview.leftOut.rows).toMatchObject([
    { message: '1 line dated before 1 Jun 2026.' },
    { message: expect.stringContaining('future') },
    { row: 11 },
  ]);

  await server.context.db.delete(factChanges);
  expect(await importFile(hr, 'punches', log, choices)).toEqual({
    'New punches': 6,
    'Already in Tapat': 0,
    'Repeated taps': 1,
    'Unmatched lines': 1,
    'Outside the dates': 2,
    'Corrupt lines': 1,
  });
  const stored = await storedPunches();
  expect(stored[0]).toMatchObject({ source: 'terminal', officeId: choices.officeId, status: 'accepted' });
  expect(stored.filter(({ typeInferred }) => typeInferred).map(({ at, type }) => `${clockAt(at)} ${type}`)).toEqual([
    '07:58 in',
  ]);
  expect(await server.context.db.select().from(factChanges)).toMatchObject([{ employeeId: ana.id }]);
  expect(await ana.call(timeRecordApi.myDay, { date: '2026-06-01' })).toMatchObject({ regularMin: 480, lateMin: 0 });
  expect(await ana.call(timeRecordApi.myDay, { date: '2026-06-02' })).toMatchObject({ regularMin: 450, lateMin: 30 });

  await hr(punchReviewApi.void, { id: stored[0].id, reason: 'Not her finger' });
  await hr(terminalNumberApi.match, {
    officeId: choices.officeId,
    matches: [{ terminalNo: '44', employeeId: ben.id }],
  });
  expect(await importFile(hr, 'punches', log, choices)).toMatchObject({ 'New punches': 1, 'Already in Tapat': 6 });
});

test('the rest of a day corrects what was inferred from half of it', async () => {
  const { hr, ana, choices } = await setUp();
  const [half, whole] = [logOf('7 2026-06-01 13:00 255'), logOf('7 2026-06-01 13:00 255', '7 2026-06-01 17:00 255')];
  for (const log of [half, whole, half]) await importFile(hr, 'punches', log, choices);
  expect(await ana.call(timeRecordApi.myDay, { date: '2026-06-01' })).toMatchObject({ regularMin: 240 });
});

test('a night shift that two imports split is whole', async () => {
  const { hr, ana, choices } = await setUp({ shift: { start: '22:00', end: '06:00' } });
  const log = logOf('7 2026-06-01 21:55 0', '7 2026-06-02 06:03 0');
  await importFile(hr, 'punches', log, { ...choices, end: '2026-06-01' });
  await importFile(hr, 'punches', log, { ...choices, start: '2026-06-02' });
  expect(await ana.call(timeRecordApi.myDay, { date: '2026-06-01' })).toMatchObject({
    regularMin: 420,
    exceptions: [],
  });
  expect((await storedPunches()).map(({ typeInferred }) => typeInferred)).toEqual([true, true]);
});

const MORNINGS = { shift: { start: '06:00', end: '14:00' } };

async function rosterNights({ hr, ana }, ...dates) {
  const night = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00' });
  await hr(rosterApi.set, { entries: dates.map((date) => ({ employeeId: ana.id, date, shiftId: night.id })) });
}

test('an out and an in between two duties are two punches, also when a log is taken between them', async () => {
  const company = await setUp(MORNINGS);
  const { hr, ana, choices } = company;
  await rosterNights(company, '2026-06-01');
  const lines = ['7 2026-06-01 21:55 0', '7 2026-06-02 06:00 1', '7 2026-06-02 06:01 0', '7 2026-06-02 14:02 1'];
  const added = [];
  for (const log of [lines.slice(0, 2), lines, lines])
    added.push((await importFile(hr, 'punches', logOf(...log), choices))['New punches']);
  expect(added).toEqual([2, 2, 0]);
  expect((await storedPunches()).filter(({ typeInferred }) => typeInferred)).toEqual([]);
  for (const date of ['2026-06-01', '2026-06-02'])
    expect(await ana.call(timeRecordApi.myDay, { date })).toMatchObject({ regularMin: 420, exceptions: [] });
});

test('taps with no key are read again once the roster is corrected, wherever they show', async () => {
  const company = await setUp(MORNINGS);
  const { hr, ana, choices } = company;
  const taps = ['04 22:00', '05 05:58', '05 21:50', '06 06:01', '08 19:55'];
  await importFile(hr, 'punches', logOf(...taps.map((tap) => `7 2026-06-${tap} 255`)), choices);
  const stored = await storedPunches();
  const { id } = stored.at(-1);
  const typeIn = (list) => list.find((punch) => punch.id === id).type;
  const shown = async () => [
    (await hr(punchReviewApi.get, { id })).type,
    typeIn((await hr(punchReviewApi.list, { status: 'accepted' })).rows),
    typeIn((await ana.call(punchApi.timeClock, {})).punches),
    typeIn((await ana.call(timeRecordApi.dayOfPunch, { id })).punches),
  ];
  expect(await shown()).toEqual(Array(4).fill('out'));

  await rosterNights(company, '2026-06-04', '2026-06-05', '2026-06-08');
  expect(await shown()).toEqual(Array(4).fill('in'));
  for (const date of ['2026-06-04', '2026-06-05'])
    expect(await ana.call(timeRecordApi.myDay, { date })).toMatchObject({ lateMin: 0, exceptions: [] });
  expect(await storedPunches()).toEqual(stored);

  await hr(punchReviewApi.void, { id, reason: 'Not her finger' });
  expect(await hr(punchReviewApi.get, { id })).toMatchObject({ type: 'in', status: 'voided' });
});

test('punches voided after a wrong match keep no real one out, and one voided on purpose stays out', async () => {
  const { hr, ana, hire, choices } = await setUp();
  const ben = await hire();
  const log = logOf('7 2026-06-01 07:58 0', '8 2026-06-01 07:59 0', '7 2026-06-01 17:00 1', '8 2026-06-01 17:00 1');
  await importFile(hr, 'punches', log, choices);
  for (const { id } of await storedPunches()) await hr(punchReviewApi.void, { id, reason: 'These are Ben’s' });
  const matches = [
    { terminalNo: '7', employeeId: ben.id },
    { terminalNo: '8', employeeId: ana.id },
  ];
  await hr(terminalNumberApi.match, { officeId: choices.officeId, matches });
  expect(await importFile(hr, 'punches', log, choices)).toMatchObject({ 'New punches': 4, 'Already in Tapat': 0 });
  expect(await ana.call(timeRecordApi.myDay, { date: '2026-06-01' })).toMatchObject({ regularMin: 480 });

  const { id } = (await storedPunches()).find(({ terminalNo }) => terminalNo === '8');
  await hr(punchReviewApi.void, { id, reason: 'Not her finger' });
  expect(await importFile(hr, 'punches', log, choices)).toMatchObject({ 'New punches': 0 });
  // As an earlier release stored them.
  await server.context.db.update(punches).set({ terminalNo: null });
  expect(await importFile(hr, 'punches', log, choices)).toMatchObject({ 'New punches': 0 });
});

test('a number belongs to one office, and HR must name the office and the days', async () => {
  const { hr, choices } = await setUp();
  const cebu = await hr(officeApi.create, { name: 'Cebu', ...MAKATI, radiusM: 100, allowsBrowser: false });
  const log = logOf('7 2026-06-01 08:00 0', '7 2026-06-03 08:00 0');
  expect((await previewOf(hr, 'punches', log, { ...choices, officeId: cebu.id })).unmatched).toMatchObject([
    { terminalNo: '7', lines: 2 },
  ]);
  expect(await problemsOf(hr, 'punches', log)).toEqual([
    expect.stringContaining('Choose the office'),
    expect.stringContaining('The log covers 1–3 Jun 2026'),
  ]);
  expect(await problemsOf(hr, 'punches', 'ID,Name\n1,Ana', choices)).toEqual([
    expect.stringContaining('No line of this file is a punch'),
  ]);
  await hr(terminalNumberApi.remove, { officeId: choices.officeId, terminalNo: '7' });
  expect(await importFile(hr, 'punches', log, choices)).toMatchObject({ 'New punches': 0, 'Unmatched lines': 2 });
});

test('the clock-in on the eve of a first midnight shift is imported', async () => {
  const { hr, hire, office, choices } = await setUp({ shift: { start: '00:00', end: '09:00' } });
  const { id } = await hire({ hiredOn: '2026-06-03' });
  await hr(terminalNumberApi.match, { officeId: office.id, matches: [{ terminalNo: '8', employeeId: id }] });
  const log = logOf('8 2026-06-02 14:00 0', '8 2026-06-02 23:40 0', '8 2026-06-03 09:04 1');
  expect(await importFile(hr, 'punches', log, choices)).toMatchObject({ 'New punches': 2, 'Outside the dates': 1 });
  const { days } = await hr(timeRecordApi.ofEmployee, { id });
  expect(days.find(({ date }) => date === '2026-06-03')).toMatchObject({ regularMin: 480, exceptions: [] });
});

test('a logbook goes by name, HR settles a doubt once, and it can be undone', async () => {
  const { hr, hire, choices } = await setUp();
  const lia = await hire({ firstName: 'Lia', lastName: 'Ramos' });
  const tomas = await hire({ firstName: 'Tomas', lastName: 'Uy' });
  const book = (day) => `Name,Date,In,Out\n"RAMOS, LIA",June ${day},8:30,5:00\nTomas,June ${day},8:00,5:00`;
  const likely = { id: tomas.id, name: 'Tomas Uy' };
  const namesIn = async (...file) => (await previewOf(hr, 'punches', ...file)).loggedNames;
  expect(await namesIn(book(1), choices)).toEqual([{ written: 'Tomas', lines: 2, likely, person: null }]);
  expect(await importFile(hr, 'punches', book(1), choices)).toMatchObject({ 'New punches': 2, 'Unmatched lines': 2 });
  expect(await lia.call(timeRecordApi.myDay, { date: '2026-06-01' })).toMatchObject({ regularMin: 450, lateMin: 30 });

  const match = (employeeId) =>
    hr(loggedNameApi.match, { officeId: choices.officeId, matches: [{ written: 'TOMAS', employeeId }] });
  await match(lia.id);
  await match(tomas.id);
  await hr(punchReviewApi.void, { id: (await storedPunches())[0].id, reason: 'She was not there' });
  expect(await importFile(hr, 'punches', book(1), choices)).toMatchObject({ 'New punches': 2, 'Already in Tapat': 2 });
  expect(await namesIn(book(2), choices)).toMatchObject([{ person: likely }]);
  expect(await importFile(hr, 'punches', book(2), choices)).toMatchObject({ 'New punches': 4 });
  await hr(undoApi.undo, { id: (await hr(auditApi.list, { search: 'Import terminal log' })).rows[0].undoId });
  expect(await storedPunches()).toHaveLength(4);

  const cebu = await hr(officeApi.create, { name: 'Cebu', ...MAKATI, radiusM: 100, allowsBrowser: false });
  expect(await namesIn(book(2), { ...choices, officeId: cebu.id })).toMatchObject([{ person: null }]);
  await match(null);
  expect(await namesIn(book(2), choices)).toMatchObject([{ person: null }]);
});

test('a number beside another employee’s name waits for HR', async () => {
  const { hr, hire, choices } = await setUp();
  const lia = await hire({ employeeNo: '7', firstName: 'Lia', lastName: 'Ramos' });
  const whose = async (heading, name) => {
    const file = `${heading},Name,Time\n7,${name},2026-06-01 17:00`;
    const { changes, loggedNames } = await previewOf(hr, 'punches', file, choices);
    return changes.rows[0]?.subject ?? loggedNames;
  };
  expect(await whose('Employee ID', 'Lia')).toBe('Lia Ramos (7)');
  expect(await whose('Employee ID', 'Ana')).toMatch(/^Ana/);
  expect(await whose('Employee ID', '')).toMatchObject([{ written: '7', likely: { id: lia.id } }]);
  expect(await whose('AC-No.', 'Bhing')).toMatch(/^Ana/);
  expect(await whose('AC-No.', 'Lia Ramos')).toMatchObject([{ written: '7 · Lia Ramos', likely: { id: lia.id } }]);
});

test('10:00 to 6:00 is a night for someone on nights, also on the last day chosen', async () => {
  const company = await setUp();
  const { hr, ana, choices } = company;
  await rosterNights(company, '2026-06-02');
  const book = 'AC-No.,Date,In,Out\n7,2026-06-01,10:00,6:00\n7,2026-06-02,10:00,6:00';
  await importFile(hr, 'punches', book, { ...choices, end: '2026-06-02' });
  expect((await storedPunches()).map(({ at }) => clockAt(at))).toEqual(['10:00', '18:00', '22:00', '06:00']);
  expect(await ana.call(timeRecordApi.myDay, { date: '2026-06-02' })).toMatchObject({ regularMin: 420, lateMin: 0 });
});

test('several files are saved and erased together, and only by their uploader', async () => {
  const { hr, appoint, choices } = await setUp();
  const moreFiles = [await uploadFile(hr, 'punches', 'AC-No.,Time,State\n7,2026-06-01 17:00,C/Out')];
  const entries = [logOf('7 2026-06-01 08:00 0'), { ...choices, moreFiles }];
  const { asStaff } = await appoint({ role: 'timekeeper' });
  await expect(previewOf(asStaff, 'punches', ...entries)).rejects.toMatchObject({ code: 'file_gone' });
  await importFile(hr, 'punches', ...entries);
  expect(await storedPunches()).toMatchObject(['in', 'out'].map((type) => ({ type, typeInferred: false })));
  expect(await server.context.db.$count(importParts, eq(importParts.fileId, moreFiles[0]))).toBe(0);
});

test('a name out of reach is like nobody’s, and its match can’t be taken', async () => {
  const { hr, hire, appoint, choices } = await setUp();
  const own = await hire({ department: 'Sales' });
  const lia = await hire({ firstName: 'Lia', lastName: 'Ramos' });
  const { asStaff } = await appoint({ role: 'timekeeper', reach: 'departments', within: ['Sales'] });
  const match = (call, employeeId) =>
    call(loggedNameApi.match, { officeId: choices.officeId, matches: [{ written: 'Lai', employeeId }] });
  await expect(match(asStaff, lia.id)).rejects.toMatchObject({ status: 404 });
  await match(hr, lia.id);
  await expect(match(asStaff, own.id)).rejects.toMatchObject({ status: 422 });
  const book = 'Name,Time\nLia Ramos,2026-06-01 17:00\nLai,2026-06-02 17:00';
  expect(await previewOf(asStaff, 'punches', book, choices)).toMatchObject({
    changes: { total: 0 },
    loggedNames: [{ written: 'Lia Ramos', likely: null, person: null }],
  });
});
