import {
  employeeFields,
  EMPLOYMENT_STATUSES,
  LEAVING_REASONS,
  PAY_METHODS,
  RATE_KINDS,
  type RateKind,
} from '@/shared/api/employees';
import { terminalNo } from '@/shared/api/terminal-numbers';
import { positiveAmount, text } from '@/shared/contract/fields';
import { type Agency, GOVERNMENT_NUMBERS } from '@/shared/government-numbers';
import { checked, type Filled, optionReader, readAmount, readIdentifier, squashed, textOf, Unreadable } from './cells';
import {
  amountField,
  dateField,
  field,
  fieldsReadBy,
  flagField,
  identifierField,
  numberField,
  required,
  textField,
} from './fields';
import { readFullName, readName } from './names';
import { readRestDays } from './rest-days';

const { shape } = employeeFields;
const nameField = fieldsReadBy(readName);

/** Excel drops a mobile number's first zero, or its plus. */
const phoneField = fieldsReadBy((cell) => {
  const number = readIdentifier(textOf(cell));
  return number instanceof Unreadable ? number : number.replace(/^9\d{9}$/, '0$&').replace(/^639\d{9}$/, '+$&');
});

function agencyField(agency: Agency, names: RegExp) {
  const { label, lengths } = GOVERNMENT_NUMBERS[agency];
  return field(
    agency === 'tin' ? label : `${label} number`,
    new RegExp(`(${names.source})(id)?(no)?`),
    (cell: Filled) => {
      const number = checked(
        shape[agency],
        readIdentifier(typeof cell === 'string' ? cell.replace(/[‐-―]/g, '-') : cell),
      );
      const mayLackZeros =
        /^\d+$/.test(textOf(cell)) && lengths.some((length) => [1, 2].includes(length - textOf(cell).length));
      return number instanceof Unreadable && mayLackZeros
        ? new Unreadable(`${number.message} Excel may have dropped a leading zero.`)
        : number;
    },
  );
}

const readStatus = optionReader(EMPLOYMENT_STATUSES, {
  regular: /^(reg|permanent)$/,
  probationary: /^prob/,
  contractual: /^(contract|project|fixedterm|seasonal|casual)/,
  resigned: /^(separated|terminated|retired)$/,
});

const RATE_KIND_WORDS: Record<RateKind, RegExp> = {
  hourly: /^(h|(per|bythe)?(hr|hour)|hrly|hourlyrate|orasan|(kada|per)oras)$/,
  daily: /^(d|day|perday|dailyrate|arawan)$/,
  monthly: /^(m|month|permonth|monthlyrate|buwanan)$/,
};

/** An eighth of a daily rate often has three decimals, as in 86.875, which here can't be thousands. */
const hourlyRateField = fieldsReadBy(
  (cell) => readAmount(/^\d{2,3}\.\d{3}$/.test(textOf(cell)) ? Number(cell) : cell),
  'amount',
);

export const employeeNoField = required(
  identifierField(
    'Employee number',
    [/(employee|staff|ee|company|personnel)(id|no|idno|code)/, /id|idno|code|badge(no)?/],
    shape.employeeNo,
  ),
);
export const FULL_NAME_HEADERS = /(employee|staff)?(full|complete)?name(ofemployee)?|employee|pangalan/;

