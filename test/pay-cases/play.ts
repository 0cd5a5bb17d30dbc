import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { runPayroll } from '@/dev/company/steps';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { rateApi, separationApi } from '@/shared/api/employees';
import { employmentApi, termApi } from '@/shared/api/employments';
import { holidayApi } from '@/shared/api/holidays';
import { leaveTypeApi } from '@/shared/api/leave';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payItemApi } from '@/shared/api/pay-items';
import { payslipApi, payslipTotals } from '@/shared/api/payslips';
import { requestApi } from '@/shared/api/requests';
import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { suspensionApi } from '@/shared/api/suspensions';
import { timeRecordApi } from '@/shared/api/time-records';
import { addDays, ALL_TIME, clippedTo, datesIn, inForceOn, weekdayOf, yearOf } from '@/shared/calendar';
import { instantAt } from '@/shared/company-time';
import { pesos } from '@/shared/money';
import { periodHolding, periodsTouching } from '@/shared/pay-calendar';
import { setUpCompany } from '@/test/support/company';

const DAY_FIELDS = [
  'regularMin',
  'lateMin',
  'undertimeMin',
  'otMin',
  'approvedOtMin',
  'nightDiffMin',
  'holidayType',
  'exceptions',
];

export const readCases = (file) => parse(readFileSync(file, 'utf8'));

const pick = (record, fields, convert = (value) => value) =>
  Object.fromEntries(fields.map((field) => [field, convert(record[field])]));
const inPesos = (centavos) => centavos / 100;
const rateOf = ({ dailyRate = 800, monthlyRate, hourlyRate }) => ({
  kind: monthlyRate ? 'monthly' : hourlyRate ? 'hourly' : 'daily',
  amount: pesos(monthlyRate ?? hourlyRate ?? dailyRate),
});

/** A case may roster or raise someone outside their employment, which the server refuses as changing nothing. */
const unlessOfNoEffect = (error) => (error.code === 'no_effect' ? undefined : Promise.reject(error));

const TAX_KIND_OF = { allowance_nontaxable: 'exempt', other_comp: 'allowance', bonus: 'benefits' };

/** One that is paid by the day is a pay item. If it doesn't recur, it ends with the period that it starts in. */
function addEarning({ hr, payGroup }, employeeId, { per, recurring = false, ...written }) {
  const earning = { name: 'Earning', ...written, amount: pesos(written.amount) };
  if (!per) return hr(earningApi.create, { ...earning, recurring, employeeId }).catch(unlessOfNoEffect);
  return hr(payItemApi.create, {
    ...earning,
    basis: per,
    taxKind: earning.kind === 'other_comp' && !recurring ? 'taxable' : TAX_KIND_OF[earning.kind],
    endDate: recurring ? earning.endDate : periodHolding(payGroup, earning.startDate).end,
    employeeIds: [employeeId],
  });
}

function stepsFor(server, { hr, shift, payGroup }, employee) {
  const holidays = [];
  const roster = new Map();
  const postedPeriodIds = [];
  const payGroups = [{ ...payGroup, from: ALL_TIME.start }];
  let named = 0;

  const steps = {
    punches: (punches) => punches.length && employee.enter(...punches),

    work({ from, to, except = [] }) {
      const punches = datesIn({ start: from, end: to }).flatMap((date) => {
        const hours = roster.get(date) ?? (employee.restDays.includes(weekdayOf(date)) ? 'rest' : shift);
        if (
          hours === 'rest' ||
          except.includes(date) ||
          holidays.some((each) => each.date === date && each.type !== 'special_working')
        )
          return [];
        return [`${date} ${hours.start} in`, `${addDays(date, hours.crossesMidnight ? 1 : 0)} ${hours.end} out`];
      });
      return steps.punches(punches);
    },

    async approve({ paid = true, ...request }) {
      const leaveType =
        request.type === 'leave' ? await hr(leaveTypeApi.create, { name: `Leave ${++named}`, paid }) : undefined;
      await hr(requestApi.fileFor, {
        ...request,
        // A case's official business covers every date that it names, days off too.
        dates:
          request.type === 'ob' ? datesIn({ start: request.dateFrom, end: request.dateTo ?? request.dateFrom }) : null,
        employeeId: employee.id,
        leaveTypeId: leaveType?.id,
        reason: 'For the case',
        approved: true,
      });
    },

    async roster({ date, shift: hours }) {
      const rostered =
        hours === 'rest'
          ? hours
          : await hr(shiftApi.create, { name: `Shift ${++named}`, start: '08:00', end: '17:00', ...hours });
      roster.set(date, rostered);
      await hr(rosterApi.set, {
        entries: [{ employeeId: employee.id, date, shiftId: rostered.id, restDay: rostered === 'rest' }],
      }).catch(unlessOfNoEffect);
    },

    rate: ({ from, ...rate }) => hr(rateApi.set, { id: employee.id, from, ...rateOf(rate) }).catch(unlessOfNoEffect),

    holiday: async (holiday) => holidays.push(await hr(holidayApi.create, { name: `Holiday ${++named}`, ...holiday })),

    suspend: ({ date, from, paid }) =>
      hr(suspensionApi.create, {
        reason: 'Typhoon',
        officeIds: employee.officeIds,
        dateFrom: date,
        timeFrom: from,
        paid,
      }),

    separate: (separatedOn) => hr(separationApi.set, { id: employee.id, separatedOn, leavingReason: 'resigned' }),

    rehire: (hiredOn) => hr(employmentApi.rehire, { id: employee.id, hiredOn }),

    async payGroup({ frequency, from }) {
      const group = await hr(payGroupApi.create, {
        ...payGroup,
        name: `Group ${++named}`,
        frequency,
        firstPeriodStart: from,
      });
      payGroups.push({ ...group, from });
      await hr(termApi.set, { id: employee.id, term: 'payGroupId', from, value: group.id });
    },

    post: async (date) => postedPeriodIds.push(await runPayroll(hr, inForceOn(payGroups, date).id, date)),
  };
  return { steps, payGroups, postedPeriodIds };
}

