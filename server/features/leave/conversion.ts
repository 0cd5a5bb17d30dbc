import { inArray } from 'drizzle-orm';
import { insertAll, valueByKey } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { leaveEntries, type LeaveType } from '@/server/db/schema/leave';
import { hasLeft } from '@/server/features/employees/lookup';
import { type Employment, employmentOwning } from '@/server/rules/employment';
import { daysOnLeaving, daysToConvert } from '@/server/rules/requests/leave-cash';
import type { ConversionChoice } from '@/shared/api/leave-cash';
import { type CalendarDate, earlierOf, wholeYear, yearOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { limitsCarryOver, loadAccounts, loadConvertibleTypes, mapLedgers } from './balances';

/** Days of one ledger that are turned into cash. */
export interface LeaveConversion {
  employeeId: string;
  employmentId: string;
  leaveTypeId: string;
  name: string;
  leaveKind: LeaveType['kind'];
  /** The day whose balance they come from. */
  date: CalendarDate;
  /** To three decimals. */
  days: number;
  /** They are owed already, and not only with final pay. */
  isDue?: boolean;
  /** Of the ledger entry that holds them, if there is one yet. */
  entryId?: string;
}

export const byEmployment = (days: LeaveConversion[]) => groupBy(days, ({ employmentId }) => employmentId);

export const ofType = ({ id, name, kind }: LeaveType) => ({ leaveTypeId: id, name, leaveKind: kind });

export const entryOf = ({ employeeId, employmentId, leaveTypeId, date, days }: LeaveConversion) => ({
  employeeId,
  employmentId,
  leaveTypeId,
  date,
  days: -days,
});

/**
 * What final pay converts, by employment id. Where the last day is on or before the date, the last leave year counts pro rata.
 * Days already converted or due are left out, and so are those that a transfer carries on.
 */
export async function loadConvertibleLeave(
  db: Db,
  employments: (Employment & { id: string; employeeId: string })[],
  date: CalendarDate,
) {
  const types = employments.length ? await loadConvertibleTypes(db) : [];
  if (!types.length) return new Map<string, LeaveConversion[]>();
  const accountOf = await loadAccounts(
    db,
    employments.map(({ employeeId }) => ({ id: employeeId })),
    types,
  );
  const conversions = employments.flatMap(({ id: employmentId, employeeId, hiredOn, separatedOn }) =>
    types.flatMap((type): LeaveConversion[] => {
      const account = accountOf({ id: employeeId }, type, hiredOn);
      if (separatedOn && separatedOn <= date && separatedOn !== account.service.separatedOn) return [];
      const days = daysOnLeaving(account, date);
      return days ? [{ employeeId, employmentId, ...ofType(type), date, days }] : [];
    }),
  );
  return byEmployment(conversions);
}

/** What a year-end conversion would take from these people. Leavers are left to their final pay. */
export async function planConversion(db: Db, ids: string[], choice: ConversionChoice, today: CalendarDate) {
  if (![0, 1].includes(yearOf(today) - choice.year)) throw invalid({ year: 'Choose this year or last year.' });
  const date = earlierOf(today, wholeYear(choice.year).end);
  const keepsCarryOver = choice.converts === 'excess';
  const types = (await loadConvertibleTypes(db, choice.leaveTypeId)).filter(
    (type) => !keepsCarryOver || limitsCarryOver(type),
  );
  return mapLedgers(db, ids, types, ({ employeeId, employments, type, account }): LeaveConversion[] => {
    if (account.service.hiredOn > date || hasLeft(account.service, today)) return [];
    const days = daysToConvert(account, { date, today, keepsCarryOver });
    const employmentId = employmentOwning(employments, today).id;
    return days ? [{ employeeId, employmentId, ...ofType(type), date, days }] : [];
  });
}

/** Records days as paid. Call it in the transaction that posts their payslips. */
export async function recordConversions(db: Db, paid: (LeaveConversion & { payslipId: string })[]) {
  const entered = paid.flatMap(({ entryId, payslipId }): [string, string][] => (entryId ? [[entryId, payslipId]] : []));
  const entryIds = entered.map(([id]) => id);
  if (entered.length)
    await db
      .update(leaveEntries)
      .set({ kind: 'conversion', payslipId: valueByKey(leaveEntries.id, entered) })
      .where(inArray(leaveEntries.id, entryIds));
  await insertAll(
    db,
    leaveEntries,
    paid
      .filter(({ entryId }) => !entryId)
      .map((conversion) => ({
        ...entryOf(conversion),
        kind: 'conversion' as const,
        payslipId: conversion.payslipId,
        note: conversion.isDue ? 'Not carried over' : 'Final pay',
      })),
  );
}
