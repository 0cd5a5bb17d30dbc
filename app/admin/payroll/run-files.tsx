import { useNavigation } from '@react-navigation/native';
import { FilesOfRun } from '@/app/admin/reports/files-of-run';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { useAccess } from '@/hooks/use-access';
import { countOf, formatDate } from '@/shared/format';
import type { RunPeriod } from './run-period';

/** What is left to do once a run is posted. */
export function RunFiles({ period: { id, payGroupId, payslips, held, payDate } }: { period: RunPeriod }) {
  const { navigate } = useNavigation();
  const paysOut = useAccess().holdsForGroup('payroll', payGroupId);
  return (
    <Card title="Payday" subtitle={formatDate(payDate)}>
      <ListRow
        icon="phone-portrait"
        title={`${countOf(payslips, 'payslip')} sent`}
        detail="They won’t change. A later punch, approval or raise is paid as an adjustment."
      />
      {held > 0 && (
        <ListRow
          icon="pause"
          color="gold"
          title={`${countOf(held, 'payslip')} on hold`}
          detail={`${paysOut ? 'Release' : 'A payroll officer releases'} final pay once the leaver is cleared.`}
          onPress={() => navigate('Payroll', { tab: 'held' })}
        />
      )}
      <FilesOfRun id={id} paysOut={paysOut} />
    </Card>
  );
}
