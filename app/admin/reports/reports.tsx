import { useNavigation } from '@react-navigation/native';
import { usePayGroups } from '@/app/admin/pay-groups/use-pay-groups';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Grid, Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAccess, useApiIfAllowed } from '@/hooks/use-access';
import { SEES_POSTED_PAY } from '@/shared/access';
import { payoutApi } from '@/shared/api/payouts';
import { isBank } from '@/shared/banks';
import { codesOf, groupBy } from '@/shared/collections';
import { REPORT_GROUPS, type ReportKind, REPORTS } from '@/shared/report-catalogue';
import { FileSettingsButton } from './file-settings-button';
import { lookOf } from './looks';

const coversWholeEmployer = (report: ReportKind) =>
  ['month', 'year'].includes(REPORTS[report].covers) && !REPORTS[report].narrows;

export function ReportsScreen() {
  const { holds } = useAccess();
  const { own, others } = usePayGroups(SEES_POSTED_PAY);
  const hasOnlyPartOfEmployers =
    own.length > 0 && own.every(({ employerId }) => others.some((other) => other.employerId === employerId));
  const banks = useApiIfAllowed(payoutApi.banksInUse, {}).data ?? [];
  const isInUse = (report: ReportKind) => !isBank(report) || banks.some(({ payMethod }) => payMethod === report);
  const offered = codesOf(REPORTS)
    .filter(isInUse)
    .filter((report) => holds(REPORTS[report].permission) && !(hasOnlyPartOfEmployers && coversWholeEmployer(report)));
  const { navigate } = useNavigation();
  return (
    <Screen
      wide
      eyebrow="Pay"
      title="Reports"
      subtitle={`${holds(SEES_POSTED_PAY) ? 'Pay, remit and file from posted payslips. ' : ''}Every download is logged.`}
      actions={<FileSettingsButton />}
    >
      {hasOnlyPartOfEmployers && (
        <Banner
          tone="neutral"
          title="Someone else remits and files"
          message="SSS, PhilHealth, Pag-IBIG and BIR lists and the 13th-month report cover all of an employer’s pay groups. An owner can make them, or a payroll officer or accountant who has every group."
        />
      )}
      {[...groupBy(offered, (report) => REPORTS[report].group)].map(([group, reports]) => (
        <Stack key={group} gap={10}>
          <Text variant="heading">{REPORT_GROUPS[group]}</Text>
          <Grid columnWidth={300}>
            {reports.map((report) => (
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
