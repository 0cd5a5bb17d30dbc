import type { PunchType } from '@/shared/api/punches';
import { handoversAmong, SECOND_SHIFT_PAST_MIN } from '@/shared/attendance/pairing';
import { overlapOf, type Span, span, subtract, unite } from '@/shared/attendance/spans';
import { DAY_MIN, type Minute } from '@/shared/company-time';
import { staysOf } from './expected-time';
import { shiftMovedBy } from './shift-owed';
import type { DayPlan } from './types';

// Each way of reading some taps as ins and outs has a cost, which says how unlikely it is. The cheapest is taken.

const FORGOTTEN_PUNCH_COST = 1;
const WRONG_KEY_COST = 1;
const SECOND_TAP_COST = 0.25;
/** A tap this far from when it was expected costs half as much as a forgotten one. No distance costs as much. */
const FAR_FROM_EXPECTED_MIN = 2 * 60;
/** Taps at a meal, or at the usual hours of a day off, are less to be expected: as if they were this much further. */
const LESS_EXPECTED_MIN = 3 * 60;
/** A stay with this much time off duty is no likelier than two forgotten punches. */
const UNLIKELY_OFF_DUTY_MIN = 15 * 60;
/** Taps closer together than this are one arrival or one leaving, and not a stretch of work. */
const SHORTEST_STAY_MIN = 30;

interface Tap {
  at: Minute;
  /** The key that was pressed, if it says anything. */
  key: PunchType | null;
  /** A trusted key is never read the other way. */
  trusted: boolean;
}

type ByType<Value> = Record<PunchType, Value>;

interface Expectation {
  from: Minute;
  to: Minute;
  furtherMin: number;
}

/** When the person would come and go. */
function expectationsOf(plans: DayPlan[]) {
  const expected: ByType<Expectation[]> = { in: [], out: [] };
  for (const plan of plans) {
    const shift = shiftMovedBy(plan, 0);
    const expect = (stays: Span[], furtherMin: number) => {
      for (const [from, to] of stays) {
        expected.in.push({ from, to: from + plan.flexMin, furtherMin });
        expected.out.push({ from: to, to: to + plan.flexMin, furtherMin });
      }
    };
    expect(unite(plan.restDay && !plan.rostered ? [] : staysOf(plan, shift), plan.approvedOvertime), 0);
    expect(subtract(span(shift.start, shift.end), shift.unpaidBreak), LESS_EXPECTED_MIN);
  }
  return expected;
}

function costOfTap({ at, key, trusted }: Tap, type: PunchType, expected: ByType<Expectation[]>) {
  if (trusted) return key === type ? 0 : Infinity;
  let distance = DAY_MIN;
  for (const { from, to, furtherMin } of expected[type])
    distance = Math.min(distance, Math.max(0, from - at, at - to) + furtherMin);
  return distance / (distance + FAR_FROM_EXPECTED_MIN) + (key && key !== type ? WRONG_KEY_COST : 0);
}

/** The time in which work is due, or is rostered on a rest day. */
export const timeOnDuty = (plans: DayPlan[]) =>
  unite(
    [],
    plans.flatMap(({ due, rostered, start, end }) => (rostered ? [...due, ...span(start, end)] : due)),
  );

function costOfStay(onDuty: Span[], from: Minute, to: Minute) {
  const offDutyMin = to - from - overlapOf(onDuty, from, to);
  return 2 * FORGOTTEN_PUNCH_COST * Math.min(1, offDutyMin / UNLIKELY_OFF_DUTY_MIN) ** 2;
}

/** What a tap costs as an in and as an out, as the like of the tap before it, and as the out of that tap's in. */
type Costs = ByType<number> & { inAgain: number; outAgain: number; stay: number };

function costsOf(taps: Tap[], plans: DayPlan[], onDuty: Span[]): Costs[] {
  const expected = expectationsOf(plans);
  const handovers = handoversAmong(plans);
  return taps.map((tap, index) => {
    const before = taps[index - 1] ?? tap;
    const soonAfter = tap.at - before.at < SHORTEST_STAY_MIN;
    const keyChanged = tap.key && before.key && tap.key !== before.key;
    const alike = soonAfter && !keyChanged ? SECOND_TAP_COST : FORGOTTEN_PUNCH_COST;
    const stay = soonAfter ? FORGOTTEN_PUNCH_COST : costOfStay(onDuty, before.at, tap.at);
    // Between two duties one tap is both the out and the in, so no punch is missing before it.
    const joinsDuties = !tap.key && handovers.some(({ at }) => Math.abs(tap.at - at) <= SECOND_SHIFT_PAST_MIN);
    return {
      in: costOfTap(tap, 'in', expected),
      out: costOfTap(tap, 'out', expected),
      inAgain: joinsDuties ? Math.min(alike, stay + SECOND_TAP_COST) : alike,
      outAgain: alike,
      stay,
    };
  });
}

/** The Viterbi algorithm. `inBefore` and `inAfter` are the costs of being at work before the first tap and after the last. */
function cheapestReading(costs: Costs[], inBefore: number, inAfter: number): PunchType[] {
  let endingIn = costs[0]!.in;
  let endingOut = costs[0]!.out + inBefore;
  const typesBefore: ByType<PunchType>[] = [];
  for (const cost of costs.slice(1)) {
    const toIn = Math.min(endingOut, endingIn + cost.inAgain);
    const toOut = Math.min(endingIn + cost.stay, endingOut + cost.outAgain);
    typesBefore.push({ in: toIn === endingOut ? 'out' : 'in', out: toOut === endingIn + cost.stay ? 'in' : 'out' });
    endingIn = toIn + cost.in;
    endingOut = toOut + cost.out;
  }
  const types: PunchType[] = [endingIn + inAfter <= endingOut ? 'in' : 'out'];
  for (const before of typesBefore.reverse()) types.push(before[types.at(-1)!]);
  return types.reverse();
}

/**
 * The direction of each of one person's taps, which must be in time order. A date's taps are read with only those of
 * the dates on either side, so they come out the same in whatever range they are read.
 */
export function likeliestDirections(taps: Tap[], plans: DayPlan[]): PunchType[] {
  const onDuty = timeOnDuty(plans);
  const costs = costsOf(taps, plans, onDuty);
  const costOfOpenStay = (from: Minute, to: Minute) => Math.min(FORGOTTEN_PUNCH_COST, costOfStay(onDuty, from, to));
  const types: PunchType[] = [];
  let first = 0;
  let last = 0;
  while (types.length < taps.length) {
    const midnight = Math.floor(taps[types.length]!.at / DAY_MIN) * DAY_MIN;
    const from = midnight - DAY_MIN;
    const to = midnight + 2 * DAY_MIN;
    while (taps[first]!.at < from) first++;
    while (last + 1 < taps.length && taps[last + 1]!.at < to) last++;
    const reading = cheapestReading(
      costs.slice(first, last + 1),
      costOfOpenStay(from, taps[first]!.at),
      costOfOpenStay(taps[last]!.at, to),
    );
    for (let index = types.length; index <= last && taps[index]!.at < midnight + DAY_MIN; index++)
      types.push(reading[index - first]!);
  }
  return types;
}
