import { addDays, ALL_TIME, type CalendarDate, type DateRange } from '@/shared/calendar';
import { formatDate } from '@/shared/format';

export interface Employment {
  hiredOn: CalendarDate;
  /** The last day worked. */
  separatedOn: CalendarDate | null;
}

/** On at least one day of the range. */
export const isEmployedIn = ({ start, end }: DateRange, { hiredOn, separatedOn }: Employment) =>
  hiredOn <= end && (separatedOn === null || separatedOn >= start);

export const whyBirthDateIsWrong = ({
  birthDate,
  hiredOn,
}: {
  birthDate: CalendarDate | null;
  hiredOn: CalendarDate;
}) =>
  birthDate && birthDate >= hiredOn
    ? `This is not before their hire date, ${formatDate(hiredOn)}. Check the year.`
    : undefined;

// The rest take one person's employments, oldest first. There is always at least one.

/** The one that holds a date, or else the next to begin, or else the last. */
export const employmentOn = <Each extends Employment>(employments: Each[], date: CalendarDate): Each =>
  employments.find(({ separatedOn }) => separatedOn === null || separatedOn >= date) ?? employments.at(-1)!;

/** Whatever has a date belongs to the latest employment that had begun by then, or to the first. */
export const employmentOwning = <Each extends Employment>(employments: Each[], date: CalendarDate): Each =>
  employments.findLast(({ hiredOn }) => hiredOn <= date) ?? employments[0]!;

export const employmentBefore = <Each extends Employment>(employments: Each[], { hiredOn }: Employment) =>
  employments.findLast((other) => other.hiredOn < hiredOn);

export const employmentAfter = <Each extends Employment>(employments: Each[], { hiredOn }: Employment) =>
  employments.find((other) => other.hiredOn > hiredOn);

/** The dates for which `employmentOwning` gives this one. */
export function datesOwnedBy(employments: Employment[], employment: Employment): DateRange {
  const next = employmentAfter(employments, employment);
  return {
    start: employmentBefore(employments, employment) ? employment.hiredOn : ALL_TIME.start,
    end: next ? addDays(next.hiredOn, -1) : ALL_TIME.end,
  };
}

/** The dates of `employmentOn`, where employments with no day between them, as after a transfer, count as one. */
export function unbrokenDatesOn(employments: Employment[], date: CalendarDate): Employment {
  const joined: Employment[] = [];
  for (const { hiredOn, separatedOn } of employments) {
    const last = joined.at(-1);
    if (last?.separatedOn === addDays(hiredOn, -1)) last.separatedOn = separatedOn;
    else joined.push({ hiredOn, separatedOn });
  }
  return employmentOn(joined, date);
}

/** The hire date, or that of an earlier employment whose service transfers have carried over. */
export const serviceStartOf = (employments: (Employment & { carriesService: boolean })[], { hiredOn }: Employment) =>
  employments.findLast((other) => other.hiredOn <= hiredOn && !other.carriesService)!.hiredOn;
