import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';
import { HOLIDAY_TYPES } from '@/shared/api/holidays';
import { EXCEPTIONS, type TimeRecord } from '@/shared/api/time-records';
import { formatMinutes } from '@/shared/format';

/** Whatever sets a day apart from an ordinary one worked in full. */
export function DayPills({ day }: { day: TimeRecord }) {
  const timed = (label: string, minutes: number) => minutes > 0 && `${label} ${formatMinutes(minutes)}`;
  const candidates: [label: string | false | null, tone: Tone][] = [
    ...day.exceptions.map((exception): [string, Tone] => [EXCEPTIONS[exception], 'danger']),
    [timed('Late', day.lateMin), 'warning'],
    [timed('Undertime', day.undertimeMin), 'warning'],
    [timed('OT', day.otMin), 'neutral'],
    [timed('Approved OT', day.approvedOtMin), 'good'],
    [timed('Night', day.nightDiffMin), 'info'],
    [day.holidayType && HOLIDAY_TYPES[day.holidayType], 'info'],
    [day.leave && `${day.leave.name}${day.leave.wholeDay ? '' : ', half day'}`, 'good'],
    [day.restDay && 'Rest day', 'neutral'],
  ];
  const pills = candidates.flatMap(([label, tone]) => (label ? <Pill key={label} label={label} tone={tone} /> : []));
  return (
    pills.length > 0 && (
      <Row wrap gap={6}>
        {pills}
      </Row>
    )
  );
}
