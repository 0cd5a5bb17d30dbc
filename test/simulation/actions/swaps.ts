import { requestApi } from '@/shared/api/requests';
import { scheduleRequestApi } from '@/shared/api/schedule-requests';
import { addDays, datesIn, overlaps } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { hasTheApp } from '@/test/simulation/tapat/requests';
import { dutyOn } from '@/test/simulation/truth/days';
import { isSettledOn } from '@/test/simulation/truth/people';
import { runsIntoNextShift } from './rosters';

/** Before any leave for those days is filed. */
const DAYS_AHEAD = 6;

const shiftOn = (person, date) => (dutyOn(person, date).restDay ? null : dutyOn(person, date).shift);

const mayBeHoliday = ({ holidays, clientHolidays, falseHolidays }, date) =>
  clientHolidays.has(date) ||
  falseHolidays.has(date) ||
  holidays.some((each) => [each.date, each.swappedTo].includes(date));

/** A twin would need a twin to swap with. Tapat must also know their schedule by the day of asking. */
function canSwap(person, date) {
  const askedOn = addDays(date, -DAYS_AHEAD);
  const around = { start: addDays(date, -1), end: addDays(date, 7) };
  const [record, twin] = person.records;
  const isKnown = record.news.every(({ range, on }) => on < askedOn || !overlaps(range, around));
  return (
    !twin &&
    !record.careless &&
    !person.punchExempt &&
    isKnown &&
    isSettledOn(person, date) &&
    hasTheApp(person, askedOn)
  );
}

/** The date, and if one of them rests on it, the next that gives that rest day back. */
function datesToSwap(pair, date) {
  const restingOn = (day) => pair.filter((person) => !shiftOn(person, day));
  const [resting] = restingOn(date);
  if (shiftOn(pair[0], date) === shiftOn(pair[1], date)) return [];
  if (!resting) return [date];
  const inReturn = datesIn({ start: addDays(date, 1), end: addDays(date, 6) }).find(
    (day) => restingOn(day).length === 1 && !restingOn(day).includes(resting),
  );
  return inReturn ? [date, inReturn] : [];
}

/** Gives whether both can work the result. */
function trade(pair, dates) {
  for (const date of dates) {
    const shifts = pair.map((person) => shiftOn(person, date)).reverse();
    pair.forEach((person, index) => person.roster.set(date, { shift: shifts[index] }));
  }
  const touched = dates.flatMap((date) => [addDays(date, -1), date]);
  if (!pair.some((person) => touched.some((date) => runsIntoNextShift(person, date)))) return true;
  for (const person of pair) for (const date of dates) person.roster.delete(date);
  return false;
}

export const swaps = {
  swapsWithColleague: {
    perYear: 3,
    happen({ company, people, person, date, random, enter }) {
      const colleague = people.get(person.number + random.pick([-2, -1, 1, 2]));
      const isCalledOff = random.chance(0.2);
      const pair = [person, colleague];
      if (!colleague || addDays(date, -DAYS_AHEAD) < company.start || !pair.every((each) => canSwap(each, date)))
        return;
      const dates = datesToSwap(pair, date);
      const isTaken = (day) => mayBeHoliday(company, day) || pair.some(({ swapDays }) => swapDays.has(day));
      if (!dates.length || dates.some(isTaken) || (!isCalledOff && !trade(pair, dates))) return;
      for (const { swapDays } of pair) for (const day of dates) swapDays.add(day);

      async function swap({ hr, worker, tapat }) {
        const [{ id: colleagueId, call }] = colleague.records;
        const claim = { type: 'shift_swap', date, otherDate: dates[1], colleagueId, reason: 'As agreed' };
        const { id } = await worker(scheduleRequestApi.file, claim);
        await call(scheduleRequestApi.answer, { id, agrees: true });
        await tapat.approvers[0](requestApi.decide, { id, action: 'approve' });
        if (isCalledOff) await hr(requestApi.decideAsAdmin, { id, action: 'cancel', remark: 'Called off' });
      }
      enter(-DAYS_AHEAD, swap, { onTime: true });
      const days = dates.map((day) => formatDay(day)).join(' and ');
      return `${person.name} swaps ${days} with no. ${colleague.records[0].employeeNo}${isCalledOff ? ', and HR calls it off' : ''}.`;
    },
  },
};
