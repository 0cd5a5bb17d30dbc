import { textOf, Unreadable } from '@/server/rules/imports/cells';
import type { Findings } from '@/server/rules/imports/findings';
import type { ImportChoices } from '@/shared/api/imports';
import type { PunchType } from '@/shared/api/punches';
import type { CalendarDate } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { instantAt, minuteOf } from '@/shared/company-time';
import { datesOfDays } from './dating';
import { clockEvidence, placeTimes } from './day-times';
import { askAboutClock } from './questions';
import type { Part } from './sheets';
import type { WrittenDay } from './written-days';
import { personKey, type WrittenPerson } from './written-people';

export interface Tap {
  person: WrittenPerson;
  /** In milliseconds since 1970. */
  at: number;
  /** What its key or its column says. */
  pressed: PunchType | null;
  /** The date of its row, where that holds a whole day. A night's out is on the next. */
  day?: CalendarDate;
  /** The first tap of a row with no AM or PM. The whole row may be twelve hours from where it was read. */
  guessedFrom?: { at: number; pressed: PunchType | null };
}

const isWhole = ({ person, date }: WrittenDay) => person && date;

/** Some programs write 0:00 for a time that is missing, which shows where both an in and its out are. */
function withoutZeros(days: WrittenDay[]) {
  const hasZeroPair = ({ times }: WrittenDay) =>
    times.some(({ seconds, pressed }, index) => !seconds && pressed === 'in' && times[index + 1]?.seconds === 0);
  const isAllZero = days.length > 1 && days.every(({ times }) => times.every(({ seconds }) => !seconds));
  if (!isAllZero && !days.some(hasZeroPair)) return days;
  return days
    .map((day) => ({ ...day, times: day.times.filter(({ seconds }) => seconds) }))
    .filter(({ times }) => times.length);
}

/** 8.30 is half past eight, unless the sheet has 8.75 too, or nothing but quarters. */
function hasDecimalHours(days: WrittenDay[]) {
  const decimals = new Set<number>();
  for (const { times } of days) for (const time of times) if (time.decimals) decimals.add(time.decimals);
  return (
    [...decimals].some((digits) => digits >= 60) ||
    (decimals.size > 0 && [...decimals].every((digits) => digits % 25 === 0))
  );
}

/** A log's taps as days, in the file's order. */
const asDays = (taps: WrittenDay[]) =>
  [...groupBy(taps, ({ person, date }) => `${JSON.stringify(person)} ${date?.text}`).values()].map(
    (ofDay): WrittenDay => ({ ...ofDay[0]!, isTap: false, times: ofDay.flatMap(({ times }) => times) }),
  );

/** A sheet's days, and whether its clock has 24 hours. Undefined while HR has yet to say. */
function onTheirClock(days: WrittenDay[], fileHas24: boolean, choices: ImportChoices, findings: Findings) {
  const evidence = clockEvidence(days);
  if (evidence ?? fileHas24) return { days, is24Hour: true };
  const isOpen = ({ times }: WrittenDay) => times.every(({ toldBy, half }) => !toldBy && !half);
  if (!days.every(({ isTap }) => isTap)) {
    const clock = days.some(isOpen) ? askAboutClock(choices, findings, '12') : '12';
    return { days, is24Hour: clock === '24' };
  }
  // A machine's log of one morning has no late hour either, but its times never fall.
  const grouped = days.some(isOpen) ? asDays(days) : [];
  const hasEarlyOut = days.some((day) => isOpen(day) && !day.isKeyed && day.times[0]!.pressed === 'out');
  if (clockEvidence(grouped) === undefined && !hasEarlyOut) return { days, is24Hour: true };
  const clock = askAboutClock(choices, findings);
  return clock && (clock === '24' ? { days, is24Hour: true } : { days: grouped, is24Hour: false });
}

