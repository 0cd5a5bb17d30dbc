import { seededRandom } from '@/dev/random';
import { addDays, ALL_TIME, clippedTo, inForceOn, overlaps } from '@/shared/calendar';
import { pesos } from '@/shared/money';
import { anySchedule, ROSTER_SHIFTS } from './shifts';

const FIRST_NAMES = ['Ana', 'Ben', 'Carla', 'Dante', 'Elena', 'Felix', 'Gina', 'Hector', 'Imelda', 'Jun', 'Karen'];
const LAST_NAMES = ['Abad', 'Bautista', 'Cruz', 'Dizon', 'Flores', 'Lim', 'Mendoza', 'Ocampo', 'Reyes', 'Santos'];

/** No paper waits longer than this to be entered. */
export const LATEST_DAYS = 25;

export const anyRate = ({ between, pick }, kind = pick(['daily', 'daily', 'monthly', 'hourly'])) => ({
  kind,
  amount: {
    hourly: pesos(between(95, 400)) + 25,
    daily: pesos(pick([695, between(760, 2500), between(760, 2500)])),
    monthly: pesos(250 * between(88, pick([200, 200, 900]))),
  }[kind],
});

/** How HR keeps each of someone's records. Twins are two records of one life, and must be paid alike. */
function keepingOf({ between, chance }) {
  const draw = between(1, 20);
  if (draw <= 3) return [{}, { late: true }];
  if (draw <= 5) return [{}, { careless: true, mendsAtOnce: chance(0.5) }];
  return [{ late: chance(0.2), careless: chance(0.1) }];
}

export function personOf({ number, seed }, company) {
  const random = seededRandom(seed);
  const { chance, pick } = random;
  const from = '2020-01-06';
  const punchExempt = chance(0.05);
  const schedule = punchExempt ? { shift: ROSTER_SHIFTS[0], restDays: ['sat', 'sun'] } : anySchedule(random);
  const person = {
    number,
    seed,
    company,
    name: pick(FIRST_NAMES),
    lastName: pick(LAST_NAMES),
    punchExempt,
    clocksBy: chance(0.06) ? 'logbook' : pick(['keys', 'keys', 'taps']),
    punchesBreaks: chance(0.25),
    worksHolidays: !punchExempt && chance(0.4),
    paidInCash: chance(0.1),
    employments: [{ hiredOn: from, lastDay: null }],
    groups: [{ from, group: pick(company.groups) }],
    rates: [{ from, ...anyRate(random, punchExempt ? 'monthly' : undefined) }],
    schedules: [{ from, ...schedule }],
    /** The ranges in which a hiring, a leaving or a move is under way. */
    upheavals: [],
    roster: new Map(),
    /** The days that they have swapped, even where that was called off. */
    swapDays: new Set(),
    siteDays: new Set(),
    days: new Map(),
    account: [{ from, isIn: seed % 3 === 0 }],
    loans: [],
    advance: null,
    /** What is to be paid back with wages. */
    expenses: [],
    positions: [{ from, position: 'Clerk' }],
    /** Both are in centavos, by date. */
    commissions: new Map(),
    pieces: new Map(),
    /** The ranges in which they are paid by the piece. */
    pieceSpells: [],
    /** One-off pay, by its name. */
    promised: new Map(),
    /** The posting days on which something happens to their pay. */
    eventfulPaydays: new Set(),
  };
  person.records = keepingOf(random).map((keeping, index) => ({
    ...keeping,
    person,
    employeeNo: String(number * 10 + index),
    /** Each change of schedule or employment, and the day on which Tapat learns of it. */
    news: [],
    /** For a posting day, the later one on which its punches arrive. */
    lateLogs: new Map(),
  }));
  return person;
}

export const employmentOn = ({ employments }, date) =>
  employments.find(({ hiredOn, lastDay }) => hiredOn <= date && date <= (lastDay ?? date));

export const isInAccountOn = (person, date) => inForceOn(person.account, date).isIn;

export const groupOn = (person, date) => inForceOn(person.groups, date).group;

/** Each period that the story pays someone in, with the first and last of its days on which they are in its group. */
export const cutoffsOf = ({ groups, company }) =>
  groups.flatMap(({ from, group }, index) => {
    const until = addDays(groups[index + 1]?.from ?? ALL_TIME.end, -1);
    const periods = company.periods.get(group).map((period) => ({ ...period, period, group }));
    return clippedTo(periods, { start: from, end: until });
  });

/** They are employed, and no hiring, leaving or move is near enough for its paper to be outstanding. */
export function isSettledOn(person, date) {
  const around = { start: addDays(date, -LATEST_DAYS - 1), end: addDays(date, LATEST_DAYS + 1) };
  return Boolean(employmentOn(person, date)) && !person.upheavals.some((range) => overlaps(range, around));
}
