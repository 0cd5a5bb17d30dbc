import type { PayslipLine } from '@/shared/api/payslips';
import { valuesOf } from '@/shared/pay-wording/steps';
import { t, translatable, type Translatable } from '@/shared/translate';
import { type Explainer, spoken } from './explainer';

function notCovered({ workings }: PayslipLine) {
  const [[, short] = []] = valuesOf(workings, 'not_covered');
  return short !== undefined && t('This pay was too small to cover another {{amount}}.', { amount: spoken(short) });
}

function partOfTheMonth({ workings }: PayslipLine) {
  const [[, , monthly] = []] = valuesOf(workings, 'due_by_cutoff');
  const [[due, earlier] = []] = valuesOf(workings, 'taken_earlier');
  if (monthly) return t('This is one cutoff’s part of {{amount}} a month.', { amount: spoken(monthly) });
  if (!due || !earlier) return undefined;
  return t('It is {{amount}} for the month, and {{earlier}} was already taken.', {
    amount: spoken(due),
    earlier: spoken(earlier),
  });
}

const eachMonth =
  (sentence: Translatable): Explainer =>
  (line) => {
    if (line.amount < 0) return t('Too much was taken earlier this month, so this comes back to you.');
    const [[, kept] = []] = valuesOf(line.workings, 'kept_from_top_up');
    return [
      t(sentence),
      partOfTheMonth(line),
      kept !== undefined && t('Your maternity top-up already paid {{amount}}.', { amount: spoken(kept) }),
      notCovered(line),
    ];
  };

function wordTax({ workings, amount }: PayslipLine) {
  const [[year] = []] = valuesOf(workings, 'year_taxable');
  const [[, , , taxedPay] = []] = valuesOf(workings, 'bracket');
  if (amount < 0) return t('Too much income tax was taken earlier this year, so this comes back to you.');
  if (!amount && !valuesOf(workings, 'not_covered').length) {
    if (valuesOf(workings, 'already_withheld').length)
      return t('No income tax this time, because enough was taken earlier this year.');
    return valuesOf(workings, 'below_brackets').length
      ? t('No income tax, because this pay is within what is tax-free.')
      : t('No income tax is due on this pay.');
  }
  if (year) return t('The rest of your income tax for {{year}}, sent to the BIR for you.', { year });
  if (valuesOf(workings, 'average_taxable').length)
    return t('Income tax on your average pay this year, sent to the BIR for you.');
  return taxedPay
    ? t('Income tax on {{amount}} of this pay, sent to the BIR for you.', { amount: spoken(taxedPay) })
    : t('Income tax, sent to the BIR for you.');
}

function whyNotAsUsual({ workings, amount }: PayslipLine) {
  const [[usual = amount] = []] = valuesOf(workings, 'instalment');
  const [[, deferred] = []] = valuesOf(workings, 'instalment_deferred');
  if (deferred)
    return t('This pay is too small for all of it, so {{amount}} is still due.', { amount: spoken(deferred) });
  if (valuesOf(workings, 'balance_on_leaving').length)
    return t('This is your final pay, so all that you still owe is taken.');
  if (amount > usual)
    return t('It includes {{amount}} that earlier payslips didn’t take.', { amount: spoken(amount - usual) });
  return amount < usual && t('This is all that was left to pay.');
}

const inInstalments =
  (sentence: Translatable): Explainer =>
  (line) => [t(sentence), whyNotAsUsual(line)];

export const DEDUCTIONS = {
  sss: eachMonth(translatable('Sent to SSS, for your pension and benefits.')),
  philhealth: eachMonth(translatable('Sent to PhilHealth, which helps with hospital bills.')),
  pagibig: eachMonth(translatable('Sent to Pag-IBIG, for your savings and housing loans.')),
  pagibig_extra: eachMonth(translatable('What you chose to add to your Pag-IBIG savings.')),
  mp2: eachMonth(translatable('What you chose to save in Pag-IBIG MP2.')),
  tax: (line) => [wordTax(line), notCovered(line)],
  loan: inInstalments(translatable('A payment on what you borrowed from the company.')),
  sss_loan: inInstalments(translatable('A payment on your SSS loan, sent to SSS for you.')),
  pagibig_loan: inInstalments(translatable('A payment on your Pag-IBIG loan, sent to Pag-IBIG for you.')),
  standing: inInstalments(translatable('A regular deduction that HR set up.')),
  union_dues: inInstalments(translatable('Your dues to the union.')),
} satisfies Record<string, Explainer>;
