import { useWindowDimensions } from 'react-native';
import { useDestinations } from '@/app/employee/shell/use-destinations';
import { ActionCard } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';

/** Holds “Announcements” on one line. */
const CARD_WIDTH = 155;

export function QuickActions() {
  const { fontScale } = useWindowDimensions();
  const to = useDestinations();
  return (
    <Grid columnWidth={CARD_WIDTH * fontScale}>
      {[to.approvals, to.announcements, to.fileRequest, to.team, to.timeRecords, to.payslips].map(
        (each) => each && <ActionCard key={each.label} {...each} />,
      )}
    </Grid>
  );
}
