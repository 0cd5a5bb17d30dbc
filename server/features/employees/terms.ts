import { inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { type Employee, employeeOffices, employeeRates, employeeSchedules } from '@/server/db/schema/employees';
import { type Context, today } from '@/server/services/context';
import { inForceOn } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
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

/** Employees with their offices, and with the rate and schedule in force today. */
export async function withCurrentTerms(context: Context, people: Employee[]) {
  const ids = people.map(({ id }) => id);
  const [rates, schedules, links] = await Promise.all([
    loadRates(context.db, ids),
    loadSchedules(context.db, ids),
    loadOfficeLinks(context.db, ids),
  ]);
  return people.map((employee) => {
    const rate = inForceOn(rates.get(employee.id) ?? [], today(context));
    const schedule = inForceOn(schedules.get(employee.id) ?? [], today(context));
    return {
      ...employee,
      name: nameOf(employee),
      officeIds: (links.get(employee.id) ?? []).map(({ officeId }) => officeId),
      rate: rate?.amount ?? null,
      rateKind: rate?.kind ?? 'daily',
      shiftId: schedule?.shiftId ?? null,
      restDays: schedule?.restDays ?? ['sun' as const],
    };
  });
}
