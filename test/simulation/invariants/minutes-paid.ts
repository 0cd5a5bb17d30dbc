import { datesIn } from '@/shared/calendar';
import { formatMinutes, formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { dayOf, hoursKept, neighboursOf } from '@/test/simulation/truth/days';
import { minutesIn, widened, within, without } from '@/test/simulation/truth/time';
import { timesOn } from '@/test/simulation/words';
import { accountsOf, ROUNDING } from './accounts';
import { itemsMispaid } from './items-paid';
import { isFlagged, shownAround, TAP_MIN } from './notices';

/** Less than this, on either side of a shift, is arriving and packing up. */
const FEW_MINUTES = 30;
const MEAL_MIN = 60;

/** Of the work that a day shows, the minutes that it must pay. No notice excuses the shift's own hours, or approved ones. */
function minutesDue(day, clocked, { notApproved, hrIsTold }) {
  const explained = without(hrIsTold ? notApproved : [], day.approved);
  const unexplained = without(clocked, explained);
  // A day off has no set hours, so its meal and its few minutes can lie anywhere.
  if (!day.workday) return minutesIn(unexplained) - Math.min(MEAL_MIN, day.shift.breakMin) - 2 * (FEW_MINUTES - 1);
  const { paid, pause } = hoursKept({ ...day, stays: clocked });
  const owed = [...paid, ...day.approved];
  const others = without(unexplained, [...owed, ...(day.shift.breakMin > MEAL_MIN ? [] : pause)]);
  return minutesIn(within(clocked, owed)) + minutesIn(others.filter(([from, to]) => to - from >= FEW_MINUTES));
}

const showAll = (days, time) =>
  !without(
    time,
    days.flatMap(({ clocked }) => widened(clocked, TAP_MIN)),
  ).length;

/** Work that no roster or request announced may count on the next day or the one before, and is judged there. */
function isOnItsDay(file, day) {
  if (showAll([file.days.get(day.date)], day.stays)) return true;
  // The day before a story begins is not read.
  if (day.unclear && day.date === file.record.person.company.start) return true;
  const announced = day.unclear ? [] : within(day.stays, [...hoursKept(day).paid, ...day.approved]);
  return showAll([file.days.get(day.date)], announced) && showAll(shownAround(file, day.date), day.stays);
}

function faultOf(file, day) {
  const { date, stays } = day;
  const shown = file.days.get(date);
  if (isFlagged(file, date)) return undefined;
  const worked = () => `worked ${timesOn(date, stays)}`;
  if (!isOnItsDay(file, day))
    return `${worked()}, but the day shows ${timesOn(date, shown.clocked)}, and nobody is told why.`;
  if (stays.length && day.workday && !shown.clocked.length && !shown.tellsOfOtherDay)
    return `${worked()}, which counts on another day. This one is an absence, and nobody is told why.`;
  const atWork = [day, ...neighboursOf(file.record.person, date)].flatMap((each) => each.stays);
  const dueMin = minutesDue(day, within(shown.clocked, atWork), shown);
  if (shown.paidMin < dueMin)
    return `clocked ${timesOn(date, shown.clocked)}. Of ${formatMinutes(dueMin)}, only ${formatMinutes(shown.paidMin)} is paid, and the worker and HR are not both told why.`;
}

export function* minutesArePaid({ files }) {
  for (const file of files) {
    const { record } = file;
    for (const date of datesIn(record.person.company)) {
      const day = dayOf(record.person, date);
      const fault = day.employed && faultOf(file, day);
      if (fault) yield { record, date, fault };
    }
    yield* itemsMispaid(file, { tooLittle: true });
    for (const account of accountsOf(file))
      if (account.paid < account.least() - ROUNDING) {
        const fault = `was paid ${formatPeso(account.paid)} for ${formatRange(account)}, and is owed at least ${formatPeso(account.least())}.`;
        yield { record, date: account.end, fault };
      }
  }
}
