import type { Employee } from '@/server/db/schema/employees';
import type { StoredRequest } from '@/server/db/schema/requests';
import { nameOf } from '@/server/features/employees/lookup';
import { settledDatesOf } from '@/server/rules/requests/meaning';
import type { Change } from '@/server/services/audit';
import { REQUEST_TYPES } from '@/shared/api/requests';
import { describeDates, describeWhen, leavesShiftDay } from '@/shared/request-wording';

/** What a write did to a request. One that was just filed has no `before`. */
export interface RequestChange {
  employee: Employee;
  before?: StoredRequest;
  after: StoredRequest;
  remark?: string | null;
}

const standingOf = ({ status, t1ApproverId, t2ApproverId }: StoredRequest) => ({ status, t1ApproverId, t2ApproverId });

function whenOf(request: StoredRequest) {
  const claim = { ...request, ...settledDatesOf(request) };
  return leavesShiftDay(claim) ? describeWhen(claim) : describeDates(claim);
}

export const auditEntryOf = ({ employee, before, after, remark }: RequestChange): Change => ({
  subject: `${nameOf(employee)}: ${REQUEST_TYPES[after.type]}, ${whenOf(after)}`,
  employeeId: employee.id,
  ...(before && { before: standingOf(before), after: { ...standingOf(after), remark } }),
});
