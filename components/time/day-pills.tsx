import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';
import { HOLIDAY_TYPES } from '@/shared/api/holidays';
import { EXCEPTIONS, type TimeRecord } from '@/shared/api/time-records';
import { openExceptionsOf } from '@/shared/attendance/reviews';
import { reviewsInForce, wordLeave, wordReview, wordSuspension } from '@/shared/day-wording';
import { formatMinutes } from '@/shared/format';
import { minutesIn } from './day-times';

type Candidate = [label: string | false | null, tone: Tone];

const timed = (label: string, minutes: number) => minutes > 0 && `${label} ${formatMinutes(minutes)}`;

/** A few minutes past the shift are none of these, and get no pill. */
function overtimeOf(day: TimeRecord): Candidate[] {
  const paidLess = day.lastOut !== null && day.paidOtMin < day.approvedOtMin;
  return [
    [timed('Approved OT', day.approvedOtMin), 'good'],
    [paidLess && `Paid OT ${formatMinutes(day.paidOtMin)}`, 'neutral'],
    [timed('Unapproved OT', minutesIn(day.unapprovedOvertime)), 'warning'],
    [timed('Rejected OT', minutesIn(day.rejectedOvertime)), 'neutral'],
  ];
}

/** Whatever sets a day apart from an ordinary one worked in full. */
export function DayPills({ day }: { day: TimeRecord }) {
  const candidates: Candidate[] = [
    ...openExceptionsOf(day).map((exception): Candidate => [EXCEPTIONS[exception], 'danger']),
    ...reviewsInForce(day).map((review): Candidate => [
      wordReview(review),
      review.decision === 'docked' ? 'warning' : 'neutral',
    ]),
    [timed('Late', day.lateMin), 'warning'],
    [timed('Undertime', day.undertimeMin), 'warning'],
    ...overtimeOf(day),
    [timed('Night', day.nightDiffMin), 'info'],
    [day.holidayType && HOLIDAY_TYPES[day.holidayType], 'info'],
    [day.suspension && wordSuspension(day.suspension), 'info'],
    ...day.leaves.map((leave): Candidate => [wordLeave(leave), leave.paid ? 'good' : 'neutral']),
    [day.restDay && 'Rest day', 'neutral'],
    [Boolean(day.paidAhead) && 'Paid ahead', 'neutral'],
    [day.onCall && !day.restDay && !day.firstIn && 'On call', 'neutral'],
  ];
  const pills = candidates.flatMap(([label, tone]) => (label ? <Pill key={label} label={label} tone={tone} /> : []));
  return (
    pills.length > 0 && (
      <Row wrap gap={6} style={{ maxWidth: '100%' }}>
        {pills}
      </Row>
    )
  );
}
