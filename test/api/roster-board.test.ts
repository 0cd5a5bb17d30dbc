import { Workbook } from 'exceljs';
import { expect, test } from 'vitest';
import { holidayApi } from '@/shared/api/holidays';
import { leaveTypeApi } from '@/shared/api/leave';
import { messageApi } from '@/shared/api/messages';
import { officeApi } from '@/shared/api/offices';
import { requestApi } from '@/shared/api/requests';
import { rosterApi } from '@/shared/api/roster';
import { rosterBoardApi, rosterDraftApi, staffingNeedApi } from '@/shared/api/roster-board';
import { rosterSheetApi } from '@/shared/api/roster-sheets';
import { shiftApi } from '@/shared/api/shifts';
import { undoApi } from '@/shared/api/undo';
import { pesos } from '@/shared/money';
import { AS_USUAL, keyOfAssignment } from '@/shared/roster/assignments';
import { entriesOfSheet } from '@/shared/roster/sheet-entries';
import { refusalOf, serverForTests } from '@/test/support/api';
import { june } from '@/test/support/attendance';
import { CEBU, setUpBranches } from '@/test/support/branches';
import { manila } from '@/test/support/company';
import { pagesOf } from '@/test/support/reports';
import { digestOfEachTable } from '@/test/support/rows';

const server = serverForTests();
const week = june(15);

async function setUpBoard() {
  const company = await setUpBranches(server);
  const { hr, manager } = company;
  const night = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00', breakMin: 0 });
  /** A letter for each day: its shift's, or a dash for rest. */
  const lettersOf = (route, { id }, monday) =>
    hr(route, { week: monday }).then(({ rows }) =>
      rows
        .find((row) => row.id === id)
        .days.map((day) => (day.restDay ? '-' : day.shift.name[0]))
        .join(''),
    );
  return {
    ...company,
    night,
    nightOn: ({ id }, day, others = {}) => ({ employeeId: id, date: june(day), shiftId: night.id, ...others }),
    restOn: ({ id }, day, others = {}) => ({ employeeId: id, date: june(day), restDay: true, ...others }),
    draft: (...entries) => manager(rosterDraftApi.set, { entries }),
    onBoard: (person, monday = week) => lettersOf(rosterBoardApi.week, person, monday),
    published: (person, monday = week) => lettersOf(rosterApi.week, person, monday),
  };
}

const toldTo = async ({ call }) =>
  (await call(messageApi.list, {})).rows.filter(({ key }) => key === 'schedule_changed').map(({ body }) => body);

test('a draft changes nothing else, publishing tells each worker once, and its undo returns the days to the draft', async () => {
  const { manager, ana, shift, nightOn, restOn, draft, onBoard, published } = await setUpBoard();
  await manager(rosterBoardApi.week, { week });
  const before = await digestOfEachTable(server.context.db);
  const asUsual = nightOn(ana, 15, { shiftId: shift.id });
  expect(await draft(asUsual, nightOn(ana, 16), restOn(ana, 17))).toMatchObject({ changed: 2 });
  const after = await digestOfEachTable(server.context.db);
  const touched = Object.keys(after).filter((table) => after[table] !== before[table] && table !== 'jobs');
  expect(touched.sort()).toEqual(['audit_entries', 'roster_drafts']);
  expect([await onBoard(ana), await published(ana)]).toEqual(['DN-DD--', 'DDDDD--']);

  const { digest, ...review } = await manager(rosterDraftApi.review, { week });
  expect(review).toMatchObject({ days: 2, told: 1, shortNotice: 0, changes: [{ name: 'Ana Abad' }] });
  const { undoId, ...reply } = await manager(rosterDraftApi.publish, { week, digest });
  expect(reply).toEqual({ changed: 2, told: 1 });
  expect(await manager(rosterDraftApi.publish, { week })).toEqual({ changed: 0, told: 0, undoId: null });
  expect(await published(ana)).toBe('DN-DD--');
  expect(await toldTo(ana)).toEqual([
    'Tue, 16 Jun 2026: Night, 10:00 PM – 6:00 AM (was Day shift)\nWed, 17 Jun 2026: Rest day (was Day shift)',
  ]);

  await manager(undoApi.undo, { id: undoId });
  expect([await onBoard(ana), await published(ana)]).toEqual(['DN-DD--', 'DDDDD--']);
  expect((await toldTo(ana))[0]).toContain('Day shift, 8:00 AM – 5:00 PM (was Night)');
  expect(await manager(rosterDraftApi.discard, { week })).toMatchObject({ changed: 2 });
  expect(await onBoard(ana)).toBe('DDDDD--');
});

