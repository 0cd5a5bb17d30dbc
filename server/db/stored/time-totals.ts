import { z } from 'zod';
import { storedFormat } from './format';

const OCCASIONS = [
  'ordinary',
  'restDay',
  'special',
  'specialRestDay',
  'holiday',
  'holidayRestDay',
  'doubleHoliday',
  'doubleHolidayRestDay',
] as const;
const PARTS = ['Min', 'OvertimeMin', 'NightMin', 'NightOvertimeMin'] as const;

const figure = z.enum([
  'daysWorked',
  'daysAbsent',
  'paidLeaveDays',
  'lateMin',
  'undertimeMin',
  'absencesBeforeHoliday',
  ...OCCASIONS.flatMap((occasion) => PARTS.map((part) => `${occasion}${part}` as const)),
]);

export const storedFigures = storedFormat('a cutoff’s totals of time', z.partialRecord(figure, z.number()));
