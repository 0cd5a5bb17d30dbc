import { usePayGroups } from '@/app/admin/pay-groups/use-pay-groups';
import { useApi } from '@/hooks/use-api';
import { useEmployers } from '@/hooks/use-employers';
import { employmentApi } from '@/shared/api/employments';
import type { CalendarDate } from '@/shared/calendar';
import { type ReportKind, REPORTS } from '@/shared/report-catalogue';

interface Named {
  report: ReportKind;
  employerId?: string;
  employeeId?: string;
  employmentId?: string;
}

/** The employers or employments that a file could be about, and the one that it is. A run has only its own. */
export function useWhose({ report, employerId, employeeId, employmentId }: Named, today: CalendarDate) {
  const { query, several, allOptions } = useEmployers();
  const isOfRun = REPORTS[report].covers === 'run';
  const needsHistory = Boolean(employeeId) && !isOfRun && (several || report === 'final_pay');
  const history = useApi(employmentApi.timeline, { id: employeeId ?? '' }, { enabled: needsHistory });
  const employments = history.data?.employments ?? [];
  const groups = usePayGroups(REPORTS[report].permission);
  const loaded = !query.isLoading && !history.isLoading && !(several && groups.isLoading);

  if (report === 'final_pay') {
    const ended = employments.filter(({ separatedOn }) => separatedOn);
    const chosen = ended.find(({ id }) => id === employmentId) ?? ended.at(-1) ?? employments.at(-1);
    return { loaded, employers: [], ended, whose: { employmentId: chosen?.id } };
  }
  if (isOfRun || !several) return { loaded, employers: [], ended: [], whose: {} };

  const employers = allOptions.filter(
    ({ value }) => !employeeId || employments.some((each) => each.employerId === value),
  );
  const present = employments.findLast(({ hiredOn }) => hiredOn <= today)?.employerId;
  const named = employers.find(({ value }) => value === employerId)?.value;
  const usersOwn = employers.find(({ value }) => groups.own.some((group) => group.employerId === value))?.value;
  return { loaded, employers, ended: [], whose: { employerId: named ?? present ?? usersOwn ?? employers[0]?.value } };
}
