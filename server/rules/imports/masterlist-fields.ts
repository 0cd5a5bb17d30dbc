import {
  employeeFields,
  EMPLOYMENT_STATUSES,
  LEAVING_REASONS,
  RATE_KINDS,
  type RateKind,
} from '@/shared/api/employees';
import { terminalNo } from '@/shared/api/terminal-numbers';
import { positiveAmount, text } from '@/shared/contract/fields';
import { type Agency, GOVERNMENT_NUMBERS } from '@/shared/government-numbers';
import { allowancesField } from './allowance-columns';
import { readPayMethod } from './bank-names';
import { checked, type Filled, optionReader, readAmount, readIdentifier, squashed, textOf, Unreadable } from './cells';
import {
  dateField,
  type Field,
  field,
  fieldsReadBy,
  flagField,
  identifierField,
  numberField,
  textField,
} from './fields';
import { readName } from './names';
import { type PayUnit, splitUnit } from './pay-units';
import { readRestDays } from './rest-days';

const { shape } = employeeFields;
const nameField = fieldsReadBy(readName);
const NO_MIDDLE_NAME = /^(none|nmn|no middle name|wala)$/i;

const LONGEST_PHONE_DIGITS = 13;
const MOBILE = /(?<!\d)(\+?63|0)?[ -]?9\d\d[ -]?\d{3}[ -]?\d{4}(?!\d)/;

/** Of several, the first mobile number. */
function onePhoneIn(written: string) {
  const isOne = /^[\d +()-]+$/.test(written) && written.replace(/\D/g, '').length <= LONGEST_PHONE_DIGITS;
  return isOne ? written : (MOBILE.exec(written.replaceAll('.', ' '))?.[0] ?? written.split(/[/,;&]| or /i)[0]!).trim();
}

/** Excel drops a mobile number's first zero, or its plus. */
const phoneField = fieldsReadBy((cell) => {
  const written = readIdentifier(textOf(cell));
  if (written instanceof Unreadable) return written;
  return onePhoneIn(written)
    .replace(/^9\d{9}$/, '0$&')
    .replace(/^639\d{9}$/, '+$&');
});

