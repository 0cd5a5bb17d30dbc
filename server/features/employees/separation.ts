import { handle } from '@/server/http/handler';
import { separationApi } from '@/shared/api/employees';
import { invalid } from '@/shared/contract/api-error';
import { followEmployeeChange } from './consequences';
import { about, findEmployee } from './lookup';
import { reviseEmployees } from './revise';

export const separationHandler = handle(separationApi.set, async (context) => {
  const { id, separatedOn, leavingReason } = context.input;
  const before = await findEmployee(context.db, id, { lock: true });
  if (separatedOn < before.hiredOn) throw invalid({ separatedOn: 'The last day can’t be before the hire date.' });
  const columns = {
    separatedOn,
    leavingReason,
    employmentStatus: leavingReason === 'resigned' ? leavingReason : before.employmentStatus,
  };
  await reviseEmployees(context.db, [id], columns);
  const change = { before, after: { ...before, ...columns } };
  await followEmployeeChange(context, change);
  context.audit({ ...about(before), ...change });
});
