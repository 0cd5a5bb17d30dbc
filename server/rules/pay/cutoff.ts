import { RETIREMENT_SOURCE, SEPARATION_SOURCE } from '@/server/rules/statutory/leaving-pay';
import type { Law } from '@/shared/api/law';
import type { Citations } from '@/shared/api/payslips';
import { addDays, type CalendarDate, inForceOn, monthOf, yearOf } from '@/shared/calendar';
import { formatDate } from '@/shared/format';
import { periodHolding, placeInMonth } from '@/shared/pay-calendar';
import { translatable } from '@/shared/translate';
import type { Cutoff } from './types';

type Run = Pick<Cutoff, 'kind' | 'group' | 'start' | 'end' | 'payDate'> & { year?: number | null };

/** `nextPayDate` is for a next period whose payday may have been moved. */
export function cutoffOf(
  { kind, group, start, end, payDate, year }: Run,
  postedThrough: CalendarDate,
  law: Law,
  nextPayDate?: CalendarDate,
): Cutoff {
  const regular = kind === 'regular';
  // The pay of a special run joins the month of the next regular period, which takes its contributions.
  const next = periodHolding(group, addDays(regular ? end : postedThrough, 1));
  return {
    kind,
    group,
    start,
    end,
    payDate,
    postedThrough,
    law,
    month: monthOf(regular ? end : next.end),
    place: placeInMonth(group, end),
    thirteenthMonthYear: year ?? yearOf(end),
    lastPaid: regular && yearOf(nextPayDate ?? next.payDate) > yearOf(payDate),
    lastEnded: regular && yearOf(next.end) > yearOf(end),
  };
}

const COMPANY_ITEM = translatable('A pay item of the company’s, on the terms that it had each day');

/** The rule behind each kind of line, from the same tables that the run is computed with. */
export function citationsFor({
  law,
  start,
  end,
  payDate,
}: Pick<Cutoff, 'law' | 'start' | 'end' | 'payDate'>): Citations {
  const cite = (tables: { from: CalendarDate; source: string }[], ...dates: CalendarDate[]) =>
    [...new Set(dates.map((date) => inForceOn(tables, date)!))]
      .map(({ source, from }) => `${source}, applied from ${formatDate(from)}`)
      .join('; ');
  const [premiums, benefits] = [cite(law.premiums, start, end), cite(law.benefits, payDate)];
  const savings = translatable('RA 9679. Voluntary, so taken after tax, under RMC 27-2011');
  const authority = translatable('Labor Code Art. 113. Taken oldest first, and never beyond net pay');
  return {
    basic: translatable('Regular time on days that aren’t rest days, and paid leave, at the rate in force on each day'),
    holiday: translatable('Labor Code Art. 94. Owed after a workday with a punch or paid leave'),
    premium: premiums,
    overtime: premiums,
    night: premiums,
    allowance_nontaxable: benefits,
    item_allowance: COMPANY_ITEM,
    item_pay: COMPANY_ITEM,
    bonus: benefits,
    service_charge: translatable(
      'RA 11360 and DOLE Order 242-24. All of it is shared among those who are not managers',
    ),
    adjustment: translatable('A posted payslip never changes, so a correction is made on a later one'),
    thirteenth_month: `PD 851; ${benefits}`,
    leave_conversion: `Labor Code Art. 95; ${benefits}`,
    separation_pay: SEPARATION_SOURCE,
    retirement_pay: RETIREMENT_SOURCE,
    ex_gratia: translatable('Given beyond what the law asks, and so taxable'),
    maternity_benefit: translatable('RA 11210, from 11 Mar 2019. Tax-free under RMC 105-2019'),
    maternity_top_up: translatable(
      'RA 11210, from 11 Mar 2019, and DOLE Advisory 01-2019. Tax-free under RMC 105-2019',
    ),
    sickness_benefit: translatable('RA 11199, section 14. It is not taxed, and nothing is deducted from it'),
    reimbursement: translatable('A business cost that is paid back is not pay, so it bears no tax or contributions'),
    sss: cite(law.sss, end),
    philhealth: cite(law.philhealth, end),
    pagibig: cite(law.pagibig, end),
    tax: cite(law.tax, payDate),
    loan: authority,
    sss_loan: authority,
    pagibig_loan: authority,
    standing: authority,
    union_dues: translatable('Labor Code Art. 113. Taken before tax, under RMC 27-2011'),
    pagibig_extra: savings,
    mp2: savings,
  };
}
