import { type Access, ANY_STAFF, holds, type Needed, SEES_GOVERNMENT_NUMBERS, SEES_PAY } from './access';
import { codesOf } from './collections';

/** Who sees and who changes each field of an employee's record. Forms, timelines, files and the audit log all go by it. */
export const RECORD_PARTS = {
  details: {
    noun: 'details and employment',
    seenWith: ANY_STAFF,
    changedWith: 'people',
    fields: [
      'employeeNo',
      'firstName',
      'lastName',
      'suffix',
      'email',
      'phone',
      'department',
      'position',
      'supervisorId',
      'reportsTo',
      'employmentStatus',
      'hiredOn',
      'separatedOn',
      'officeIds',
      'homeOfficeId',
      'terminalNo',
      'isApprover',
      'deviceLimit',
      'archived',
    ],
  },
  personal: {
    noun: 'personal details',
    seenWith: SEES_GOVERNMENT_NUMBERS,
    changedWith: 'people',
    fields: ['middleName', 'birthDate', 'address', 'nationality', 'leavingReason', 'leavingCause'],
  },
  numbers: {
    noun: 'government numbers',
    seenWith: SEES_GOVERNMENT_NUMBERS,
    changedWith: ['people', 'pay'],
    fields: ['sss', 'tin', 'philhealth', 'hdmf', 'taxStatus', 'chartingType'],
  },
  schedule: {
    noun: 'schedule',
    seenWith: ANY_STAFF,
    changedWith: ['people', 'roster'],
    fields: ['shiftId', 'restDays'],
  },
  exemptions: {
    noun: 'exemptions',
    seenWith: ANY_STAFF,
    changedWith: ['people', 'pay'],
    fields: ['overtimeExempt', 'punchExempt', 'onCall', 'managerial'],
  },
  pay: {
    noun: 'pay',
    seenWith: SEES_PAY,
    changedWith: 'pay',
    fields: [
      'payGroupId',
      'rateKind',
      'rate',
      'raisePercent',
      'allowances',
      'daysPerYear',
      'minimumWageEarner',
      'minimumWage',
      'payMethod',
      'bankAccount',
      'sssCoverage',
      'philhealthCoverage',
      'pagibigCoverage',
      'extraSavings',
      'mp2Savings',
      'mp2Account',
      'leavingPay',
      'exGratia',
    ],
  },
  role: { noun: 'role', seenWith: ANY_STAFF, changedWith: 'access', fields: ['role'] },
} as const satisfies Record<string, { noun: string; seenWith: Needed; changedWith: Needed; fields: readonly string[] }>;
export type RecordPart = keyof typeof RECORD_PARTS;
export type RecordField<Part extends RecordPart = RecordPart> = (typeof RECORD_PARTS)[Part]['fields'][number];

/** Opens the employee form and the masterlist, where each of these changes only their own parts. */
export const KEEPS_RECORDS = ['people', 'pay'] as const;

const PART_OF = new Map<string, RecordPart>(
  codesOf(RECORD_PARTS).flatMap((part) => RECORD_PARTS[part].fields.map((field) => [field, part] as const)),
);

// These pass over a name that is no field of the record, such as `id`.

export const partsHolding = (fields: readonly string[]) => [
  ...new Set(fields.flatMap((field) => PART_OF.get(field) ?? [])),
];

function isAllowed(access: Access, field: string, deed: 'seenWith' | 'changedWith') {
  const part = PART_OF.get(field);
  return !part || holds(access, RECORD_PARTS[part][deed]);
}

export const maySee = (access: Access, field: string) => isAllowed(access, field, 'seenWith');
export const mayChange = (access: Access, field: string) => isAllowed(access, field, 'changedWith');

/** A field that the reader may not see is left out. */
export const seenPartOf = <Fields extends object>(access: Access, fields: Fields) =>
  Object.fromEntries(Object.entries(fields).filter(([field]) => maySee(access, field))) as Fields;