test('the direct routes take effect at once, and tell the worker only of real changes', async () => {
  const { hr, ana, shift, night, nightOn, published } = await setUpBoard();
  await hr(rosterApi.set, { entries: [nightOn(ana, 15, { shiftId: shift.id })] });
  expect(await toldTo(ana)).toEqual([]);
  await hr(rosterApi.rotate, {
    employeeIds: [ana.id],
    from: week,
    until: june(24),
    steps: [{ shiftId: night.id, days: 1 }],
  });
  expect(await published(ana)).toBe('NNNNNNN');
  expect(await toldTo(ana)).toEqual([expect.stringMatching(/^Mon, 15 Jun.*And 3 more days\.$/s)]);
});

test('nobody overwrites, publishes or discards what they have not seen', async () => {
  const { hr, manager, ana, nightOn, restOn, draft, onBoard, published } = await setUpBoard();
  const seen = [keyOfAssignment(AS_USUAL)];
  await draft(nightOn(ana, 15), nightOn(ana, 18), nightOn(ana, 19));
  const { digest } = await manager(rosterDraftApi.review, { week });
  await hr(rosterDraftApi.set, { entries: [restOn(ana, 16)] });
  expect(await draft(nightOn(ana, 16, { seen }))).toMatchObject({ changed: 0, changedMeanwhile: 1 });
  for (const route of [rosterDraftApi.publish, rosterDraftApi.discard])
    expect(await refusalOf(manager(route, { week, digest }))).toMatchObject({ code: 'draft_changed' });

  // As an approved swap does.
  await hr(rosterApi.set, { entries: [restOn(ana, 18), restOn(ana, 19)] });
  expect(await draft(nightOn(ana, 18, { seen }))).toMatchObject({ changedMeanwhile: 1 });
  expect(await onBoard(ana)).toBe('N-D----');
  const review = await manager(rosterDraftApi.review, { week });
  expect(review).toMatchObject({ days: 2, overtaken: 2, colleagues: [expect.any(String)] });
  await draft(review.overtakenDays[1].entry);
  const both = await Promise.all([manager, hr].map((caller) => caller(rosterDraftApi.publish, { week })));
  expect(both.map(({ changed }) => changed).sort()).toEqual([0, 3]);
  expect(await published(ana)).toBe('N-D-N--');
  expect((await manager(rosterBoardApi.week, { week })).draft).toMatchObject({ days: 0, overtaken: 0 });
});

test('a draft for a closed office, or for someone who has left by then, doesn’t hold up the rest', async () => {
  const { hr, ana, zed, nightOn, published } = await setUpBoard();
  const site = await hr(officeApi.create, { name: 'Site', ...CEBU, radiusM: 100, allowsBrowser: true });
  await hr(rosterDraftApi.set, {
    entries: [nightOn(ana, 15, { officeId: site.id }), nightOn(ana, 19), nightOn(zed, 19)],
  });
  await hr(officeApi.archive, { id: site.id, archived: true });
  await zed.change({ separatedOn: june(16) });
  expect(await hr(rosterDraftApi.publish, { week })).toMatchObject({ changed: 1, told: 1 });
  expect(await published(ana)).toBe('DDDDN--');
});

test('a copy takes last week’s draft too, and later weeks are published only when asked', async () => {
  const { manager, ana, night, nightOn, draft, onBoard, published } = await setUpBoard();
  await draft(nightOn(ana, 12), nightOn(ana, 15));
  await manager(rosterDraftApi.copyLastWeek, { week });
  expect(await onBoard(ana)).toBe('DDDDN--');
  const steps = [{ shiftId: night.id, days: 2 }, { days: 1 }];
  await manager(rosterDraftApi.rotate, { employeeIds: [ana.id], from: june(22), until: june(28), steps });
  expect(await manager(rosterDraftApi.review, { week })).toMatchObject({ days: 1, hasLaterDraft: true });
  await manager(rosterDraftApi.publish, { week, andLater: true });
  expect([await published(ana, june(8)), await published(ana, june(22))]).toEqual(['DDDDD--', 'NN-NN-N']);
  expect(await toldTo(ana)).toHaveLength(1);
});

