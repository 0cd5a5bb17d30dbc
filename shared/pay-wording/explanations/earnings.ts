import type { PayslipLine } from '@/shared/api/payslips';
import { formatDays, formatMinutes } from '@/shared/format';
import { formatQuantity } from '@/shared/pay-item-wording';
import { formatWorked } from '@/shared/pay-wording/arithmetic';
import { type Step, valuesOf, wordStep } from '@/shared/pay-wording/steps';
import { plural, t, translatable, type Translatable } from '@/shared/translate';
import { type Explainer, spoken } from './explainer';

function paidBefore({ workings }: PayslipLine) {
  const [[, paid] = []] = valuesOf(workings, 'already_paid');
  return paid !== undefined && t('You already got {{amount}} of it.', { amount: spoken(paid) });
}

/** What a correction comes to, before any of it is left for a later payslip, and the sentence that says how much is. */
function correctionIn({ workings, amount }: PayslipLine) {
  const [[due = amount, deferred] = []] = valuesOf(workings, 'overpayment_deferred');
  const restWaits =
    deferred !== undefined &&
    t('This pay is too small for all of it, so {{amount}} waits for a later payslip.', { amount: spoken(deferred) });
  return { due, restWaits };
}

export function explainCorrection(line: PayslipLine) {
  const { due, restWaits } = correctionIn(line);
  if (due > 0) return t('Earlier pay was corrected, and you are owed this much more.');
  if (due === 0) return t('Earlier pay was corrected, and its total stays the same.');
  return [t('Earlier pay was corrected, and what was paid too much is taken back.'), restWaits];
}

function explainAdjustment(line: PayslipLine) {
  const { label, sourceId, workings } = line;
  const { due, restWaits } = correctionIn(line);
  if (label?.[0] === 'overpayment_deferred')
    return t('This pay is too small to take back all that was overpaid, so this much waits for a later payslip.');
  if (valuesOf(workings, 'left_from_last').length)
    return [t('The rest of an earlier overpayment is taken back.'), restWaits];
  if (!sourceId) return explainCorrection(line);
  return due > 0 ? t('HR added this to correct your pay.') : [t('HR took this off to correct your pay.'), restWaits];
}

const anEarning =
  (sentences: Record<'recurring' | 'other', Translatable>): Explainer =>
  ({ label }) => {
    if (label?.[0] === 'missed_earning') return t('An earlier payslip left this out, so it is paid now.');
    return t(label?.[0] === 'recurring' ? sentences.recurring : sentences.other);
  };

function explainItemStep(step: Step) {
  switch (step[0]) {
    case 'each_cutoff':
      return t('The company gives {{amount}} each cutoff.', { amount: spoken(step[1]) });
    case 'each_month':
      return t('The company gives {{amount}} each month.', { amount: spoken(step[1]) });
    case 'share_of_month':
      return t('This cutoff’s part of the {{amount}} that the company gives each month.', { amount: spoken(step[1]) });
    case 'share_of_days':
      return t('You get it for {{days}} of {{allDays}} days.', { days: step[2], allDays: step[3] });
    case 'pro_rata':
      return t('You get it for {{paid}} of the {{scheduled}} scheduled.', {
        paid: formatMinutes(step[3]),
        scheduled: formatMinutes(step[4]),
      });
    case 'item_days':
      return t('You get {{price}} a day, for {{time}}.', { price: spoken(step[4]), time: formatDays(step[3]) });
    case 'item_hours':
      return t('You get {{price}} an hour, for {{time}}.', { price: spoken(step[3]), time: formatMinutes(step[2]) });
    case 'item_units':
      return t('You get {{price}} for each, and HR counted {{quantity}}.', {
        price: spoken(step[3]),
        quantity: formatQuantity(step[2]),
      });
    case 'entered_by_hr':
      return t('HR entered this amount for you.');
    case 'settled_in_final_pay':
      return t('You already got {{amount}} of it.', { amount: spoken(step[1]) });
    case 'lost_by_absence':
    case 'lost_by_total_absence':
    case 'lost_by_lateness':
      return `${wordStep(step).heading}.`;
    default:
      return undefined;
  }
}

