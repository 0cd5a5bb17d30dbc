import { WEEKDAY_NAMES } from '@/shared/api/employees';
import { clockOf, dateOfMinute } from '@/shared/company-time';
import { formatClock, formatDay, formatHours } from '@/shared/format';

export const timeOn = (date, minute) =>
  formatClock(clockOf(minute)) + (dateOfMinute(minute) === date ? '' : ` on ${formatDay(dateOfMinute(minute))}`);

export const timesOn = (date, time) =>
  time.map(([from, to]) => `${timeOn(date, from)} to ${timeOn(date, to)}`).join(' and ') || 'no time';

export const shiftInWords = (shift) => `the ${shift.name} shift (${formatHours(shift)})`;

export const groupInWords = ({ employer, name }) => `the ${name} payroll of ${employer}`;

export const daysInWords = (weekdays) => new Intl.ListFormat('en').format(weekdays.map((day) => WEEKDAY_NAMES[day]));
