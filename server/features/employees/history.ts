import { and, inArray } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employeeTerms, employments } from '@/server/db/schema/employments';
import { payPositions, positionOfEmployment } from '@/server/db/schema/pay-positions';
import { announcedEmployments, announcedTerms } from '@/server/rules/announced';
import type { TermEntry } from '@/server/rules/employee-terms';
import { employmentOn } from '@/server/rules/employment';
import { asShownBy, eachAsShownBy } from '@/server/services/announced-only';
import type { Term } from '@/shared/api/employments';
import { addDays, type CalendarDate, laterOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';

/** By person, oldest first. */
export async function loadEmployments(db: Db, ids: string[]) {
  const rows = await db
    .select()
    .from(employments)
    .where(isAmong(employments.employeeId, ids))
    .orderBy(employments.employeeId, employments.hiredOn);
  const byPerson = groupBy(rows, ({ employeeId }) => employeeId);
  return eachAsShownBy(db, byPerson, announcedEmployments);
}

/** The same, with where each one's pay stands. */
async function loadPaidEmployments(db: Db, ids: string[]) {
  const { payslipId, owedFrom, paidFrom, paidThrough, gaps, closesAt, settledLeaving } = payPositions;
  const rows = await db
    .select({
      employment: employments,
      position: { payslipId, owedFrom, paidFrom, paidThrough, gaps, closesAt, settledLeaving },
    })
    .from(employments)
    .leftJoin(payPositions, positionOfEmployment)
    .where(isAmong(employments.employeeId, ids))
    .orderBy(employments.employeeId, employments.hiredOn);
  const byPerson = groupBy(
    rows.map(({ employment, position }) => ({ position, ...employment })),
    ({ employeeId }) => employeeId,
  );
  return eachAsShownBy(db, byPerson, announcedEmployments);
}

export async function loadDatedTerms(db: Db, ids: string[], only?: Term[]): Promise<Map<string, TermEntry[]>> {
  const { employeeId, term, from, value, reason } = employeeTerms;
  const rows = await db
    .select({ employeeId, term, from, value, reason })
    .from(employeeTerms, { forceIndex: 'primary' })
    .where(and(isAmong(employeeId, ids), only && inArray(term, only)))
    .orderBy(employeeId, term, from);
  return groupBy(rows, (row) => row.employeeId);
}

/** Gives a look-up of each person's employments and dated terms. */
export async function loadHistories(db: Db, ids: string[]) {
  const [employed, terms] = await Promise.all([loadPaidEmployments(db, ids), loadDatedTerms(db, ids)]);
  return (id: string) => {
    const own = employed.get(id) ?? [];
    return {
      employments: own,
      terms: asShownBy(db, terms.get(id) ?? [], (all, date) => announcedTerms(all, own, date)),
    };
  };
}

export const findHistory = async (db: Db, id: string) => (await loadHistories(db, [id]))(id);

export type History = Awaited<ReturnType<typeof findHistory>>;
export type PaidEmployment = History['employments'][number];

export const firstUnpaidDayOf = ({ hiredOn, position }: PaidEmployment) =>
  position?.paidThrough ? laterOf(hiredOn, addDays(position.paidThrough, 1)) : hiredOn;

/** The day whose terms a person's record shows. It is after today for someone who has yet to start, or is paid for today. */
export const shownDayOf = (history: History, today: CalendarDate) =>
  laterOf(today, firstUnpaidDayOf(employmentOn(history.employments, today)));
