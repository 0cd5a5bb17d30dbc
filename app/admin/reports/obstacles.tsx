import { useNavigation } from '@react-navigation/native';
import { type Mender, whomToAsk } from '@/app/admin/payroll/menders';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { useEmployers } from '@/hooks/use-employers';
import { companyApi } from '@/shared/api/company';
import type { Obstacle, Preview } from '@/shared/api/reports';
import { countOf } from '@/shared/format';
import { type ReportKind, REPORTS } from '@/shared/report-catalogue';

const menderOfPeopleIn = (report: ReportKind): Mender =>
  REPORTS[report].group === 'banks' ? 'pay' : report === 'certificate' ? 'people' : 'numbers';

type Props = Pick<Preview, 'obstacles' | 'obstacleCount' | 'employerId'> & { report: ReportKind };

export function Obstacles({ obstacles, obstacleCount, employerId, report }: Props) {
  const { holdsForEmployer, mayCall } = useAccess();
  const { navigate } = useNavigation();
  const isSister = useEmployers().employers.findIndex(({ id }) => id === employerId) > 0;
  function open({ fixIn, employeeId }: Obstacle) {
    if (fixIn === 'employee') navigate('EmployeeForm', { id: employeeId });
    else if (fixIn === 'file_settings') navigate('FileSettings', isSister ? { employerId } : undefined);
    else if (fixIn === 'template') navigate('BankTemplate', { bank: report, ...(isSister && { employerId }) });
    else if (isSister) navigate('Employer', { id: employerId });
    else navigate('Company');
  }
  function referralFor({ fixIn, permissions }: Preview['obstacles'][number]) {
    if (fixIn === 'employee') return whomToAsk(menderOfPeopleIn(report), permissions);
    const mayMend = fixIn === 'company' ? mayCall(companyApi.update) : holdsForEmployer('payroll', employerId);
    return mayMend ? undefined : 'Ask an owner.';
  }
  return (
    <Card
      title={`Fix ${countOf(obstacleCount, 'thing')} first`}
      subtitle="The file waits, so that nobody is left out and nothing is cut short."
    >
      {obstacles.map((obstacle, index) => {
        const referral = referralFor(obstacle);
        return (
          <ListRow
            key={index}
            icon="alert-circle"
            color="rose"
            title={obstacle.name}
            detail={referral ? `${obstacle.message} ${referral}` : obstacle.message}
            onPress={referral ? undefined : () => open(obstacle)}
          />
        );
      })}
      {obstacleCount > obstacles.length && (
        <Text variant="caption">{`These are the first ${obstacles.length}. To fix many at once, import the masterlist.`}</Text>
      )}
    </Card>
  );
}
