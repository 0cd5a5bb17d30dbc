import { and, eq, inArray, isNotNull, lt, lte, or, sql } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { employeeTerms, employments } from '@/server/db/schema/employments';
import { leaveEntries } from '@/server/db/schema/leave';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { paidSpans, payPositions } from '@/server/db/schema/pay-positions';
import { payslips } from '@/server/db/schema/payslips';
import { storedSpanWithTerms } from '@/server/db/stored/paid-spans';
import { loadHistories, type PaidEmployment } from '@/server/features/employees/history';
import { byEmployee, loadRates } from '@/server/features/employees/terms';
import { closingOf } from '@/server/features/payroll/settlement';
import { type Employment, employmentOn } from '@/server/rules/employment';
import type { Clock } from '@/server/services/clock';
import { idsOf } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import { stepForEveryone } from './for-everyone';
import { overwrittenEmployments, rebuiltTerms, type SpanWithTerms } from './release-1-history';

const loadPosted = (db: Db, ids: string[]) =>
  db
    .select({
      id: payslips.id,
      employeeId: payslips.employeeId,
      kind: payslips.kind,
      periodEnd: payslips.periodEnd,
      department: payslips.department,
      payGroupId: payPeriods.payGroupId,
      runKind: payPeriods.kind,
    })
    .from(payslips)
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .where(and(inArray(payslips.employeeId, ids), isNotNull(payslips.serial)))
    .orderBy(payslips.employeeId, payslips.serial);
type Posted = Awaited<ReturnType<typeof loadPosted>>[number];

/** As they are stored, since reading through the column would drop their terms. */
const loadSpans = (db: Db, ids: string[]) =>
  db
    .select({ employeeId: paidSpans.employeeId, span: sql`${paidSpans.span}`.mapWith(storedSpanWithTerms.read) })
    .from(paidSpans)
    .where(inArray(paidSpans.employeeId, ids))
    .orderBy(paidSpans.employeeId, paidSpans.start)
    .then(byEmployee);

function daysPaidBy(spans: SpanWithTerms[], isFirstEmployment: boolean) {
  const [first] = spans;
  if (!first) return { owedFrom: null, paidFrom: null, paidThrough: null, closesAt: null };
  const joinedInTapat = isFirstEmployment && first.terms.hiredOn >= first.start;
  return {
    owedFrom: joinedInTapat ? first.firstPeriodStart : first.start,
    paidFrom: first.start,
    paidThrough: spans.at(-1)!.end,
    closesAt: new Date(Math.max(...spans.map((span) => +closingOf(span)))),
  };
}

/** Stores an employment that a rehire wrote over, and gives it back its payslips, paid days and leave entries. */
async function restore(
  db: Db,
  latest: PaidEmployment,
  employment: Employment,
  next: Employment,
  spans: SpanWithTerms[],
  posted: Posted[],
) {
  const { employeeId, employerId } = latest;
  const employmentId = newId();
  await db.insert(employments).values({ ...employment, id: employmentId, employeeId, employerId });
  await db
    .update(payslips)
    .set({ employmentId })
    .where(inArray(payslips.id, idsOf(posted)));
  await db
    .update(paidSpans)
    .set({ employmentId })
    .where(
      and(
        eq(paidSpans.employeeId, employeeId),
        inArray(
          paidSpans.start,
          spans.map(({ start }) => start),
        ),
      ),
    );
  const { kind, date } = leaveEntries;
  const wasConvertedThen = and(eq(kind, 'conversion'), lte(date, posted.at(-1)?.periodEnd ?? employment.hiredOn));
  await db
    .update(leaveEntries)
    .set({ employmentId })
    .where(and(eq(leaveEntries.employmentId, latest.id), or(lt(date, next.hiredOn), wasConvertedThen)));
  return employmentId;
}

/** Shares a person's pay among their employments, of which only the latest is stored yet. Gives each one's position. */
async function splitPay(db: Db, latest: PaidEmployment, all: Employment[], spans: SpanWithTerms[], posted: Posted[]) {
  const positions: (typeof payPositions.$inferInsert)[] = [];
  let unshared = posted;
  for (const [index, employment] of all.entries()) {
    const next = all[index + 1];
    const ownSpans = spans.filter(({ terms }) => employmentOn(all, terms.hiredOn) === employment);
    const paid = daysPaidBy(ownSpans, index === 0);
    const own = unshared.filter(
      ({ periodEnd }) => !next || periodEnd < next.hiredOn || periodEnd <= (paid.paidThrough ?? ''),
    );
    unshared = unshared.filter((payslip) => !own.includes(payslip));
    const employmentId = next ? await restore(db, latest, employment, next, ownSpans, own) : latest.id;
    const settled = next ? employment.separatedOn : latest.position?.settledLeaving;
    const settledLeaving = own.some(({ kind }) => kind === 'final') ? settled : null;
    if (own.length)
      positions.push({
        ...paid,
        employeeId: latest.employeeId,
        employmentId,
        payslipId: own.at(-1)!.id,
        settledLeaving,
      });
  }
  return positions;
}

/** The migration gave everyone one employment on their present terms. This puts back what posted pay shows of their past. */
export const rebuildEmployments = (clock: Clock) =>
  stepForEveryone('rebuild-employments-1.2', async (db, ids) => {
    const [historyOf, allSpans, allPosted, rates] = await Promise.all([
      loadHistories(db, ids),
      loadSpans(db, ids),
      loadPosted(db, ids).then(byEmployee),
      loadRates(db, ids),
    ]);
    const today = dateAt(clock.now());
    const positions = [];
    const entries = [];
    for (const employeeId of ids) {
      const history = historyOf(employeeId);
      const latest = history.employments[0]!;
      const spans = (allSpans.get(employeeId) ?? []).map(({ span }) => span);
      const posted = allPosted.get(employeeId) ?? [];
      const all = [...overwrittenEmployments(latest.hiredOn, spans, latest.position?.settledLeaving ?? null), latest];
      const terms = rebuiltTerms({
        employments: all,
        present: history.terms,
        spans,
        cutoffs: posted.filter(({ runKind }) => runKind === 'regular'),
        ratedOn: (rates.get(employeeId) ?? []).map(({ from }) => from).filter((from) => from <= today),
      });
      positions.push(...(await splitPay(db, latest, all, spans, posted)));
      entries.push(...terms.map((entry) => ({ ...entry, employeeId })));
    }
    await db.delete(payPositions).where(inArray(payPositions.employeeId, ids));
    await insertAll(db, payPositions, positions);
    await db.delete(employeeTerms).where(inArray(employeeTerms.employeeId, ids));
    await insertAll(db, employeeTerms, entries);
  });
