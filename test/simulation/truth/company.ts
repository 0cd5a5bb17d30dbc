import { seededRandom } from '@/dev/random';
import { addDays, datesIn } from '@/shared/calendar';
import { periodHolding, periodsTouching } from '@/shared/pay-calendar';

export const EMPLOYERS = ['Tala Foods', 'Tala Logistics'];

/** The department that works for a client, on terms of its own. */
export const ACCOUNT = 'Acme account';

/** Where people are now and then sent from the main office. It collects a service charge. */
export const SITE = { name: 'Lobby Café', client: 'Hotel Marikit' };

export const LEAVE_TYPES = {
  vacation: { name: 'Vacation leave', paid: true, grant: 'yearly', days: 20, carryOverDays: 10, convertible: true },
  sick: { name: 'Sick leave', paid: true },
  unpaid: { name: 'Unpaid leave', paid: false },
};

const YEARLY_HOLIDAYS = {
  regular: ['01-01', '04-09', '05-01', '06-12', '11-30', '12-25', '12-30'],
  special_non_working: ['08-21', '11-01', '12-08', '12-24', '12-31'],
  special_working: ['02-25'],
};

/** The day on which HR posts a period, when its last night shift is over. */
export const postingDayOf = (period) => addDays(period.end, 2);

/** The same, unless HR pays that period ahead. */
export const runDayOf = ({ paidAhead }, period) => paidAhead.get(period.end) ?? postingDayOf(period);

export function companyOf({ seed, start, end }) {
  const { pick } = seededRandom(seed);
  const group = (name, employer, frequency, rules = {}) => {
    const usual = { weekEndsOn: 'sun', firstCutoffDay: 15, lastCutoffDay: 31, payLagDays: pick([0, 2, 5]) };
    return { name, employer, frequency, cutoffRules: { ...usual, ...rules }, paidAhead: new Map() };
  };
  const groups = [
    group('weekly', EMPLOYERS[0], 'weekly'),
    group('semi-monthly', EMPLOYERS[0], 'semi_monthly'),
    group('monthly', EMPLOYERS[0], 'monthly'),
    group('10th and 25th', EMPLOYERS[1], 'semi_monthly', { firstCutoffDay: 10, lastCutoffDay: 25 }),
  ];
  // Work goes on past the story's end, until every group has posted the period that holds it.
  const lastPostingDay = groups
    .map((each) => postingDayOf(periodHolding(each, end)))
    .sort()
    .at(-1);
  const holidays = datesIn({ start: addDays(start, -7), end: lastPostingDay }).flatMap((date) =>
    Object.keys(YEARLY_HOLIDAYS)
      .filter((type) => YEARLY_HOLIDAYS[type].includes(date.slice(5)))
      .map((type) => ({ date, type, yearly: true })),
  );
  return {
    start,
    end,
    lastPostingDay,
    groups,
    periods: new Map(groups.map((each) => [each, periodsTouching(each, { start, end })])),
    holidays,
    clientHolidays: new Set(),
    /** The account's night differential. With no percent, it is the law's. */
    nightPay: [],
    closedDates: new Set(),
    pools: [],
    /** Dates that Tapat, for a while, wrongly takes for holidays. */
    falseHolidays: new Set(),
  };
}
