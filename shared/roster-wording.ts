import type { Duty, RestWarning } from './api/roster-board';
import { formatDay, formatMinutes, formatRange } from './format';
import { formatShiftHours } from './shift-wording';
import { plural, t } from './translate';

/** `Night, 10:00 PM – 6:00 AM, at Pasig` */
export function describeDuty({ shift, restDay, officeName }: Duty, { withHours = true } = {}) {
  const parts = [
    shift
      ? restDay
        ? t('{{shift}} on a rest day', { shift: shift.name })
        : shift.name
      : restDay
        ? t('Rest day')
        : t('No shift'),
    shift && withHours && formatShiftHours(shift),
    officeName && t('at {{office}}', { office: officeName }),
  ];
  return parts.filter(Boolean).join(', ');
}

export function describeRestWarning({ kind, start, end, amount }: RestWarning) {
  const days = { first: formatDay(start), second: formatDay(end) };
  switch (kind) {
    case 'seventh_day':
      return t('Works {{amount}} days without 24 hours of rest, {{dates}}. The law gives a rest day after six.', {
        amount,
        dates: formatRange({ start, end }),
      });
    case 'short_turnaround':
      return amount
        ? t('Only {{duration}} of rest between the shifts of {{first}} and {{second}}.', {
            ...days,
            duration: formatMinutes(amount),
          })
        : t('No rest between the shifts of {{first}} and {{second}}.', days);
    case 'overlap':
      return t('The shifts of {{first}} and {{second}} overlap by {{duration}}.', {
        ...days,
        duration: formatMinutes(amount),
      });
    case 'rest_day_lost':
      return plural(
        amount,
        'Has {{count}} rest day fewer than usual in {{dates}}. Give another, or mark the extra day as rest-day work, which earns the premium.',
        'Has {{count}} rest days fewer than usual in {{dates}}. Give another, or mark the extra day as rest-day work, which earns the premium.',
        { dates: formatRange({ start, end }) },
      );
  }
}
