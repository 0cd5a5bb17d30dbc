import { DEDUCTION_KINDS, deductionFields } from '@/shared/api/deductions';
import { DE_MINIMIS_KINDS, EARNING_KINDS, earningFields, REIMBURSEMENT_WORDS } from '@/shared/api/earnings';
import { text } from '@/shared/contract/fields';
import { CUTOFF_CHOICES } from '@/shared/pay-calendar';
import { optionReader } from './cells';
import { amountField, dateField, type Field, field, required, textField } from './fields';
import { employeeNoField, fullNameField, MASTERLIST_FIELDS } from './masterlist-fields';

/** Such a name is only compared, so one that has lost a letter does no harm. */
const compared = ({ label, headers, namesPerson }: Field): Field<string> => ({
  ...textField(label, headers, text(250)),
  namesPerson,
  unlisted: namesPerson === 'partly',
});

/** The number decides whose row it is, and the name guards against a wrong one. With no number, the name decides. */
export const PERSON_FIELDS = {
  employeeNo: employeeNoField,
  employeeName: compared(fullNameField),
  lastName: compared(MASTERLIST_FIELDS.lastName),
  firstName: compared(MASTERLIST_FIELDS.firstName),
};

const loan = deductionFields.shape;
export const readLoanKind = optionReader(DEDUCTION_KINDS, {
  loan: /^(company|salaryloan|cashadvance|ca$|vale)/,
  sss_loan: /^sss/,
  pagibig_loan: /^(pagibig|hdmf|mpl)(?!.*(mp2|saving))/,
  standing: /^(standing|recurring|fixed)/,
  union_dues: /^union(dues?|fees?)?$/,
});

export const LOAN_FIELDS = {
  ...PERSON_FIELDS,
  kind: {
    ...field('Kind', /(loan|deduction)?(type|kind)(ofloan)?/, readLoanKind),
    fill: { labels: DEDUCTION_KINDS, byImporter: true },
  },
  name: textField('Description', [/(loan|deduction)(name|description)?|particulars/, /purpose/], loan.name),
  principal: amountField(
    'Principal',
    [/(loan|total|principal|original)amount|amount(of)?loan(ed)?|total(loan|payable)/, /amount/],
    loan.principal,
  ),
  monthlyAmount: amountField(
    'Monthly amount',
    /monthly(amort|amorti[sz]ation|deduction|payment|install?ment)?/,
    loan.monthlyAmount,
  ),
  takenOn: field(
    'Taken on',
    /cutoff|deduct(ed)?on|deductionschedule/,
    optionReader(CUTOFF_CHOICES, { every: /^(both|all|each)/, first: /^(1st|1$)/, last: /^(2nd|second|2$)/ }),
  ),
  startDate: required({
    ...dateField('Start date', [/start|from|datestarted|firstdeduction|startofdeduction/, /(loan)?date|dategranted/]),
    fill: {},
  }),
  endDate: { ...dateField('End date', /end|to|until|(maturity|due)(date)?|lastdeduction/), fill: {} },
  openingBalance: amountField(
    'Balance',
    /(outstanding|remaining|opening|loan|current)balance|outstanding/,
    loan.openingBalance,
  ),
};

const earning = earningFields.shape;

export const EARNING_FIELDS = {
  ...PERSON_FIELDS,
  kind: field(
    'Kind',
    /(earning|pay|tax)?(type|kind)|category/,
    optionReader(EARNING_KINDS, {
      allowance_nontaxable: /^(nontax|deminimis)/,
      other_comp: /^(taxable|commission|otherpay)/,
      bonus: /bonus$/,
      reimbursement: REIMBURSEMENT_WORDS,
    }),
  ),
  deMinimis: field('De minimis benefit', /deminimis(type|kind)?/, optionReader(DE_MINIMIS_KINDS)),
  name: textField('Description', /earning(name)?|particulars|(pay)?item/, earning.name),
  amount: required(
    amountField(
      'Amount',
      [/(earning|bonus|reimbursement|total)amount/, /bonus|incentive|commission|reimbursement|value/],
      earning.amount,
    ),
  ),
  startDate: dateField('Date earned', /(start|effective|earning)?date/),
};
