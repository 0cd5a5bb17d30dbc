import { expect, test } from 'vitest';
import { attendanceApi } from '@/shared/api/attendance';
import { leaveTypeApi } from '@/shared/api/leave';
import { suspensionApi } from '@/shared/api/suspensions';
import { serverForTests } from '@/test/support/api';
import { june } from '@/test/support/attendance';
import { pagesOf, setUpFiling, tableOf } from '@/test/support/reports';

const server = serverForTests();

test('the time record and the summary show gaps, halves of leave, suspensions, paid overtime and later corrections', async () => {
  const { hr, hire, run, file } = await setUpFiling(server);
  const ana = await hire({ punchExempt: false });
  await ana.enter(...['08:00 in', '11:00 out', '15:00 in', '17:00 out'].map((punch) => `${june(1)} ${punch}`));
  const days = [{ employeeId: ana.id, date: june(1) }];
  await hr(attendanceApi.review, { days, exception: 'long_gap', decision: 'docked', note: 'An errand' });
  for (const { half, ...type } of [
    { name: 'Vacation', paid: true, half: 'first' },
    { name: 'Personal', paid: false, half: 'second' },
  ])
    await ana.approve({
      type: 'leave',
      dateFrom: june(2),
      half,
      leaveTypeId: (await hr(leaveTypeApi.create, type)).id,
    });
  await hr(suspensionApi.create, { reason: 'Typhoon', dateFrom: june(3), timeFrom: '13:00', paid: true });
  await ana.enter(`${june(3)} 08:00 in`, `${june(3)} 13:00 out`, `${june(4)} 08:00 in`, `${june(4)} 18:30 out`);
  await ana.approve({ type: 'ot', dateFrom: june(4), timeFrom: '17:00', timeTo: '19:00' });
  await run(june(1));
  await ana.work(june(5));

  const dates = { start: june(1), end: june(15) };
  const [page] = await pagesOf(await file('time_records', dates));
  for (const text of [
    'Out 11:00–15:00; Long gap, docked',
    'Vacation, first half; Personal, second half, unpaid',
    'Suspended: Typhoon, 4 h paid',
    '18:30 480 90 120 Overtime paid: 1 h 30 min',
    'Absent; Since posting: regular 8 h',
  ])
    expect(page.replace(/\s+/g, ' ')).toContain(text);
  expect((await tableOf(await file('attendance', { ...dates, format: 'xlsx' }))).rows).toMatchObject([
    {
      'Days on leave': 1,
      'Days on unpaid leave': 0.5,
      'Days with a long gap': 1,
      'Paid overtime minutes': 90,
      'Minutes suspended': 240,
      'Paid minutes suspended': 240,
    },
  ]);
});
