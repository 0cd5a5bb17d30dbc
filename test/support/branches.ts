import { officeApi } from '@/shared/api/offices';
import { setUpCompany } from './company';

export const CEBU = { lat: 10.3157, lng: 123.8854 };

/** Makati, whose branch manager is `manager`, and Cebu. Ana works in Makati, and Zed in Cebu. */
export async function setUpBranches(server) {
  const company = await setUpCompany(server);
  const { hr, hire, appoint, office: makati } = company;
  const cebu = await hr(officeApi.create, { name: 'Cebu', ...CEBU, radiusM: 100, allowsBrowser: true });
  const staff = async (grants) => (await appoint(grants, { lastName: 'Staff', officeIds: [cebu.id] })).asStaff;
  return {
    ...company,
    makati,
    cebu,
    /** They work in Cebu, so that Makati's lists hold only the people that a test puts there. */
    staff,
    manager: await staff({ role: 'branch_manager', reach: 'offices', within: [makati.id] }),
    ana: await hire({ lastName: 'Abad', department: 'Sales' }),
    zed: await hire({ firstName: 'Zed', lastName: 'Zamora', department: 'Stores', officeIds: [cebu.id] }),
  };
}
