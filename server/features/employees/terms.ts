import { and, eq, gte, inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { type Employee, employeeOffices, employeeRates, employeeSchedules } from '@/server/db/schema/employees';
import { offices } from '@/server/db/schema/offices';
import { NO_LONGER_EXISTS, refuseMissingReferences } from '@/server/http/references';
import { type Context, today } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import type { EmployeeFields } from '@/shared/api/employees';
import { inForceOn } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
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

export async function setRate(db: Db, rate: typeof employeeRates.$inferInsert) {
  await db.insert(employeeRates).values(rate).onDuplicateKeyUpdate({ set: rate });
  await markFactsChanged(db, [rate.employeeId], rate.from);
}

/** Replaces the schedule from its date onward. */
export async function setSchedule(db: Db, schedule: typeof employeeSchedules.$inferInsert) {
  await refuseMissingReferences(db, employeeSchedules, { shiftId: schedule.shiftId });
  await db
    .delete(employeeSchedules)
    .where(and(eq(employeeSchedules.employeeId, schedule.employeeId), gte(employeeSchedules.from, schedule.from)));
  await db.insert(employeeSchedules).values(schedule);
  await markFactsChanged(db, [schedule.employeeId], schedule.from);
}

async function setOffices(db: Db, employeeId: string, chosen: string[]) {
  const officeIds = [...new Set(chosen)];
  if ((await db.$count(offices, inArray(offices.id, officeIds))) < officeIds.length)
    throw invalid({ officeIds: NO_LONGER_EXISTS });
  await db.delete(employeeOffices).where(eq(employeeOffices.employeeId, employeeId));
  await insertAll(
    db,
    employeeOffices,
    officeIds.map((officeId, position) => ({ employeeId, officeId, position })),
  );
}

/** A first rate or schedule starts on the hire date. A changed one starts on `effectiveFrom`. */
export async function saveTerms(context: Context, employee: Employee, fields: EmployeeFields) {
  const { db } = context;
  const { rate, rateKind, shiftId, restDays, hiredOn } = fields;
  const employeeId = employee.id;
  const [current] = await withCurrentTerms(context, [employee]);
  const changesOn = fields.effectiveFrom ?? today(context);
  const startOf = (existing: unknown) => (existing && changesOn > hiredOn ? changesOn : hiredOn);

  await setOffices(db, employeeId, fields.officeIds);
  if (rate && (rate !== current?.rate || rateKind !== current.rateKind)) {
    await setRate(db, { employeeId, from: startOf(current?.rate), kind: rateKind, amount: rate });
  }
  if (shiftId && (shiftId !== current?.shiftId || restDays.toSorted().join() !== current.restDays.toSorted().join())) {
    await setSchedule(db, { employeeId, from: startOf(current?.shiftId), shiftId, restDays: [...new Set(restDays)] });
  }
}
