import { useDestinations } from '@/app/employee/shell/use-destinations';
import { ActionCard } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';

export function QuickActions() {
  const to = useDestinations();
  return (
    <Grid columnWidth={135}>
      {[to.kiosk, to.approvals, to.announcements, to.fileRequest, to.team, to.timeRecords, to.payslips].map(
        (each) => each && <ActionCard key={each.label} {...each} />,
      )}
    </Grid>
  );
}
