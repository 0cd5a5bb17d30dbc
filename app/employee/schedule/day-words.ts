import type { KeptDay } from '@/lib/last-seen';
import type { ScheduleDay } from '@/shared/api/my-schedule';
import { wordLeave } from '@/shared/day-wording';
import { formatHours } from '@/shared/format';
import { describeDuty } from '@/shared/roster-wording';
import { formatShiftHours } from '@/shared/shift-wording';
import { t } from '@/shared/translate';

export function headlineOf({ shift, startsAt, leaves, suspension, restDay, holiday, onCall }: ScheduleDay) {
  if (shift && startsAt) return shift.name;
  if (leaves.length) return t('On leave');
  if (suspension) return t('Work is suspended');
  if (shift) return shift.name;
  if (restDay) return t('Rest day');
  if (holiday) return t('Holiday');
  return onCall ? t('On call') : t('No shift');
}

function describeSuspension({ reason, hours }: NonNullable<ScheduleDay['suspension']>) {
  return hours ? t('Work is suspended {{hours}}: {{reason}}', { hours: formatHours(hours), reason }) : reason;
}

/** A line for each thing that there is to know of a day. The home office goes unsaid. */
export function detailsOf(day: KeptDay, homeOfficeName: string | null) {
  const { shift, startsAt, restDay, officeName, suspension, changed } = day;
  const isAway = (name: string | null) => name !== null && name !== homeOfficeName;
  const former = changed && { ...changed.from, ...(changed.from.officeName === officeName && { officeName: null }) };
  const lines = [
    shift && startsAt && formatShiftHours(shift),
    startsAt && isAway(officeName) && t('At {{office}}', { office: officeName! }),
    startsAt && restDay && t('You work on your rest day.'),
    day.holiday,
    ...day.leaves.map(wordLeave),
    suspension && describeSuspension(suspension),
    ...day.approvedOvertime.map((hours) => t('Overtime is approved for {{hours}}.', { hours: formatHours(hours) })),
    former &&
      t('Before the change: {{duty}}', {
        duty: describeDuty(former, { withHours: former.shift?.name === shift?.name }),
      }),
  ];
  return lines.filter(Boolean).join('\n');
}
