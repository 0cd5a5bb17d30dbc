import { clientFor } from '@/dev/company/actors';
import { computeDraft, findPeriodId } from '@/dev/company/steps';
import { apiKeyApi } from '@/shared/api/access';
import { employeeApi } from '@/shared/api/employees';
import { makerCheckerApi, runApprovalApi } from '@/shared/api/maker-checker';
import { payrollApi } from '@/shared/api/payroll';
import { setUpFiling } from './reports';

export const atBdo = (number) => ({ payMethod: 'bdo', bankAccount: String(number).padStart(12, '0') });

export const changePerson = async (call, { id }, changes) =>
  call(employeeApi.update, { ...(await call(employeeApi.get, { id })), ...changes });

/** Paolo prepares payroll and Carla approves it. They and Ana are paid through BDO, into accounts 2, 3 and 1. */
export async function setUpMakerAndChecker(server, { required = true, now = '2026-07-02 09:00' } = {}) {
  const company = await setUpFiling(server, {}, now);
  const { hr, hire, appoint, payGroup } = company;
  const ana = await hire({ ...atBdo(1), lastName: 'Cruz' });
  const paolo = await appoint(
    { role: 'payroll_officer' },
    { firstName: 'Paolo', lastName: 'Reyes', punchExempt: true, ...atBdo(2) },
  );
  const carla = await appoint(
    { role: 'payroll_approver' },
    { firstName: 'Carla', lastName: 'Santos', punchExempt: true, ...atBdo(3) },
  );
  const maker = paolo.asStaff;
  const checker = carla.asStaff;
  await hr(makerCheckerApi.set, { required });

  async function compute(date, by = maker) {
    const id = await findPeriodId(hr, payGroup.id, date);
    await computeDraft(by, id);
    return id;
  }
  const submit = async (id, by = maker) => ({ id, ...(await by(runApprovalApi.submit, { id })) });

  return {
    ...company,
    ana,
    paolo,
    carla,
    maker,
    checker,
    compute,
    submit,
    async runChecked(date) {
      const id = await compute(date);
      await checker(runApprovalApi.approve, await submit(id));
      await maker(payrollApi.post, { id });
      return id;
    },
    /** Calls with a key of the first owner's, named “Script”. */
    async keyWith(...roles) {
      const grants = roles.map((role) => ({ role, reach: 'everyone' }));
      const { token } = await hr(apiKeyApi.create, { name: 'Script', grants });
      return clientFor(server, token);
    },
  };
}
