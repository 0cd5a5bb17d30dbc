import { employeeApi } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';
import { CEBU } from './branches';
import { setUpEmployments } from './employments';

/** Ana is in Sales in Makati, in the pay group Staff. Zed is in Cebu, in the pay group Executives. It is 10 June 2026. */
export async function setUpConfidential(server) {
  const company = await setUpEmployments(server, {}, '2026-06-10 18:00');
  const { hr, hire, appoint, office: makati, payGroup } = company;
  const cebu = await hr(officeApi.create, { name: 'Cebu', ...CEBU, radiusM: 100, allowsBrowser: true });
  const executives = await company.addGroup('Executives', {});
  const numbers = { sss: '0312345671', birthDate: '1990-03-04', payMethod: 'bpi' };
  const outsider = { lastName: 'Staff', officeIds: [], payGroupId: null, rate: null };
  return {
    ...company,
    makati,
    cebu,
    executives,
    ana: await hire({ ...numbers, lastName: 'Abad', department: 'Sales', bankAccount: '1112223334' }),
    zed: await hire({
      firstName: 'Zed',
      lastName: 'Zamora',
      department: 'Board',
      officeIds: [cebu.id],
      payGroupId: executives.id,
      rate: 5432_10,
      birthDate: '1970-05-06',
      tin: '987654321',
    }),
    inMakati: (role) => ({ role, reach: 'offices', within: [makati.id] }),
    staffPayroll: { role: 'payroll_officer', reach: 'payGroups', within: [payGroup.id] },
    /** Someone with these roles, who is in no office or pay group. A bare name is a role for everyone. */
    async staff(...grants) {
      const { id, email, asStaff } = await appoint(
        grants.map((role) => (role.role ? role : { role })),
        outsider,
      );
      /** Saves the form as it was shown to them. */
      const edit = async (person, changes) =>
        asStaff(employeeApi.update, { ...(await asStaff(employeeApi.get, { id: person.id })), ...changes });
      return { id, email, call: asStaff, edit };
    },
  };
}
