import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { useApi } from '@/hooks/use-api';
import { LEAVE_KINDS } from '@/shared/api/leave';
import { sssBenefitApi } from '@/shared/api/sss-benefits';
import { formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { StatusPill } from './status-pill';

export function EmployeeBenefits({ employeeId }: { employeeId: string }) {
  const { navigate } = useNavigation();
  const benefits = useApi(sssBenefitApi.list, { employeeId }).data?.rows;
  if (!benefits?.length) return null;
  return (
    <Card title="SSS benefits">
      {benefits.map(({ requestId, kind, status, claim, ...leave }) => (
        <ListRow
          key={requestId}
          icon={kind === 'maternity' ? 'heart' : 'medkit'}
          color="rose"
          title={`${LEAVE_KINDS[kind]}, ${formatRange(leave)}`}
          detail={claim && formatPeso(claim.sssBenefit)}
          trailing={<StatusPill status={status} />}
          onPress={() => navigate('SssBenefit', { requestId })}
        />
      ))}
    </Card>
  );
}
