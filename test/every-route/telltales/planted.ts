import { eq, isNull } from 'drizzle-orm';
import { computeDraft, findPeriodId, runPayroll } from '@/dev/company/steps';
import { ACCOUNT_LENGTHS, addTemplate, MADE_UP_CODES } from '@/dev/demo/files';
import { employees } from '@/server/db/schema/employees';
import { findLookalikes } from '@/server/features/enrolment/lookalikes';
import { adjustmentApi } from '@/shared/api/adjustments';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { rateApi } from '@/shared/api/employees';
import { employerApi } from '@/shared/api/employers';
import { termApi } from '@/shared/api/employments';
import { fileSettingsApi } from '@/shared/api/file-settings';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payoutApi } from '@/shared/api/payouts';
import { payslipApi } from '@/shared/api/payslips';
import { privacyApi } from '@/shared/api/privacy';
import { punchReviewApi } from '@/shared/api/punch-review';
import { reportApi } from '@/shared/api/reports';
import { requestApi } from '@/shared/api/requests';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { workforceApi } from '@/shared/api/workforce';
import { isWallet } from '@/shared/banks';
import { idsOf } from '@/shared/collections';
import { faces } from '@/test/support/faces';

const SALARIED = { rateKind: 'monthly', punchExempt: true };
const ACCOUNT_DIGITS = { bpi: 10, ...ACCOUNT_LENGTHS };
export const PLANNED_RATE = 93_456_789_17;
export const RATE_AFTER_MOVING = 58_246_94;

const numbersEnding = (ending) => ({
  sss: `34816529${ending}`,
  tin: `7391846${ending}`,
  philhealth: `1927465038${ending}`,
  hdmf: `1258307469${ending}`,
});

/** Nothing may stop a file, or there would be nothing to look through. */
async function readyForFiles({ context: { db } }, { hr, payGroup, spare }) {
  for (const [index, { employerId: id }] of [payGroup, spare.sistersGroup].entries()) {
    const registered = { ...numbersEnding(90 + index), tin: `00123456${index}000` };
    const employer = await hr(employerApi.get, { id });
    await hr(employerApi.update, { ...employer, ...registered, address: '1 Ayala Avenue', rdoCode: '047' });
    await hr(fileSettingsApi.update, {
      employerId: id,
      ...MADE_UP_CODES,
      signatoryName: 'Helen Ramos',
      signatoryPosition: 'Owner',
    });
  }
  await addTemplate(hr, { payMethod: 'other_bank', employerId: spare.sistersGroup.employerId });
  const unnumbered = await db.select().from(employees).where(isNull(employees.sss)).orderBy(employees.employeeNo);
  for (const [index, { id }] of unnumbered.entries())
    await db
      .update(employees)
      .set(numbersEnding(50 + index))
      .where(eq(employees.id, id));
}

/** Someone with a record of each common kind. `serial` makes their numbers and amounts their own. */
async function plant({ hr, hire, vacation }, serial, { office, payGroup, payMethod = 'other_bank', ...fields }) {
  const person = await hire({
    ...numbersEnding(10 + serial),
    employeeNo: `QX-${serial}`,
    position: 'Manager',
    email: `${fields.lastName.toLowerCase()}@example.test`,
    officeIds: [office.id],
    payGroupId: payGroup.id,
    payMethod,
    bankAccount: `${serial}609182736455`.slice(0, ACCOUNT_DIGITS[payMethod]),
    ...fields,
  });
  const employeeId = person.id;
  const own = (centavos) => centavos + serial * 1013_02;
  const bonus = { employeeId, kind: 'bonus', name: 'Bonus', recurring: false };
  const loan = { employeeId, name: 'Loan', principal: own(71_938_41), monthlyAmount: 200_00, startDate: '2026-06-01' };
  const leave = { type: 'leave', leaveTypeId: vacation.id, dateFrom: '2026-06-24', reason: 'Rest' };
  await person.enter('2026-06-01 08:00 in', '2026-06-01 17:00 out', '2026-06-18 08:20 in');
  await hr(terminalNumberApi.match, { officeId: office.id, matches: [{ terminalNo: `2${serial}`, employeeId }] });
  await hr(deductionApi.create, { ...loan, kind: 'pagibig_loan' });
  return {
    person,
    office,
    payGroup,
    terminalNo: `2${serial}`,
    loan: await hr(deductionApi.create, { ...loan, kind: 'sss_loan' }),
    bonus: await hr(earningApi.create, { ...bonus, amount: own(43_719_61), startDate: '2026-06-05' }),
    plannedBonus: await hr(earningApi.create, { ...bonus, amount: own(27_483_51), startDate: '2026-06-25' }),
    adjustment: await hr(adjustmentApi.create, { employeeId, part: 'taxable', amount: own(16_852_71), reason: 'Owed' }),
    request: await person.call(requestApi.file, leave),
    deletion: await person.call(privacyApi.askForDeletion, {}),
  };
}