test('a branch manager drafts, sees and publishes only their own offices’ days', async () => {
  const { hr, hire, manager, makati, cebu, zed, nightOn, restOn, draft, published } = await setUpBoard();
  const shared = await hire({ lastName: 'Shared', officeIds: [cebu.id, makati.id] });
  await hr(rosterApi.set, { entries: [nightOn(zed, 15, { officeId: makati.id })] });
  await hr(rosterDraftApi.set, { entries: [restOn(zed, 15), nightOn(shared, 15)] });
  expect(await refusalOf(draft(nightOn(zed, 16)))).toMatchObject({ status: 404 });
  expect(await draft(restOn(shared, 15), restOn(shared, 16), nightOn(shared, 19))).toMatchObject({
    leftAlone: 2,
    edits: [{ after: { officeId: makati.id } }],
  });
  const { rows } = await manager(rosterBoardApi.week, { week });
  expect(rows.at(-1)).toMatchObject({
    id: zed.id,
    minutes: 480,
    warnings: [],
    days: [{ draft: null, changeable: false }],
  });
  await manager(rosterDraftApi.publish, { week });
  expect([await published(shared), await published(zed)]).toEqual(['DDDDN--', 'NDDDD--']);
  expect(await refusalOf(manager(staffingNeedApi.set, { officeId: cebu.id, needs: [] }))).toMatchObject({
    status: 404,
  });
});

test('a draft is due for whoever can publish it, from a week before its day until it is published', async () => {
  const { hr, manager, ana, zed, nightOn } = await setUpBoard();
  await hr(rosterDraftApi.set, { entries: [nightOn(zed, 2), nightOn(ana, 8), nightOn(ana, 9)] });
  expect(await manager(rosterDraftApi.due, {})).toEqual({ days: 1, firstDate: june(8) });
  server.clock.set(manila('2026-06-10 09:00'));
  expect(await hr(rosterDraftApi.due, {})).toEqual({ days: 3, firstDate: june(2) });
  await hr(rosterDraftApi.publish, { week: june(2), andLater: true });
  expect(await hr(rosterDraftApi.due, {})).toEqual({ days: 0, firstDate: null });
});

test('the board, its headcount and its print follow the draft, leave and holidays', async () => {
  const { hr, manager, makati, ana, shift, night, nightOn, draft } = await setUpBoard();
  const type = await hr(leaveTypeApi.create, { name: 'Vacation', grant: 'yearly', days: 10 });
  const leave = { employeeId: ana.id, type: 'leave' as const, leaveTypeId: type.id, reason: 'A trip' };
  await hr(requestApi.fileFor, { ...leave, dateFrom: june(15), dateTo: june(15), approved: true });
  await ana.call(requestApi.file, { ...leave, dateFrom: june(16), dateTo: june(16) });
  await hr(holidayApi.create, { name: 'Town fiesta', date: june(17), type: 'regular' });
  await draft(nightOn(ana, 18));
  const needs = [
    { shiftId: shift.id, weekday: 'mon' as const, people: 1 },
    { shiftId: night.id, weekday: 'thu' as const, people: 3 },
  ];
  await manager(staffingNeedApi.set, { officeId: makati.id, needs });

  const [{ days, minutes, warnings }] = (await manager(rosterBoardApi.week, { week })).rows;
  expect(days.slice(0, 4)).toMatchObject([
    { leave: { name: 'Vacation', pending: false } },
    { leave: { pending: true } },
    { holiday: 'Town fiesta', hasShift: false },
    { draft: 'waiting' },
  ]);
  expect(minutes).toBe(3 * 480);
  expect(warnings).toMatchObject([{ kind: 'short_turnaround', date: june(19) }]);
  // The two who work in Cebu on Monday don't fill Makati's gap.
  const { counts } = await hr(rosterBoardApi.headcount, { week });
  expect(counts.filter(({ needed }) => needed).sort((a, b) => a.needed - b.needed)).toMatchObject([
    { date: june(15), people: 2, needed: 1, short: 1 },
    { date: june(18), people: 1, needed: 3, short: 2 },
  ]);
  const [printed] = await pagesOf(await manager(rosterBoardApi.print, { week }));
  expect(printed).toMatch(/DRAFT.*Ana Abad.*ON LEAVE.*Town fiesta.*Night/s);
  expect(printed).not.toMatch(/Vacation|Zamora/);
});

