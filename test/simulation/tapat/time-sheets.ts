import { attendanceApi } from '@/shared/api/attendance';
import { timeRecordApi } from '@/shared/api/time-records';
import { datesIn } from '@/shared/calendar';
import { minuteOf } from '@/shared/company-time';
import { dayOf } from '@/test/simulation/truth/days';
import { employmentOn } from '@/test/simulation/truth/people';
import { hasTheApp } from './requests';

const timeOf = (intervals) => intervals.map(({ from, to }) => [minuteOf(from), minuteOf(to)]);

/** What a day says about work that it does not pay. "Absent" says only that there was none. */
const noticesOf = (day) => ({
  flags: (day.current ?? day).exceptions.filter((exception) => exception !== 'absent'),
  notApproved: timeOf([...day.unapprovedOvertime, ...day.rejectedOvertime]),
});

const hasNotice = ({ flags, notApproved }) => flags.length + notApproved.length > 0;

function inBrief(day) {
  const { stretches, regularMin, paidOtMin, suspension } = day.current ?? day;
  return {
    ...noticesOf(day),
    clocked: timeOf(stretches),
    regularMin,
    paidMin: regularMin + paidOtMin,
    overtimeMin: day.paidAsOvertimeMin,
    paidSuspendedMin: suspension?.paidMin ?? 0,
  };
}

/** Someone's days as they finally stand, by date: as they see them, or for a leaver as HR does. */
export async function readDays({ hr, today, seen }, { person, id, call }) {
  const shown = new Map();
  const isInApp = hasTheApp(person, today);
  const readSheet = isInApp
    ? (period) => call(timeRecordApi.mine, { period, by: 'month' })
    : (period) => hr(timeRecordApi.ofEmployee, { id, period });
  for (const date of datesIn(person.company))
    if (!shown.has(date) && employmentOn(person, date))
      for (const day of (await readSheet(date)).days) shown.set(day.date, inBrief(day));

  for (const [date, day] of shown) {
    const asHr = () => hr(attendanceApi.day, { employeeId: id, date });
    if (hasNotice(day)) day.hrIsTold = seen.reviewed.has(`${id} ${date}`) || hasNotice(noticesOf(await asHr()));
    if (day.clocked.length || day.flags.length || !dayOf(person, date).stays.length) continue;
    const views = await Promise.all([asHr(), ...(isInApp ? [call(timeRecordApi.myDay, { date })] : [])]);
    day.tellsOfOtherDay = views.every(({ workOnOtherDays }) => workOnOtherDays.length);
  }
  return shown;
}
