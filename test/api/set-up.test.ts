import { expect, test } from 'vitest';
import { addFirstAdmin } from '@/dev/company/actors';
import { importFile } from '@/dev/company/files';
import { companyApi } from '@/shared/api/company';
import { dashboardApi } from '@/shared/api/dashboard';
import { employeeApi } from '@/shared/api/employees';
import { holidayApi } from '@/shared/api/holidays';
import { officeApi } from '@/shared/api/offices';
import { presetApi } from '@/shared/api/presets';
import { requestApi } from '@/shared/api/requests';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';

const server = serverForTests();

test('a fresh install stays empty until HR asks, and asking twice adds nothing', async () => {
  const hr = (await addFirstAdmin(server)).call;
  const { setUp, needs } = await hr(dashboardApi.get, {});
  expect([...Object.values(setUp), ...Object.values(needs)].filter(Boolean)).toEqual([]);
  for (const [route, added] of [
    [presetApi.holidays, 63],
    [presetApi.shifts, 5],
  ])
    expect([await hr(route, {}), await hr(route, {})]).toEqual([{ added }, { added: 0 }]);
  expect((await hr(holidayApi.list, { year: 2026, type: 'regular' })).total).toBe(12);
  await hr(companyApi.update, { name: 'Maaasahan' });
  expect((await hr(dashboardApi.get, {})).setUp).toMatchObject({
    company: true,
    holidays: true,
    shifts: true,
    people: false,
  });
});

test('a national holiday that HR typed under another name is not doubled, and a local one can share its date', async () => {
  const { hr, office } = await setUpCompany(server);
  await hr(holidayApi.create, { name: 'Pasko', date: '2026-12-25', type: 'regular' });
  await hr(holidayApi.create, {
    name: 'Town fiesta',
    date: '2026-12-08',
    type: 'special_non_working',
    officeIds: [office.id],
  });
  await hr(presetApi.holidays, {});
  expect((await hr(holidayApi.list, { date: '2026-12-25' })).rows).toMatchObject([{ name: 'Pasko' }]);
  expect((await hr(holidayApi.list, { date: '2026-12-08' })).rows).toMatchObject([
    { officeNames: [] },
    { officeNames: ['Makati'] },
  ]);
  expect((await refusalOf(hr(officeApi.remove, { id: office.id }))).message).toBe('Makati is used by 1 local holiday.');
});

test('a first cutoff in mid-year asks for the opening balances of those hired before it', async () => {
  const { hr, hire } = await setUpCompany(server);
  const [ana] = [await hire(), await hire({ hiredOn: '2026-06-01' })];
  const lacking = async () => (await hr(dashboardApi.get, {})).cutoffs[0].withoutOpeningBalances;
  expect(await lacking()).toBe(1);
  await importFile(
    hr,
    'balances',
    `Employee number,Year,Periods,Basic pay,Taxable pay\n${ana.employeeNo},2026,10,88000,80000`,
    {},
  );
  expect(await lacking()).toBe(0);
});

test('each count on Admin Home is the length of the list that it links to', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire({ payMethod: 'bdo' });
  const unpaid = { payGroupId: null, rate: null, shiftId: null, officeIds: [], email: null };
  await hire(unpaid);
  await hire({ ...unpaid, separatedOn: '2025-12-31' });
  await ana.call(requestApi.file, {
    type: 'ot',
    dateFrom: '2026-06-02',
    dateTo: '2026-06-02',
    timeFrom: '17:00',
    timeTo: '19:00',
    reason: 'Stock count',
  });
  const { needs, waiting, cutoffs } = await hr(dashboardApi.get, {});
  expect(needs).toEqual({
    pay_group: 1,
    rate: 1,
    shift: 1,
    office: 1,
    face: 2,
    device_release: 0,
    bank_account: 1,
    government_numbers: 2,
    email: 1,
    invitation: 0,
  });
  for (const [need, count] of Object.entries(needs))
    expect((await hr(employeeApi.list, { needs: need })).total, need).toBe(count);
  expect(waiting.requests).toBe(1);
  expect(cutoffs).toMatchObject([{ start: '2026-06-01', payGroupName: 'Staff', pendingRequests: 1 }]);
  await ana.call(requestApi.file, { type: 'ob', dateFrom: '2026-06-16', reason: 'In the next cutoff' });
  expect((await hr(requestApi.all, { status: 'pending', payPeriodId: cutoffs[0].id })).total).toBe(1);
});
