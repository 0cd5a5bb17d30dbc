import { expect, test } from 'vitest';
import { readRosterSheet } from '@/server/rules/roster/sheet';
import { codeReader, writeCode } from '@/shared/roster/codes';
import { june } from '@/test/support/attendance';

const shift = (name, start, end) => ({ id: name, name, start, end });
const readCode = codeReader(
  [
    shift('Day shift', '08:00', '17:00'),
    shift('AM', '06:00', '14:00'),
    shift('Closing', '14:00', '22:00'),
    shift('Night', '22:00', '06:00'),
    shift('Day guard', '06:00', '18:00'),
    shift('Night guard', '18:00', '06:00'),
  ],
  [{ id: 'Pasig', name: 'Pasig' }],
);

test.each(
  Object.entries({
    'Day shift': ['8-5', '8 – 5', '8am to 5pm', '08:00-17:00', '0800H-1700H', '8:00 A.M. - 5:00 P.M.', 'day'],
    // The last three are what Excel makes of 6-2.
    AM: ['am', 'AM shift', '6a-2p', '2-Jun', '6-Feb', '6/2/2026'],
    Closing: ['PM', '2-10', '14-22'],
    Night: ['2200-0600', '10-6', 'NIGHT'],
  }),
)('%s is read however it is written', (name, codes) => {
  expect(codes.map((code) => readCode(code)?.shiftId)).toEqual(codes.map(() => name));
});

test('a code that fits two shifts or none is not guessed, and what is copied is read back', () => {
  expect(['6-6', 'GY', 'X', '9-6', '8-5 @ Cebu', '@', 'shift'].filter(readCode)).toEqual([]);
  expect(['OFF', 'R.D.', 'Day-off', 'rest day'].every((code) => readCode(code).restDay)).toBe(true);
  expect(readCode('VL')).toEqual({ shiftId: null, restDay: false, officeId: null });
  expect(readCode(writeCode({ shiftName: 'Night', restDay: true, officeName: 'Pasig' }))).toEqual({
    shiftId: 'Night',
    restDay: true,
    officeId: 'Pasig',
  });
});

const read = (lines, merges = []) =>
  readRosterSheet(
    { rows: lines.map((line) => line.split?.('|').map((cell) => cell || null) ?? line), merges },
    june(8),
  );
const linesOf = (roster) => roster.lines.map(({ name, codes }) => [name, ...codes.values()].join('|'));
const realDates = (...dates) => ['Name', ...dates.map((date) => new Date(date))];

test.each([
  [['Name|Mon|Tue|Wed']],
  [['Pangalan|Lunes|Martes|Miyerkules']],
  [['|M|T|W|Total']],
  [['Name|6/8/2026|6/9/2026|6/10/2026']],
  [['Name|08/06/26|09/06/26|10/06/26']],
  [['Name|8-Jun|9-Jun|10-Jun']],
  [['Name|Mon, June 8|Tue, June 9|Wed, June 10']],
  [['Name|Mon 8th|Tue 9th|Wed 10th']],
  [['Kitchen schedule', '', 'Name|8|9|10', '|Mon|Tue|Wed']],
  [['|Mon|Tue|Wed', 'Name|6/8|6/9|6/10']],
  [[realDates('2026-06-08', '2026-06-09', '2026-06-10')]],
  [[realDates('2026-08-06', '2026-09-06', '2026-10-06')]],
])('the days under %j are 8 to 10 June', (header) => {
  const roster = read([...header, 'Ana Abad|8-5|8-5|OFF']);
  expect(roster).toMatchObject({ dates: [8, 9, 10].map(june) });
  expect(linesOf(roster)).toEqual(['Ana Abad|8-5|8-5|OFF']);
});

test('weekdays go by the week that is given, and a sheet with no days or contradicting ones says so', () => {
  expect(read(['Name|Sun|Mon|Tue|Wed|Thu|Fri|Sat', 'Ana|RD'])).toMatchObject({
    datesFollowWeek: true,
    dates: [7, 8, 9, 10, 11, 12, 13].map(june),
  });
  expect(read(['Name|Rate|Hired', 'Ana|800|2020-01-01'])).toBeUndefined();
  expect(read(['Name|8 Jun 2026|9 Jun 2026|10 Jun 2026', '|Tue|Wed|Thu', 'Ana|AM'])).toMatchObject({
    message: expect.stringContaining('rows 1 and 2 disagree'),
  });
});

test('sections, totals, further weeks and columns for in and out are understood', () => {
  const blocks = ['No.|Name|8|9|10', 'KITCHEN||||', '1|Ana|1|2|3', '|Total|1|1|1', 'No.|Name|15|16|17', '1|Ana|3|RD|1'];
  const roster = read(blocks, [{ top: 1, bottom: 1, left: 0, right: 4 }]);
  expect(linesOf(roster)).toEqual(['Ana|1|2|3', 'Ana|3|RD|1']);
  expect(roster).toMatchObject({ dates: [8, 9, 10, 15, 16, 17].map(june) });
  const mangled = ['Ana', new Date('2026-08-05'), new Date('2026-02-10'), 'OFF'];
  expect(linesOf(read(['Name|Mon|Tue|Wed', mangled]))).toEqual(['Ana|05-Aug|10-Feb|OFF']);
  const pairs = read(['Name|Mon||Tue||Wed|', '|In|Out|In|Out|In|Out', 'Ana|8:00 AM|5:00 PM|OFF||22:00|06:00']);
  expect(linesOf(pairs)).toEqual(['Ana|8:00 AM-5:00 PM|OFF|22:00-06:00']);
});