test('the week is priced as payroll prices it, across a cutoff, for those who see pay', async () => {
  const { hr, hire, manager, ana, shift, nightOn, restOn, draft } = await setUpBoard();
  const exempt = await hire({ punchExempt: true });
  const salaried = await hire({ rateKind: 'monthly', rate: pesos(22_000) });
  await hr(holidayApi.create, { name: 'Town fiesta', date: june(17), type: 'regular' });
  await draft(nightOn(ana, 17, { shiftId: shift.id }), nightOn(ana, 19), restOn(ana, 21, { shiftId: shift.id }));
  const { people } = await hr(rosterBoardApi.cost, { week });
  const costOf = ({ id }) => people.find((person) => person.id === id);
  // The holiday is worked at double pay, the night earns a tenth more, and the rest day 130%.
  expect(costOf(ana)).toMatchObject({ published: pesos(4000), withDraft: pesos(4000 + 800 + 80 + 1040) });
  expect(costOf(exempt).withDraft).toBe(pesos(4000));
  // Each half of June has eleven weekdays.
  expect(costOf(salaried).withDraft).toBe(pesos(5000));
  expect((await manager(rosterBoardApi.cost, { week })).people).toEqual([]);
});

test('a manager’s sheet goes into the draft, and what had to be matched is remembered for them alone', async () => {
  const { hr, hire, manager, ana, zed, night, onBoard, published } = await setUpBoard();
  const ben = await hire({ firstName: 'Benjamin', lastName: 'Peña' });
  const lines = [
    'Emp No,Name,Mon,Tue,Wed',
    `${ana.employeeNo},"ABAD, Ana",8-5,OFF,C`,
    ',Boyet,c,GY,VL',
    `${zed.employeeNo},Zed Zamora,OFF,,`,
    `${ben.employeeNo},Ana Abad,OFF,,`,
  ];
  const read = (caller) => caller(rosterSheetApi.read, { week }, new Blob([lines.join('\r\n')]));
  const unmatchedIn = ({ names, codes }) =>
    [...names, ...codes].flatMap((each) => (each.isMatched ? [] : each.written));

  const first = await read(manager);
  const [nickname, outsider, contradiction] = unmatchedIn(first);
  expect(unmatchedIn(first)).toEqual(['Boyet', 'E3 Zed Zamora', 'E4 Ana Abad', 'C']);
  await manager(rosterSheetApi.draft, {
    entries: entriesOfSheet(first).entries,
    names: [
      { written: nickname, employeeId: ben.id },
      ...[outsider, contradiction].map((written) => ({ written, employeeId: null })),
    ],
    codes: [{ written: 'C', meaning: { shiftId: night.id } }],
  });
  const second = await read(manager);
  expect(unmatchedIn(second)).toEqual([]);
  await manager(rosterSheetApi.draft, { entries: entriesOfSheet(second).entries });
  expect([await onBoard(ana), await onBoard(ben), await published(ben)]).toEqual(['D-NDD--', 'NNDDD--', 'DDDDD--']);
  expect(unmatchedIn(await read(hr))).toEqual(['Boyet', 'E4 Ana Abad', 'C']);
  expect((await refusalOf(manager(rosterSheetApi.read, { week }, new Blob(['Name,Rate'])))).message).toContain(
    'No roster',
  );
});

test('an Excel roster is read with its merged dates, formulas and times of day', async () => {
  const { manager, ana, onBoard } = await setUpBoard();
  const book = new Workbook();
  book.addWorksheet('Legend').addRow(['RD', 'Rest day']);
  const sheet = book.addWorksheet('Kitchen');
  const dateOf = (day) => new Date(june(day));
  sheet.addRows([
    ['Kitchen schedule'],
    [
      'No.',
      'Name',
      dateOf(15),
      null,
      { formula: 'C2+1', result: dateOf(16) },
      null,
      { formula: 'E2+1', result: dateOf(17) },
    ],
    [null, null, 'In', 'Out', 'In', 'Out', 'In', 'Out'],
    [1, 'ABAD, Ana', 22 / 24, 6 / 24, 'RD', null, 8 / 24, 17 / 24],
  ]);
  for (const cells of ['A1:H1', 'A2:A3', 'B2:B3', 'C2:D2', 'E2:F2', 'G2:H2', 'E4:F4']) sheet.mergeCells(cells);
  for (const column of 'CEG') sheet.getCell(`${column}2`).numFmt = 'ddd d-mmm';
  for (const column of 'CDGH') sheet.getCell(`${column}4`).numFmt = 'h:mm AM/PM';

  const read = await manager(rosterSheetApi.read, { week: june(1) }, new Blob([await book.xlsx.writeBuffer()]));
  expect(read.lines).toEqual([{ name: 'ABAD, Ana', codes: ['22:00-06:00', 'RD', '08:00-17:00'] }]);
  await manager(rosterSheetApi.draft, { entries: entriesOfSheet(read).entries });
  expect(await onBoard(ana)).toBe('N-DDD--');
});
