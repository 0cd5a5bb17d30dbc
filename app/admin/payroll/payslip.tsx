import type { StaticScreenProps } from '@react-navigation/native';
import { PayslipView } from '@/components/payslip/payslip-view';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { payslipApi } from '@/shared/api/payslips';
import { formatRange } from '@/shared/format';

export function AdminPayslipScreen({ route }: StaticScreenProps<{ id: string }>) {
  const query = useApi(payslipApi.get, route.params);
  return (
    <Screen
      back
      eyebrow="Payslip"
      title={query.data?.employeeName ?? 'Payslip'}
      subtitle={query.data && formatRange(query.data)}
    >
      <QueryView query={query}>{(payslip) => <PayslipView payslip={payslip} />}</QueryView>
    </Screen>
  );
}
