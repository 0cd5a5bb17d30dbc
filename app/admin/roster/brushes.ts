import type { IconName } from '@/components/ui/icon';
import type { BoardDay } from '@/shared/api/roster-board';
import { AS_USUAL, type Assignment, assignmentOf, REST_DAY } from '@/shared/roster/assignments';
import type { Choices } from './board-days';

const SHIFTS_WITH_KEYS = 9;

export interface Brush {
  id: string;
  label: string;
  /** Paints the selected days with it. */
  key?: string;
  icon?: IconName;
  shift?: BoardDay['shift'];
  /** Over a whole row or column, it passes over days that have no shift. */
  sparesDaysOff?: boolean;
  paint: (day: BoardDay) => Assignment;
}

export const brushesOf = ({ shifts }: Choices): Brush[] => [
  { id: 'rest', label: 'Rest day', key: 'r', icon: 'cafe-outline', paint: () => REST_DAY },
  ...shifts.map((shift, index) => ({
    id: shift.id,
    label: shift.name,
    key: index < SHIFTS_WITH_KEYS ? String(index + 1) : undefined,
    shift,
    sparesDaysOff: true,
    // Another shift on a rest day that is worked keeps its premium.
    paint: (day: BoardDay) => ({
      ...assignmentOf(day.rostered),
      shiftId: shift.id,
      restDay: day.hasShift && day.restDay,
    }),
  })),
  {
    id: 'rest-day-work',
    label: 'Rest-day work',
    key: 'w',
    icon: 'cash-outline',
    paint: (day) => ({ ...assignmentOf(day.rostered), shiftId: day.shift.id, restDay: true }),
  },
  { id: 'usual', label: 'As usual', key: 'u', icon: 'refresh-outline', paint: () => AS_USUAL },
];

export const officeBrush = ({ id, name }: Choices['offices'][number]): Brush => ({
  id: 'office',
  label: `At ${name}`,
  sparesDaysOff: true,
  paint: (day) => ({ ...assignmentOf(day.rostered), ...(day.hasShift && { officeId: id }) }),
});
