import { Exact } from '@/server/rules/exact';
import { exemptUpTo, mealCeilingOf } from '@/server/rules/pay/de-minimis';
import { exemptDaysOf } from '@/server/rules/pay/minimum-wage';
import { type Earned, type PayPart, type PayParts, wholly } from '@/server/rules/pay/parts';
import { timePay } from '@/server/rules/pay/time-pay';
import type { TimePayFacts } from '@/server/rules/pay/types';
import { closingSteps } from '@/server/rules/pay/workings';
import type { DeMinimisKind } from '@/shared/api/earnings';
import type { Law } from '@/shared/api/law';
import { isEntered, isFlat, type PayItemTerms, type TaxKind } from '@/shared/api/pay-items';
import type { LineCode, PayslipLine } from '@/shared/api/payslips';
import type { CalendarDate } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import type { HeldItem } from './given';
import { type Portion, portionsOf, worthOf } from './portions';

/** An item, and how its pay is treated. Days on which it is treated in another way make another line. */
export interface TreatedItem {
  itemId: string;
  name: string;
  taxKind: TaxKind;
  deMinimis: DeMinimisKind | null;
  contributes: boolean;
  inThirteenthMonth: boolean;
}

/** What has been paid of it for a span. */
export interface PaidItem extends TreatedItem {
  parts: PayParts;
}

export interface EarnedItem extends Earned {
  item: TreatedItem;
}

const LINE_OF: Record<TaxKind, [code: LineCode, part: PayPart]> = {
  de_minimis: ['item_allowance', 'deMinimis'],
  exempt: ['item_allowance', 'exempt'],
  allowance: ['item_allowance', 'allowance'],
  transport: ['item_allowance', 'transport'],
  representation: ['item_allowance', 'representation'],
  housing: ['item_allowance', 'housing'],
  cola: ['item_allowance', 'cola'],
  hazard: ['item_pay', 'hazard'],
  benefits: ['item_pay', 'benefits'],
  commission: ['item_pay', 'commission'],
  taxable: ['item_pay', 'taxable'],
};
export const codeOf = (taxKind: TaxKind) => LINE_OF[taxKind][0];

const treatedBy = ({ id, name }: HeldItem, terms: PayItemTerms): TreatedItem => ({
  itemId: id,
  name,
  taxKind: terms.taxKind!,
  deMinimis: terms.deMinimis,
  contributes: terms.contributes!,
  inThirteenthMonth: terms.inThirteenthMonth,
});

export const keyOf = ({ itemId, taxKind, deMinimis, contributes, inThirteenthMonth }: TreatedItem) =>
  [itemId, taxKind, deMinimis, contributes, inThirteenthMonth].join();

const worthOn = (portions: Portion[], counts: (date: CalendarDate) => boolean) =>
  Exact.sum(
    portions.map(({ price, units }) => worthOf({ price, units: units.filter(({ date }) => counts(date)) })),
  ).round();

function lineOf({ itemId, name, taxKind }: TreatedItem, portions: Portion[]): PayslipLine {
  const worths = portions.map(worthOf);
  const amount = Exact.sum(worths).round();
  const shown = worths.map((worth) => worth.round());
  const byTheDay = portions.filter(({ terms: { basis } }) => !isFlat(basis) && !isEntered(basis));
  return {
    code: codeOf(taxKind),
    label: ['pay_item', name, taxKind],
    amount,
    sourceId: itemId,
    workings: [...portions.flatMap(({ steps }) => steps), ...closingSteps(shown, amount)],
    dates: byTheDay.length ? byTheDay.flatMap(({ units }) => units.map(({ date }) => date)) : undefined,
  };
}

/** A wage order's COLA is part of the minimum wage, and certified hazard pay is exempt along with it. */
function partlyMinimumWage(line: PayslipLine, part: 'cola' | 'hazard', exempt: number): Earned {
  if (!exempt) return wholly(part, line);
  const taxed = line.amount - exempt;
  return {
    line: {
      ...line,
      workings: [...line.workings, taxed ? ['on_minimum_wage_days', exempt, taxed] : ['with_minimum_wage', exempt]],
    },
    parts: { [part === 'cola' ? 'minimumWageCola' : 'minimumWageHazard']: exempt, [part]: taxed },
  };
}

/** The company's pay items for a span's days. Of the de minimis ceilings only the meal's applies here, as it goes by those days. */
export function itemPay(facts: TimePayFacts, law: Law): EarnedItem[] {
  if (!facts.payItems) return [];
  let mealsExempt = 0;

  function taxed({ taxKind, deMinimis }: TreatedItem, line: PayslipLine, portions: Portion[]): Earned {
    if (deMinimis === 'meal') {
      const { dates, ceiling } = mealCeilingOf(facts, law);
      const onThoseDays = worthOn(portions, (date) => dates.includes(date));
      const meals = exemptUpTo(Math.min(onThoseDays, ceiling - mealsExempt), line);
      mealsExempt += meals.parts.deMinimis!;
      return meals;
    }
    if (taxKind !== 'cola' && taxKind !== 'hazard') return wholly(LINE_OF[taxKind][1], line);
    const mayBeExempt = portions.filter(({ terms }) => terms.exemptAtMinimumWage);
    return partlyMinimumWage(line, taxKind, worthOn(mayBeExempt, exemptDaysOf(facts, law)));
  }

  return facts.payItems.held.flatMap((held) => {
    const byTreatment = groupBy(portionsOf(held, facts), ({ terms }) => keyOf(treatedBy(held, terms)));
    return [...byTreatment.values()].map((portions) => {
      const item = treatedBy(held, portions[0]!.terms);
      return { item, ...taxed(item, lineOf(item, portions), portions) };
    });
  });
}

/** All that a span's days earn. */
export const payForDays = (facts: TimePayFacts, law: Law): Earned[] => [...timePay(facts, law), ...itemPay(facts, law)];
