import type { ScheduledEmployee } from '@/server/features/schedules/facts';
import { qualifiesOn } from '@/server/rules/requests/leave-credits';
import type { LeaveSpan } from '@/server/rules/requests/leave-days';
import { isHeldOn } from '@/server/rules/requests/leave-holders';
import { shortfallOf, termsOn, totalDays } from '@/server/rules/requests/leave-ledger';
import { type Context, today } from '@/server/services/context';
import { hasCredits } from '@/shared/api/leave';
import { formatDate, formatDays } from '@/shared/format';
import { t, type Words } from '@/shared/translate';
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

  function refusal(): Record<string, Words> | undefined {
    const leaveType = type.name;
    // Days that they earned while it was theirs can still be taken.
    if (!isHeldOn(terms, leave.dateFrom) && (hasCredits(terms.grant) ? short : step === 'filing'))
      return { leaveTypeId: () => t('{{leaveType}} is limited to other people. Choose another.', { leaveType }) };
    const tooSoon =
      leave.dateFrom < qualified && (short || (step === 'filing' && !hasCredits(terms.grant) && terms.serviceMonths));
    if (tooSoon)
      return {
        leaveTypeId: () => t('{{leaveType}} can be taken from {{date}}.', { leaveType, date: formatDate(qualified) }),
      };
    if (short)
      return {
        leaveTypeId: () =>
          t('This takes {{days}}, and the balance of {{leaveType}} is {{short}} short.', {
            days: formatDays(days),
            leaveType,
            short: formatDays(short),
          }),
      };
    if (step === 'approval') return undefined;
    if (type.archived)
      return { leaveTypeId: () => t('{{leaveType}} is no longer offered. Choose another.', { leaveType }) };
    if (type.calendarDays && leave.half)
      return { half: () => t('{{leaveType}} is taken in whole days.', { leaveType }) };
    if (terms.grant === 'per_event' && terms.days && days > terms.days)
      return {
        dateTo: () =>
          t('This takes {{days}}, and {{leaveType}} gives at most {{most}}.', {
            days: formatDays(days),
            leaveType,
            most: terms.days!,
          }),
      };
    return barredSickness;
  }
  return { days, refusal: refusal(), leave: { name: type.name, paid: type.paid } };
}
