import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';
import { HOLIDAY_TYPES } from '@/shared/api/holidays';
import { EXCEPTIONS, type TimeRecord } from '@/shared/api/time-records';
import { openExceptionsOf } from '@/shared/attendance/reviews';
import { reviewsInForce, wordLeave, wordReview, wordSuspension } from '@/shared/day-wording';
import { formatMinutes } from '@/shared/format';
import { t, translatable } from '@/shared/translate';
import { minutesIn, timed } from './day-times';

type Candidate = [label: string | false | null, tone: Tone];

const LABELS = translatable({
  late: 'Late {{duration}}',
  undertime: 'Undertime {{duration}}',
  approvedOt: 'Approved OT {{duration}}',
  paidOt: 'Paid OT {{duration}}',
  unapprovedOt: 'Unapproved OT {{duration}}',
  rejectedOt: 'Rejected OT {{duration}}',
  night: 'Night {{duration}}',
});

/** A few minutes past the shift are none of these, and get no pill. */
function overtimeOf(day: TimeRecord): Candidate[] {
  const paidLess = day.lastOut !== null && day.paidOtMin < day.approvedOtMin;
  return [
    [timed(LABELS.approvedOt, day.approvedOtMin), 'good'],
    [paidLess && t(LABELS.paidOt, { duration: formatMinutes(day.paidOtMin) }), 'neutral'],
    [timed(LABELS.unapprovedOt, minutesIn(day.unapprovedOvertime)), 'warning'],
    [timed(LABELS.rejectedOt, minutesIn(day.rejectedOvertime)), 'neutral'],
  ];
}

const figuresOf = (day: TimeRecord): Candidate[] => [
  [timed(LABELS.late, day.lateMin), 'warning'],
  [timed(LABELS.undertime, day.undertimeMin), 'warning'],
  ...overtimeOf(day),
  [timed(LABELS.night, day.nightDiffMin), 'info'],
  [day.holidayType && t(HOLIDAY_TYPES[day.holidayType]), 'info'],
  [day.suspension && wordSuspension(day.suspension), 'info'],
  ...day.leaves.map((leave): Candidate => [wordLeave(leave), leave.paid ? 'good' : 'neutral']),
  [day.restDay && t('Rest day'), 'neutral'],
  [Boolean(day.paidAhead) && t('Paid ahead'), 'neutral'],
  [day.onCall && !day.restDay && !day.firstIn && t('On call'), 'neutral'],
];

/** Whatever sets a day apart from an ordinary one worked in full. */
export function DayPills({ day }: { day: TimeRecord }) {
  const candidates: Candidate[] = [
    ...openExceptionsOf(day).map((exception): Candidate => [t(EXCEPTIONS[exception]), 'danger']),
    ...reviewsInForce(day).map((review): Candidate => [
      wordReview(review),
      review.decision === 'docked' ? 'warning' : 'neutral',
    ]),
    // A day that is paid from totals has only its share of their figures.
    ...(day.totals ? [[t('From totals'), 'info'] satisfies Candidate] : figuresOf(day)),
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
