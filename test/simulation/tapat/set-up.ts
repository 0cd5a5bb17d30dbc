import { addFirstAdmin } from '@/dev/company/actors';
import { chainSetApi } from '@/shared/api/approval-chains';
import { cashRequestSettingsApi } from '@/shared/api/cash-requests';
import { companyApi } from '@/shared/api/company';
import { employeeApi } from '@/shared/api/employees';
import { employerApi } from '@/shared/api/employers';
import { holidayApi, holidaySwapApi } from '@/shared/api/holidays';
import { leaveTypeApi } from '@/shared/api/leave';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payItemApi } from '@/shared/api/pay-items';
import { shiftApi } from '@/shared/api/shifts';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { ACCOUNT, EMPLOYERS, LEAVE_TYPES, SITE } from '@/test/simulation/truth/company';
import { PAY_ITEMS } from '@/test/simulation/truth/pay-items';
import { SHIFTS } from '@/test/simulation/truth/shifts';
import { MAKATI } from '@/test/support/company';
import { sideBySide } from './connection';

async function addAdmin(tapat, firstName) {
  const email = `${firstName.toLowerCase()}@example.test`;
  return tapat.callerFor((await addFirstAdmin(tapat.server, { email, firstName, lastName: 'Ramos' })).id, 'admin');
}

/** Everyone reports to the first, who decides every request. His own supervisor decides leave as well. */
async function addApprovers(tapat) {
  const ids = [];
  for (const firstName of ['Grace', 'Marco']) {
    const approver = {
      employeeNo: firstName,
      firstName,
      lastName: 'Uy',
      hiredOn: '2020-01-06',
      supervisorId: ids[0],
      department: ACCOUNT,
    };
    ids.unshift((await tapat.hr(employeeApi.create, approver)).id);
  }
  tapat.supervisorId = ids[0];
  await tapat.hr(cashRequestSettingsApi.update, { offersAdvances: true, offersReimbursements: true });
  await tapat.hr(chainSetApi.set, { tier1Superior: 'supervisor' });
  await tapat.hr(chainSetApi.set, { tier1Superior: 'supervisor', tier2Superior: 'next_up', requestTypes: ['leave'] });
  return ids.map((id) => tapat.callerFor(id, 'mobile'));
}

async function addEmployee(tapat, record) {
  const { person, employeeNo } = record;
  record.tin = `1${employeeNo.padStart(8, '0')}`;
  const { id } = await tapat.hr(employeeApi.create, {
    employeeNo,
    firstName: person.name,
    lastName: person.lastName,
    tin: record.tin,
    hiredOn: person.employments[0].hiredOn,
    supervisorId: tapat.supervisorId,
    department: person.account[0].isIn ? ACCOUNT : null,
    officeIds: [tapat.officeId],
    shiftId: tapat.idOf(person.schedules[0].shift),
    restDays: person.schedules[0].restDays,
    payGroupId: person.groups[0].group.id,
    rateKind: person.rates[0].kind,
    rate: person.rates[0].amount,
    punchExempt: person.punchExempt,
    ...(!person.paidInCash && { payMethod: 'other_bank', bankAccount: record.tin }),
  });
  record.id = id;
  record.call = tapat.callerFor(id, 'mobile');
}

async function hire(tapat, records) {
  await sideBySide(records, (record) => addEmployee(tapat, record));
  const matches = records.map(({ employeeNo, id }) => ({ terminalNo: employeeNo, employeeId: id }));
  if (matches.length) await tapat.hr(terminalNumberApi.match, { officeId: tapat.officeId, matches });
}

/** Enters the company as it stands on its first day. */
export async function setUp(tapat, { company, people, records }) {
  tapat.wakeOn(company.start);
  const hr = (tapat.hr = await addAdmin(tapat, 'Helen'));
  tapat.colleague = await addAdmin(tapat, 'Rico');
  tapat.checker = await addAdmin(tapat, 'Carla');

  await hr(companyApi.update, { ...(await hr(companyApi.get, {})), name: EMPLOYERS[0] });
  await hr(employerApi.create, { name: EMPLOYERS[1] });
  const ids = new Map((await hr(employerApi.list, {})).map(({ name, id }) => [name, id]));
  tapat.idOf = (thing) => ids.get(thing);

  const office = { name: 'Makati', ...MAKATI, radiusM: 100, allowsBrowser: false, wageTier: 'highest' };
  tapat.officeId = (await hr(officeApi.create, office)).id;
  ids.set(SITE, (await hr(officeApi.create, { ...office, ...SITE })).id);
  for (const shift of SHIFTS) ids.set(shift, (await hr(shiftApi.create, shift)).id);
  for (const type of Object.values(LEAVE_TYPES))
    ids.set(type, (await hr(leaveTypeApi.create, { ...type, proRata: false })).id);
  for (const holiday of company.holidays.filter(({ yearly }) => yearly))
    ids.set(holiday, (await hr(holidayApi.create, { ...holiday, name: 'Holiday' })).id);

  const isInUse = (group) => people.some(({ groups }) => groups.some((entry) => entry.group === group));
  tapat.groups = company.groups.filter(isInUse);
  for (const group of tapat.groups) {
    const fields = { ...group, employerId: ids.get(group.employer), firstPeriodStart: company.start };
    group.id = (await hr(payGroupApi.create, fields)).id;
  }

  for (const item of Object.values(PAY_ITEMS))
    ids.set(item, (await hr(payItemApi.create, { ...item, startDate: company.start })).id);

  tapat.approvers = await addApprovers(tapat);
  for (const holiday of company.holidays.filter(({ swappedTo }) => swappedTo))
    await hr(holidaySwapApi.add, { id: ids.get(holiday), department: ACCOUNT, date: holiday.swappedTo });
  tapat.hire = (record) => hire(tapat, [record]);
  await hire(
    tapat,
    records.filter(({ person }) => person.employments[0].hiredOn < company.start),
  );
}
