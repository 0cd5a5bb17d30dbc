import { RemoteWorkCard } from '@/app/admin/remote-work/remote-work-card';
import { EmployeeDocuments } from '@/app/admin/reports/employee-documents';
import { IfAllowed } from '@/components/access';
import { Banner } from '@/components/ui/banner';
import { Columns } from '@/components/ui/columns';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { ENROLS_FACES } from '@/shared/access';
import { deviceApi } from '@/shared/api/devices';
import { employeeApi, NEEDED_FOR_PAY, NEEDS } from '@/shared/api/employees';
import { workforceApi } from '@/shared/api/workforce';
import { ContributionsCard } from './contributions-card';
import { DevicesCard } from './devices-card';
import { EmploymentCard } from './employment-card';
import { EnrolmentCard } from './enrolment-card';
import { type EmployeeProps, PayDetailsCard } from './fact-cards';
import { OpenItemsCard } from './open-items';
import { StandingCard } from './standing-card';
import { TimelineCard } from './timeline/timeline-card';
import { useRecordAccess } from './use-record-access';

export function EmployeeOverview({ employee }: EmployeeProps) {
  const { id, archived, separatedOn, payGroupId } = employee;
  const { sees } = useRecordAccess();
  const remedy = useAccess().mayCall(employeeApi.update) ? 'Edit' : 'New schedule';
  const missing = (useApi(workforceApi.needsOf, { id }).data ?? []).filter((need) => NEEDED_FOR_PAY.includes(need));
  return (
    <>
      {archived && (
        <Banner
          tone="warning"
          title="This account is deactivated"
          message={`They can’t sign in.${payGroupId && !separatedOn ? ' They stay on the payroll until you record their separation.' : ''}`}
        />
      )}
      {missing.length > 0 && (
        <Banner
          tone="danger"
          title="They would go unpaid"
          message={`${missing.map((need) => NEEDS[need]).join('. ')}. Choose ${remedy} to complete their record.`}
        />
      )}
      <Columns
        first={
          <>
            <EmploymentCard employee={employee} />
            <TimelineCard id={id} />
            {sees('tin') && <PayDetailsCard employee={employee} />}
          </>
        }
        second={
          <>
            {sees('sssCoverage') && <ContributionsCard id={id} />}
            {separatedOn && <OpenItemsCard id={id} separatedOn={separatedOn} />}
            <IfAllowed to={ENROLS_FACES}>
              <EnrolmentCard employeeId={id} />
            </IfAllowed>
            <IfAllowed to={deviceApi.ofEmployee}>
              <DevicesCard employeeId={id} />
            </IfAllowed>
            {!archived && <RemoteWorkCard id={id} />}
            <EmployeeDocuments id={id} separatedOn={separatedOn} />
            <IfAllowed to={[employeeApi.archive, workforceApi.invite]}>
              <StandingCard employee={employee} />
            </IfAllowed>
          </>
        }
      />
    </>
  );
}