const explainItem: Explainer = ({ workings }) => workings.map(explainItemStep);

function whyThisMuchOnLeaving({ workings }: PayslipLine) {
  const [byService] = [...valuesOf(workings, 'months_per_year'), ...valuesOf(workings, 'days_per_year')];
  if (!byService || valuesOf(workings, 'overruled_by_hr').length) return t('HR set the amount.');
  if (valuesOf(workings, 'one_month_at_least').length)
    return t('It is one month’s pay, the least that the law allows.');
  const [units, price, years] = byService;
  return plural(
    years,
    'It is {{amount}} for your {{count}} year of service.',
    'It is {{amount}} for each of your {{count}} years of service.',
    { amount: spoken(units * price) },
  );
}

const onLeaving =
  (sentence: Translatable): Explainer =>
  (line) => [t(sentence), whyThisMuchOnLeaving(line), paidBefore(line)];

const anSssBenefit =
  (sentence: Translatable): Explainer =>
  ({ workings }) => [
    t(sentence),
    ...valuesOf(workings, 'benefit_for_days').map(([, , , days, benefit]) =>
      t('You get {{price}} a day, for {{time}}.', { price: spoken(benefit / days), time: formatDays(days) }),
    ),
  ];

function explainThirteenthMonth(line: PayslipLine) {
  const [twelfth] = valuesOf(line.workings, 'twelfth');
  if (!twelfth) return t('Your basic pay for the year, divided by 12.');
  const values = { year: twelfth[0], amount: spoken(twelfth[1]) };
  return [
    valuesOf(line.workings, 'basic_projected').length
      ? t('The {{amount}} of basic pay that you should earn by the end of {{year}}, divided by 12.', values)
      : t('The {{amount}} of basic pay that you earned in {{year}}, divided by 12.', values),
    paidBefore(line),
  ];
}

export const EARNINGS = {
  allowance_nontaxable: anEarning(
    translatable({ recurring: 'An allowance that you get every cutoff.', other: 'An allowance from the company.' }),
  ),
  other_comp: anEarning(
    translatable({ recurring: 'Extra pay that you get every cutoff.', other: 'Extra pay from the company.' }),
  ),
  bonus: anEarning(
    translatable({ recurring: 'A bonus that you get every cutoff.', other: 'A bonus from the company.' }),
  ),
  reimbursement: () => t('The company pays back what you spent for work.'),
  item_allowance: explainItem,
  item_pay: explainItem,
  service_charge: ({ workings }) =>
    valuesOf(workings, 'pool_share').map(([pool, sharedBy, worked]) =>
      t('Your share of the {{amount}} that customers paid as service charge, for your {{time}} of work there.', {
        amount: spoken(pool),
        time: formatWorked(worked, sharedBy),
      }),
    ),
  adjustment: explainAdjustment,
  thirteenth_month: explainThirteenthMonth,
  leave_conversion: ({ workings }) =>
    valuesOf(workings, 'unused_leave').map(([days, dailyRate]) =>
      t('Leave that you didn’t use is paid in cash: {{days}} at {{price}} a day.', {
        days: formatDays(days),
        price: spoken(dailyRate),
      }),
    ),
  separation_pay: onLeaving(translatable('Paid because your job has ended.')),
  retirement_pay: onLeaving(translatable('Paid because you have retired.')),
  ex_gratia: (line) => [t('A parting gift from the company, beyond what the law asks.'), paidBefore(line)],
  maternity_benefit: anSssBenefit(translatable('Your maternity benefit from SSS, which the company pays ahead.')),
  sickness_benefit: anSssBenefit(translatable('Your sickness benefit from SSS, which the company pays ahead.')),
  maternity_top_up: ({ amount }) =>
    amount
      ? t('The company adds this to the SSS benefit, so that you get full pay on maternity leave.')
      : t('The SSS benefit already covers your full pay, so there is nothing to add.'),
} satisfies Record<string, Explainer>;
