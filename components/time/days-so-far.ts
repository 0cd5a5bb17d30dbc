import type { TimeRecord, TimeSheet } from '@/shared/api/time-records';
import type { CalendarDate } from '@/shared/calendar';
import { formatInstant } from '@/shared/format';
import { t } from '@/shared/translate';
import { asItStands, hasTimes } from './day-times';

const isWorthListing = (day: TimeRecord, today: CalendarDate) =>
  hasTimes(day) || (day.employed && (day.date <= today || day.leave !== null));

/** Latest first: the days of employment up to today, any other that has a punch, and coming leave and suspensions. */
export const daysSoFar = (sheet: TimeSheet | undefined) =>
  sheet?.started ? sheet.days.filter((day) => isWorthListing(asItStands(day), sheet.today)).reverse() : [];

/** Why a sheet lists no day. `beforeFirstPunch` says what to do when nothing has been punched at all. */
export function whyNoDays(sheet: TimeSheet | undefined, beforeFirstPunch: string) {
  if (!sheet?.started) return { icon: 'calendar', title: t('No punches yet'), message: beforeFirstPunch } as const;
  const punches = sheet.punchesWithoutShift.map(({ type, at }) =>
    t(type === 'in' ? 'Clock-in: {{when}}' : 'Clock-out: {{when}}', { when: formatInstant(at) }),
  );
  if (!punches.length)
    return {
      icon: 'calendar',
      title: t('Nothing on these dates'),
      message: t('They have no workday and no punch.'),
    } as const;
  return {
    icon: 'alert-circle',
    title: t('No shift is set'),
    message: `${t('These punches are kept, and count once HR sets a shift.')}\n\n${punches.join('\n')}`,
  } as const;
}
