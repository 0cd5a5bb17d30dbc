import { z } from 'zod';
import { ANY_STAFF, ENROLS_FACES, type Needed } from '@/shared/access';
import { BANKS } from '@/shared/banks';
import { type Weekday, WEEKDAYS } from '@/shared/calendar';
import {
  across,
  amount,
  calendarDate,
  email,
  id,
  oneOf,
  optional,
  phone,
  positiveAmount,
  queryFlag,
  text,
  wholeNumber,
  withId,
} from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { type Agency, GOVERNMENT_NUMBERS } from '@/shared/government-numbers';
import { LEAVING_CAUSES } from '@/shared/leaving-causes';
import { type Centavos, formatPeso } from '@/shared/money';
import { KEEPS_RECORDS, RECORD_PARTS, type RecordField, type RecordPart } from '@/shared/record-parts';
import { t, translatable } from '@/shared/translate';

export const ROLES = { employee: 'Employee', admin: 'Owner' };
export const EMPLOYMENT_STATUSES = translatable({
  probationary: 'Probationary',
  regular: 'Regular',
  contractual: 'Contractual',
  resigned: 'Resigned',
});
export const RATE_KINDS = { daily: 'Daily-paid', monthly: 'Monthly-paid', hourly: 'Hourly-paid' };
export type RateKind = keyof typeof RATE_KINDS;
const RATES = translatable({ daily: '{{price}} a day', monthly: '{{price}} a month', hourly: '{{price}} an hour' });
export const formatRate = (amount: Centavos, kind: RateKind) => t(RATES[kind], { price: formatPeso(amount) });
export const LEAVING_REASONS = {
  resigned: 'Resigned',
  terminated: 'Terminated',
  transferred: 'Transferred',
  retired: 'Retired',
  died: 'Died',
};
export const PAY_METHODS = { cash: 'Cash', ...BANKS };
export const WEEKDAY_NAMES = translatable({
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
});

/** A wallet's number may start with +63. */
export const digits = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/[\s-]/g, '').replace(/^\+(?=639)/, ''))
  .regex(/^\d+$/, translatable('Use digits only, with or without dashes.'));

export function governmentNumber(agency: Agency) {
  const { label, lengths } = GOVERNMENT_NUMBERS[agency];
  return optional(
    digits.refine((number) => lengths.includes(number.length), {
      error: () => t('{{label}} numbers have {{digits}} digits.', { label, digits: lengths[0]! }),
    }),
  );
}

export const USUAL_REST_DAYS: Weekday[] = ['sun'];
export const restDays = z
  .array(z.enum(WEEKDAYS))
  .max(6)
  .overwrite((days) => WEEKDAYS.filter((day) => days.includes(day)));

export const department = optional(text(60));
/** Empty to follow the rest days. */
export const daysPerYear = optional(wholeNumber(200, 396));

/** A field compiles only once `RECORD_PARTS` says who sees and changes it. */
type Declared = Partial<Record<RecordField, z.ZodType>>;

const personal = {
  employeeNo: text(30).regex(/^[^@]*$/, 'An employee number can’t contain @.'),
  firstName: text(60),
  middleName: optional(text(60)),
  lastName: text(60),
  suffix: optional(text(10)),
  email: optional(email),
  phone: optional(phone),
  birthDate: optional(calendarDate),
  address: optional(text(250)),
  nationality: text(40).default('Filipino'),
} satisfies Declared;

const employment = {
  department,
  position: optional(text(60)),
  /** Whom they report to. */
  supervisorId: optional(id),
  employmentStatus: oneOf(EMPLOYMENT_STATUSES).default('regular'),
  chartingType: optional(text(40)),
  /** Of the latest employment. A date after its recorded last day starts another. */
  hiredOn: calendarDate,
  /** The last day worked. */
  separatedOn: optional(calendarDate),
  leavingReason: optional(oneOf(LEAVING_REASONS)),
  /** The first is the home office, which decides local holidays and the wage region. */
  officeIds: z.array(id).max(500).default([]),
  shiftId: optional(id),
  restDays: restDays.default(USUAL_REST_DAYS),
} satisfies Declared;

