import { and, eq } from 'drizzle-orm';
import { isLive, requests } from '@/server/db/schema/requests';
import type { ScheduledEmployee } from '@/server/features/schedules/facts';
import type { LeaveSpan } from '@/server/rules/requests/leave-days';
import { creditsOn } from '@/server/rules/requests/leave-ledger';
import { SICKNESS } from '@/server/rules/statutory/sss-benefits';
import type { Context } from '@/server/services/context';
import { addDays, daysBetween } from '@/shared/calendar';
import { formatDays } from '@/shared/format';
import { t, type Words } from '@/shared/translate';
import { loadAccounts, loadLeaveTypes } from './balances';

/** Why SSS would not pay for this sickness, by field. */
export async function sicknessRefusal(
  { db }: Context,
  person: ScheduledEmployee,
  { dateFrom, dateTo, leaveTypeId }: LeaveSpan & { leaveTypeId: string },
): Promise<Record<string, Words> | undefined> {
  const extendsEarlierLeave = await db.$count(
    requests,
    and(
      eq(requests.employeeId, person.id),
      eq(requests.leaveTypeId, leaveTypeId),
      eq(requests.dateTo, addDays(dateFrom, -1)),
      isLive,
    ),
  );
  if (extendsEarlierLeave) return undefined;
  if (daysBetween(dateFrom, dateTo) + 1 < SICKNESS.leastDays)
    return {
      dateTo: () =>
        t('SSS pays only for a sickness of {{days}} days or more. Choose another leave type.', {
          days: SICKNESS.leastDays,
        }),
    };

  const paidTypes = (await loadLeaveTypes(db)).filter(({ kind, paid }) => kind === 'sick' && paid);
  const accountOf = await loadAccounts(db, [person], paidTypes);
  for (const type of paidTypes) {
    const daysLeft = Math.floor(creditsOn(accountOf(person, type, dateFrom), dateFrom)?.available ?? 0);
    if (daysLeft > 0)
      return {
        leaveTypeId: () =>
          t('SSS pays once paid sick leave is spent. File the {{days}} left of {{leaveType}} first.', {
            days: formatDays(daysLeft),
            leaveType: type.name,
          }),
      };
  }
  return undefined;
}
