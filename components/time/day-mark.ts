import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { DayInBrief } from '@/shared/api/attendance';
import { HOLIDAY_TYPES } from '@/shared/api/holidays';
import { EXCEPTIONS } from '@/shared/api/time-records';
import { isDocked, openExceptionsOf } from '@/shared/attendance/reviews';
import { wordLeave, wordReview, wordSuspension } from '@/shared/day-wording';
import { formatMinutes } from '@/shared/format';
import { t, translatable } from '@/shared/translate';

export interface DayMark {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** Each has its own icon, so that colour never carries the meaning alone. */
export const MARKS = {
  worked: { label: translatable('Present'), icon: 'checkmark', tone: 'good' },
  short: { label: translatable('Late or undertime'), icon: 'time-outline', tone: 'warning' },
  faulty: { label: translatable('Needs correcting'), icon: 'alert-circle', tone: 'danger' },
  absent: { label: translatable('Absent'), icon: 'close', tone: 'danger' },
  reviewed: { label: translatable('Absent, reviewed'), icon: 'close-circle-outline', tone: 'neutral' },
  leave: { label: translatable('Leave'), icon: 'sunny', tone: 'info' },
  holiday: { label: translatable('Holiday'), icon: 'flag', tone: 'info' },
  suspended: { label: translatable('Suspended'), icon: 'thunderstorm', tone: 'info' },
  rest: { label: translatable('Rest day'), icon: 'remove', tone: 'neutral' },
} satisfies Record<string, DayMark>;

const worded = (mark: (typeof MARKS)[keyof typeof MARKS]): DayMark => ({ ...mark, label: t(mark.label) });

/** The one thing to know about a day, or nothing for a day still to come. */
export function markOf(day: DayInBrief): DayMark | undefined {
  const { leaves, suspension, lateMin, undertimeMin, firstIn, holidayType, restDay } = day;
  const open = openExceptionsOf(day);
  const fault = open.findLast((exception) => exception !== 'absent');
  if (fault) return { ...MARKS.faulty, label: t(EXCEPTIONS[fault]) };
  // Few companies have this mark, so no legend lists it.
  if (day.totals) return { label: t('From totals'), icon: 'calculator-outline', tone: 'info' };
  if (open.length) return worded(MARKS.absent);
  if (day.exceptions.includes('absent')) return worded(MARKS.reviewed);
  if (isDocked(day)) return { ...MARKS.short, label: wordReview({ exception: 'long_gap', decision: 'docked' }) };
  if (lateMin) return { ...MARKS.short, label: t('Late {{duration}}', { duration: formatMinutes(lateMin) }) };
  if (undertimeMin)
    return { ...MARKS.short, label: t('Undertime {{duration}}', { duration: formatMinutes(undertimeMin) }) };
  if (leaves.length) return { ...MARKS.leave, label: leaves.map(wordLeave).join('; ') };
  if (suspension) return { ...MARKS.suspended, label: wordSuspension(suspension) };
  if (firstIn) return worded(MARKS.worked);
  if (holidayType) return { ...MARKS.holiday, label: t(HOLIDAY_TYPES[holidayType]) };
  return restDay ? worded(MARKS.rest) : undefined;
}
