import { inForceOn, laterOf, weekdayOf } from '@/shared/calendar';
import { employmentOn, isInAccountOn } from './people';

export function restsOn({ schedules, roster }, date) {
  const rostered = roster.get(date);
  return rostered ? !rostered.shift : inForceOn(schedules, date).restDays.includes(weekdayOf(date));
}

/** The country's, and for the account its client's, which adds nothing to a regular holiday. */
function listedOn(person, date) {
  const { holidays, clientHolidays } = person.company;
  const national = holidays.filter((holiday) => holiday.date === date && holiday.type !== 'special_working');
  const keepsClients = clientHolidays.has(date) && isInAccountOn(person, date);
  return keepsClients && !national.some(({ type }) => type === 'regular')
    ? [...national, { type: 'regular' }]
    : national;
}

/** The account was promised that a swap costs nobody a holiday. */
const takesSwap = (person, employment, { date, swappedTo }) =>
  Boolean(swappedTo && employment) &&
  employmentOn(person, swappedTo) === employment &&
  isInAccountOn(person, laterOf(date, employment.hiredOn)) &&
  !restsOn(person, swappedTo) &&
  !listedOn(person, swappedTo).length;

export function daysOffOn(person, date) {
  const isSwapped = (holiday) => takesSwap(person, employmentOn(person, date), holiday);
  return [
    ...listedOn(person, date).filter((holiday) => !isSwapped(holiday)),
    ...person.company.holidays.filter((holiday) => holiday.swappedTo === date && isSwapped(holiday)),
  ];
}
