import { beforeEach, expect, test } from 'vitest';
import { rateApi, separationApi } from '@/shared/api/employees';
import { leaveTypeApi } from '@/shared/api/leave';
import { leavingApi } from '@/shared/api/leaving';
import { sssBenefitApi } from '@/shared/api/sss-benefits';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpEmployments } from '@/test/support/employments';
import { carefulCaller } from '@/test/support/previews';

const server = serverForTests();
let hr;
let app;
let ana;

beforeEach(async () => {
  const company = await setUpEmployments(server, { firstPeriodStart: '2026-06-16' }, '2026-06-19 09:00');
  hr = company.hr;
  app = await carefulCaller(server, company.admin.id);
  ana = await company.hire({ punchExempt: true });
});

test('no term starts after a last day, or between two employments', async () => {
  const refusalFrom = (write) => refusalOf(write).then(({ fields }) => fields.from ?? fields.effectiveFrom);
  await ana.separate('2026-06-30');
  await ana.setTerm('department', '2026-06-30', 'Stores');
  expect(await refusalFrom(ana.setTerm('onCall', '2026-07-01', true))).toMatch('never apply');
  expect(await refusalFrom(ana.change({ overtimeExempt: true, effectiveFrom: '2026-07-01' }))).toMatch('never apply');
  expect(await refusalFrom(ana.change({ position: 'Clerk', effectiveFrom: '2026-07-01' }))).toMatch('never apply');
  await ana.change({ address: '12 Rizal St', effectiveFrom: '2026-07-01' });

  await ana.rehire('2026-09-01');
  const rate = { id: ana.id, from: '2026-08-01', kind: 'daily', amount: 900_00 };
  expect(await refusalFrom(ana.setTerm('onCall', '2026-08-01', true))).toMatch('before their return on 1 Sep 2026');
  expect(await refusalFrom(hr(rateApi.set, rate))).toMatch('before their return');
  await ana.setTerm('onCall', '2026-09-01', true);
  expect(await ana.events('onCall')).toEqual([['2026-09-01', true]]);
});

test.each([
  ['maternity', 'maternity leave until 19 Aug 2026. Her maternity pay stays due in full', 60],
  ['sss_sickness', 'SSS sickness leave until 19 Aug 2026. Advance the benefit only up to their last day', 10],
])('a last day during %s leave is questioned, and listed as open', async (kind, question, days) => {
  const type = await hr(leaveTypeApi.create, { name: 'Leave', kind });
  const leave = await ana.approve({
    type: 'leave',
    leaveTypeId: type.id,
    dateFrom: '2026-06-21',
    dateTo: '2026-08-19',
  });
  const leaving = { id: ana.id, separatedOn: '2026-06-30', leavingReason: 'resigned' };
  expect((await app.lastLook(separationApi.set, leaving)).asked.join()).toContain(question);
  expect(await hr(leavingApi.openItems, leaving)).toMatchObject({ sssLeave: [{ requestId: leave.id }], requests: [] });

  await hr(separationApi.set, leaving);
  expect((await hr(sssBenefitApi.get, { requestId: leave.id })).computation.days).toBe(days);
});

test('the preview of a leave type’s edit shows what it does to a final pay', async () => {
  const terms = { grant: 'yearly', days: 12, convertible: true, effectiveFrom: '2026-01-01' };
  const type = await hr(leaveTypeApi.create, { name: 'Vacation', ...terms });
  await ana.separate('2026-06-30');
  const { effect } = await app.preview(leaveTypeApi.update, { ...type, convertible: false });
  expect(effect).toMatchObject({ affected: 1, gross: -6 * 800_00 });
});
