import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkPunches } from '@/server/cli/check-punches';
import { ApiError } from '@/shared/contract/api-error';
import { LAYOUTS, readFiles } from '@/test/support/punch-files';

const read = (contents, choices = {}) => readFiles({ 'file.csv': contents }, choices);
const logbook = (...rows) => ['Name,Date,In,Out', ...rows.map((row) => `Lia,${row}`)].join('\n');
const saying = (...words) => words.map((each) => expect.stringMatching(each));

test.each(Object.entries(LAYOUTS))('punches are read from %s', async (_name, [contents, days]) => {
  const reading = await read(contents);
  expect([reading.days, reading.said]).toEqual([days, []]);
});

test.each([
  ['8:00,5:00', '08:00in 17:00out'],
  ['8:00,12:00', '08:00in 12:00out'],
  ['1:00,10:00', '13:00in 22:00out'],
  ['6:55,7:03', '06:55in 19:03out'],
  [',5:00', '17:00out'],
  ['8:00,5 p.m.', '08:00in 17:00out'],
  ['07.55,17.3', '07:55in 17:30out'],
  ['0.3298611,0.7097222', '07:55in 17:02out'],
  ['8:15 (late 0:15),17:00:59', '08:15in 17:00out'],
  ['12/30/1899 7:55,12/30/1899 17:02', '07:55in 17:02out'],
  ['10:00,6:00 AM', '22:00in', '06:00out'],
  ['3 PM,12 MN', '15:00in', '00:00out'],
  ['7:00 AM,07:05 +1', '07:00in', '07:05out'],
  ['2026-06-03 22:00,2026-06-04 06:00', '22:00in', '06:00out'],
])('an in and an out written %s', async (times, ...days) => {
  const reading = await read(logbook(`2026-06-03,${times}`));
  expect([reading.days, reading.said]).toEqual([days.map((day, index) => `Lia 06-0${3 + index} ${day}`), []]);
});

test.each([
  ['8:00,9:30', '8:00,5:00', /^2: .*morning or the evening/],
  ['8:00,5:00', '8:00,17:00', /^2: .*morning or the evening/],
  ['7:75,', '8:00,17:00', /^2: This is not a time/],
  ['#####,', '8:00,17:00', /^2: This is not a time/],
])('%s beside %s is left out, and says why', async (times, clear, why) => {
  const { days, said } = await read(logbook(`2026-06-03,${times}`, `2026-06-04,${clear}`));
  expect([days, said]).toEqual([['Lia 06-04 08:00in 17:00out'], saying(why)]);
});

test('hours in decimals are not taken for minutes', async () => {
  expect(await read(logbook('2026-06-03,8.25,17.5'))).toMatchObject({ days: [], said: saying(/with a colon/) });
});

test('hours worked and schedules are not punches', async () => {
  for (const file of [
    'Name,Date,Hours worked\nLia Ramos,2026-06-03,8:00',
    'Name,Date,Shift start,Shift end\nLia Ramos,2026-06-03,8:00,17:00',
    'June 2026\nName,1,2,3\nLia Ramos,8:00,8:00,7:30',
  ])
    expect(await read(file)).toMatchObject({ days: [], said: saying(/No line of this file is a punch/) });
});

test('days that are only marked as present, or only named, are not dropped in silence', async () => {
  expect(await read('June 2026\nName,1,2,3\nLia,P,8:30-5,P')).toMatchObject({
    days: ['Lia 06-02 08:30in 17:00out'],
    said: saying(/^3: .*only marked as present/),
  });
  expect(await read('June 2026\nName,Mon,Tue,Wed\nLia,8-5,,')).toMatchObject({
    days: [],
    said: saying(/Write the week/),
  });
});

test('day-first or month-first is proven by the title or a weekday, or else asked', async () => {
  const unclear = logbook('03/06/2026,8:00,17:00');
  const days = ['Lia 06-03 08:00in 17:00out'];
  expect(await read(unclear)).toMatchObject({ days: [], said: saying(/could be 6 Mar 2026 or 3 Jun 2026/) });
  expect(await read(unclear, { dateOrders: { at: 'dmy' } })).toMatchObject({ days, said: [] });
  expect(await read(`June 2026\n${unclear}`)).toMatchObject({ days, said: [] });
  expect(await read(logbook('Wed 03/06/2026,8:00,17:00'))).toMatchObject({ days, said: [] });
  expect((await read(`Printed on 20 June 2026\n${unclear}`)).days).toEqual([]);
});

test.each([
  ['no month', logbook('29,8:00,17:00', '1,8:00,17:00')],
  ['no year', logbook('5/29,8:00,17:00', '6/1,8:00,17:00')],
  ['one month for a cutoff that has two', `June 2026\n${logbook('29,8:00,17:00', '1,8:00,17:00')}`],
])('a file with %s takes it from the days that HR chooses', async (_name, file) => {
  expect(await read(file)).toMatchObject({ days: [], said: saying(/which month or year/) });
  expect(await read(file, { start: '2026-05-26', end: '2026-06-10' })).toMatchObject({
    days: ['Lia 05-29 08:00in 17:00out', 'Lia 06-01 08:00in 17:00out'],
    said: [],
  });
});

test('taps on a 12-hour clock are asked about, and a terminal’s morning is not', async () => {
  const taps = (...times) => ['User ID,Date,Time', ...times.map((time) => `5,2026-06-03,${time}`)].join('\n');
  expect(await read(taps('7:49', '5:06'))).toMatchObject({ days: [], said: saying(/no AM or PM/) });
  expect((await read(taps('7:49', '5:06'), { answers: { clock: '12' } })).days).toEqual(['5 06-03 07:49 17:06']);
  expect(await read(taps('4:49', '4:50'))).toMatchObject({ days: ['5 06-03 04:49 04:50'], said: [] });
});

