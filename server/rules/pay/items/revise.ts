import { reviseTerms } from '@/server/rules/dated-terms';
import {
  type Condition,
  CONDITIONS,
  isEntered,
  isFlat,
  LIMIT_OF_CONDITION,
  mayBeMinimumWagePay,
  type PayItemFields,
  type PayItemTerms,
  usuallyContributes,
} from '@/shared/api/pay-items';
import { addDays, ALL_TIME, type CalendarDate, earlierOf, inForceOn, laterOf } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { type DatedItemTerms, type PayItem, runningTermsOn } from './given';

/** Without whatever the basis, the tax kind or the audience has no use for, so that equal terms are stored alike. */
function tidied(terms: PayItemTerms): PayItemTerms {
  const { basis, everyone } = terms;
  const taxKind = basis === 'piece' ? null : terms.taxKind;
  const hasLimit = (condition: Condition) => condition === 'no_absence' || terms[LIMIT_OF_CONDITION[condition]];
  const conditions = codesOf(CONDITIONS).filter(
    (each) => !isEntered(basis) && terms.conditions.includes(each) && hasLimit(each),
  );
  const inOrder = (list: string[]) => [...new Set(list)].sort();
  const chosen = (list: string[]) => (everyone ? [] : inOrder(list));
  return {
    basis,
    amount: basis === 'amount' ? null : terms.amount,
    prorated: isFlat(basis) && terms.prorated,
    conditions,
    lateUnderMin: conditions.includes('little_lateness') ? terms.lateUnderMin : null,
    leastNightMin: conditions.includes('night_shift') ? terms.leastNightMin : null,
    leastOvertimeMin: conditions.includes('overtime') ? terms.leastOvertimeMin : null,
    taxKind,
    deMinimis: taxKind === 'de_minimis' ? terms.deMinimis : null,
    exemptAtMinimumWage: mayBeMinimumWagePay(taxKind) ? terms.exemptAtMinimumWage : null,
    contributes: taxKind ? (terms.contributes ?? usuallyContributes(taxKind)) : true,
    inThirteenthMonth: taxKind ? terms.inThirteenthMonth : true,
    everyone,
    payGroupIds: chosen(terms.payGroupIds),
    officeIds: chosen(terms.officeIds),
    departments: chosen(terms.departments),
    positions: chosen(terms.positions),
    employeeIds: chosen(terms.employeeIds),
    withinPayGroupIds: inOrder(terms.withinPayGroupIds),
    endDate: terms.endDate,
  };
}

/** No terms, past or planned, then run beyond that day. */
export const endedOn = (history: DatedItemTerms[], lastDay: CalendarDate) =>
  history.map((terms) => ({ ...terms, endDate: earlierOf(lastDay, terms.endDate ?? lastDay) }));

const ENDS_BEFORE_START = { endDate: 'The end can’t be before the start.' };

export function firstTerms(fields: PayItemFields): DatedItemTerms[] {
  if (fields.endDate && fields.endDate < fields.startDate) throw invalid(ENDS_BEFORE_START);
  return [{ ...tidied(fields), from: ALL_TIME.start }];
}

/** An item's history after an edit of its form. A change with no date starts on `unpaidFrom`, and so reaches no posted period. */
export function revisedTerms(
  item: PayItem,
  fields: PayItemFields,
  { today, unpaidFrom }: Record<'today' | 'unpaidFrom', CalendarDate>,
) {
  const current = inForceOn(item.terms, today)!;
  if (fields.basis !== current.basis && (isEntered(fields.basis) || isEntered(current.basis)))
    throw invalid({ basis: 'What is entered for an item can’t change its meaning. End this one, and add another.' });
  const lastDay = fields.endDate ?? ALL_TIME.end;
  const lastDayBefore = current.endDate ?? ALL_TIME.end;
  // The eve of its start takes all of it back.
  if (addDays(lastDay, 1) < fields.startDate) throw invalid(ENDS_BEFORE_START);

  const from = fields.effectiveFrom ?? laterOf(current.from, unpaidFrom);
  if (lastDay > lastDayBefore && lastDay < from)
    throw invalid({ effectiveFrom: 'To pay it for longer, choose a day before its new end.' });
  const history = lastDay < lastDayBefore ? endedOn(item.terms, lastDay) : item.terms;
  const revised = reviseTerms<PayItemTerms>(history, tidied(fields), {
    effectiveFrom: from <= fields.startDate && current.from === ALL_TIME.start ? ALL_TIME.start : from,
    cancelPlanned: fields.cancelPlanned,
    today,
    together: ['basis', 'amount'],
  });
  return (revised?.history ?? history).map((terms) => ({ ...tidied(terms), from: terms.from }));
}

/** The first day on which two versions of an item pay differently, if there is one. */
export function firstDayChanged(before: PayItem | undefined, after: PayItem | undefined) {
  function termsOn(item: PayItem | undefined, date: CalendarDate) {
    const terms = item && runningTermsOn(item, date);
    return terms && JSON.stringify(tidied({ ...terms, endDate: null }));
  }
  return [before, after]
    .flatMap((item) =>
      item ? [item.startDate, ...item.terms.flatMap(({ from, endDate }) => [from, addDays(endDate ?? from, 1)])] : [],
    )
    .sort()
    .find((date) => termsOn(before, date) !== termsOn(after, date));
}
