import { companyApi } from '@/shared/api/company';
import { separationApi } from '@/shared/api/employees';
import { employerApi } from '@/shared/api/employers';
import { employmentApi, termApi } from '@/shared/api/employments';
import { payGroupApi } from '@/shared/api/pay-groups';
import { setUpPayroll } from './payroll';

/** `setUpPayroll`, with people who can leave, come back and move. */
export async function setUpEmployments(server, group = {}, now = undefined) {
  const company = await setUpPayroll(server, group, now);
  const { hr, payGroup } = company;

  async function hire(fields = {}) {
    const employee = await company.hire(fields);
    const { id } = employee;
    const timeline = () => hr(employmentApi.timeline, { id });
    return {
      ...employee,
      timeline,
      /** `[date, value]` for each event of one kind. */
      events: async (kind) =>
        (await timeline()).events.filter((event) => event.kind === kind).map(({ date, value }) => [date, value]),
      separate: (separatedOn) => hr(separationApi.set, { id, separatedOn, leavingReason: 'resigned' }),
      rehire: (hiredOn, terms = {}) => hr(employmentApi.rehire, { id, hiredOn, ...terms }),
      transfer: (hiredOn, payGroupId, terms = {}) => hr(employmentApi.transfer, { id, hiredOn, payGroupId, ...terms }),
      setTerm: (term, from, value, reason = undefined) => hr(termApi.set, { id, term, from, value, reason }),
    };
  }

  const addGroup = (name, fields) => hr(payGroupApi.create, { ...payGroup, name, ...fields });

  /** Gives the pay group of a new sister company. */
  async function addSister(firstPeriodStart) {
    await hr(companyApi.update, { ...(await hr(companyApi.get, {})), name: 'Tala Foods' });
    const { id: employerId } = await hr(employerApi.create, { name: 'Tala Logistics' });
    return addGroup('Logistics', { employerId, firstPeriodStart });
  }

  return { ...company, hire, addGroup, addSister };
}
