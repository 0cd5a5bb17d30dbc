import { z } from 'zod';
import { ANY_STAFF } from '@/shared/access';
import { addDays } from '@/shared/calendar';
import {
  across,
  calendarDate,
  centavos,
  id,
  oneOf,
  optional,
  positiveAmount,
  text,
  wholeNumber,
  withId,
} from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { LEAVING_CAUSES } from '@/shared/leaving-causes';
import { KEEPS_RECORDS, type RecordField } from '@/shared/record-parts';
import { COVERAGES, mp2Account, PHILHEALTH_COVERAGES } from './contributions';
import { daysPerYear, department, EMPLOYMENT_STATUSES, LEAVING_REASONS, RATE_KINDS, restDays } from './employees';

export const MINIMUM_WAGE_OVERRULINGS = {
  exempt: 'Exempt as a minimum-wage earner',
  taxed: 'Not a minimum-wage earner',
};

/** Each has its own timeline, so that a change of one never undoes another's. Its default holds until its first entry. */
const datedTerms = z.object({
  payGroupId: optional(id),
  homeOfficeId: optional(id),
  department,
  position: optional(text(60)),
  daysPerYear,
  overtimeExempt: z.boolean().default(false),
  punchExempt: z.boolean().default(false),
  /** A day with no punch is no absence, and PhilHealth counts the basic pay earned. */
  onCall: z.boolean().default(false),
  /** A manager has no share in a service charge. */
  managerial: z.boolean().default(false),
  /** Empty where the rate decides. An exemption ends at the next raise. */
  minimumWage: optional(oneOf(MINIMUM_WAGE_OVERRULINGS)),
  sssCoverage: oneOf(COVERAGES).default('table'),
  philhealthCoverage: oneOf(PHILHEALTH_COVERAGES).default('table'),
  pagibigCoverage: oneOf(COVERAGES).default('table'),
  /** Both are a month's savings with Pag-IBIG, taken after tax. */
  extraSavings: optional(positiveAmount),
  mp2Savings: optional(positiveAmount),
} satisfies Partial<Record<RecordField, z.ZodType>>);
export type Terms = z.output<typeof datedTerms>;
export type Term = keyof Terms;

export const DEFAULT_TERMS = datedTerms.parse({});
export const TERMS: Record<Term, string> = {
  payGroupId: 'Pay group',
  homeOfficeId: 'Home office',
  department: 'Department',
  position: 'Position',
  daysPerYear: 'Days per year',
  overtimeExempt: 'Overtime exemption',
  punchExempt: 'Punching exemption',
  onCall: 'On call',
  managerial: 'Manager',
  minimumWage: 'Minimum-wage status',
  sssCoverage: 'SSS coverage',
  philhealthCoverage: 'PhilHealth coverage',
  pagibigCoverage: 'Pag-IBIG coverage',
  extraSavings: 'Extra Pag-IBIG savings',
  mp2Savings: 'MP2 savings',
};

export const TIMELINE_EVENTS = {
  hired: 'Hired',
  rehired: 'Rehired',
  transferred: 'Transferred',
  rate: 'Rate',
  schedule: 'Schedule',
  ...TERMS,
  separated: 'Last day',
};

const termValue = optional(z.union([text(), wholeNumber(0, 1_000_000_000), z.boolean()]));

const employment = z.object({
  id,
  employerId: id,
  hiredOn: calendarDate,
  separatedOn: calendarDate.nullable(),
  leavingReason: oneOf(LEAVING_REASONS).nullable(),
  leavingCause: oneOf(LEAVING_CAUSES).nullable(),
  /** HR's amount, in place of what the law gives. */
  leavingPay: centavos.nullable(),
  exGratia: centavos.nullable(),
  /** What it took over from the employment before. */
  carriesService: z.boolean(),
  carriesLeave: z.boolean(),
  carriesLoans: z.boolean(),
  serviceFrom: calendarDate,
  paidFrom: calendarDate.nullable(),
  paidThrough: calendarDate.nullable(),
  finalPayPosted: z.boolean(),
});
export type Employment = z.output<typeof employment>;

export const isTransferFrom = (
  earlier: Pick<Employment, 'separatedOn' | 'leavingReason'>,
  { hiredOn }: Pick<Employment, 'hiredOn'>,
) => earlier.leavingReason === 'transferred' && earlier.separatedOn === addDays(hiredOn, -1);

