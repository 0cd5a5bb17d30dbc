import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { RequestView } from '@/components/requests/request-view';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { useApi } from '@/hooks/use-api';
import { cashReleaseApi } from '@/shared/api/cash-requests';
import type { Received } from '@/shared/contract/route';
import { ReleaseButtons } from './release-buttons';

function Related({ deductionId, earningId, earlierClaimId }: Received<typeof cashReleaseApi.get>) {
  const { navigate, dispatch } = useNavigation();
  if (!deductionId && !earningId && !earlierClaimId) return null;
  return (
    <Card>
      {earlierClaimId && (
        <ListRow
          icon="copy"
          color="rose"
          title="The claim that it looks like"
          onPress={() => dispatch(StackActions.push('CashRequest', { id: earlierClaimId }))}
        />
      )}
      {deductionId && (
        <ListRow
          icon="remove-circle"
          color="rose"
          title="Its loan"
          detail="The balance, the instalments and early payments"
          onPress={() => navigate('Deduction', { id: deductionId })}
        />
      )}
      {earningId && (
        <ListRow
          icon="wallet"
          color="green"
          title="Its line on the payslip"
          onPress={() => navigate('Allowance', { id: earningId })}
        />
      )}
    </Card>
  );
}

export function CashRequestScreen({ route }: StaticScreenProps<{ id: string }>) {
  const query = useApi(cashReleaseApi.get, route.params);
  const request = query.data;
  const stage = request?.cash?.stage;
  return (
    <RequestView
      query={query}
      buttons={request?.changeable && stage && stage !== 'paid' && <ReleaseButtons request={request} />}
    >
      {request && <Related {...request} />}
    </RequestView>
  );
}
