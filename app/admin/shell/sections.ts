import { accessSections } from '@/app/admin/access/screens';
import { announcementSections } from '@/app/admin/announcements/screens';
import { attendanceSections } from '@/app/admin/attendance/screens';
import { auditSections } from '@/app/admin/audit/screens';
import { cashRequestSections } from '@/app/admin/cash-requests/screens';
import { companySections } from '@/app/admin/company/screens';
import { employeeSections } from '@/app/admin/employees/screens';
import { homeSections } from '@/app/admin/home/screens';
import { importSections } from '@/app/admin/imports/screens';
import { lawSections } from '@/app/admin/law/screens';
import { leaveSections } from '@/app/admin/leave/screens';
import { officeSections } from '@/app/admin/offices/screens';
import { payGroupSections } from '@/app/admin/pay-groups/screens';
import { payItemSections } from '@/app/admin/pay-items/screens';
import { payrollSections } from '@/app/admin/payroll/screens';
import { privacySections } from '@/app/admin/privacy/screens';
import { punchReviewSections } from '@/app/admin/punch-review/screens';
import { reportSections } from '@/app/admin/reports/screens';
import { requestSections } from '@/app/admin/requests/screens';
import { rosterSections } from '@/app/admin/roster/screens';
import { scheduleSections } from '@/app/admin/schedules/screens';
import type { Section } from '@/app/admin/section';
import { serviceChargeSections } from '@/app/admin/service-charges/screens';
import { signInSections } from '@/app/admin/sign-ins/screens';
import { sssBenefitSections } from '@/app/admin/sss-benefits/screens';
import { useAccess, useApiIfAllowed } from '@/hooks/use-access';
import { useRequestTypes } from '@/hooks/use-request-types';
import { serviceChargeApi } from '@/shared/api/service-charges';
import { type AdminScreen, useMayOpen } from './gates';

/** The sidebar, by group. */
export const SECTIONS: Record<string, Section[]> = {
  Overview: [...homeSections],
  People: [...employeeSections, ...officeSections, ...announcementSections],
  Time: [
    ...attendanceSections,
    ...rosterSections,
    ...punchReviewSections,
    ...requestSections,
    ...leaveSections,
    ...scheduleSections,
  ],
  Pay: [
    ...payrollSections,
    ...reportSections,
    ...payItemSections,
    ...cashRequestSections,
    ...serviceChargeSections,
    ...sssBenefitSections,
    ...payGroupSections,
    ...lawSections,
  ],
  Company: [
    ...importSections,
    ...companySections,
    ...accessSections,
    ...signInSections,
    ...privacySections,
    ...auditSections,
  ],
};

export type SectionGroup = { group: string; sections: Section[] };

/** Those that the user's roles can open. */
export function useSections(): SectionGroup[] {
  const mayOpen = useMayOpen();
  const { holds } = useAccess();
  const inOwnWords = ({ forReaders, ...section }: Section) =>
    forReaders && !holds(forReaders.without) ? { ...section, label: forReaders.label } : section;
  return Object.entries(SECTIONS)
    .map(([group, sections]) => ({ group, sections: sections.filter(({ screen }) => mayOpen(screen)).map(inOwnWords) }))
    .filter(({ sections }) => sections.length > 0);
}

/** The sidebar leaves out what the company doesn't use. The search still finds it. */
export function useListedSections(): SectionGroup[] {
  const isUsed: Partial<Record<AdminScreen, boolean>> = {
    CashRequests: useRequestTypes().offersCash,
    ServiceCharges: useApiIfAllowed(serviceChargeApi.standing, {}).data?.isUsed ?? false,
  };
  return useSections().map(({ group, sections }) => ({
    group,
    sections: sections.filter(({ screen }) => isUsed[screen] ?? true),
  }));
}
