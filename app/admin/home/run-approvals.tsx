import { useNavigation } from '@react-navigation/native';
import { APPROVAL_TONES, useApprovalsUnderWay } from '@/app/admin/payroll/checker/approval';
import { titleOfRun } from '@/app/admin/payroll/run-period';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { APPROVAL_STATES } from '@/shared/api/maker-checker';
import { countOf } from '@/shared/format';

export function RunApprovals() {
  const { navigate } = useNavigation();
  const { runs } = useApprovalsUnderWay();
  if (!runs.length) return null;
  return (
    <Card title="Payroll approvals">
      {runs.map(({ state, payoutsToCheck, ...run }) => (
        <ListRow
          key={run.id}
          icon="shield-checkmark"
          color="violet"
          title={titleOfRun(run)}
          detail={run.payGroupName}
          trailing={
            payoutsToCheck ? (
              <Pill tone="warning" label={`${countOf(payoutsToCheck, 'payslip')} to confirm`} />
            ) : (
              <Pill tone={APPROVAL_TONES[state]} label={APPROVAL_STATES[state]} />
            )
          }
          onPress={() => navigate('PayrollRun', { id: run.id })}
        />
      ))}
    </Card>
  );
}
