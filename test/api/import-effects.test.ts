import { stringify } from 'csv-stringify/sync';
import { expect, test } from 'vitest';
import { sampleMasterlist, uploadFile } from '@/dev/company/files';
import { computeDraft, findPeriodId } from '@/dev/company/steps';
import { employees } from '@/server/db/schema/employees';
import { earnings } from '@/server/db/schema/pay-items';
import { PEOPLE_PER_TRIAL } from '@/server/services/trial';
import { importApi } from '@/shared/api/imports';
import { payslipApi } from '@/shared/api/payslips';
import { followJob } from '@/shared/contract/follow-job';
import { serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';
import { carefulCaller } from '@/test/support/previews';

const server = serverForTests();

async function setUp() {
  const company = await setUpCompany(server);
  const upload = async (kind, contents, choices = {}) => ({
    id: await uploadFile(company.hr, kind, contents),
    choices,
  });
  return { ...company, ...(await carefulCaller(server, company.admin.id)), upload };
}

test('an import’s preview stores nothing, and is what the payslip then shows', async () => {
  const { hr, hire, payGroup, upload, preview, save } = await setUp();
  await hire({ rateKind: 'monthly', rate: 30_000_00, punchExempt: true });
  const bonus = await upload('earnings', 'ID,Kind,Amount,Date\nE1,Bonus,1500,2026-06-10');
  expect(await preview(importApi.save, bonus)).toMatchObject({
    questions: [],
    effect: { affected: 1, gross: 1500_00 },
  });
  expect(await server.context.db.$count(earnings)).toBe(0);
  await followJob(hr, await save(importApi.save, bonus));
  expect(await server.context.db.$count(earnings)).toBe(1);

  const loan = await upload('loans', 'ID,Principal,Start,End\nE1,6000,2026-06-01,2026-08-31');
  const { effect, token } = await preview(importApi.save, loan);
  const [{ before, after }] = effect.people[0].payslips;
  expect(before.net - after.net).toBe(1000_00);
  await followJob(hr, await save(importApi.save, loan, token));
  server.clock.set(manila('2026-06-16 09:00'));
  const payPeriodId = await findPeriodId(hr, payGroup.id, '2026-06-01');
  await computeDraft(hr, payPeriodId);
  expect((await hr(payslipApi.list, { payPeriodId })).rows).toMatchObject([after]);
});

test('an import asks on the same grounds as a form', async () => {
  const { hire, upload, lastLook } = await setUp();
  await hire();
  const askedOf = async (...file) =>
    (await lastLook(importApi.save, await upload(...file))).questions.map(({ key }) => key);
  expect(await askedOf('earnings', 'ID,Kind,Amount,Date\nE1,Bonus,500000,2026-06-10')).toEqual(['far_from_usual']);
  expect(await askedOf('employees', 'ID,Daily rate\nE1,755', { date: '2026-07-01' })).toEqual(['rate_cut']);
  expect(await askedOf('employees', 'ID,Name,Birth date,Hired\nN1,Ben Go,2020-01-21,2026-05-04')).toEqual([
    'hired_too_young',
  ]);
});

test('a masterlist too long for one trial counts each new person once, and saves as it was seen', async () => {
  const { hr, office, shift, payGroup, upload, preview, save } = await setUp();
  const size = PEOPLE_PER_TRIAL + 10;
  const defaults = { officeId: office.id, shiftId: shift.id, payGroupId: payGroup.id };
  const file = await upload('employees', stringify(sampleMasterlist(size)), defaults);
  const { effect, questions, token } = await preview(importApi.save, file);
  expect([effect.affected, questions]).toEqual([size, []]);
  await followJob(hr, await save(importApi.save, file, token));
  expect(await server.context.db.$count(employees)).toBe(size + 1);
});
