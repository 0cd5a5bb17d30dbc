import { useNavigation } from '@react-navigation/native';
import { UnconfirmedNotice } from '@/app/employee/shell/unconfirmed-notice';
import { PayslipPills } from '@/components/payslip/payslip-pills';
import { Card } from '@/components/ui/card';
import { ListScreen } from '@/components/ui/list-screen';
import { Amount, ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { useApi, useEndlessApi } from '@/hooks/use-api';
import { useLastSeen } from '@/lib/last-seen';
import { payslipApi } from '@/shared/api/payslips';
import { reportApi } from '@/shared/api/reports';
import { withEmployer } from '@/shared/employer-wording';
import { formatDay, formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { t } from '@/shared/translate';
import { LoansCard } from './loans-card';
import { PaySoFarCards } from './pay-so-far';
import { TaxFormsCard } from './tax-forms-card';

const heading = () => ({ eyebrow: t('Your pay'), title: t('Payslips') });

function PayslipList() {
  const { navigate } = useNavigation();
  const employers = useApi(reportApi.myEmployers, {}).data ?? [];
  const nameOfEmployer = (id: string) =>
    employers.length > 1 ? employers.find(({ employerId }) => employerId === id)?.employerName : null;
  const query = useEndlessApi(payslipApi.mine, {});
  return (
    <ListScreen
      {...heading()}
      query={query}
      items={query.data}
      keyOf={(payslip) => payslip.id}
      renderItem={(payslip) => (
        <Card onPress={() => navigate('Payslip', { id: payslip.id })}>
          <ListRow
            icon="wallet"
            title={formatRange(payslip)}
            detail={withEmployer(
              t('Payday {{date}}', { date: formatDay(payslip.payDate) }),
              nameOfEmployer(payslip.employerId),
            )}
            trailing={<Amount value={formatPeso(payslip.net)} note={t('Net pay')} />}
          />
          <PayslipPills payslip={payslip} />
        </Card>
      )}
      empty={{
        icon: 'wallet',
        title: t('No payslips yet'),
        message: t('Your first one shows here when HR posts the cutoff.'),
      }}
    >
      <PaySoFarCards />
      <LoansCard />
      <TaxFormsCard />
    </ListScreen>
  );
}

export function PayslipsScreen() {
  if (!useLastSeen('person')?.unconfirmed) return <PayslipList />;
  return (
    <Screen {...heading()}>
      <UnconfirmedNotice />
    </Screen>
  );
}