test('times that name nobody never go to the person above', async () => {
  const log = 'User ID,Time\n5,2026-06-03 07:49\n,2026-06-03 07:55\n5,2026-06-03 17:06';
  expect(await read(log)).toMatchObject({ days: ['5 06-03 07:49 17:06'], said: saying(/^3: No number or name/) });
  const form = (out) => `Date,In,Out\n2026-06-03,8:00,${out}\n`;
  for (const caption of ['Name:,\n', ''])
    expect(await read(`Name:,Lia\n${form('17:00')}${caption}${form('18:00')}`)).toMatchObject({
      days: ['Lia 06-03 08:00in 17:00out'],
      said: saying(/No number or name/),
    });
});

test('HR’s match of a column replaces the guess', async () => {
  const file = 'Sino,Date,Simula,Tapos,Haba\nLia,2026-06-03,7:49,17:06,8:17';
  expect(await read(file)).toMatchObject({ days: [], layout: { columns: { length: 5 } } });
  const columns = [0, 2, 3].map((index, position) => ({ index, field: ['name', 'in', 'out'][position] }));
  expect((await read(file, { columns })).days).toEqual(['Lia 06-03 07:49in 17:06out']);
});

test('files of entries and of exits give each tap its direction', async () => {
  const [morning, evening] = ['07:49', '17:06'].map((time) => `5\t2026-06-03 ${time}:00\t1\t0\t1\t0`);
  const directed = ['5 06-03 07:49in 17:06out'];
  expect((await readFiles({ 'Entrance.dat': morning, 'gate_exit.dat': evening })).days).toEqual(directed);
  const unnamed = { '1_attlog.dat': morning, '2_attlog.dat': evening };
  expect((await readFiles(unnamed)).days).toEqual(['5 06-03 07:49 17:06']);
  expect((await readFiles(unnamed, { answers: { 'door-1': 'in', 'door-2': 'out' } })).days).toEqual(directed);
  expect((await readFiles({ ...unnamed, 'notes.txt': 'Hello' })).said).toEqual(saying(/^notes.txt: No line/));
});

function workbookOf(sheets) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return write(book, { type: 'buffer', bookType: 'xls' });
}

const time = (hours) => ({ t: 'n', v: hours / 24, z: 'h:mm' });
const JUNE_3 = { t: 'n', v: 46176, z: 'm/d/yy' };
const WORKBOOK = workbookOf({
  Schedule: [
    ['Name', 'Date', 'In', 'Out'],
    ['Lia Ramos', JUNE_3, time(9), time(18)],
  ],
  'Lia Ramos': [
    ['Date', 'In', 'Out'],
    [JUNE_3, time(8), time(17)],
  ],
  Everyone: [
    ['Name', 'Date', 'In', 'Out'],
    ['Lia Ramos', JUNE_3, time(8), time(17)],
    ['Tomas Uy', JUNE_3, time(22), time(6)],
  ],
});

test('an old workbook’s sheets are read together, without the schedule or a tap twice', async () => {
  const lia = 'Lia Ramos 06-03 08:00in 17:00out';
  expect(await read(WORKBOOK)).toMatchObject({
    days: [lia, 'Tomas Uy 06-03 22:00in', 'Tomas Uy 06-04 06:00out'],
    said: [],
  });
  expect((await read(WORKBOOK, { sheet: 'Lia Ramos' })).days).toEqual([lia]);
});

test('check-file prints each tap of a log', async () => {
  const { rows, ...rest } = JSON.parse(await checkPunches(['test/fixtures/imports/attlog.dat']));
  expect([rows[0], rows.length, rest]).toEqual([
    { terminalNo: '101', at: '2026-06-01T07:58:12.000+08:00', pressed: 'in' },
    5,
    { problems: [] },
  ]);
});

async function expectReadOrRefused(contents, choices = {}) {
  const reading = await read(contents, choices).catch((error) => {
    if (!(error instanceof ApiError)) throw error;
  });
  if (!reading) return;
  expect(reading.taps.length + reading.said.length).toBeGreaterThan(0);
  expect(reading.taps.filter(({ at }) => !Number.isInteger(at))).toEqual([]);
}

test('any layout, however it is garbled, gives taps or says why not', async () => {
  const piecesOf = (contents) => contents.split(/(?<=[,\t\n])|(?=[,\t\n])/);
  const files = Object.values(LAYOUTS).map(([contents]) => piecesOf(contents));
  const odd = [
    '',
    '\n',
    ',',
    '"',
    '31',
    '2/30',
    '9999-12-31',
    '1e21',
    '24:00',
    '1'.repeat(390),
    'in'.repeat(25),
    'a:'.repeat(200),
  ];
  const piece = fc.oneof(fc.constantFrom(...files.flat()), fc.constantFrom(...odd), fc.string({ unit: 'binary' }));
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(3), piece), { maxLength: 12 });
  const choices = fc.constantFrom(
    {},
    { start: '2026-06-01', end: '2026-06-15', dateOrders: { at: 'dmy' }, answers: { clock: '12' } },
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), edits, choices, (file, changes, chosen) => {
      const pieces = [...file];
      for (const [place, removed, added] of changes) pieces.splice(place % pieces.length, removed, added);
      return expectReadOrRefused(pieces.join(''), chosen);
    }),
    { seed: 21, numRuns: 600 },
  );
});

test('a workbook with damaged bytes is read or refused', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(WORKBOOK.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 }),
      (changes) => {
        const bytes = Buffer.from(WORKBOOK);
        for (const [place, byte] of changes) bytes[place] = byte;
        return expectReadOrRefused(bytes);
      },
    ),
    { seed: 21, numRuns: 40, unbiased: true },
  );
});
