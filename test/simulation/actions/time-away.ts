import { addDays, datesIn } from '@/shared/calendar';
import { countOf } from '@/shared/format';
import { request } from '@/test/simulation/tapat/requests';
import { LEAVE_TYPES } from '@/test/simulation/truth/company';
import { dayOf, hoursKept, leavesRest } from '@/test/simulation/truth/days';
import { employmentOn, isSettledOn } from '@/test/simulation/truth/people';
import { hoursOf } from '@/test/simulation/truth/shifts';
import { within } from '@/test/simulation/truth/time';

const canBeAway = (person, { date, workday, closed, unusual, stays }) =>
  workday && !closed && !unusual && !person.company.falseHolidays.has(date) && leavesRest(person, date, stays);

function otherHalf(day, half) {
  const [[from, to]] = hoursKept(day).pause;
  return within(day.stays, [half === 'first' ? [to - 5, Infinity] : [0, from + 2]]);
}

export const timeAway = {
  takesLeave: {
    perYear: 2,
    happen(scene) {
      const { person, date, random } = scene;
      const dateTo = addDays(date, random.pick([0, 0, 1, 2]));
      const days = datesIn({ start: date, end: dateTo }).map((each) => dayOf(person, each));
      if (!days.every((day) => canBeAway(person, day))) return;
      if (employmentOn(person, date) !== employmentOn(person, dateTo)) return;
      const { vacation, sick, unpaid } = LEAVE_TYPES;
      // Final pay turns unused credits into cash, and leaves none for a late request.
      const type = random.pick(isSettledOn(person, dateTo) ? [vacation, vacation, unpaid] : [sick, unpaid]);
      const { shift } = days[0];
      const halves =
        days.length === 1 && !person.punchExempt && ['office', 'plant', 'call-centre'].includes(shift.name);
      const half = halves ? random.pick(['first', 'second', null]) : null;
      for (const day of days) {
        const stays = half ? otherHalf(day, half) : [];
        Object.assign(day, { stays, unusual: true, leave: { type, half, days: half ? 0.5 : 1 } });
      }
      request(scene, -2, { type: 'leave', dateTo, half }, { leaveType: type });
      return `${person.name} takes ${half ? `the ${half} half of the day` : countOf(days.length, 'day')} as ${type.name.toLowerCase()}.`;
    },
  },

  onBusiness: {
    perYear: 0.5,
    happen(scene) {
      const { person, date } = scene;
      const day = dayOf(person, date);
      if (person.punchExempt || !canBeAway(person, day)) return;
      const stays = hoursOf(day.shift, date).paid;
      if (!leavesRest(person, date, stays)) return;
      Object.assign(day, { stays, taps: [], unusual: true });
      request(scene, -1, { type: 'ob' });
      return `${person.name} spends the shift away on official business.`;
    },
  },
};
