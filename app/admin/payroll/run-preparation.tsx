import { useNavigation } from '@react-navigation/native';
import { useLinkTo } from '@/app/admin/shell/gates';
import { ActionCard, Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import type { RunPeriod } from './run-period';
import { useOpenAttendance } from './run-steps';

export function RunPreparation({ period }: { period: RunPeriod }) {
  const { navigate } = useNavigation();
  const linkTo = useLinkTo();
  const openAttendance = useOpenAttendance(period);
  const { holdsForGroup } = useAccess();
  const regular = period.kind === 'regular';
  if (!holdsForGroup(['pay', 'payroll'], period.payGroupId))
    return (
      <Card>
        <EmptyState
          icon="calculator"
          title="No draft yet"
          message="It shows here once a payroll officer computes it."
        />
      </Card>
    );
  return (
    <>
      <Text variant="heading">Before you compute</Text>
      <Grid columnWidth={220}>
        {regular && (
          <ActionCard
            icon="calendar"
            label="Review attendance"
            detail="A day with a missing punch is unpaid until it is corrected."
            onPress={openAttendance}
          />
        )}
        {regular && (
          <ActionCard
            icon="gift"
            color="blue"
            label="Allowances and other pay"
            detail="Add this cutoff’s commissions and bonuses."
            onPress={() => navigate('Allowances')}
          />
        )}
        {regular && (
          <ActionCard
            icon="remove-circle"
            color="rose"
            label="Loans and deductions"
            detail="Add new ones. Balances move only when you post."
            onPress={() => navigate('Deductions')}
          />
        )}
        {period.kind === 'thirteenth_month' ? (
          <ActionCard
            icon="cloud-upload"
            color="blue"
            label="Opening balances"
            detail="Basic pay from before Tapat counts only once it is entered."
            onPress={linkTo('Imports')}
          />
        ) : (
          <ActionCard
            icon="create"
            color="gold"
            label="Adjustments"
            detail="Corrections to posted pay go into this run."
            onPress={() => navigate('Adjustments')}
          />
        )}
      </Grid>
    </>
  );
}
