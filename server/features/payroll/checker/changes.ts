import { and, count, desc, eq, gte, inArray, isNull, ne, not, notExists, or, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { idBatches } from '@/server/db/id-batches';
import { matching } from '@/server/db/paging';
import { employeeName, employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { payChanges } from '@/server/db/schema/maker-checker';
import { type PayPeriod, payPeriods } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { findPeriod } from '@/server/features/pay-groups/periods';
import { handle } from '@/server/http/handler';
import { loadAuthorNames } from '@/server/services/authors';
import type { Context } from '@/server/services/context';
import { inReach, ofPayGroupsInReach } from '@/server/services/reach';
import { PAY_CHANGE_KINDS, payChangeApi } from '@/shared/api/pay-changes';
import { codesOf, idsOf } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import type { PayFact } from '@/shared/pay-change-wording';
import { isPaidIn } from './accounts';
import { loadFactWording } from './fact-wording';
import { loadHiddenFacts, OF_ANOTHER_GROUP } from './hidden-facts';

const isOwn = eq(payChanges.actorId, payChanges.employeeId);
const ofEmployee = eq(employees.id, payChanges.employeeId);

/** Selects the changes that no posted cutoff was reviewed with. */
async function isSinceLastCutoff(db: Db) {
  const unposted = await db.select({ id: payPeriods.id }).from(payPeriods).where(ne(payPeriods.status, 'posted'));
  return or(isNull(payChanges.payPeriodId), inArray(payChanges.payPeriodId, idsOf(unposted)));
}

/**
 * Marks a pay group's changes as reviewed with a cutoff. One that is made from now on is in the next review too, even
 * if it leaves this draft as it is. A special run pays too little of them to settle any.
 */
export async function fileChangesUnder(db: Db, run: PayPeriod) {
  if (run.kind !== 'regular') return;
  const members = db.select({ id: employees.id }).from(employees).where(eq(employees.payGroupId, run.payGroupId));
  const isUnfiled = and(await isSinceLastCutoff(db), sql`not (${payChanges.payPeriodId} <=> ${run.id})`);
  for (const batch of await idBatches(db, payChanges, and(isUnfiled, inArray(payChanges.employeeId, members))))
    await db.update(payChanges).set({ payPeriodId: run.id }).where(batch);
}

/** Leaves out what was changed while a pay group out of reach still paid the person, except the account that they bring. */
function isOfTimeInReach(context: Context) {
  const ofOwnGroups = ofPayGroupsInReach(context, payPeriods.payGroupId);
  if (!ofOwnGroups) return undefined;
  const paidOutsideThen = context.db
    .select({ id: payslips.id })
    .from(payslips)
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .where(
      and(
        eq(payslips.employeeId, payChanges.employeeId),
        gte(payslips.periodEnd, sql`date(${payChanges.at})`),
        not(ofOwnGroups),
      ),
    );
  return or(eq(payChanges.kind, 'account'), notExists(paidOutsideThen));
}

/** For changes joined to their people. A cutoff also shows its group's leavers, and those who start later. */
async function isInReviewOf(context: Context, runId: string) {
  const { db } = context;
  const run = await findPeriod(db, runId);
  const isPaid = isPaidIn(db, run.id);
  const isTheRuns =
    run.status === 'posted'
      ? eq(payChanges.payPeriodId, run.id)
      : and(
          await isSinceLastCutoff(db),
          run.kind === 'regular' ? or(eq(employees.payGroupId, run.payGroupId), isPaid) : isPaid,
        );
  // Of someone who has moved out of reach, the caller sees only the account that this run pays into.
  const reached = inReach(context);
  return and(isTheRuns, isOfTimeInReach(context), reached && or(reached, and(eq(payChanges.kind, 'account'), isPaid)));
}

export const changeHandlers = [
  handle(payChangeApi.counts, async (context) => {
    const counted = await context.db
      .select({ kind: payChanges.kind, all: count(), own: count(sql`if(${isOwn}, 1, null)`) })
      .from(payChanges)
      .innerJoin(employees, ofEmployee)
      .where(await isInReviewOf(context, context.input.id))
      .groupBy(payChanges.kind);
    return codesOf(PAY_CHANGE_KINDS)
      .map((kind) => ({
        kind,
        changes: sumOf(counted, (each) => (kind === 'own' ? each.own : each.kind === kind ? each.all : 0)),
      }))
      .filter(({ changes }) => changes > 0);
  }),

  handle(payChangeApi.list, async (context) => {
    const { db, input } = context;
    const where = and(
      await isInReviewOf(context, input.id),
      input.kind === 'own' ? isOwn : eq(payChanges.kind, input.kind),
      matching(input.search, employeeSearchColumns),
    );
    // Ids are filtered and sorted much faster than whole rows.
    const page = db
      .select({ id: payChanges.id })
      .from(payChanges)
      .innerJoin(employees, ofEmployee)
      .where(where)
      .orderBy(desc(payChanges.id))
      .limit(input.limit)
      .offset(input.offset)
      .as('page');
    const [found, [counted], inWords] = await Promise.all([
      db
        .select({ stored: payChanges, employeeName })
        .from(payChanges)
        .innerJoin(page, eq(page.id, payChanges.id))
        .innerJoin(employees, ofEmployee)
        .orderBy(desc(payChanges.id)),
      db.select({ total: count() }).from(payChanges).innerJoin(employees, ofEmployee).where(where),
      loadFactWording(db),
    ]);
    const changes = found.map(({ stored, ...person }) => ({ ...stored, ...person }));
    const [nameOf, isHidden] = await Promise.all([loadAuthorNames(db, changes), loadHiddenFacts(context, changes)]);
    const rows = changes.map((row) => {
      const shown = (fact: PayFact | null) => (fact && isHidden(row, fact) ? OF_ANOTHER_GROUP : inWords(fact));
      const { before, after } = row.change;
      return {
        ...row,
        before: shown(before),
        after: shown(after),
        by: nameOf(row),
        own: row.actorId === row.employeeId,
      };
    });
    return { rows, total: counted!.total };
  }),
];
