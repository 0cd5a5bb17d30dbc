import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { DownloadButton } from '@/components/download-button';
import { PayslipView } from '@/components/payslip/payslip-view';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { useIsEmployed } from '@/hooks/use-person';
import { saveDownload } from '@/lib/download';
import { payslipApi } from '@/shared/api/payslips';
import { reportApi } from '@/shared/api/reports';
import { formatRange } from '@/shared/format';
import { t } from '@/shared/translate';

export function PayslipScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { navigate } = useNavigation();
  const query = useApi(payslipApi.myPayslip, route.params);
  const employed = useIsEmployed();
  const save = () => saveDownload(reportApi.downloadMine, { report: 'payslips', payPeriodId: query.data?.payPeriodId });
  return (
    <Screen
      back
      eyebrow={t('Payslip')}
      title={query.data ? formatRange(query.data) : t('Payslip')}
      subtitle={query.data?.employerName ?? undefined}
      footer={query.data && <DownloadButton label={t('Download PDF')} save={save} />}
    >
      <QueryView query={query}>
        {(payslip) => (
          <PayslipView payslip={payslip} onOpenDay={employed ? (date) => navigate('Day', { date }) : undefined} />
        )}
      </QueryView>
    </Screen>
  );
}
