import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { type Employee, employeeOffices, employeeRates, employeeSchedules } from '@/server/db/schema/employees';
import { announcedRates } from '@/server/rules/announced';
import { termOn } from '@/server/rules/employee-terms';
import { employmentOn } from '@/server/rules/employment';
import { overrulingOn } from '@/server/rules/pay/minimum-wage';
import type { Rate } from '@/server/rules/pay/types';
import { eachAsShownBy } from '@/server/services/announced-only';
import { USUAL_REST_DAYS } from '@/shared/api/employees';
import type { Term } from '@/shared/api/employments';
import { type CalendarDate, inForceOn, laterOf } from '@/shared/calendar';
import { groupBy, idsOf } from '@/shared/collections';
import { type History, loadHistories, shownDayOf } from './history';
import { nameOf } from './lookup';

export type InForceSince = { employment: CalendarDate } & Partial<Record<Term | 'rate' | 'schedule', CalendarDate>>;

export const byEmployee = <Row extends { employeeId: string }>(rows: Row[]) => groupBy(rows, (row) => row.employeeId);

export async function loadRates(db: Db, ids: string[]) {
  const rates = await db
    .select()
    .from(employeeRates)
    .where(isAmong(employeeRates.employeeId, ids))
    .orderBy(employeeRates.from);
  return eachAsShownBy(db, byEmployee(rates), announcedRates);
}

export const loadSchedules = async (db: Db, ids: string[]) =>
  byEmployee(
    await db
      .select()
      .from(employeeSchedules)
      .where(isAmong(employeeSchedules.employeeId, ids))
      .orderBy(employeeSchedules.from),
  );

/** Each employee's home office comes first. */
export const loadOfficeLinks = async (db: Db, ids: string[]) =>
  byEmployee(
    await db
      .select()
      .from(employeeOffices)
      .where(isAmong(employeeOffices.employeeId, ids))
      .orderBy(employeeOffices.position),
  );

/** Gives a look-up of each person's rates and schedules, oldest first, and their offices. */
export async function loadTerms(db: Db, ids: string[]) {
  const [rates, schedules, links] = await Promise.all([
    loadRates(db, ids),
    loadSchedules(db, ids),
    loadOfficeLinks(db, ids),
  ]);
  return (id: string) => ({
    rates: rates.get(id) ?? [],
    schedules: schedules.get(id) ?? [],
    officeIds: (links.get(id) ?? []).map(({ officeId }) => officeId),
  });
}

function shownTerms(history: History, rates: Rate[], day: { date: CalendarDate; restDaysPerWeek: number }) {
  const valueOf = <Name extends Term>(term: Name) => termOn(history.terms, term, day.date);
  return {
    payGroupId: valueOf('payGroupId'),
    department: valueOf('department'),
    position: valueOf('position'),
    daysPerYear: valueOf('daysPerYear'),
    overtimeExempt: valueOf('overtimeExempt'),
    punchExempt: valueOf('punchExempt'),
    minimumWageEarner: overrulingOn(history.terms, rates, day)?.value === 'exempt',
  };
}

/** Employees as their form shows them: with their latest employment, their offices and the terms in force on a date. */
export async function withTermsOn(db: Db, people: Employee[], date: CalendarDate) {
  const [termsOf, historyOf] = await Promise.all([loadTerms(db, idsOf(people)), loadHistories(db, idsOf(people))]);
  return people.map((employee) => {
    const { rates, schedules, officeIds } = termsOf(employee.id);
    const history = historyOf(employee.id);
    const { hiredOn, separatedOn, leavingReason } = history.employments.at(-1)!;
    const current = employmentOn(history.employments, date);
    const rate = inForceOn(rates, laterOf(date, current.hiredOn));
    const schedule = inForceOn(schedules, laterOf(date, current.hiredOn));
    const restDays = schedule?.restDays ?? USUAL_REST_DAYS;
    const shownDay = shownDayOf(history, date);
    const inForceSince: InForceSince = { employment: current.hiredOn, rate: rate?.from, schedule: schedule?.from };
    for (const { term, from } of history.terms) if (from <= shownDay) inForceSince[term] = from;
    return {
      ...employee,
      ...shownTerms(history, rates, { date: shownDay, restDaysPerWeek: restDays.length }),
      name: nameOf(employee),
      hiredOn,
      separatedOn,
      leavingReason,
      officeIds,
      rate: rate?.amount ?? null,
      rateKind: rate?.kind ?? 'daily',
      shiftId: schedule?.shiftId ?? null,
      restDays,
      inForceSince,
    };
  });
}

export type EmployeeWithTerms = Awaited<ReturnType<typeof withTermsOn>>[number];
