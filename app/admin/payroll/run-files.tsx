import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { countOf, formatDate } from '@/shared/format';
import type { RunPeriod } from './run-period';

/** What is left to do once a run is posted. */
export function RunFiles({
  period: { payslips, held, payDate },
  onShowHeld,
}: {
  period: RunPeriod;
  onShowHeld: () => void;
}) {
  return (
    <Card title="Payday" subtitle={formatDate(payDate)}>
      <ListRow
        icon="phone-portrait"
        title={`${countOf(payslips, 'payslip')} sent`}
        detail="Each person can read theirs in the app, line by line."
      />
      {held > 0 && (
        <ListRow
          icon="pause"
          color="gold"
          title={`${countOf(held, 'payslip')} on hold`}
          detail="Release final pay once the leaver is cleared."
          onPress={onShowHeld}
        />
      )}
      <ListRow
        icon="lock-closed"
        color="blue"
        title="These payslips won’t change"
        detail="A later punch, approval or raise is paid as an adjustment."
      />
    </Card>
  );
}
