import type { DayDetail, Nudge } from '@/shared/api/time-records';
import type { CalendarDate } from '@/shared/calendar';
import { formatClock } from '@/shared/format';
import { t } from '@/shared/translate';

type FormTimes = DayDetail['missedTimes'];

/** The parameters that open a request's form, filled in for a day. */
export const prefillOf = (
  type: Nudge['type'],
  dateFrom: CalendarDate,
  { timeFrom, dayFrom, timeTo, dayTo }: FormTimes,
) => ({
  type,
  dateFrom,
  ...(timeFrom && { timeFrom, dayFrom }),
  ...(timeTo && { timeTo, dayTo }),
});

/** `File overtime until 2 AM` */
export function wordOvertimeToFile({
  timeFrom,
  timeTo,
  beforeShift,
}: Pick<Nudge, 'timeFrom' | 'timeTo' | 'beforeShift'>) {
  const edge = beforeShift ? timeFrom : timeTo;
  if (!edge) return t('File overtime');
  const time = formatClock(edge).replace(':00', '');
  return beforeShift ? t('File overtime from {{time}}', { time }) : t('File overtime until {{time}}', { time });
}
