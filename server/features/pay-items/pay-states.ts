import { and, eq, gte, inArray, isNotNull, isNull, lte, not, notInArray, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { employeeTerms, employments } from '@/server/db/schema/employments';
import {
  adjustments,
  type DeductionRow,
  deductions,
  earnings,
  isPaidInFull,
  isUnpaidEarning,
  isWaitingAdjustment,
  loanPayments,
} from '@/server/db/schema/pay-items';
import { loadGroupStandings } from '@/server/features/pay-groups/standings';
import { handle } from '@/server/http/handler';
import { isVisibleRecord } from '@/server/http/record-handlers';
import { type Fate, fateOfAdjustment, fateOfDeduction, fateOfEarning } from '@/server/rules/pay/pay-states';
import { mapInTurns } from '@/server/services/turns';
import { payStateApi, type PayStateCode } from '@/shared/api/pay-states';
import { byId, idsOf } from '@/shared/collections';
import { ITEM_REACH } from './item-reach';
import { loadProspects } from './prospects';
import { loadUncoveredAdjustments } from './uncovered-adjustments';

// An open item of someone who stays in their pay group is waiting. SQL picks out the rest, and the rules decide on those.

/** Selects the items, joined to their people, that may have no payslip left. `lastDate` is the last day of an item's dates. */
async function inDoubt(db: Db, lastDate?: SQL) {
  const groups = [...(await loadGroupStandings(db)).values()].filter(({ archived }) => !archived);
  const { employeeId, separatedOn, hiredOn } = employments;
  const plannedMoves = db
    .select({ id: employeeTerms.employeeId })
    .from(employeeTerms)
    .where(and(eq(employeeTerms.term, 'payGroupId'), eq(employeeTerms.planned, true)));
  const endsEarly = (date: SQL) => [
    ...groups.map(({ id, postedThrough }) => and(eq(employees.payGroupId, id), lte(date, postedThrough))),
    and(isNotNull(date), inArray(employees.id, db.select({ employeeId }).from(employments).where(gte(hiredOn, date)))),
  ];
  return or(
    isNull(employees.payGroupId),
    notInArray(employees.payGroupId, idsOf(groups)),
    inArray(employees.id, db.select({ employeeId }).from(employments).where(isNotNull(separatedOn))),
    inArray(employees.id, plannedMoves),
    ...(lastDate ? endsEarly(lastDate) : []),
  );
}

async function judgeEarnings(db: Db) {
  const lastDate = sql`if(${earnings.recurring}, ${earnings.endDate}, ${earnings.startDate})`;
  const found = await db
    .select({ row: earnings })
    .from(earnings)
    .innerJoin(employees, eq(employees.id, earnings.employeeId))
    .where(and(isUnpaidEarning, await inDoubt(db, lastDate)));
  const rows = found.map(({ row }) => row);
  const prospectsOf = await loadProspects(db, rows);
  return mapInTurns(rows, (row) => ({ id: row.id, ...fateOfEarning(row, prospectsOf(row)) }));
}

async function judgeAdjustments(db: Db) {
  const found = await db
    .select({ row: adjustments })
    .from(adjustments)
    .innerJoin(employees, eq(employees.id, adjustments.employeeId))
    .where(and(isWaitingAdjustment, await inDoubt(db)));
  const rows = [...found.map(({ row }) => row), ...(await loadUncoveredAdjustments(db))];
  const prospectsOf = await loadProspects(db, rows);
  return mapInTurns(rows, (row) => ({ id: row.id, ...fateOfAdjustment(row, prospectsOf(row)) }));
}

/** Those of these deductions that have anything on their ledgers. */
export const loadOnceTaken = (db: Db, rows: DeductionRow[]) =>
  db
    .selectDistinct({ id: loanPayments.deductionId })
    .from(loanPayments)
    .where(inArray(loanPayments.deductionId, idsOf(rows)))
    .then(byId);

export const isRunningDeduction = and(eq(deductions.status, 'active'), eq(deductions.archived, false))!;

async function judgeDeductions(db: Db) {
  // One that is taken once a month can have had its last turn a month before its end.
  const lastDate = sql`if(${deductions.principal} is null, ${deductions.endDate} - interval 35 day, null)`;
  const found = await db
    .select({ row: deductions })
    .from(deductions)
    .innerJoin(employees, eq(employees.id, deductions.employeeId))
    .where(and(isRunningDeduction, await inDoubt(db, lastDate)));
  const rows = found.map(({ row }) => row);
  const [prospectsOf, taken] = await Promise.all([loadProspects(db, rows), loadOnceTaken(db, rows)]);
  return mapInTurns(rows, (row) => ({ id: row.id, ...fateOfDeduction(row, taken.has(row.id), prospectsOf(row)) }));
}

interface ItemKind {
  isOpen: SQL;
  isPaid: SQL;
  judge: (db: Db) => Promise<(Fate & { id: string })[]>;
}

const TABLES = { earnings, adjustments, deductions };

const KINDS = {
  earnings: { isOpen: isUnpaidEarning!, isPaid: isPaidInFull, judge: judgeEarnings },
  adjustments: { isOpen: isWaitingAdjustment!, isPaid: isNotNull(adjustments.payslipId), judge: judgeAdjustments },
  deductions: { isOpen: isRunningDeduction, isPaid: eq(deductions.status, 'paid'), judge: judgeDeductions },
} satisfies Record<string, ItemKind>;

/** The condition for a list's filter. */
export async function isInState(db: Db, kind: keyof typeof KINDS, wanted: PayStateCode | undefined) {
  if (!wanted) return undefined;
  const { isOpen, isPaid, judge } = KINDS[kind];
  if (wanted === 'stopped') return not(or(isOpen, isPaid)!);
  const { id } = TABLES[kind];
  const judged = await judge(db);
  const isJudgedSo = inArray(id, idsOf(judged.filter(({ state }) => state === wanted)));
  if (wanted === 'never') return isJudgedSo;
  return or(isJudgedSo, and(wanted === 'paid' ? isPaid : isOpen, notInArray(id, idsOf(judged))));
}

export const unpayableHandler = handle(payStateApi.unpayable, async (context) => {
  const { db } = context;
  const count = async (kind: keyof typeof KINDS) =>
    db.$count(TABLES[kind], and(await isInState(db, kind, 'never'), isVisibleRecord(context, ITEM_REACH[kind])));
  return {
    earnings: await count('earnings'),
    adjustments: await count('adjustments'),
    deductions: await count('deductions'),
  };
});
