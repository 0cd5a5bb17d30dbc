import { and, eq, gte, inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import { leaveEntries, type LeaveType } from '@/server/db/schema/leave';
import { hasLeft } from '@/server/features/employees/lookup';
import { loadLeaveTypes, mapLedgers } from '@/server/features/leave/balances';
import { listExpiredLeave } from '@/server/features/leave/expired';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { employmentOwning } from '@/server/rules/employment';
import { leaveBalanceFields } from '@/server/rules/imports/leave-balances';
import { refuseRepeats } from '@/server/rules/imports/sheet-reader';
import { importedBalance } from '@/server/rules/requests/leave-import';
import { isHeldOn } from '@/server/rules/requests/leave-holders';
import { type LeaveAccount, termsOn } from '@/server/rules/requests/leave-ledger';
import { ledgerOn } from '@/server/rules/requests/leave-service';
import { type Context, today } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { hasCredits } from '@/shared/api/leave';
import type { CalendarDate } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { countOf, formatDate } from '@/shared/format';
import { firstOf, type Importer, partToSave, type Source } from './importer';
import { readPeopleSheet } from './people';

interface Balance {
  employeeId: string;
  leaveTypeId: string;
  date: CalendarDate;
  days: number;
}

const accountKey = ({ employeeId, leaveTypeId }: Pick<Balance, 'employeeId' | 'leaveTypeId'>) =>
  employeeId + leaveTypeId;

export const loadTypesWithCredits = async (context: Context) =>
  (await loadLeaveTypes(context.db)).filter((type) => hasCredits(termsOn(type, today(context)).grant));

/** One balance for each filled cell, whichever way the file is laid out. */
async function readBalances(context: Context, source: Source, types: LeaveType[]) {
  const { rows, ...sheet } = await readPeopleSheet(context, source, leaveBalanceFields(types));
  const { refuse } = sheet;
  const balances = rows.flatMap(({ row, employeeId, values }) => {
    const { date = source.choices.date, leaveTypeId, days } = values;
    const byColumn: Record<string, unknown> = values;
    const cells = types.flatMap(({ id }) =>
      typeof byColumn[id] === 'number' ? { leaveTypeId: id, days: byColumn[id], column: id } : [],
    );
    if (days !== undefined && leaveTypeId) cells.push({ leaveTypeId, days, column: 'days' });
    else if (days !== undefined && !cells.length)
      refuse(row, 'leaveTypeId', 'Say which leave type this balance is of.');
    if (!date) refuse(row, 'date', 'Choose above the day at whose end these balances stood.');
    else if (date > today(context)) refuse(row, 'date', 'Choose today or an earlier day.');
    else return cells.map((cell) => ({ ...cell, row, employeeId, date }));
    return [];
  });
  if (!balances.length && !source.findings.problems.length)
    source.findings.refuse(
      types.length
        ? 'The file has no balances. Match a column to each leave type.'
        : 'No leave type keeps a balance. Add one under Leave types first.',
    );
  return { ...sheet, balances: refuseRepeats(balances, 'employeeNo', accountKey, refuse) };
}

function whyRefused({ date, days }: Balance, account: LeaveAccount, type: LeaveType) {
  const { hiredOn, separatedOn } = account.service;
  if (date < hiredOn) return `They were hired on ${formatDate(hiredOn)}, after the day of this balance.`;
  if (hasLeft(account.service, date))
    return `They left on ${formatDate(separatedOn!)}, before the day of this balance.`;
  if (days && !isHeldOn(termsOn(account, date), date)) return `${type.name} is limited to other people.`;
  return undefined;
}

type Correction = Balance & ReturnType<typeof importedBalance> & { employmentId: string; ledgerIds: string[] };

async function saveCorrections(context: Context, corrections: Correction[]) {
  const { db } = context;
  const { employeeId, leaveTypeId, employmentId, kind, date } = leaveEntries;
  for (const alike of groupBy(corrections, (each) => each.leaveTypeId + each.date).values()) {
    const first = alike[0]!;
    const ledgerIds = alike.flatMap((each) => each.ledgerIds);
    const isTheirs = and(inArray(employeeId, employeeIdsOf(alike)), inArray(employmentId, ledgerIds));
    await db
      .delete(leaveEntries)
      .where(and(isTheirs, eq(leaveTypeId, first.leaveTypeId), eq(kind, 'import'), gte(date, first.date)));
    await markFactsChanged(db, employeeIdsOf(alike.filter(({ dueInCash }) => dueInCash)), first.date);
  }
  const entries = corrections
    .filter(({ difference }) => difference)
    .map((each) => ({ ...each, kind: 'import' as const, days: each.difference }));
  await insertAll(db, leaveEntries, entries);
  notePayAdded(db, 'leave', entries);
  await listExpiredLeave(db, employeeIdsOf(corrections.filter(({ changesExpiry }) => changesExpiry)), today(context));
}

export const planLeaveBalances: Importer = async (context, source) => {
  const types = await loadTypesWithCredits(context);
  const { balances, layout, refuse, subjectOf } = await readBalances(context, source, types);
  const wanted = new Map(balances.map((balance) => [accountKey(balance), balance]));
  const planned = await mapLedgers(
    context.db,
    employeeIdsOf(balances),
    types,
    ({ employeeId, employments, type, account }) => {
      const balance = wanted.get(accountKey({ employeeId, leaveTypeId: type.id }));
      if (!balance) return [];
      const employment = employmentOwning(employments, balance.date);
      const { service, employmentIds } = ledgerOn(employments, employment.hiredOn);
      if (service.hiredOn !== account.service.hiredOn) return [];
      const refusal = whyRefused(balance, account, type);
      // A list of everyone has zeros for those whom it doesn't concern.
      if (refusal && balance.days) refuse(balance.row, balance.column, refusal);
      if (refusal) return [];
      const imported = importedBalance(account, balance, today(context));
      return [{ ...balance, ...imported, name: type.name, employmentId: employment.id, ledgerIds: employmentIds }];
    },
  );
  const changed = planned.filter(({ isChanged }) => isChanged).sort((a, b) => a.row - b.row);
  return {
    layout,
    counts: { 'Balances changed': changed.length, Unchanged: planned.length - changed.length },
    changes: firstOf(changed, (each) => ({
      row: each.row,
      subject: subjectOf(each),
      detail: [
        each.name,
        `${each.before} → ${countOf(each.days, 'day')} on ${formatDate(each.date)}`,
        each.balanceToday !== each.days && `${each.balanceToday} today`,
        each.dueInCash && `${each.dueInCash} due in cash`,
      ]
        .filter(Boolean)
        .join(' · '),
    })),
    async save(saving) {
      await saveCorrections(saving, await partToSave(saving, changed, ({ employeeId }) => employeeId));
      return changed.map((each) => ({
        subject: subjectOf(each),
        employeeId: each.employeeId,
        before: { daysLeft: each.before },
        after: { daysLeft: each.days, leaveType: each.name, date: each.date },
      }));
    },
  };
};
