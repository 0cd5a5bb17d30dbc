import { expect, test } from 'vitest';
import { attendanceApi } from '@/shared/api/attendance';
import { punchApi } from '@/shared/api/punches';
import { serverForTests } from '@/test/support/api';
import { setUpPayroll } from '@/test/support/payroll';

const server = serverForTests();
const THURSDAY = '2026-06-04';
const FRIDAY = '2026-06-05';

async function fridayWithNoOut() {
  const { hr, hire } = await setUpPayroll(server);
  const ana = await hire();
  await ana.work(THURSDAY);
  await ana.enter(`${FRIDAY} 08:00 in`);
  const employeeId = ana.id;
  return { hr, employeeId, preview: (times) => hr(attendanceApi.previewEntry, { employeeId, date: FRIDAY, ...times }) };
}

test('an out at 00:30, entered on Friday, is Friday’s out', async () => {
  const { hr, employeeId, preview } = await fridayWithNoOut();
  const { punches, after } = await preview({ timeTo: '00:30' });
  expect(punches).toEqual([{ type: 'out', at: '2026-06-06T00:30:00.000+08:00', countsOn: FRIDAY, repeats: false }]);
  expect(after).toMatchObject({ regularMin: 480, otMin: 450, exceptions: [] });

  await hr(punchApi.enter, { employeeId, punches, reason: 'The guard’s logbook' });
  expect(await hr(attendanceApi.day, { employeeId, date: FRIDAY })).toMatchObject(after);
  expect(await hr(attendanceApi.day, { employeeId, date: THURSDAY })).toMatchObject({ otMin: 0 });
});

test('a punch that would count on another day, on none or as a repeat says so, and nothing is stored', async () => {
  const { hr, employeeId, preview } = await fridayWithNoOut();
  expect((await preview({ timeTo: '00:30', dayTo: 0 })).punches).toMatchObject([{ countsOn: THURSDAY }]);
  expect((await preview({ timeTo: '02:00' })).punches).toMatchObject([{ countsOn: null, repeats: false }]);
  expect((await preview({ timeFrom: '08:00' })).punches).toMatchObject([{ countsOn: null, repeats: true }]);
  expect((await hr(attendanceApi.day, { employeeId, date: FRIDAY })).punches).toHaveLength(1);
});
