import { useNavigation } from '@react-navigation/native';
import type { RunPeriod } from '@/app/admin/payroll/run-period';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { SEES_PAY } from '@/shared/access';
import { PAY_CHANGE_KINDS, payChangeApi } from '@/shared/api/pay-changes';
import { useApproval } from './approval';
import { CHANGE_LOOKS } from './change-looks';
import { SharedAccounts } from './shared-accounts';

/** With no checker, it shows only what staff changed for themselves, and only if there is any. */
export function RunChanges({ period }: { period: RunPeriod }) {
  const { id, status, payGroupId } = period;
  const { navigate } = useNavigation();
  const approval = useApproval(period);
  const query = useApi(payChangeApi.counts, { id }, { enabled: useAccess().holdsForGroup(SEES_PAY, payGroupId) });
  const shown = query.data?.filter(({ kind }) => approval || kind === 'own') ?? [];
  const isToBeChecked = approval !== undefined && status === 'computed';
  if (!shown.length && !isToBeChecked) return null;
  return (
    <Card title="Changed since the last cutoff" subtitle="Each with who changed it, and when.">
      {isToBeChecked && <SharedAccounts id={id} />}
      <QueryView query={query}>
        {() =>
          shown.length ? (
            <Grid columnWidth={400} gap={18}>
              {shown.map(({ kind, changes }) => (
                <ListRow
                  key={kind}
                  {...CHANGE_LOOKS[kind]}
                  title={PAY_CHANGE_KINDS[kind]}
                  trailing={
                    <Pill tone={kind === 'own' ? 'danger' : 'neutral'} label={changes.toLocaleString('en-US')} />
                  }
                  onPress={() => navigate('PayrollChanges', { id, kind })}
                />
              ))}
            </Grid>
          ) : (
            <Text color="muted">No rate, bank account, person or pay item has changed.</Text>
          )
        }
      </QueryView>
    </Card>
  );
}
