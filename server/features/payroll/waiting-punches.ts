import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payslips } from '@/server/db/schema/payslips';
import { punches } from '@/server/db/schema/punches';
import { byEmployee } from '@/server/features/employees/terms';
import type { PeriodWithGroup } from '@/server/features/pay-groups/periods';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { madeByPeriodEnd } from '@/server/features/punches/period-end';
import type { Problem } from '@/shared/api/payroll';
import { distrustAmong } from '@/shared/api/punch-review';
import { clockAt, dateAt } from '@/shared/company-time';

// Phones send their queues whenever they next connect, often after the draft was computed. So these are never stored with it.

type Run = Pick<PeriodWithGroup, 'end'>;

const waitsForHr = ({ end }: Run) =>
  and(eq(punches.inReview, true), ne(punches.status, 'accepted'), madeByPeriodEnd(punches, end));

/** Selects the payslips of people who have such a punch. */
export const hasWaitingPunch = (db: Db, run: Run) =>
  inArray(payslips.employeeId, db.select({ id: punches.employeeId }).from(punches).where(waitsForHr(run)));

export async function loadWaitingPunches(db: Db, run: Run, people: { employeeId: string }[]) {
  const waiting = await db
    .select()
    .from(punches)
    .where(and(waitsForHr(run), inArray(punches.employeeId, employeeIdsOf(people))))
    .orderBy(punches.at)
    .then(byEmployee);
  return ({ employeeId }: { employeeId: string }) =>
    (waiting.get(employeeId) ?? []).map(({ id, type, at, rejectReason, marks }): Problem => ({
      kind: 'waiting_punch',
      subjectId: id,
      date: dateAt(at),
      detail: ['punch', type, clockAt(at), distrustAmong(marks) ?? rejectReason ?? 'unchecked'],
    }));
}