/** A date in each period that a range touches, in the pay group of the time. */
const periodDatesIn = (range, payGroups) =>
  payGroups.flatMap((group, index) => {
    const theirs = { start: group.from, end: addDays(payGroups[index + 1]?.from ?? ALL_TIME.end, -1) };
    return clippedTo([theirs], range).flatMap((days) =>
      clippedTo(periodsTouching(group, days), days).map(({ start }) => start),
    );
  });

/** Plays one case through the API of a fresh install, and reads its results back. */
export async function playCase(
  server,
  { name, from = '2026-06-01', frequency = 'semi_monthly', region, shift, employee: person = {}, ...given },
) {
  const dates = [from, ...(JSON.stringify([given.steps, given.holidays]).match(/\d{4}-\d\d-\d\d/g) ?? [])].sort();
  await server.reset();
  server.clock.set(instantAt(addDays(dates.at(-1), 35)));

  const company = await setUpCompany(server, {
    shift,
    office: { wageRegion: region, wageTier: 'highest' },
    payGroup: { frequency, firstPeriodStart: from, cutoffRules: { payLagDays: 0 } },
  });
  const { hr } = company;
  const { kind: rateKind, amount: rate } = rateOf(person);
  const {
    restDays = ['sat', 'sun'],
    hired: hiredOn = '2020-01-01',
    separated: separatedOn,
    minimumWageEarner,
  } = person;
  // Someone with no home office has no minimum wage, and so is exempt only if the case says so.
  const officeIds = region ? [company.office.id] : [];
  const employee = await company.hire({ officeIds, rateKind, rate, restDays, hiredOn, separatedOn, minimumWageEarner });
  const employeeId = employee.id;
  const { steps, payGroups, postedPeriodIds } = stepsFor(server, company, employee);

  if (given.opening) {
    const { periods = 0, basic = 0, taxable = 0, tax = 0, thirteenthMonth = 0 } = given.opening;
    await hr(openingBalanceApi.set, {
      employeeId,
      year: yearOf(from),
      periods,
      basic: pesos(basic),
      tax: pesos(tax),
      thirteenthMonth: pesos(thirteenthMonth),
      items: { taxableBasic: pesos(taxable) },
    });
  }
  for (const holiday of given.holidays ?? []) await steps.holiday(holiday);
  for (const earning of given.earnings ?? []) await addEarning(company, employeeId, earning);
  const loanIds = [];
  for (const loan of given.loans ?? [])
    loanIds.push(
      (await hr(deductionApi.create, { name: 'Loan', ...loan, employeeId, principal: pesos(loan.principal) })).id,
    );
  for (const [step, argument] of given.steps.flatMap(Object.entries)) {
    if (!Object.hasOwn(steps, step)) throw new Error(`There is no step called "${step}".`);
    await steps[step](argument);
  }

  const sheets = await Promise.all(
    periodDatesIn({ start: dates[0], end: dates.at(-1) }, payGroups).map((period) =>
      hr(timeRecordApi.ofEmployee, { id: employeeId, period }),
    ),
  );
  const payslips = await Promise.all(
    postedPeriodIds.map((payPeriodId) => hr(payslipApi.list, { payPeriodId, employeeId })),
  );
  const loans = await Promise.all(loanIds.map((id) => hr(deductionApi.get, { id })));
  return {
    name,
    days: Object.fromEntries(sheets.flatMap(({ days }) => days).map((day) => [day.date, pick(day, DAY_FIELDS)])),
    payslips: payslips
      .flatMap(({ rows }) => rows.reverse())
      .map((payslip) => pick(payslip, Object.keys(payslipTotals.shape), inPesos)),
    loans: loans.map((loan) => ({ ...pick(loan, ['perPeriod', 'balance'], inPesos), status: loan.status })),
  };
}