const pay = {
  /** Empty for someone who is not on the payroll, such as an outside administrator. */
  payGroupId: optional(id),
  rateKind: oneOf(RATE_KINDS).default('daily'),
  rate: optional(positiveAmount),
  daysPerYear,
  /** HR's exemption is in force. Without one, the rate decides. */
  minimumWageEarner: z.boolean().default(false),
  overtimeExempt: z.boolean().default(false),
  punchExempt: z.boolean().default(false),
  taxStatus: optional(text(20)),
  sss: governmentNumber('sss'),
  tin: governmentNumber('tin'),
  philhealth: governmentNumber('philhealth'),
  hdmf: governmentNumber('hdmf'),
  payMethod: oneOf(PAY_METHODS).default('cash'),
  bankAccount: optional(digits),
} satisfies Declared;

const access = {
  role: oneOf(ROLES).default('employee'),
  isApprover: z.boolean().default(false),
  deviceLimit: wholeNumber(1, 10).default(1),
} satisfies Declared;

const employee = z.object({ ...personal, ...employment, ...pay, ...access });

export const employeeFields = employee
  .extend({
    /** When changed terms take effect. If left out, a rate or schedule does today, and the others on the first unpaid day. */
    effectiveFrom: optional(calendarDate),
    /** For someone new who has no pay group to decide it. */
    hiringEmployerId: id.nullish(),
  })
  .check(
    across(['payGroupId', 'rate', 'shiftId'], ({ payGroupId, rate, shiftId }, refuse) => {
      if (payGroupId && !rate) refuse('rate', 'Someone in a pay group needs a rate.');
      if (payGroupId && !shiftId) refuse('shiftId', 'Someone in a pay group needs a shift.');
    }),
    across(['hiredOn', 'separatedOn', 'employmentStatus'], ({ hiredOn, separatedOn, employmentStatus }, refuse) => {
      if (separatedOn && separatedOn < hiredOn) refuse('separatedOn', 'The last day can’t be before the hire date.');
      if (employmentStatus === 'resigned' && !separatedOn)
        refuse('separatedOn', 'Give the last day worked, or change their status from Resigned.');
    }),
  );
export type EmployeeFields = z.output<typeof employeeFields>;

/** Someone who is taken out of their pay group keeps their rate, so only a new one needs a group. */
export const whyRateIsUnpaid = (
  { rate, payGroupId }: Pick<EmployeeFields, 'rate' | 'payGroupId'>,
  stored?: Pick<EmployeeFields, 'rate'>,
) => (rate && rate !== stored?.rate && !payGroupId ? 'Choose the pay group that pays this rate.' : undefined);

const CONFIDENTIAL_PARTS = ['personal', 'numbers', 'pay'] as const;
/** A reply leaves out those that its caller may not see of the person. */
const confidential = Object.fromEntries(
  CONFIDENTIAL_PARTS.flatMap((part) => RECORD_PARTS[part].fields)
    .filter((field) => field in employee.shape)
    .map((field) => [field, true]),
) as Record<RecordField<(typeof CONFIDENTIAL_PARTS)[number]> & keyof typeof employee.shape, true>;

/** What a form sends for a field that it doesn't show. */
export const BLANK_RECORD: Record<string, unknown> = Object.fromEntries(
  Object.entries(employee.shape).map(([name, field]) => [name, field.safeParse(undefined).data]),
);

const row = employee.partial(confidential).extend({
  ...storedRecord,
  name: z.string(),
  supervisorName: z.string().nullable(),
  faceEnrolled: z.boolean(),
  invitedOn: calendarDate.nullable(),
});

/** What HR still has to see to for someone. */
export const NEEDS = {
  pay_group: 'No pay group',
  rate: 'No rate',
  shift: 'No shift',
  office: 'No office',
  face: 'No reference photo',
  device_release: 'Asks to release a device',
  bank_account: 'No bank account number',
  government_numbers: 'Government numbers missing',
  email: 'No e-mail',
  invitation: 'Not invited yet',
};
export type Need = keyof typeof NEEDS;
/** Who can meet each need. Nobody else is told of it. */
export const NEED_MET_WITH: Record<Need, Needed> = {
  pay_group: 'pay',
  rate: 'pay',
  shift: RECORD_PARTS.schedule.changedWith,
  office: 'people',
  face: ENROLS_FACES,
  device_release: 'sign_in',
  bank_account: 'pay',
  government_numbers: RECORD_PARTS.numbers.changedWith,
  email: 'people',
  invitation: ['people', 'sign_in'],
};
export const NEEDED_FOR_PAY: Need[] = ['pay_group', 'rate', 'shift'];

