import { WEEKDAY_NAMES } from '@/shared/api/employees';
import { type Weekday, WEEKDAYS } from '@/shared/calendar';
import { type Filled, type Read, textOf, Unlisted } from './cells';

const FILIPINO = ['lunes', 'martes', 'miyerkules', 'huwebes', 'biyernes', 'sabado', 'linggo'];

const USUAL_CHOICES = { weekend: 'Saturday and Sunday', ...WEEKDAY_NAMES, none: 'No fixed day' };

export const indexOfDay = (word: string) =>
  word.length < 2
    ? -1
    : WEEKDAYS.findIndex(
        (day, index) => `${WEEKDAY_NAMES[day].toLowerCase()}s`.startsWith(word) || FILIPINO[index] === word,
      );

/** `Sunday`, `Sat & Sun`, `Fri-Sun`, `weekends` or `None`. */
export function readRestDays(cell: Filled): Read<Weekday[]> {
  const text = textOf(cell)
    .toLowerCase()
    .replace(/weekends?/, 'sat sun')
    .replace(/\.? ?(-|–|\bto\b) ?/g, '-');
  if (text === 'none') return [];
  const days = new Set<number>();
  for (const span of text.split(/[\s,;/&+.]|\band\b/).filter(Boolean)) {
    const ends = span.split('-').map(indexOfDay);
    if (ends.includes(-1)) return new Unlisted('Write days of the week, such as Sat, Sun.', USUAL_CHOICES);
    for (const end of ends) days.add(end);
    // Sun-Sat is the weekend, and not all seven days.
    const length = ends.length === 2 ? (ends[1]! - ends[0]! + 7) % 7 : 0;
    for (let step = 1; step < length && length < 6; step++) days.add((ends[0]! + step) % 7);
  }
  return WEEKDAYS.filter((_, index) => days.has(index));
}