export const MASTERLIST_FIELDS = {
  employeeNo: employeeNoField,
  lastName: nameField('Last name', /(employee)?(last|family|sur|l)name|last|apelyido/, shape.lastName),
  firstName: nameField('First name', /(employee)?(first|given|f)names?|first/, shape.firstName),
  middleName: nameField('Middle name', [/(middle|m)name|middle/, /mi|middleinitial/], shape.middleName),
  suffix: textField('Suffix', /(name)?(suffix|ext|extension)(name)?/, shape.suffix),
  fullName: { ...field('Full name', FULL_NAME_HEADERS, readFullName), standsFor: 'lastName' },
  email: textField(
    'E-mail',
    [/(work|company|office|employee)?email(add|address)?/, /personalemail(address)?/],
    shape.email,
  ),
  phone: phoneField('Mobile number', /(mobile|cell|contact|tel|cp)?(phone)?(no)?(?<=...)|telephone(no)?/, shape.phone),
  birthDate: dateField('Birth date', /birthday|dateofbirth|dob|bday|bdate/),
  address: textField(
    'Address',
    [/(home|present|current|residential|complete)address/, /permanentaddress/],
    shape.address,
  ),
  nationality: textField('Nationality', /citizenship/, shape.nationality),
  department: textField('Department', [/(dept|department)(name)?/, /division|section/], shape.department),
  position: textField('Position', /jobtitle|designation|positiontitle|jobposition/, shape.position),
  reportsTo: nameField(
    'Reports to',
    /((immediate|direct)?(supervisor|superior)|(immediate|direct|line|reporting)(head|manager)|report(s|ing)?to)s?(name|(employee)?(id|no|idno|code))?/,
    text(200),
  ),
  employmentStatus: field(
    'Employment status',
    [/employeestatus|statusofemployment/, /status|(employee|employment)type/],
    // “Active” says nothing about which status someone has.
    (cell) => (squashed(cell) === 'active' ? undefined : readStatus(cell)),
  ),
  chartingType: textField('Charting type', /charting/, shape.chartingType),
  hiredOn: dateField(
    'Hire date',
    /date(of)?(hired?|employed|employment|started|joined|joining)|(hired|hiring|start|join|joining|employment)date|hired(on)?/,
  ),
  separatedOn: dateField(
    'Last day worked',
    /date(of)?(separat|resign|terminat)(ed|ion|ation)|(separation|resignation|termination)date|lastday|separatedon/,
  ),
  leavingReason: field(
    'Reason for leaving',
    /(leaving|separation)reason|reason(of|for)separation/,
    optionReader(LEAVING_REASONS, {
      resigned: /^resignation$/,
      retired: /^retirement$/,
      terminated: /^termination$/,
      died: /^(death|deceased)$/,
    }),
  ),
  officeIds: textField('Office', /(work|office)?(office|branch|location|site|store)s?(name)?/, text(5000)),
  terminalNo: identifierField(
    'Biometric ID',
    /(bio|biometrics?|terminal|fingerprint|enroll?|ac)(user)?(id|no|idno)/,
    terminalNo,
  ),
  shiftId: textField('Shift', /(work|shift)?(shift|schedule)(name)?/, text()),
  restDays: field('Rest days', /restday|days?off|rd/, readRestDays),
  payGroupId: textField('Pay group', /payrollgroup/, text()),
  rateKind: field(
    'Rate is',
    /(rate|pay|salary|wage)(type|basis|kind|unit)|runtype/,
    optionReader(RATE_KINDS, RATE_KIND_WORDS),
  ),
  rate: amountField('Rate', /(basic|base)(pay|rate|salary)?|salary(rate)?|payrate|wage/, positiveAmount),
  hourlyRate: {
    ...hourlyRateField(
      'Hourly rate',
      /(basic)?(hourly|hrly)(basic)?(rate|wage|pay)?|(basic)?(rate|pay|wage|salary)(hourly|(per)?(hour|hr))|per(hour|hr)(rate)?/,
      positiveAmount,
    ),
    standsFor: 'rate',
  },
  dailyRate: {
    ...amountField(
      'Daily rate',
      /(basic)?daily(basic)?(rate|wage|pay|salary)?|(rate|pay|wage|salary)(daily|perday|day)/,
      positiveAmount,
    ),
    standsFor: 'rate',
  },
  monthlyRate: {
    ...amountField(
      'Monthly rate',
      /(basic)?monthly(basic)?(rate|pay|salary)?|(basic)?(rate|pay|salary)(monthly|permonth|month)/,
      positiveAmount,
    ),
    standsFor: 'rate',
  },
  daysPerYear: numberField('Days per year', /(work|working)daysperyear|factor|divisor/, shape.daysPerYear),
  minimumWageEarner: flagField('Minimum-wage earner', /mwe|min(imum)?wage(earner)?/),
  overtimeExempt: flagField('Exempt from overtime', /(overtime|ot)exempt/),
  punchExempt: flagField('Exempt from punching', /(punch|attendance|dtr)exempt/),
  taxStatus: textField('Tax status', /taxcode/, shape.taxStatus),
  sss: agencyField('sss', /sss?|socialsecurity/),
  philhealth: agencyField('philhealth', /philhealth|phic|phealth/),
  hdmf: agencyField('hdmf', /(pagibig|hdmf|mid)+/),
  tin: agencyField('tin', /(bir)?tin|tax(payer)?(id|identification)/),
  payMethod: field(
    'Bank',
    [/bankname/, /pay(ment)?(method|mode)|modeofpayment/],
    optionReader(PAY_METHODS, {
      bpi: /^(bpi|bankofthephil)/,
      bdo: /^(bdo|bancodeoro)/,
      metrobank: /^(mbtc|metropolitan)/,
      security_bank: /^(securitybank|sbc$)/,
      unionbank: /^(unionbank|ubp$)/,
      other_bank: /.bank|^(other|pnb|rcbc|dbp|lbp|aub|eastwest|gcash|maya)/,
    }),
  ),
  bankAccount: identifierField(
    'Bank account',
    /(bank|payroll|atm|bpi|bdo|metrobank|securitybank|unionbank)*(account|acct)(no)?|atmno/,
    shape.bankAccount,
  ),
};
export type MasterlistFields = typeof MASTERLIST_FIELDS;
