import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { WaitingCard } from '@/components/requests/waiting-card';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { adminApprovalApi } from '@/shared/api/approvals';
import { paydayApi } from '@/shared/api/pay-groups';
import type { requestApi } from '@/shared/api/requests';
import type { Sent } from '@/shared/contract/route';
import { formatRange } from '@/shared/format';
import { RequestTable } from './request-table';

type Filters = Pick<Sent<typeof requestApi.all>, 'status' | 'type' | 'approverId' | 'payPeriodId'>;

export function AdminRequestsScreen({ route }: StaticScreenProps<Filters | undefined>) {
  const { navigate } = useNavigation();
  const [, setParams] = useScreenParams();
  const payPeriodId = route.params?.payPeriodId;
  const period = useApi(paydayApi.get, { id: payPeriodId ?? '' }, { enabled: Boolean(payPeriodId) }).data;
  return (
    <Screen
      wide
      eyebrow="Time"
      title="Requests"
      subtitle={period && `Only those in the ${formatRange(period)} cutoff of ${period.payGroupName}.`}
      actions={
        <>
          {payPeriodId && (
            <Button
              kind="secondary"
              size="small"
              label="Show all cutoffs"
              onPress={() => setParams({ payPeriodId: undefined })}
            />
          )}
          <Button size="small" icon="add" label="File request" onPress={() => navigate('AdminFileRequest')} />
        </>
      }
    >
      <WaitingCard api={adminApprovalApi} onPress={() => navigate('AdminApprovals')} />
      <RequestTable payPeriodId={payPeriodId} />
    </Screen>
  );
}
