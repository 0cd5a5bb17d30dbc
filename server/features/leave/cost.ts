import type { ScheduledEmployee } from '@/server/features/schedules/facts';
import { qualifiesOn } from '@/server/rules/requests/leave-credits';
import type { LeaveSpan } from '@/server/rules/requests/leave-days';
import { isHeldOn } from '@/server/rules/requests/leave-holders';
import { shortfallOf, termsOn, totalDays } from '@/server/rules/requests/leave-ledger';
import { type Context, today } from '@/server/services/context';
import { hasCredits } from '@/shared/api/leave';
import { countOf, formatDate } from '@/shared/format';
import { loadAccount } from './balances';
import { withCoveredDays } from './covered-days';
import { holdLedgers } from './locks';
import { sicknessRefusal } from './sss-sickness';
import { findLeaveType } from './types';

/**
 * A leave's days, and why it can't be taken, by field. Pending leave holds its credits against a new filing. An approval
 * need only fit beside approved leave, so that the first of two that no longer both fit can still go through.
 */
export async function costLeave(
  context: Context,
  person: ScheduledEmployee,
  leave: LeaveSpan & { leaveTypeId: string },
  step: 'filing' | 'approval',
) {
  const { db } = context;
  await holdLedgers(db);
  const type = await findLeaveType(db, leave.leaveTypeId);
  const account = await loadAccount(db, person, type, leave.dateFrom);
  const { covered } = (await withCoveredDays(db, [person], [{ ...leave, employeeId: person.id }]))[0]!;
  const days = totalDays(covered);
  const terms = termsOn(account, leave.dateFrom);
  const qualified = qualifiesOn(terms, account.service);
  const held = step === 'filing' ? [...account.approved, ...account.pending] : account.approved;
  const short = shortfallOf(account, today(context), held, covered);

  const barredSickness =
    type.kind === 'sss_sickness' && step === 'filing' ? await sicknessRefusal(context, person, leave) : undefined;

  function refusal(): Record<string, string> | undefined {
    // Days that they earned while it was theirs can still be taken.
    if (!isHeldOn(terms, leave.dateFrom) && (hasCredits(terms.grant) ? short : step === 'filing'))
      return { leaveTypeId: `${type.name} is limited to other people. Choose another.` };
    const tooSoon =
      leave.dateFrom < qualified && (short || (step === 'filing' && !hasCredits(terms.grant) && terms.serviceMonths));
    if (tooSoon) return { leaveTypeId: `${type.name} can be taken from ${formatDate(qualified)}.` };
    if (short)
      return {
        leaveTypeId: `This takes ${countOf(days, 'day')}, and the balance of ${type.name} is ${countOf(short, 'day')} short.`,
      };
    if (step === 'approval') return undefined;
    if (type.archived) return { leaveTypeId: `${type.name} is no longer offered. Choose another.` };
    if (type.calendarDays && leave.half) return { half: `${type.name} is taken in whole days.` };
    if (terms.grant === 'per_event' && terms.days && days > terms.days)
      return { dateTo: `This takes ${countOf(days, 'day')}, and ${type.name} gives at most ${terms.days}.` };
    return barredSickness;
  }
  return { days, refusal: refusal(), leave: { name: type.name, paid: type.paid } };
}
