import type { Exception } from '@/shared/api/time-records';
import { lengthOf, type Span, span, subtract } from './spans';
import type { AttendanceDay, DayRecord } from './types';
import { shiftOwed } from './worked-time';

const MISSING_PUNCHES: Exception[] = ['no_in', 'no_out', 'in_again'];
/** A shorter stay is packing up, and nobody would file for it. */
const WORTH_FILING_MIN = 30;

export const missingPunchOf = ({ exceptions }: DayRecord) => exceptions.find((each) => MISSING_PUNCHES.includes(each));

/** The stays after the shift that no approval covers, longest first. They include the threshold, as an approval would. */
export function unapprovedOvertimeOf({ plan, record }: AttendanceDay, overtimeExempt: boolean): Span[] {
  const { firstIn, lastOut, otMin } = record;
  if (overtimeExempt || !otMin || firstIn === null || lastOut === null) return [];
  const stay = span(Math.max(firstIn, shiftOwed(plan, firstIn).end), lastOut);
  return subtract(stay, plan.approvedOvertime)
    .filter((each) => lengthOf([each]) >= WORTH_FILING_MIN)
    .sort((a, b) => lengthOf([b]) - lengthOf([a]));
}
