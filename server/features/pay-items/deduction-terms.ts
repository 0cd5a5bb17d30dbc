import { and, eq, inArray, ne } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { type PayGroup, payGroups } from '@/server/db/schema/pay-groups';
import { type DeductionRow, deductions, loanPayments } from '@/server/db/schema/pay-items';
import { payPositions } from '@/server/db/schema/pay-positions';
import { lastDayPaid, type Prospects } from '@/server/rules/pay/coming-payslips';
import { missedInstalments } from '@/server/rules/pay/deduction-schedule';
import { stoppedIfArchived } from '@/server/rules/pay/deductions';
import { fateOfDeduction } from '@/server/rules/pay/pay-states';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { mapInTurns } from '@/server/services/turns';
import { type DeductionFields, termsOf } from '@/shared/api/deductions';
import { addDays, type CalendarDate, laterOf } from '@/shared/calendar';
import { byId } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { scheduleThrough, usualInstalment } from '@/shared/instalments';
import { type Centavos, formatPeso, totalOf } from '@/shared/money';
import { employeeIdsOf } from './employee-ids';
import { loadLastPayslipsOfDeductions } from './item-payslips';
import { findProspects, loadProspects } from './prospects';
import { isExtended, refuseFirstObstructed, refuseIfObstructed } from './refusals';
import { refuseHarderTerms } from './requested';

const FIXED_ONCE_PAID = ['employeeId', 'kind', 'openingBalance'] as const;
const SCHEDULE_TERMS = [...FIXED_ONCE_PAID, 'principal', 'monthlyAmount', 'takenOn', 'startDate', 'endDate'] as const;

type Wanted = DeductionFields & { catchUp?: boolean };

interface PayStanding {
  group: PayGroup;
  paidThrough: CalendarDate | null;
}

/** Gives a look-up that refuses anyone who is in no pay group. */
async function loadPayStandings(db: Db, ids: string[]) {
  const found = await db
    .select({ id: employees.id, group: payGroups, paidThrough: payPositions.paidThrough })
    .from(employees)
    .innerJoin(payGroups, eq(payGroups.id, employees.payGroupId))
    .leftJoin(payPositions, eq(payPositions.employeeId, employees.id))
    .where(inArray(employees.id, ids))
    // Of several employments, the one that is paid furthest comes last and stands.
    .orderBy(payPositions.paidThrough)
    .then(byId);
  return (id: string): PayStanding => {
    const standing = found.get(id);
    if (!standing) throw invalid({ employeeId: 'Put this employee in a pay group first.' });
    return standing;
  };
}

export const statusAt = (
  balance: Centavos,
  { principal, status }: Pick<DeductionRow, 'principal'> & Partial<DeductionRow>,
): DeductionRow['status'] =>
  principal !== null && balance === 0 ? 'paid' : status === 'stopped' ? 'stopped' : 'active';

/** Instalments before the group's first period count as paid. Those of periods posted since are due on the next payslip. */
function startingState(terms: DeductionFields, { group, paidThrough }: PayStanding) {
  if (terms.principal === null || terms.openingBalance !== null)
    return { balance: terms.openingBalance ?? 0, arrears: 0 };
  const paidBefore = totalOf(scheduleThrough(group, terms, addDays(group.firstPeriodStart, -1)));
  const dueSoFar = paidThrough ? totalOf(scheduleThrough(group, terms, paidThrough)) : 0;
  return { balance: terms.principal - paidBefore, arrears: Math.max(0, dueSoFar - paidBefore) };
}

export const recordOpeningPayments = (
  db: Db,
  loans: Pick<DeductionRow, 'id' | 'principal' | 'balance' | 'startDate'>[],
) =>
  insertAll(
    db,
    loanPayments,
    loans
      .map(({ id, principal, balance, startDate }) => ({
        deductionId: id,
        source: 'opening' as const,
        paidOn: startDate,
        amount: (principal ?? 0) - balance,
      }))
      .filter(({ amount }) => amount > 0),
  );

export const hasPayments = async (db: Db, id: string) =>
  (await db.$count(loanPayments, and(eq(loanPayments.deductionId, id), ne(loanPayments.source, 'opening')))) > 0;

/** Until a loan has payments, what its ledger shows as paid before Tapat follows its terms. */
export async function renewOpeningPayment(db: Db, loan: DeductionRow) {
  if (await hasPayments(db, loan.id)) return;
  await db.delete(loanPayments).where(eq(loanPayments.deductionId, loan.id));
  await recordOpeningPayments(db, [loan]);
}

function newDeduction(fields: DeductionFields, standing: PayStanding): DeductionRow {
  const terms = termsOf(fields);
  const state = startingState(terms, standing);
  return {
    ...terms,
    ...state,
    id: newId(),
    version: 1,
    archived: false,
    arrearsPerPeriod: null,
    caughtUpThrough: null,
    perPeriod: usualInstalment(standing.group, terms),
    status: statusAt(state.balance, terms),
  };
}