export const employeeFilters = z.object({
  /** Of the latest employment to have begun, or else the first. */
  employerId: id.optional(),
  officeId: id.optional(),
  payGroupId: id.optional(),
  payMethod: oneOf(PAY_METHODS).optional(),
  department: text(60).optional(),
  supervisorId: id.optional(),
  employmentStatus: oneOf(EMPLOYMENT_STATUSES).optional(),
  faceEnrolled: queryFlag.optional(),
  needs: oneOf(NEEDS).optional(),
});

const records = recordApi({
  path: '/admin/employees',
  noun: 'employee',
  permission: 'people',
  toRead: ANY_STAFF,
  fields: employeeFields,
  row,
  listed: row.pick({
    id: true,
    version: true,
    archived: true,
    name: true,
    employeeNo: true,
    email: true,
    department: true,
    position: true,
    employmentStatus: true,
    separatedOn: true,
    payGroupId: true,
    role: true,
    faceEnrolled: true,
    rate: true,
    rateKind: true,
  }),
  filters: employeeFilters.shape,
  kept: ['supervisorId'],
});
export const employeeApi = { ...records, update: route({ ...records.update, permission: KEEPS_RECORDS }) };

/** The routes of something that an employee has from a date until its next entry. */
function datedApi<Shape extends z.ZodRawShape>(noun: string, part: RecordPart, shape: Shape) {
  const { seenWith, changedWith: permission } = RECORD_PARTS[part];
  const common = { path: `/admin/employees/:id/${noun}s`, scope: 'admin', permission, about: 'employee' } as const;
  const entry = { from: calendarDate, ...shape };
  return {
    list: route({
      ...common,
      method: 'GET',
      permission: seenWith,
      summary: `List an employee’s dated ${noun}s`,
      input: withId,
      output: z.array(z.object(entry)),
    }),
    set: route({
      ...common,
      method: 'PUT',
      summary: `Set ${noun} from a date`,
      /** `corrects` is the date of an entry that this one takes the place of. */
      input: z.object({ id, corrects: optional(calendarDate), ...entry }),
      output: nothing,
    }),
    remove: route({
      ...common,
      method: 'DELETE',
      summary: `Remove dated ${noun}`,
      input: withId.extend({ from: calendarDate }),
      output: nothing,
    }),
  };
}

export const rateApi = datedApi('rate', 'pay', { kind: oneOf(RATE_KINDS), amount: positiveAmount });
export const scheduleApi = datedApi('schedule', 'schedule', { shiftId: id, restDays });

/** A cause stands in for the reason, and decides the leaving pay. */
export const separationWithCause = withId.extend({
  /** If left out, the latest. */
  employmentId: optional(id),
  separatedOn: calendarDate,
  leavingCause: oneOf(LEAVING_CAUSES),
  /** In place of the separation or retirement pay that the law gives. */
  leavingPay: optional(amount),
  /** On top of that, and taxable. */
  exGratia: optional(amount),
});

/** With only a reason, a cause that is on record stays for as long as the reason does. */
const separation = separationWithCause
  .extend({ leavingCause: optional(oneOf(LEAVING_CAUSES)), leavingReason: optional(oneOf(LEAVING_REASONS)) })
  .check(
    across(['leavingCause', 'leavingReason'], ({ leavingCause, leavingReason }, refuse) => {
      if (!leavingCause && !leavingReason) refuse('leavingReason', 'Give a reason or a cause.');
      if (leavingCause && leavingReason && LEAVING_CAUSES[leavingCause].reason !== leavingReason)
        refuse('leavingReason', 'This reason doesn’t fit the cause.');
    }),
    across(['leavingCause', 'leavingPay', 'exGratia'], ({ leavingCause, leavingPay, exGratia }, refuse) => {
      if (!leavingCause && (leavingPay ?? exGratia) !== null) refuse('leavingCause', 'Leaving pay needs a cause.');
    }),
  );
export type Separation = z.output<typeof separation>;

export const separationApi = {
  set: route({
    method: 'PUT',
    path: '/admin/employees/:id/separation',
    scope: 'admin',
    permission: KEEPS_RECORDS,
    about: 'employee',
    summary: 'Record separation',
    input: separation,
    output: nothing,
  }),
};
