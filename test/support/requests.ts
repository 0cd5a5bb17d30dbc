import { chainSetApi } from '@/shared/api/approval-chains';
import { requestApi } from '@/shared/api/requests';
import { setUpCompany } from './company';

export const OVERTIME = {
  type: 'ot',
  dateFrom: '2026-06-01',
  timeFrom: '17:00',
  timeTo: '19:00',
  reason: 'Stock count',
};

export const decide = (person, { id }, action, remark = undefined) =>
  person.call(requestApi.decide, { id, action, remark });

/** A company where Marco approves every request, and after him Grace where there are two `tiers`. */
export async function setUpApprovers(server, { tiers = 1 } = {}) {
  const company = await setUpCompany(server);
  const [ana, marco, grace] = await Promise.all(
    [
      ['Ana', 'Cruz'],
      ['Marco', 'Villanueva'],
      ['Grace', 'Lim'],
    ].map(([firstName, lastName]) => company.hire({ firstName, lastName, deviceLimit: 2 })),
  );
  await company.hr(chainSetApi.set, { tier1ApproverId: marco.id, tier2ApproverId: tiers === 2 ? grace.id : null });
  return { ...company, ana, marco, grace };
}

/** A company where Ana reports to Marco, and he to Grace. It has no chain yet. */
export async function setUpReportingLine(server) {
  const company = await setUpCompany(server);
  const grace = await company.hire({ firstName: 'Grace', lastName: 'Lim' });
  const marco = await company.hire({
    firstName: 'Marco',
    lastName: 'Villanueva',
    supervisorId: grace.id,
    deviceLimit: 2,
  });
  const ana = await company.hire({ firstName: 'Ana', lastName: 'Cruz', supervisorId: marco.id });
  return { ...company, ana, marco, grace };
}

export const UP_THE_LINE = { tier1Superior: 'supervisor', tier2Superior: 'next_up' };