function agencyField(agency: Agency, names: RegExp) {
  const { label, lengths } = GOVERNMENT_NUMBERS[agency];
  return field(
    agency === 'tin' ? label : `${label} number`,
    new RegExp(`(${names.source})(id|pin)?(no)?`),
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

const FIELD_OF_UNIT: Partial<Record<PayUnit, string>> = {
  hour: 'hourlyRate',
  day: 'dailyRate',
  month: 'monthlyRate',
};
const rateFieldIn = (cell: Filled) => {
  const { unit } = splitUnit(cell);
  return unit && FIELD_OF_UNIT[unit];
};

/** A rate that was worked out from another often has three decimals, as in 86.875. In a small one, they can't be thousands. */
function rateField(label: string, headers: RegExp, { isSmall = false } = {}): Field<number> {
  const read = fieldsReadBy((cell) => {
    const amount = rateFieldIn(cell) ? splitUnit(cell).amount : cell;
    return readAmount(isSmall && /^\d{2,4}\.\d{3}$/.test(textOf(amount)) ? Number(amount) : amount);
  }, 'amount');
  const latest = new RegExp(`(current|present|latest|new|adjusted)?(${headers.source})`);
  return { ...read(label, latest, positiveAmount), fieldNamedIn: rateFieldIn };
}

const ofOneKind = (rate: Field<number>): Field<number> => ({ ...rate, standsFor: 'rate', readBeside: true });
const namePart = (part: Field<string>): Field<string> => ({ ...part, namesPerson: 'partly' });
const forNewPeople = <Value>(each: Field<Value>, labels?: Record<string, string>): Field<Value> => ({
  ...each,
  fill: { labels, byImporter: true },
});

export const employeeNoField: Field<string> = {
  ...identifierField(
    'Employee number',
    [/(employee|staff|ee|company|personnel)(id|no|idno|code)/, /(dtr|payroll)?id(no)?|code|badge(no)?/],
    shape.employeeNo,
  ),
  required: true,
  unlessGiven: [['fullName'], ['employeeName'], ['firstName', 'lastName']],
  namesPerson: 'by number',
};

export const fullNameField: Field<string> = {
  ...nameField(
    'Employee name',
    /(employees?|staff|workers?)?(full|complete)?names?(of(the)?(employee|worker|staff|personnel)s?)?|employees?|(buong)?pangalan(ng(empleyado|kawani|manggagawa))?|empleyado/,
    text(250),
  ),
  namesPerson: 'wholly',
};

export const MASTERLIST_FIELDS = {
  employeeNo: employeeNoField,
  lastName: namePart(nameField('Last name', /(employee)?(last|family|sur|l)name|last|apelyido/, shape.lastName)),
  firstName: namePart(nameField('First name', /(employee)?(first|given|f)names?|first|unangpangalan/, shape.firstName)),
  middleName: field('Middle name', [/(middle|m)name|middle|gitnang(pangalan|apelyido)/, /mi|middleinitial/], (cell) =>
    NO_MIDDLE_NAME.test(textOf(cell)) ? undefined : checked(shape.middleName, readName(cell)),
  ),
  suffix: textField('Suffix', /(name)?(suffix|ext|extension)(name)?/, shape.suffix),
  fullName: { ...fullNameField, label: 'Full name', standsFor: 'lastName' },
  email: textField(
    'E-mail',
    [/(work|company|office|employee)?email(add|address)?/, /personalemail(address)?/],
    shape.email,
  ),
  phone: phoneField(
    'Mobile number',
    /(mobile|cell|contact|tel|cp)?(phone)?(no)?(?<=...)|telephone(no)?|telepono/,
    shape.phone,
  ),
  birthDate: dateField('Birth date', /birthday|dateofbirth|dob|bday|bdate|kaarawan|(petsang)?kapanganakan/),
  address: textField(
    'Address',
    [/(home|present|current|residential|complete)address|tirahan/, /permanentaddress/],
    shape.address,
  ),
  nationality: textField('Nationality', /citizenship/, shape.nationality),
  department: forNewPeople(textField('Department', [/(dept|department)(name)?/, /division|section/], shape.department)),
  position: textField(
    'Position',
    /jobtitle|designation|positiontitle|jobposition|posisyon|trabaho|tungkulin/,
    shape.position,
  ),
  reportsTo: nameField(
    'Reports to',
    /((immediate|direct)?(supervisor|superior)|(immediate|direct|line|reporting)(head|manager)|report(s|ing)?to)s?(name|(employee)?(id|no|idno|code))?/,
    text(200),
  ),
  employmentStatus: forNewPeople(
    field(
      'Employment status',
      [/employeestatus|statusofemployment/, /status|(employee|employment)type/],
      // “Active” says nothing about which status someone has.
      (cell) => (squashed(cell) === 'active' ? undefined : readStatus(cell)),
    ),
    EMPLOYMENT_STATUSES,
  ),
  chartingType: textField('Charting type', /charting/, shape.chartingType),
  hiredOn: forNewPeople(
    dateField(
      'Hire date',
      /date(of)?(hired?|employed|employment|start(ed)?|joined|joining|appointment)|(hired|hiring|start|join|joining|employment)date|hired(on)?|petsang(pagpasok|pagsisimula)/,
    ),
  ),
  separatedOn: {
    ...dateField(
      'Last day worked',
      /date(of)?(separat|resign|terminat)(ed|ion|ation)|(separation|resignation|termination)date|lastday|separatedon/,
    ),
    addable: true,
  },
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
  officeIds: textField(
    'Office',
    /(work|office|assigned)?(office|branch|location|site|store){1,2}s?(name|assignment|assigned)?/,
    text(5000),
  ),
  terminalNo: identifierField(
    'Biometric ID',
    /(bio|biometrics?|terminal|fingerprint|enroll?|ac)(user)?(id|no|idno)/,
    terminalNo,
  ),
  shiftId: textField('Shift', /(work|shift|time|duty)?(shift|sched(ule)?)(name)?/, text()),
  restDays: field('Rest days', /restday|days?off|rd/, readRestDays),
  payGroupId: textField('Pay group', /payrollgroup/, text()),
  rateKind: field(
    'Rate is',
    /(rate|pay|salary|wage)(type|basis|kind|unit)|runtype/,
    optionReader(RATE_KINDS, RATE_KIND_WORDS),
  ),
  rate: rateField('Rate', /rate|(basic|base)(pay|rate|salary)?|salary(rate)?|payrate|rateofpay|wage|sahod|su?weldo/),
  hourlyRate: ofOneKind(
    rateField(
      'Hourly rate',
      /(basic)?(hourly|hrly)(basic)?(rate|wage|pay)?|(basic)?(rate|pay|wage|salary)(hourly|(per)?(hour|hr))|per(hour|hr)(rate)?/,
      { isSmall: true },
    ),
  ),
  dailyRate: ofOneKind(
    rateField(
      'Daily rate',
      /(basic)?daily(basic)?(rate|wage|pay|salary)?|(basic)?(rate|pay|wage|salary)(daily|perday|day)|arawan(g(sahod|su?weldo))?/,
      {
        isSmall: true,
      },
    ),
  ),
  monthlyRate: ofOneKind(
    rateField(
      'Monthly rate',
      /(basic)?monthly(basic)?(rate|pay|salary)?|(basic)?(rate|pay|salary)(monthly|permonth|month|mo)|buwanan(g(sahod|su?weldo))?/,
    ),
  ),
  semiMonthlyRate: ofOneKind(
    rateField(
      'Semi-monthly rate',
      /(basic|gross)?semimonthly(basic)?(rate|pay|salary)?|(basic)?(rate|pay|salary)semimonthly/,
    ),
  ),
  allowances: allowancesField,
  daysPerYear: numberField('Days per year', /(work|working)daysperyear|factor|divisor/, shape.daysPerYear),
  minimumWageEarner: flagField('Minimum-wage earner', /mwe|min(imum)?wage(earner)?/),
  overtimeExempt: flagField('Exempt from overtime', /(overtime|ot)exempt/),
  punchExempt: flagField('Exempt from punching', /(punch|attendance|dtr)exempt/),
  taxStatus: textField('Tax status', /taxcode/, shape.taxStatus),
  sss: agencyField('sss', /sss?|socialsecurity/),
  philhealth: agencyField('philhealth', /philhealth|phic|phealth/),
  hdmf: agencyField('hdmf', /(pagibig|hdmf|mid)+/),
  tin: agencyField('tin', /(bir)?tin|tax(payer)?(id|identification)/),
  payMethod: field('Bank', [/bankname/, /pay(ment)?(method|mode)|modeofpayment/], readPayMethod),
  bankAccount: identifierField(
    'Bank account',
    /(bank|payroll|atm|bpi|bdo|metrobank|securitybank|unionbank|landbank|lbp|rcbc|pnb|psbank|eastwest|chinabank|gcash|maya)*(account|acct)(no)?|(atm|gcash|maya)no/,
    shape.bankAccount,
  ),
};
export type MasterlistFields = typeof MASTERLIST_FIELDS;
