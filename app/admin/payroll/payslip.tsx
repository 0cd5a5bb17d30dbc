import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { DownloadButton } from '@/components/download-button';
import { PayslipView } from '@/components/payslip/payslip-view';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useAccess } from '@/hooks/use-access';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { saveDownload } from '@/lib/download';
import { SEES_TIME } from '@/shared/access';
import { payslipApi } from '@/shared/api/payslips';
import { reportApi } from '@/shared/api/reports';
import type { Received } from '@/shared/contract/route';
import { withEmployer } from '@/shared/employer-wording';
import { formatRange } from '@/shared/format';
import { formatPeso, totalOf } from '@/shared/money';
import { ClearanceCard } from './clearance-card';
import { includesAny } from './menders';
import { RecomputeButton } from './recompute-button';

const QUESTIONS = {
  hold: {
    title: 'Hold this pay?',
    message: 'It stays out of bank files until you release it. The employee is told.',
    action: 'Hold',
  },
  release: {
    title: 'Release this pay?',
    message: 'It can then go into a bank file. The employee is told.',
    action: 'Release',
  },
};

function PostedActions({
  payslip: { id, held, employeeId, payPeriodId, payGroupId, permissions },
}: {
  payslip: Received<typeof payslipApi.get>;
}) {
  const { holdsForGroup } = useAccess();
  const { navigate } = useNavigation();
  const hold = useAction(() => call(payslipApi.hold, { id, held: !held }), {
    confirm: QUESTIONS[held ? 'release' : 'hold'],
    done: 'Saved',
  });
  return (
    <>
      <DownloadButton
        label="PDF"
        save={() => saveDownload(reportApi.download, { report: 'payslips', payPeriodId, employeeId })}
      />
      {permissions.includes('pay') && (
        <Button
          size="small"
          kind="secondary"
          icon="create-outline"
          label="Adjust"
          onPress={() => navigate('Adjustment', { employeeId })}
        />
      )}
      {holdsForGroup('payroll', payGroupId) && (
        <Button
          size="small"
          kind={held ? 'primary' : 'secondary'}
          icon={held ? 'lock-open-outline' : 'pause'}
          label={held ? 'Release pay' : 'Hold pay'}
          busy={hold.busy}
          onPress={hold.run}
        />
      )}
    </>
  );
}

export function AdminPayslipScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { navigate } = useNavigation();
  const query = useApi(payslipApi.get, route.params);
  const { data } = query;
  const { holdsForGroup } = useAccess();
  const runsPayroll = data && holdsForGroup('payroll', data.payGroupId);
  return (
    <Screen
      back
      eyebrow="Payslip"
      title={data?.employeeName ?? 'Payslip'}
      subtitle={data && withEmployer(formatRange(data), data.employerName)}
      actions={
        data &&
        (data.posted ? (
          <PostedActions payslip={data} />
        ) : (
          runsPayroll && <RecomputeButton id={data.payPeriodId} employeeId={data.employeeId} />
        ))
      }
    >
      <QueryView query={query}>
        {(payslip) => (
          <>
            {!payslip.posted && (
              <Banner tone="warning" message="This is a draft. The employee sees it once the period is posted." />
            )}
            {runsPayroll && payslip.posted && payslip.held && payslip.kind === 'final' && (
              <ClearanceCard payslipId={payslip.id} />
            )}
            <PayslipView
              payslip={payslip}
              onOpenDay={
                includesAny(payslip.permissions, SEES_TIME)
                  ? (date) => navigate('AttendanceDay', { employeeId: payslip.employeeId, date })
                  : undefined
              }
            >
              <Card title="Employer cost" subtitle="The employee doesn’t see this card.">
                <Fact label="Gross pay" value={formatPeso(payslip.gross)} />
                {payslip.employerCosts.map(({ label, amount }) => (
                  <Fact key={label} label={label} value={formatPeso(amount)} />
                ))}
                <Fact strong label="In all" value={formatPeso(payslip.gross + totalOf(payslip.employerCosts))} />
                {payslip.officeCosts.length > 0 && <Divider />}
                {payslip.officeCosts.map(({ officeName, client, cost }) => (
                  <Fact
                    key={officeName}
                    label={client ? `${officeName}, for ${client}` : officeName}
                    value={formatPeso(cost)}
                  />
                ))}
              </Card>
            </PayslipView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
