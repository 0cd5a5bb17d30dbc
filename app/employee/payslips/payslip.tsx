import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { PayslipView } from '@/components/payslip/payslip-view';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { payslipApi } from '@/shared/api/payslips';
import { profileApi } from '@/shared/api/profile';
import { formatRange } from '@/shared/format';

export function PayslipScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { navigate } = useNavigation();
  const query = useApi(payslipApi.myPayslip, route.params);
  const hasLeft = useApi(profileApi.get, {}).data?.hasLeft;
  return (
    <Screen back eyebrow="Payslip" title={query.data ? formatRange(query.data) : 'Payslip'}>
      <QueryView query={query}>
        {(payslip) => (
          <PayslipView payslip={payslip} onOpenDay={hasLeft ? undefined : (date) => navigate('Day', { date })} />
        )}
      </QueryView>
    </Screen>
  );
}