function whyUnused(parts: Part[]) {
  const days = parts.flatMap((part) => part.days);
  if (!days.length) return 'No line of this file is a punch. Each needs a number or a name, a date and a time.';
  return days.some(({ person }) => person)
    ? 'There are times, but no dates were found. Match the column that has them, or add one.'
    : 'There are times, but no numbers or names were found. Match the column that has them, or add one.';
}

/** The taps of a file's sheets. One that an earlier sheet has is not given again. It pauses by yielding nothing. */
export function* tapsOfParts(parts: Part[], choices: ImportChoices, findings: Findings): Generator<Tap | undefined> {
  const used = parts
    .filter(({ days }) => days.some(isWhole))
    .map((part) => ({ ...part, days: withoutZeros(part.days) }));
  const hasSheets = parts.some(({ sheet }) => sheet !== parts[0]!.sheet);
  const about = (sheet: string, message: string) => (hasSheets ? `Sheet “${sheet}”: ${message}` : message);
  for (const { sheet, faults } of used.length ? used : parts)
    for (const { message, cell, ...place } of faults)
      findings.leaveOut(about(sheet, message), { ...place, value: textOf(cell) });
  if (!used.some(({ days }) => days.length)) return findings.refuse(whyUnused(used.length ? used : parts));
  for (const part of parts) if (!part.days.some(isWhole)) findings.leaveOut(about(part.sheet, whyUnused([part])));
  if (used.some(({ days }) => hasDecimalHours(days)))
    return findings.refuse('A time such as 8.50 could be 8:50 or 8:30. Write the times with a colon.');

  const fileHas24 = used.some(({ days }) => clockEvidence(days));
  const clocked = used.flatMap(({ sheet, days }) => {
    const reading = onTheirClock(days, fileHas24, choices, findings);
    return reading ? { sheet, ...reading } : [];
  });
  const dateOf = yield* datesOfDays(
    clocked.flatMap(({ days }) => days),
    choices,
    findings,
  );
  if (!dateOf) return;

  const earlier = new Map<string, { days: WrittenDay[]; pressed: Tap['pressed'] }>();
  function isOnEarlierPart({ person, at, pressed }: Tap, days: WrittenDay[]) {
    const key = `${personKey(person)} ${minuteOf(at)}`;
    const twin = earlier.get(key);
    if (!twin) earlier.set(key, { days, pressed });
    else if (twin.days === days && twin.pressed !== pressed) twin.pressed = null;
    return twin && twin.days !== days && (!twin.pressed || !pressed || twin.pressed === pressed);
  }

  for (const { sheet, days, is24Hour } of clocked)
    for (const day of days) {
      const taps = tapsOfDay(day, dateOf(day), is24Hour);
      if (taps instanceof Unreadable)
        yield void findings.leaveOut(about(sheet, taps.message), { row: day.row, value: day.date?.text });
      else for (const tap of taps) yield clocked.length > 1 && isOnEarlierPart(tap, days) ? undefined : tap;
    }
}

function tapsOfDay(
  { person, times, isTap }: WrittenDay,
  date: CalendarDate | Unreadable | undefined,
  is24Hour: boolean,
) {
  if (!person) return new Unreadable('No number or name says whose these times are.');
  if (!date) return new Unreadable('These times have no date. Write one such as 2026-06-15.');
  if (person instanceof Unreadable) return person;
  if (date instanceof Unreadable) return date;
  const placed = placeTimes(times, is24Hour || Boolean(isTap));
  if (placed instanceof Unreadable) return placed;
  const midnight = +instantAt(date);
  const atOf = (index: number) => midnight + placed.seconds[index]! * 1000;
  const guessedFrom = placed.isDaytimeGuess ? { at: atOf(0), pressed: times[0]!.pressed } : undefined;
  return times.map(({ pressed }, index): Tap => ({
    person,
    at: atOf(index),
    pressed,
    day: isTap ? undefined : date,
    guessedFrom,
  }));
}
