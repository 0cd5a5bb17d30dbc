import type { PayPeriod } from '@/server/db/schema/pay-groups';
import { MOST_DAYS_AHEAD } from '@/shared/api/payroll';
import { addDays, type CalendarDate, isWithin } from '@/shared/calendar';
import { DAY_MIN, instantOfMinute, type Minute, minuteAt } from '@/shared/company-time';
import { conflict } from '@/shared/contract/api-error';
import { formatInstant } from '@/shared/format';
import type { BatchResult } from './batch';

type Computed = BatchResult<'posting'>['computed'];

export const canPayAhead = ({ kind, end }: PayPeriod, today: CalendarDate) =>
  kind === 'regular' && isWithin(today, { start: addDays(end, -MOST_DAYS_AHEAD), end });

const lastShiftEndAmong = (computed: Computed) => Math.max(0, ...computed.map(({ lastShiftEnd }) => lastShiftEnd ?? 0));

const when = (minute: Minute) => formatInstant(instantOfMinute(minute));

function whyTooEarly({ end, aheadFrom }: PayPeriod, computed: Computed, now: Minute) {
  const lastEnd = Math.max(minuteAt(end, '00:00'), lastShiftEndAmong(computed));
  if (now >= lastEnd) return null;
  if (!aheadFrom)
    return `This period can’t be posted until its last shift has ended, unless you pay ahead. One runs until ${when(lastEnd)}.`;
  const earliest = lastEnd - MOST_DAYS_AHEAD * DAY_MIN;
  if (now < earliest)
    return `A period can be paid at most ${MOST_DAYS_AHEAD} days before its last shift ends, so not before ${when(earliest)}.`;
  const leaversEnd = lastShiftEndAmong(computed.filter(({ settlement }) => settlement.kind === 'final'));
  return now < leaversEnd
    ? `A final pay is never paid ahead. A leaver’s last shift runs until ${when(leaversEnd)}.`
    : null;
}

/** With no payslips, it goes by the period's dates alone. */
export function refuseIfTooEarly(period: PayPeriod, computed: Computed, now: Minute) {
  const why = period.kind === 'regular' && whyTooEarly(period, computed, now);
  if (why) throw conflict('period_not_over', why);
}
