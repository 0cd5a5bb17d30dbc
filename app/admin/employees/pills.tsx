import { Pill } from '@/components/ui/pill';
import { type EmployeeFields, EMPLOYMENT_STATUSES } from '@/shared/api/employees';
import { formatDate } from '@/shared/format';

export const EnrolledPill = ({ enrolled }: { enrolled: boolean }) => (
  <Pill tone={enrolled ? 'good' : 'warning'} label={enrolled ? 'Enrolled' : 'Not enrolled'} />
);

export function StatusPill({
  employee: { employmentStatus, separatedOn },
}: {
  employee: Pick<EmployeeFields, 'employmentStatus' | 'separatedOn'>;
}) {
  if (separatedOn) return <Pill tone="warning" label={`Until ${formatDate(separatedOn)}`} />;
  return <Pill tone={employmentStatus === 'regular' ? 'good' : 'info'} label={EMPLOYMENT_STATUSES[employmentStatus]} />;
}