/** Posts the first half of June with its batches, and drafts the second. */
async function payJune(hr, payGroup) {
  const id = await runPayroll(hr, payGroup.id, '2026-06-01');
  for (const { payMethod } of await hr(reportApi.payouts, { id })) await hr(payoutApi.makeBatch, { id, payMethod });
  const draft = { id: await findPeriodId(hr, payGroup.id, '2026-06-16') };
  await computeDraft(hr, draft.id);
  return { payPeriodId: id, draft };
}

/** Adds to the whole company an executive, someone who was one until 15 June, a branch and a sister employer's people. */
export async function plantPeople(server, company) {
  const { hr, hire, office, payGroup, spare } = company;
  const addOffice = (name, lat, lng) => hr(officeApi.create, { ...office, name, lat, lng });
  const addGroup = (name) => hr(payGroupApi.create, { ...payGroup, name });
  const executives = { ...SALARIED, office, payGroup: await addGroup('Executives') };
  const branch = { office: await addOffice('Mandaue', 10.332817, 123.941763), payGroup: await addGroup('Branch') };
  const sister = { ...SALARIED, office: await addOffice('Tagum', 7.447839, 125.807846), payGroup: spare.sistersGroup };
  const planted = {
    executive: await plant(company, 1, { ...executives, lastName: 'Quisumbing', rate: 87_654_321_98 }),
    mover: await plant(company, 2, { ...executives, lastName: 'Montelibano', rate: 654_739_82 }),
    branch: await plant(company, 3, {
      ...branch,
      lastName: 'Ybarrola',
      rate: 13_579_24,
      department: 'Dispatch',
      face: faces.own,
    }),
    sister: await plant(company, 4, { ...sister, lastName: 'Katigbak', rate: 246_813_58 }),
  };
  const atSister = {
    ...SALARIED,
    lastName: 'Katigbak',
    officeIds: [sister.office.id],
    payGroupId: sister.payGroup.id,
    rate: 30_000_00,
  };
  for (const [payMethod, length] of Object.entries(ACCOUNT_DIGITS).slice(0, -1))
    await hire({
      ...atSister,
      firstName: payMethod,
      payMethod,
      bankAccount: `${isWallet(payMethod) ? '09' : ''}${planted.sister.person.bankAccount}`
        .padEnd(length, '0')
        .slice(0, length),
    });
  await hire(atSister);
  await readyForFiles(server, company);

  const moved = { id: planted.mover.person.id, from: '2026-06-16' };
  await hr(termApi.set, { ...moved, term: 'payGroupId', value: payGroup.id });
  await hr(rateApi.set, { ...moved, kind: 'monthly', amount: RATE_AFTER_MOVING });
  // One account for two pay groups' people, and one change for people of three.
  await company.newHire.change({ payMethod: 'other_bank', bankAccount: planted.branch.person.bankAccount });
  const only = idsOf([planted.executive.person, planted.branch.person, planted.sister.person]);
  const raise = await hr(workforceApi.change, {
    people: { only, count: only.length },
    rateKind: 'monthly',
    rate: PLANNED_RATE,
    effectiveFrom: '2026-10-01',
  });
  const runs = new Map();
  for (const group of [executives, branch, sister]) runs.set(group.payGroup, await payJune(hr, group.payGroup));
  for (const records of Object.values(planted)) {
    const { payPeriodId, draft } = runs.get(records.payGroup);
    const [payslip] = (await hr(payslipApi.list, { payPeriodId, employeeId: records.person.id })).rows;
    Object.assign(records, { payslip, draft, raise });
  }

  // They have the face of someone in Makati, so each is the other's lookalike.
  const { person } = planted.branch;
  const { lat, lng } = branch.office;
  Object.assign(planted.branch, {
    punch: await hr(punchReviewApi.get, { id: (await person.punch({ lat, lng })).id }),
    rejected: await person.punch({ lat, lng, of: faces.colleague }),
  });
  await findLookalikes.run(server.context);
  return { planted, punch: await hr(punchReviewApi.get, { id: company.punch.id }) };
}
