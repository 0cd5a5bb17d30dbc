import { WEEKDAY_NAMES } from '@/shared/api/employees';
import { type Weekday, WEEKDAYS } from '@/shared/calendar';

const shortName = (day: Weekday) => WEEKDAY_NAMES[day].slice(0, 3);

export const REST_DAY_OPTIONS = WEEKDAYS.map((value) => ({ value, label: shortName(value) }));
export const formatRestDays = (days: Weekday[]) =>
  days.length ? `Rests ${days.map(shortName).join(', ')}` : 'No fixed rest day';
