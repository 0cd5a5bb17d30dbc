import { addDays } from '@/shared/calendar';
import { countOf } from '@/shared/format';
import { dayOf, neighboursOf } from '@/test/simulation/truth/days';
import { isSettledOn } from '@/test/simulation/truth/people';

/** Something false that a careless HR enters, and takes back. `plan` gives it in words, with how to `make` and `mend` it. */
export const mistake = (perYear, plan) => ({
  perYear,
  happen(scene) {
    const { person, date, random, enter } = scene;
    const record = person.records.find(({ careless }) => careless);
    if (!record || !isSettledOn(person, date)) return;
    const day = dayOf(person, date);
    // A true request for these days could rightly be refused beside the false fact.
    if ([day, ...neighboursOf(person, date)].some((each) => each.unusual || each.taps)) return;
    const { what, make, mend, atOnce } = plan({ ...scene, day }) ?? {};
    if (!what) return;
    day.unusual = true;
    const days = atOnce || record.mendsAtOnce ? 0 : random.between(1, 20);
    const options = { onTime: true, only: record };
    enter(2, async (desk) => void (desk.kept.made = await make(desk)), options);
    enter(2 + days, (desk) => mend(desk, desk.kept.made), options);
    return `By mistake HR gives no. ${record.employeeNo} ${what}, and takes it back ${days ? `after ${countOf(days, 'day')}` : 'at once'}.`;
  },
});

export const isNearRaise = ({ rates }, date) =>
  rates.some(({ from }) => from >= addDays(date, -30) && from <= addDays(date, 30));
