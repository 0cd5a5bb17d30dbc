import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db } from '@/server/db/connection';
import { matching } from '@/server/db/paging';
import { expiredLeave, leaveEntries, type LeaveType, leaveTypes } from '@/server/db/schema/leave';
import { requests } from '@/server/db/schema/requests';
import { recordHandlers } from '@/server/http/record-handlers';
import { reviseTerms, termsAsShown } from '@/server/rules/dated-terms';
import { type Context, today } from '@/server/services/context';
import { markFactsChanged, markPayChanged } from '@/server/services/fact-changes';
import { reachedAmong } from '@/server/services/reach';
import {
  type CreditTerms,
  creditTerms,
  hasCredits,
  isSssLeave,
  kindSuggestedBy,
  leaveTypeApi,
  type leaveTypeFields,
} from '@/shared/api/leave';
import { invalid, notFound } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';
import { keepDaysDue } from './due';

type Fields = z.output<typeof leaveTypeFields>;

export async function findLeaveType(db: Db, id: string): Promise<LeaveType> {
  const [type] = await db.select().from(leaveTypes).where(eq(leaveTypes.id, id));
  if (!type) throw notFound(translatable('leave type'));
  return type;
}

const approvedLeaveOf = (id: string) => and(eq(requests.leaveTypeId, id), eq(requests.status, 'approved'));

type PayRules = Pick<LeaveType, 'kind' | 'paid' | 'calendarDays'>;

function payRulesOf(fields: Fields): PayRules {
  const kind = fields.kind ?? kindSuggestedBy(fields.name);
  if (isSssLeave(kind)) return { kind, paid: false, calendarDays: true };
  return { kind, paid: fields.paid, calendarDays: fields.calendarDays };
}

async function protectApprovedDays(db: Db, before: LeaveType, after: PayRules) {
  const bearOnPay: (keyof PayRules)[] = isSssLeave(before.kind) ? ['kind'] : ['paid', 'calendarDays'];
  const changed = bearOnPay.find((field) => after[field] !== before[field]);
  if (changed && (await db.$count(requests, approvedLeaveOf(before.id))))
    throw invalid({
      [isSssLeave(after.kind) ? 'kind' : changed]:
        'This would change leave that is already approved. Add a new leave type instead.',
    });
}

/** Maternity leave takes away holiday pay, which other unpaid leave may not. */
async function markLeaveChanged(db: Db, leaveTypeId: string) {
  const approved = await db.select().from(requests).where(approvedLeaveOf(leaveTypeId));
  for (const { employeeId, dateFrom } of approved) await markFactsChanged(db, [employeeId], dateFrom);
}

const convertedTermsOf = (type?: LeaveType) => (type?.convertible && !type.archived ? type.terms : undefined);

/** Year ends owe cash only while a type is convertible and current, so that ticking a box pays for no earlier year. */
async function followConvertibility(context: Context, before: LeaveType | undefined, after: LeaveType) {
  const isConverted = convertedTermsOf(after) !== undefined;
  if (isConverted === Boolean(after.dueInCashAfter)) return;
  if (before && !isConverted) await keepDaysDue(context.db, before, today(context));
  const dueInCashAfter = isConverted ? today(context) : null;
  await context.db.update(leaveTypes).set({ dueInCashAfter }).where(eq(leaveTypes.id, after.id));
}

/** Having a type such as VAWC leave says much about someone, so only those who manage their leave see them listed. */
async function present(context: Context, types: LeaveType[]) {
  const holders = types.flatMap(({ terms }) => terms.flatMap(({ employeeIds }) => employeeIds));
  const isReached = await reachedAmong(context, holders, 'leave');
  const asSeen = <Terms extends CreditTerms>(terms: Terms) => ({
    ...terms,
    employeeIds: terms.employeeIds.filter(isReached),
  });
  return types.map((type) => ({ ...type, ...termsAsShown(type.terms.map(asSeen), today(context)) }));
}

export const leaveTypeHandlers = recordHandlers(leaveTypeApi, {
  table: leaveTypes,
  noun: 'leave type',
  nameOf: (type) => type.name,
  where: ({ search }) => [matching(search, [leaveTypes.name])],
  usualOrder: [leaveTypes.name],
  sortable: { name: leaveTypes.name },
  unique: { leave_types_name: ['name', 'Another leave type has this name.'] },
  usedBy: [
    [requests.leaveTypeId, 'request'],
    [leaveEntries.leaveTypeId, 'ledger entry', 'ledger entries'],
    [expiredLeave.leaveTypeId, 'record of expired days', 'records of expired days'],
  ],
  async toColumns(context, fields, before) {
    const { effectiveFrom } = fields;
    const terms = creditTerms.parse(fields);
    const convertible = fields.convertible && hasCredits(terms.grant);
    const payRules = payRulesOf(fields);
    if (!before) return { ...payRules, convertible, terms: [{ ...terms, from: effectiveFrom ?? today(context) }] };
    await protectApprovedDays(context.db, before, payRules);
    const revised = reviseTerms(before.terms, terms, { ...fields, today: today(context), together: ['grant', 'days'] });
    // It may change what a year that has ended left due in cash.
    if (revised && before.dueInCashAfter && revised.changedFrom < today(context))
      await markFactsChanged(context.db, 'everyone', revised.changedFrom);
    return { ...payRules, convertible, terms: revised?.history ?? before.terms };
  },
  async onChange(context, { before, after }) {
    const { db } = context;
    if (after) await followConvertibility(context, before, after);
    if (before && after?.kind === 'maternity' && before.kind !== after.kind) await markLeaveChanged(db, after.id);
    // Final pay and the year's end pay for the days of a convertible type.
    if (!isDeepStrictEqual(convertedTermsOf(before), convertedTermsOf(after))) await markPayChanged(db, 'everyone');
  },
  present,
});
