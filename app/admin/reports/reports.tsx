import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/ui/card';
import { Grid, Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { codesOf } from '@/shared/collections';
import { REPORT_GROUPS, REPORTS } from '@/shared/report-catalogue';
import { FileSettingsButton } from './file-settings-button';
import { lookOf } from './looks';

export function ReportsScreen() {
  const { navigate } = useNavigation();
  return (
    <Screen
      wide
      eyebrow="Pay"
      title="Reports"
      subtitle="Pay, remit and file from posted payslips. Every download is logged."
      actions={<FileSettingsButton />}
    >
      {codesOf(REPORT_GROUPS).map((group) => (
        <Stack key={group} gap={10}>
          <Text variant="heading">{REPORT_GROUPS[group]}</Text>
          <Grid columnWidth={300}>
            {codesOf(REPORTS)
              .filter((report) => REPORTS[report].group === group)
              .map((report) => (
                <Card
                  key={report}
                  style={{ flexGrow: 1, justifyContent: 'center' }}
                  onPress={() => navigate('Report', { report })}
                >
                  <ListRow {...lookOf(report)} title={REPORTS[report].title} detail={REPORTS[report].purpose} />
                </Card>
              ))}
          </Grid>
        </Stack>
      ))}
    </Screen>
  );
}
