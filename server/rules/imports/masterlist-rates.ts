import { PLAUSIBLE_CHANGE, PLAUSIBLE_RATES } from '@/server/rules/rate-questions';
import { formatRate, RATE_KINDS, type RateKind } from '@/shared/api/employees';
import type { ImportChoices } from '@/shared/api/imports';
import { codesOf } from '@/shared/collections';
import { type Centavos, formatPeso, pesos } from '@/shared/money';
import type { Review } from './sheet-reader';

export type Rates = Partial<Record<RateKind, Centavos>>;
interface Rate {
  rate?: Centavos;
  rateKind?: RateKind;
}
type RateCells = Rate & Partial<Record<`${RateKind | 'semiMonthly'}Rate`, Centavos>>;

/** The least and the most hours that each kind of rate pays for. */
const HOURS_IN: Record<RateKind, [number, number]> = { hourly: [1, 1], daily: [7.9, 8.1], monthly: [160, 270] };

/** What kind a bare rate is, by how it stands to a rate of a known kind that was worked out from it. */
function kindBeside(rate: Centavos, known: Rates) {
  return codesOf(HOURS_IN).find((kind) =>
    codesOf(HOURS_IN).some((other) => {
      const ratio = rate / (known[other] ?? NaN);
      if (kind === other) return Math.abs(ratio - 1) < 0.001;
      return ratio >= HOURS_IN[kind][0] / HOURS_IN[other][1] && ratio <= HOURS_IN[kind][1] / HOURS_IN[other][0];
    }),
  );
}

/** Of a daily and a monthly rate, the agreed one is round and the other was worked out from it. */
function agreedKindOf(daily: Centavos, monthly: Centavos): RateKind | undefined {
  if (daily % pesos(0.5)) return monthly % pesos(1) ? undefined : 'monthly';
  if (monthly % pesos(250)) return 'daily';
  return monthly % daily && daily % pesos(5) ? 'monthly' : undefined;
}

/**
 * The rate that a row's cells give. Where they give several and don't say which is paid, `rates` has them all, and the
 * rate is the likeliest if the figures tell. An hourly rate beside another is most often worked out from it.
 */
export function rateIn(cells: RateCells): Rate & { rates?: Rates; lacks?: RateKind } {
  const { rate, rateKind, hourlyRate: hourly, dailyRate: daily, monthlyRate: monthly, semiMonthlyRate } = cells;
  const twoHalves = semiMonthlyRate && semiMonthlyRate * 2;
  const rates: Rates = { daily, monthly: monthly ?? (rate || daily ? undefined : twoHalves), hourly };
  if (rate) {
    const kind = kindBeside(rate, { ...rates, monthly: monthly ?? twoHalves }) ?? rateKind;
    if (!kind) return { rate };
    rates[kind] = rate;
  }
  const given = codesOf(RATE_KINDS).filter((kind) => rates[kind]);
  if (!given.length) return rateKind ? { rateKind } : {};
  if (rateKind) return rates[rateKind] ? { rateKind, rate: rates[rateKind] } : { lacks: rateKind };
  const likeliest = rates.daily && rates.monthly ? agreedKindOf(rates.daily, rates.monthly) : given[0];
  return { ...(likeliest && { rateKind: likeliest, rate: rates[likeliest] }), ...(given.length > 1 && { rates }) };
}

function kindBySize(rate: Centavos): RateKind | undefined {
  const { hourly, daily, monthly } = PLAUSIBLE_RATES;
  if (rate > daily.most) return 'monthly';
  return rate > hourly.most && rate < monthly.least ? 'daily' : undefined;
}

type Stored = { rate: Centavos | null; rateKind: RateKind };

/** Gives the function that settles a row's rate for its person. It gives nothing while HR has yet to say which is paid. */
export function rateSettler(choices: ImportChoices, { ask, refuse }: Review) {
  function refuseDoubtful(row: number, rate: Centavos, assumed: RateKind | null, before?: Stored) {
    if (before?.rate && Math.max(rate / before.rate, before.rate / rate) < PLAUSIBLE_CHANGE) return;
    const advice = 'Write its kind after it, as in 695/day or 18,000/month';
    if (!assumed && choices.ratesBySize) return refuse(row, 'rate', `This could be of either kind. ${advice}.`);
    if (!assumed) return refuse(row, 'rateKind', 'Choose above whether rates are hourly, daily or monthly.');
    const { least, most, named } = PLAUSIBLE_RATES[assumed];
    const forAll = before?.rate ? '' : ', or choose “By the amount” above';
    if (rate < least || rate > most)
      refuse(row, 'rate', `${formatPeso(rate)} doesn’t look like ${named}. ${advice}${forAll}.`);
  }

  return (row: number, { rate, rateKind }: Rate, rates: Rates | undefined, before?: Stored): Rate | undefined => {
    const assumed = before?.rate ? before.rateKind : choices.rateKind;
    if (rates) {
      const kind =
        [assumed, rateKind].find((each) => each && rates[each]) ??
        ask({
          topic: 'rate',
          row,
          message: `This row has ${formatRate(rates.daily!, 'daily')} and ${formatRate(rates.monthly!, 'monthly')}. Which is paid?`,
          options: { daily: RATE_KINDS.daily, monthly: RATE_KINDS.monthly },
        });
      return kind && { rateKind: kind, rate: rates[kind] };
    }
    if (!rate || rateKind) return {};
    const bySize = choices.ratesBySize && !before?.rate && kindBySize(rate);
    if (!bySize) refuseDoubtful(row, rate, assumed, before);
    return bySize ? { rateKind: bySize } : {};
  };
}