async function planDeductions(db: Db, wanted: DeductionFields[]) {
  const [standingOf, prospectsOf] = await Promise.all([
    loadPayStandings(db, employeeIdsOf(wanted)),
    loadProspects(db, wanted),
  ]);
  const rows = await mapInTurns(wanted, (fields) => newDeduction(fields, standingOf(fields.employeeId)));
  return { rows, obstacles: await mapInTurns(rows, (row) => fateOfDeduction(row, false, prospectsOf(row)).obstacle) };
}

/** For each new deduction, what would keep it off every payslip. Their people must be in pay groups. */
export const whyNeverTaken = async (db: Db, wanted: DeductionFields[]) => (await planDeductions(db, wanted)).obstacles;

export async function saveDeductions(db: Db, wanted: DeductionFields[]) {
  const { rows, obstacles } = await planDeductions(db, wanted);
  await refuseFirstObstructed(db, rows, obstacles);
  await insertAll(db, deductions, rows);
  notePayAdded(db, 'deduction', rows);
  await recordOpeningPayments(db, rows);
  return rows;
}

/** The instalments of the posted periods since a payslip last charged it, or HR last caught it up. */
export function missedSince(deduction: DeductionRow, last: { periodEnd: CalendarDate } | null, prospects: Prospects) {
  const chargedThrough = laterOf(last?.periodEnd ?? '', deduction.caughtUpThrough ?? '');
  return deduction.status === 'paid' ? 0 : missedInstalments(deduction, chargedThrough || null, prospects);
}

/** The columns that make its missed instalments due on the next payslip. */
export async function caughtUp(db: Db, deduction: DeductionRow) {
  const [prospects, lastPayslipOf] = await Promise.all([
    findProspects(db, deduction),
    loadLastPayslipsOfDeductions(db, [deduction]),
  ]);
  const missed = missedSince(deduction, lastPayslipOf(deduction.id), prospects);
  return { arrears: deduction.arrears + missed, caughtUpThrough: lastDayPaid(prospects) };
}

const keepsSchedule = (terms: DeductionFields, before: DeductionRow) =>
  SCHEDULE_TERMS.every((field) => terms[field] === before[field]);

async function onTerms(db: Db, terms: DeductionFields, before?: DeductionRow): Promise<DeductionRow> {
  if (before && keepsSchedule(terms, before)) return { ...before, ...terms };
  const afresh = newDeduction(terms, (await loadPayStandings(db, [terms.employeeId]))(terms.employeeId));
  if (!before) return afresh;

  let { balance, arrears } = afresh;
  const changed = FIXED_ONCE_PAID.find((field) => terms[field] !== before[field]);
  if (await hasPayments(db, before.id)) {
    if (changed) throw invalid({ [changed]: 'This can’t change once there are payments.' });
    const paid = (before.principal ?? 0) - before.balance;
    balance = (terms.principal ?? 0) - paid;
    if (balance < 0) throw invalid({ principal: `${formatPeso(paid)} has already been paid.` });
    arrears = terms.principal === null ? before.arrears : Math.min(before.arrears, balance);
  } else if (!changed && terms.startDate === before.startDate && (!before.arrears || !arrears)) {
    // Periods that it was stopped for don't fall due because its terms changed, and what was due stays due.
    arrears = before.caughtUpThrough || terms.principal === null ? before.arrears : 0;
  }
  const edited = { ...before, ...terms, balance, arrears, perPeriod: afresh.perPeriod };
  return { ...edited, status: statusAt(balance, edited) };
}

/** A deduction as saving these fields would leave it. */
export async function deductionAfter(db: Db, { catchUp, ...fields }: Wanted, before?: DeductionRow) {
  const deduction = await onTerms(db, termsOf(fields), before);
  return catchUp ? { ...deduction, ...(await caughtUp(db, deduction)) } : deduction;
}

/** The columns to store. It refuses terms that no payslip would ever take. */
export async function deductionColumns(db: Db, fields: Wanted, before?: DeductionRow) {
  if (before) await refuseHarderTerms(db, fields, before);
  const deduction = await deductionAfter(db, fields, before);
  if (before && keepsSchedule(deduction, before)) return deduction;
  const prospects = await findProspects(db, deduction);
  // HR can always end a deduction, or forgive part of a loan.
  const asksForMore =
    !before ||
    !(await hasPayments(db, before.id)) ||
    isExtended(before, deduction) ||
    deduction.balance > before.balance;
  if (asksForMore)
    await refuseIfObstructed(db, deduction, fateOfDeduction(stoppedIfArchived(deduction), false, prospects).obstacle);
  return deduction;
}
