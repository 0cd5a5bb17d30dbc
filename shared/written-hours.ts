import type { ClockTime } from './company-time';

const TIME = '(\\d\\d?)[:.]?(\\d\\d)?(am?|pm?|nn|mn|h)?';
const HOURS = new RegExp(`^${TIME}(?:-|–|to)${TIME}$`);

/** Both halves of the day, unless the way that it is written says which. */
function timesMeant(hour = '', minutes = '00', half = ''): ClockTime[] {
  const number = Number(hour);
  if (number > 24 || Number(minutes) > 59) return [];
  const at = (hours: number) => `${String(hours % 24).padStart(2, '0')}:${minutes}`;
  if (number > 12 || half === 'h' || (!half && hour.startsWith('0'))) return [at(number)];
  const morning = at(number % 12);
  const evening = at((number % 12) + 12);
  if (!half) return [morning, evening];
  return /^[am]/.test(half) ? [morning] : [evening];
}

/** What a shift that is written as `8AM-5PM`, `0800H to 1700H` or `6-2` may mean, with the morning's start first. */
export function hoursMeant(written: string) {
  const parts = HOURS.exec(written.toLowerCase().replace(/\s|\.(?!\d)/g, ''));
  if (!parts) return [];
  const ends = timesMeant(parts[4], parts[5], parts[6]);
  return timesMeant(parts[1], parts[2], parts[3]).flatMap((start) => {
    const end = ends.find((time) => time > start) ?? ends[0];
    return end ? [{ start, end }] : [];
  });
}