const timelineEvent = z.object({
  date: calendarDate,
  kind: oneOf(TIMELINE_EVENTS),
  employmentId: id,
  /** A term's value, a rate's centavos, a schedule's shift, or the reason for leaving. */
  value: z.union([termValue.unwrap(), centavos]),
  /** Of the pay group, office or shift that the value points at. */
  name: z.string().optional(),
  reason: z.string().nullish(),
  rateKind: oneOf(RATE_KINDS).optional(),
  restDays: restDays.optional(),
});
export type TimelineEvent = z.output<typeof timelineEvent>;

/** What is left empty goes on as it was. */
const newEmployment = withId.extend({
  hiredOn: calendarDate,
  /** It decides the employer. */
  payGroupId: optional(id),
  rateKind: optional(oneOf(RATE_KINDS)),
  rate: optional(positiveAmount),
  shiftId: optional(id),
  restDays: optional(restDays),
  officeIds: z.array(id).max(500).default([]),
  department,
  position: optional(text(60)),
  employmentStatus: optional(oneOf(EMPLOYMENT_STATUSES).exclude(['resigned'])),
});
export type NewEmployment = z.output<typeof newEmployment>;

export const transferFields = newEmployment.extend({
  /** In place of a pay group, which payroll must then give them. */
  employerId: id.nullish(),
  carriesService: z.boolean().default(false),
  carriesLeave: z.boolean().default(false),
  carriesLoans: z.boolean().default(false),
});
export type Transfer = z.output<typeof transferFields>;

const path = '/admin/employees/:id';
const ofEmployment = withId.extend({ employmentId: id });
const ofTerm = withId.extend({ term: oneOf(TERMS), from: calendarDate });

export const employmentApi = {
  timeline: route({
    method: 'GET',
    path: `${path}/timeline`,
    scope: 'admin',
    permission: ANY_STAFF,
    about: 'employee',
    summary: 'Read an employee’s employments and dated terms',
    input: withId,
    /** Both are oldest first. */
    output: z.object({ employments: z.array(employment), events: z.array(timelineEvent) }),
  }),
  rehire: route({
    method: 'POST',
    path: `${path}/employments`,
    scope: 'admin',
    permission: 'people',
    about: 'employee',
    summary: 'Rehire employee',
    input: newEmployment,
    output: withId,
  }),
  /** The present employment ends on the day before `hiredOn`. */
  transfer: route({
    method: 'POST',
    path: `${path}/transfer`,
    scope: 'admin',
    permission: 'people',
    about: 'employee',
    summary: 'Transfer to another employer',
    input: transferFields.check(
      across(['payGroupId', 'employerId'], ({ payGroupId, employerId }, refuse) => {
        if (!payGroupId && !employerId) refuse('payGroupId', 'This is required.');
        if (payGroupId && employerId) refuse('employerId', 'The pay group decides the employer. Give one of them.');
      }),
    ),
    output: withId,
  }),
  correct: route({
    method: 'PUT',
    path: `${path}/employments/:employmentId`,
    scope: 'admin',
    permission: 'people',
    about: 'employee',
    summary: 'Correct employment dates',
    /** What is left empty stays as it is. */
    input: ofEmployment.extend({
      hiredOn: optional(calendarDate),
      separatedOn: optional(calendarDate),
      leavingReason: optional(oneOf(LEAVING_REASONS)),
    }),
    output: nothing,
  }),
  takeBack: route({
    method: 'DELETE',
    path: `${path}/employments/:employmentId`,
    scope: 'admin',
    permission: 'people',
    about: 'employee',
    summary: 'Take back rehire or transfer',
    input: ofEmployment,
    output: nothing,
  }),
  takeBackSeparation: route({
    method: 'DELETE',
    path: `${path}/separation`,
    scope: 'admin',
    permission: 'people',
    about: 'employee',
    summary: 'Take back separation',
    input: withId,
    output: nothing,
  }),
};

export const termApi = {
  set: route({
    method: 'PUT',
    path: `${path}/terms`,
    scope: 'admin',
    permission: KEEPS_RECORDS,
    about: 'employee',
    summary: 'Set term from a date',
    /** `corrects` is the date of an entry that this one takes the place of. */
    input: ofTerm
      .extend({
        value: termValue,
        reason: optional(text(200)),
        corrects: optional(calendarDate),
        /** For MP2 savings. If empty, the one on record stays. */
        mp2Account: optional(mp2Account),
      })
      .check(
        across(['term', 'value'], ({ term, value }, refuse) => {
          const issue = datedTerms.shape[term].safeParse(value).error?.issues[0];
          if (issue) refuse('value', issue.message);
        }),
      ),
    output: nothing,
  }),
  remove: route({
    method: 'DELETE',
    path: `${path}/terms`,
    scope: 'admin',
    permission: KEEPS_RECORDS,
    about: 'employee',
    summary: 'Remove dated term',
    input: ofTerm,
    output: nothing,
  }),
};
