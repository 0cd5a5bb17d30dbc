import type { BoardDay, BoardPerson, DraftEdit } from '@/shared/api/roster-board';
import { AS_USUAL, type Assignment, assignmentOf, isSameAssignment, REST_DAY } from '@/shared/roster/assignments';
import { writeCode } from '@/shared/roster/codes';

export interface BoardCell {
  person: BoardPerson;
  day: BoardDay;
}

export interface CellChange extends BoardCell {
  after: Assignment;
}

/** What days can be given. */
export interface Choices {
  shifts: BoardDay['shift'][];
  offices: { id: string; name: string }[];
}

/** Someone who is based at another office gets their rest days there. */
export const isAllowed = ({ person, day, after }: CellChange) =>
  day.changeable && !(person.basedElsewhere && isSameAssignment(after, REST_DAY));

export const editOf = ({ person, day, after }: CellChange): DraftEdit => ({
  employeeId: person.id,
  date: day.date,
  published: day.published,
  before: assignmentOf(day.rostered),
  after,
});

/** What makes `target` the same as `source`, though their usual schedules differ. */
export function assignmentLike(source: BoardDay, target: BoardDay): Assignment {
  if (source.hasShift)
    return { shiftId: source.shift.id, restDay: source.restDay, officeId: source.rostered?.officeId ?? null };
  const isSoAnyway = !target.usual.shiftId && (target.usual.restDay || !source.restDay);
  return isSoAnyway ? AS_USUAL : REST_DAY;
}

export const codeOf = (day: BoardDay) => writeCode({ ...day, shiftName: day.hasShift ? day.shift.name : null });

/** How a day looks until the server has answered its edit. */
export function asEdited(day: BoardDay, after: Assignment, { shifts, offices }: Choices): BoardDay {
  const shiftId = after.shiftId ?? (after.restDay ? null : day.usual.shiftId);
  return {
    ...day,
    shift: shifts.find(({ id }) => id === shiftId) ?? day.shift,
    hasShift: shiftId !== null,
    restDay: after.restDay || (!after.shiftId && day.usual.restDay),
    officeName: offices.find(({ id }) => id === after.officeId)?.name ?? null,
    rostered: isSameAssignment(after, AS_USUAL) ? null : after,
    draft: isSameAssignment(after, day.published) ? null : 'waiting',
  };
}
