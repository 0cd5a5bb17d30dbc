import { findEmployee } from '@/server/features/employees/lookup';
import { isWorthAsking, nudgesFor } from '@/server/rules/attendance/nudges';
import { type Context, today } from '@/server/services/context';
import { addDays } from '@/shared/calendar';
import { minuteOf } from '@/shared/company-time';
import { loadAttendance } from './attendance';
import { loadFiledRequests } from './filed-requests';

/** Short of a week, so that a weekday's name is enough to say which day is meant. */
const DAYS_BACK = 6;

export async function readNudges(context: Context, employeeId: string) {
  const { db, clock } = context;
  const range = { start: addDays(today(context), -DAYS_BACK), end: today(context) };
  const employee = await findEmployee(db, employeeId);
  const [[attendance], filed] = await Promise.all([
    loadAttendance(db, [employee], range, minuteOf(clock.now())),
    loadFiledRequests(db, employeeId, range),
  ]);
  return { today: range.end, nudges: nudgesFor(attendance!.days, filed).filter(isWorthAsking) };
}
