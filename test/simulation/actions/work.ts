import { addDays, datesIn } from '@/shared/calendar';
import { minuteAt } from '@/shared/company-time';
import { formatDay } from '@/shared/format';
import { request, timesToFile } from '@/test/simulation/tapat/requests';
import { dayOf, hoursKept, leavesRest, usualStays } from '@/test/simulation/truth/days';
import { ROSTER_SHIFTS } from '@/test/simulation/truth/shifts';
import { within, without } from '@/test/simulation/truth/time';
import { shiftInWords, timesOn } from '@/test/simulation/words';

const isFree = (person, day) => day.employed && !day.closed && !day.unusual && !person.punchExempt;

/** Gives a day other times at work, if someone could keep them. */
function keep(person, day, stays, facts = {}) {
  if (!stays.length || !leavesRest(person, day.date, stays)) return false;
  Object.assign(day, { stays, unusual: true, ...facts });
  return true;
}

const arrivingAt = (minute, [first, ...rest]) => [[minute, first[1]], ...rest];
const leavingAt = (minute, stays) => [...stays.slice(0, -1), [stays.at(-1)[0], minute]];
const withoutScraps = (stays) => stays.filter(([from, to]) => to - from >= 45);

/** An action on a day at work, of which nobody tells Tapat anything but the punches. */
const unannounced = (perYear, verb, staysOf) => ({
  perYear,
  happen({ person, date, random }) {
    const day = dayOf(person, date);
    if (!day.expected || !isFree(person, day)) return;
    const stays = withoutScraps(staysOf(day.stays, hoursKept(day), random.between));
    if (keep(person, day, stays, { unclear: person.clocksBy === 'taps' }))
      return `${person.name} ${verb}, and works ${timesOn(date, stays)}.`;
  },
});

function anyOvertime(day, { between, pick }) {
  const { start, end } = hoursKept(day);
  const length = 30 * between(1, pick([6, 6, 20]));
  const kind = day.shift.latestStart ? 'after' : pick(['after', 'after', 'before', 'call-back']);
  if (kind === 'after')
    return { hours: [end, end + length], stays: leavingAt(end + length + between(0, 9), day.stays) };
  const short = Math.min(length + 30, 210);
  if (kind === 'before')
    return { hours: [start - short, start], stays: arrivingAt(start - short - between(0, 9), day.stays) };
  const back = end + 60 * between(2, 6);
  return { hours: [back, back + short], stays: [...day.stays, [back - 3, back + short + 2]], apart: true };
}

/** Work on the next day off of some kind, at hours of its own. */
const calledIn = (perYear, occasion, fits) => ({
  perYear,
  happen(scene) {
    const { company, person, random } = scene;
    const { between, chance } = random;
    const day = datesIn({ start: scene.date, end: addDays(scene.date, 20) })
      .map((date) => dayOf(person, date))
      .find((each) => fits(each) && isFree(person, each) && each.date < addDays(company.end, -3));
    if (!day) return;
    const { date } = day;
    const nearUsualStart = Math.max(hoursKept(day).start + 30 * between(-6, 3), minuteAt(date, '00:00'));
    const from = chance(0.6) ? nearUsualStart : minuteAt(date, '06:00') + 30 * between(0, 30);
    const hours = [from, from + 30 * between(4, 24)];
    const filed = day.restDay && chance(0.25);
    if (!keep(person, day, [hours], { callIn: true, unclear: !filed, approved: filed ? [hours] : [] })) return;
    if (filed) request(scene.on(date), -1, { type: 'ot', ...timesToFile(date, hours, true) });
    return `On ${formatDay(date)}, ${occasion}, ${person.name} works ${timesOn(date, [hours])}${filed ? ', with approval' : ''}.`;
  },
});

export const work = {
  late: unannounced(12, 'is late', (stays, { start }, between) => within(stays, [[start + between(5, 150), Infinity]])),
  leavesEarly: unannounced(6, 'leaves early', (stays, { end }, between) => within(stays, [[0, end - between(5, 150)]])),
  staysOn: unannounced(3, 'stays on unasked', (stays, { end }, between) => leavingAt(end + between(20, 300), stays)),
  comesEarly: unannounced(2, 'comes early unasked', (stays, { start }, between) =>
    arrivingAt(start - between(20, 230), stays),
  ),
  runsAnErrand: unannounced(1.5, 'steps out', (stays, { start }, between) =>
    without(stays, [[start + 60, start + between(95, 180)]]),
  ),

  absent: {
    perYear: 5,
    happen({ person, date }) {
      const day = dayOf(person, date);
      if (!day.expected || !isFree(person, day)) return;
      Object.assign(day, { stays: [], unusual: true });
      return `${person.name} is absent.`;
    },
  },

  worksOvertime: {
    perYear: 3,
    happen(scene) {
      const { person, date, random } = scene;
      const day = dayOf(person, date);
      if (!day.expected || !isFree(person, day)) return;
      const { hours, stays, apart } = anyOvertime(day, random);
      const rejected = random.chance(0.12);
      if (!keep(person, day, stays, { approved: rejected ? [] : [hours], unclear: rejected })) return;
      request(scene, random.pick([-1, 1, 2]), { type: 'ot', ...timesToFile(date, hours, apart) }, { rejected });
      return `${person.name} works ${timesOn(date, stays)}. Overtime for ${timesOn(date, [hours])} is ${rejected ? 'rejected' : 'approved'}.`;
    },
  },

  worksRestDay: calledIn(3, 'a rest day', ({ restDay }) => restDay),
  worksHoliday: calledIn(3, 'a holiday', ({ restDay, expected }) => !restDay && !expected),

  swapsShift: {
    perYear: 0.7,
    happen({ person, date, random }) {
      const day = dayOf(person, date);
      const shift = random.pick(ROSTER_SHIFTS);
      if (!day.workday || !isFree(person, day)) return;
      if (keep(person, day, usualStays(person, date, shift), { unclear: true }))
        return `${person.name} swaps to ${shiftInWords(shift)} with no roster, and works ${timesOn(date, day.stays)}.`;
    },
  },
};
