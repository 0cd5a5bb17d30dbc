import { inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { type Employee, employeeOffices, employeeRates, employeeSchedules } from '@/server/db/schema/employees';
import { USUAL_REST_DAYS } from '@/shared/api/employees';
import { type CalendarDate, inForceOn } from '@/shared/calendar';
import { groupBy, idsOf } from '@/shared/collections';
import { nameOf } from './lookup';

export const byEmployee = <Row extends { employeeId: string }>(rows: Row[]) => groupBy(rows, (row) => row.employeeId);

export const loadRates = async (db: Db, ids: string[]) =>
  byEmployee(
    await db.select().from(employeeRates).where(inArray(employeeRates.employeeId, ids)).orderBy(employeeRates.from),
  );

export const loadSchedules = async (db: Db, ids: string[]) =>
  byEmployee(
    await db
      .select()
      .from(employeeSchedules)
      .where(inArray(employeeSchedules.employeeId, ids))
      .orderBy(employeeSchedules.from),
  );

/** Each employee's home office comes first. */
export const loadOfficeLinks = async (db: Db, ids: string[]) =>
  byEmployee(
    await db
      .select()
      .from(employeeOffices)
      .where(inArray(employeeOffices.employeeId, ids))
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

/** Employees with their offices, and with the rate and schedule in force on a date. */
export async function withTermsOn(db: Db, people: Employee[], date: CalendarDate) {
  const termsOf = await loadTerms(db, idsOf(people));
  return people.map((employee) => {
    const { rates, schedules, officeIds } = termsOf(employee.id);
    const [rate, schedule] = [inForceOn(rates, date), inForceOn(schedules, date)];
    return {
      ...employee,
      name: nameOf(employee),
      officeIds,
      rate: rate?.amount ?? null,
      rateKind: rate?.kind ?? 'daily',
      shiftId: schedule?.shiftId ?? null,
      restDays: schedule?.restDays ?? USUAL_REST_DAYS,
      inForceSince: { rate: rate?.from, schedule: schedule?.from },
    };
  });
}
