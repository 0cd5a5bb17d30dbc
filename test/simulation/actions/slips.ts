import { timesheetApi } from '@/shared/api/timesheets';
import { addDays, weekHolding } from '@/shared/calendar';
import { clockOf } from '@/shared/company-time';
import { formatClock, formatDay } from '@/shared/format';
import { enterPunches, usualDeliveryOf } from '@/test/simulation/tapat/punches';
import { request, timesToFile } from '@/test/simulation/tapat/requests';
import { dayOf, leavesRest, tapsOf } from '@/test/simulation/truth/days';
import { timeOn } from '@/test/simulation/words';

/** An action on one of a day's punches. */
const slip = (perYear, happen) => ({
  perYear,
  happen(scene) {
    const { person, date, random } = scene;
    const day = dayOf(person, date);
    if (person.punchExempt || day.taps || !day.stays.length || !leavesRest(person, date, day.stays)) return;
    const taps = tapsOf(day);
    const tap = random.pick(taps);
    return happen({ ...scene, day, taps, tap, punch: `clock-${tap.type} at ${timeOn(date, tap.at)}` });
  },
});

export const slips = {
  tapsTwice: slip(10, ({ person, random, day, taps, tap, punch }) => {
    day.taps = taps.flatMap((each) => (each === tap ? [tap, { ...tap, at: tap.at + random.between(0, 2) }] : each));
    return `${person.name} makes the ${punch} twice.`;
  }),

  pressesWrongKey: slip(3, ({ person, day, taps, tap, punch }) => {
    if (person.clocksBy !== 'keys') return;
    day.taps = taps.map((each) => (each === tap ? { ...tap, type: tap.type === 'in' ? 'out' : 'in' } : each));
    day.unclear = true;
    return `${person.name} presses the wrong key for the ${punch}.`;
  }),

  forgets: slip(3, (scene) => {
    const { person, date, random, enter, day, taps, tap, punch } = scene;
    day.taps = taps.filter((each) => each !== tap);
    const told = `${person.name} forgets the ${punch}`;
    if (random.chance(0.5)) {
      day.unclear = true;
      return `${told}.`;
    }
    if (day.unusual || random.chance(0.3)) {
      enter(2, ({ hr, id }) => enterPunches(hr, id, [tap]));
      return `${told}, and HR enters it.`;
    }
    const times = tap.type === 'in' ? [tap.at, undefined] : [undefined, tap.at];
    request(scene, 2, { type: 'missed_punch', ...timesToFile(date, times, taps.length > 2) });
    return `${told}, and files a missed punch.`;
  }),

  signsTheLogbook: slip(4, ({ person, date, enter, day }) => {
    if (!day.workday || day.unusual || day.leave) return;
    day.taps = [];
    const clock = (minute) => formatClock(clockOf(minute)).replace(day.stays.length > 1 ? ' ' : / .M/, '');
    const text = day.stays.map((stay) => stay.map(clock).join('-')).join(' ');
    enter(2, async ({ hr, id }) => {
      for (const typed of ['P', text]) await hr(timesheetApi.save, { days: [{ employeeId: id, date, text: typed }] });
    });
    return `${person.name} makes no punch. HR marks them present in the timesheet, and then types ${text} over it.`;
  }),

  logComesLate: {
    perYear: 3,
    happen({ person, date, random }) {
      const record = person.records.find(({ late }) => late);
      if (!record || person.punchExempt) return;
      const due = usualDeliveryOf(person, date);
      const tuesday = addDays(weekHolding(addDays(due, random.between(7, 20))).start, 1);
      record.lateLogs.set(due, tuesday);
      return `This cutoff’s punches of no. ${record.employeeNo} reach HR only on ${formatDay(tuesday)}, after posting.`;
    },
  },
};
