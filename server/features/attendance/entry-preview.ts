import { findEmployee } from '@/server/features/employees/lookup';
import { loadAttendanceFacts } from '@/server/features/time-records/attendance';
import { dayOn } from '@/server/features/time-records/day';
import { presentDay, presentPunch } from '@/server/features/time-records/present';
import { handle } from '@/server/http/handler';
import { computeAttendance, withNeighbours } from '@/server/rules/attendance/attendance';
import { punchesOfTimes } from '@/server/rules/attendance/request-times';
import { settleTimes } from '@/server/rules/requests/settle-times';
import { attendanceApi } from '@/shared/api/attendance';
import { inTimeOrder, punchSequence } from '@/shared/attendance/punch-order';
import { minuteOf } from '@/shared/company-time';

/** HR's times mean what a missed punch's would. Once stored they are paired like any punch, so this tries them. */
export const entryPreviewHandler = handle(attendanceApi.previewEntry, async ({ db, clock, input }) => {
  const { employeeId, date, timeFrom = null, timeTo = null, dayFrom, dayTo } = input;
  const now = minuteOf(clock.now());
  const range = withNeighbours({ start: date, end: date });
  const facts = (await loadAttendanceFacts(db, [await findEmployee(db, employeeId)], range))[0]!;
  const before = dayOn(date, computeAttendance(facts, range, now));

  const times = settleTimes({ type: 'missed_punch', timeFrom, timeTo, dayFrom, dayTo }, before);
  const entered = punchesOfTimes('entered', undefined, times);
  const punches = inTimeOrder(facts.punches, entered);
  const days = computeAttendance({ ...facts, punches }, range, now);
  const counted = punchSequence(punches, []);
  return {
    punches: entered.map((punch) => ({
      ...presentPunch(punch),
      countsOn: days.find((day) => day.punches.includes(punch))?.plan.date ?? null,
      repeats: !counted.includes(punch),
    })),
    after: presentDay(dayOn(date, days)),
  };
});
