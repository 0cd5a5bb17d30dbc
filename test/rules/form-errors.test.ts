import { expect, test } from 'vitest';
import { deductionFields } from '@/shared/api/deductions';
import { employeeFields } from '@/shared/api/employees';
import { leaveTypeFields } from '@/shared/api/leave';
import { requestFields } from '@/shared/api/requests';

test.each([
  ['overtime', requestFields, { type: 'ot' }, ['dateFrom', 'reason', 'timeFrom', 'timeTo']],
  [
    'leave',
    requestFields,
    { type: 'leave', dateFrom: '2026-06-02', dateTo: '2026-06-01' },
    ['reason', 'dateTo', 'leaveTypeId'],
  ],
  ['a loan', deductionFields, {}, ['employeeId', 'name', 'startDate', 'principal', 'endDate']],
  ['a leave type', leaveTypeFields, { grant: 'yearly' }, ['name', 'days']],
  [
    'an employee',
    employeeFields,
    { firstName: 'Ana', lastName: 'Cruz', employeeNo: '1', payGroupId: crypto.randomUUID() },
    ['hiredOn', 'rate', 'shiftId'],
  ],
])('an unfinished form for %s has all its errors at once', (_name, schema, values, fields) => {
  expect(schema.safeParse(values).error.issues.map(({ path }) => path.join())).toEqual(fields);
});

test('a rule across fields is not tried on what is no form at all', () => {
  expect(requestFields.safeParse(null).error.issues).toMatchObject([{ code: 'invalid_type', path: [] }]);
});
