import { Banner } from '@/components/ui/banner';
import { BarChart } from '@/components/ui/bar-chart';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/rows';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { call } from '@/lib/api';
import type { PayMethod } from '@/shared/api/file-settings';
import { BATCH_WAITS_FOR_PAYROLL, payoutApi } from '@/shared/api/payouts';
import type { reportApi, ReportChoice } from '@/shared/api/reports';
import type { Received } from '@/shared/contract/route';
import { formatPeso } from '@/shared/money';
import type { FileFormat, ReportKind } from '@/shared/report-catalogue';
import { TemplateLink } from './bank-template/template-row';
import { DownloadWithProgress } from './download-with-progress';
import { DroppedPay, MovedPay } from './dropped-pay';
import { lookOf } from './looks';
import { Obstacles } from './obstacles';
import { ReleaseCard } from './release-card';

const UNTRIED = 'No bank has tried this layout. Ask yours to test a file before the first payday.';
const UNTRIED_BY_FUND = 'Pag-IBIG has not tried this layout. Ask your branch to test a file first.';
const CAUTIONS: Partial<Record<FileFormat, string>> = {
  bank: UNTRIED,
  bank_fixed: UNTRIED,
  bank_short: UNTRIED,
  bizlink: UNTRIED,
  bank_csv: 'Arrange its columns under File settings. If your bank gave you a template, choose that format instead.',
  template: 'Open the first file and check it before you upload it.',
  xendit: 'Xendit has not tried this file. Check the channel code that it shows before you approve the first batch.',
  pagibig_sheet: UNTRIED_BY_FUND,
  pagibig_text: UNTRIED_BY_FUND,
  xero: 'Its account codes, tax rate and tracking must be in your Xero. Set them under File settings.',
  quickbooks:
    'Its account names must be in your QuickBooks. Set them under File settings, and turn account numbers off while you import.',
  dat: 'Pass this file through BIR’s validation module before you submit it.',
};

const NO_DAYS = 'Nobody was scheduled on these dates. Choose others.';
const WHY_EMPTY: Partial<Record<ReportKind, string>> = {
  final_pay: 'It is ready once their separation is recorded, and the period of their last day is posted.',
  loan_ledger: 'No loan was open in this year.',
  leave_balances: 'Nobody had a kind of leave with credits on this date.',
  time_records: NO_DAYS,
  attendance: NO_DAYS,
};

type Payout = NonNullable<Received<typeof reportApi.preview>['payout']>;

const isMade = ({ batch, batches }: Payout) => batches.some((each) => each.batch === batch && each.madeAt);

/** The choice for the batch on show, which its first download makes. */
async function withBatch(choice: ReportChoice, payout: Payout | undefined) {
  if (!payout) return choice;
  const { batch, digest, creditDate: date } = payout;
  if (isMade(payout)) return { ...choice, batch, date, digest };
  const wanted = {
    id: choice.payPeriodId!,
    payMethod: choice.report as PayMethod,
    format: choice.format,
    date,
    digest,
  };
  return { ...choice, date, ...(await call(payoutApi.makeBatch, wanted)) };
}

export function FilePreview({
  choice,
  preview,
  paysOut,
}: {
  choice: ReportChoice;
  preview: Received<typeof reportApi.preview>;
  /** The user makes this run's batches. */
  paysOut: boolean;
}) {
  const { subject, employerId, employerName, people, totals, warnings, obstacleCount, payout, release, charts } =
    preview;
  const waitsForPayroll = payout && !isMade(payout) && !paysOut;
  const caution = choice.format && CAUTIONS[choice.format];
  return (
    <>
      {obstacleCount > 0 && people > 0 && <Obstacles {...preview} report={choice.report} />}
      {warnings.map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      {payout && payout.dropped.length > 0 && (
        <DroppedPay {...payout} payMethod={choice.report as PayMethod} paysOut={paysOut} />
      )}
      {people ? (
        <Card title={subject} subtitle={employerName ?? undefined}>
          <Fact label="People" value={people.toLocaleString('en-US')} />
          {totals.map(({ label, amount }, index) => (
            <Fact key={label} label={label} value={formatPeso(amount)} strong={index === totals.length - 1} />
          ))}
          {waitsForPayroll ? (
            <Banner message={BATCH_WAITS_FOR_PAYROLL} />
          ) : (
            <DownloadWithProgress
              prepare={() => withBatch(choice, payout)}
              disabled={obstacleCount > 0 || Boolean(payout?.dropped.length)}
            />
          )}
          {caution && !waitsForPayroll && <Text variant="caption">{caution}</Text>}
        </Card>
      ) : (
        <EmptyState
          {...lookOf(choice.report)}
          title="Nothing to put in this file"
          message={
            WHY_EMPTY[choice.report] ??
            (payout
              ? 'Nobody in this run is waiting to be paid this way.'
              : 'No posted payslip has anything for it. Choose another period.')
          }
        />
      )}
      {choice.format === 'template' && <TemplateLink bank={choice.report} employerId={employerId} />}
      {paysOut && payout && payout.bankNamedSince.length > 0 && <MovedPay {...payout} />}
      {release && choice.year && people > 0 && (
        <ReleaseCard {...release} year={choice.year} employerId={employerId} employeeId={choice.employeeId} />
      )}
      {charts?.map(({ title, bars }, index) => (
        <Card key={title} title={title}>
          <BarChart
            label={title}
            series={[{ label: title, color: index % 2 ? 'gold' : 'green' }]}
            bars={bars.map(({ label, value }) => ({ label, values: [value] }))}
          />
        </Card>
      ))}
    </>
  );
}
