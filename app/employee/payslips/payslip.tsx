import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { DownloadButton } from '@/components/download-button';
import { PayslipView } from '@/components/payslip/payslip-view';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { saveDownload } from '@/lib/download';
import { payslipApi } from '@/shared/api/payslips';
import { profileApi } from '@/shared/api/profile';
import { reportApi } from '@/shared/api/reports';
import { formatRange } from '@/shared/format';

export function PayslipScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { navigate } = useNavigation();
  const query = useApi(payslipApi.myPayslip, route.params);
  const hasLeft = useApi(profileApi.get, {}).data?.hasLeft;
  const save = () => saveDownload(reportApi.downloadMine, { report: 'payslips', payPeriodId: query.data?.payPeriodId });
  return (
    <Screen
      back
      eyebrow="Payslip"
      title={query.data ? formatRange(query.data) : 'Payslip'}
      actions={query.data && <DownloadButton label="Download PDF" save={save} />}
    >
      <QueryView query={query}>
        {(payslip) => (
          <PayslipView payslip={payslip} onOpenDay={hasLeft ? undefined : (date) => navigate('Day', { date })} />
        )}
      </QueryView>
    </Screen>
  );
}
