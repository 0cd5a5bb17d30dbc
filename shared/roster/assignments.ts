import type { CalendarDate } from '@/shared/calendar';

/** What the roster says of one person's day. */
export interface Assignment {
  shiftId: string | null;
  restDay: boolean;
  officeId: string | null;
}

export interface PersonsDay {
  employeeId: string;
  date: CalendarDate;
}

export const AS_USUAL: Assignment = { shiftId: null, restDay: false, officeId: null };
export const REST_DAY: Assignment = { ...AS_USUAL, restDay: true };

export const isUsual = ({ shiftId, restDay, officeId }: Partial<Assignment>) => !shiftId && !restDay && !officeId;

/** A day with no entry is as usual. */
export const assignmentOf = (entry: Partial<Assignment> | null | undefined): Assignment => ({
  shiftId: entry?.shiftId ?? null,
  restDay: entry?.restDay ?? false,
  officeId: entry?.officeId ?? null,
});

/** Drafts store it, so it must not change. */
export const keyOfAssignment = ({ shiftId, restDay, officeId }: Assignment) =>
  [shiftId, restDay ? 'rest' : '', officeId].join('/');

export const isSameAssignment = (a: Assignment, b: Assignment) => keyOfAssignment(a) === keyOfAssignment(b);

export const keyOfDay = ({ employeeId, date }: PersonsDay) => `${employeeId} ${date}`;

/** Of two for one person and date, the later holds. */
export const byDay = <Day extends PersonsDay>(days: Day[]) => new Map(days.map((day) => [keyOfDay(day), day]));

export const peopleOf = (days: Pick<PersonsDay, 'employeeId'>[]) => [
  ...new Set(days.map(({ employeeId }) => employeeId)),
];
