import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import type { Payslip } from '@/shared/api/payslips';
import { yearOf } from '@/shared/calendar';
import { formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { wordDaysPaidAhead } from '@/shared/pay-wording/paid-ahead';
import { wordDaysFromTotals } from '@/shared/pay-wording/time-totals';
import { grossToNet, wordNetChange, YEAR_TO_DATE_HIDDEN } from '@/shared/pay-wording/totals';
import { t } from '@/shared/translate';
import { Headline } from './headline';
import type { Tracing } from './line';
import { LineSections } from './line-sections';
import { PayslipPills } from './payslip-pills';
import { SinceLastCard } from './since-last';

function headlineOf({ net, setOff, held, payDate }: Payslip) {
  if (net < 0) return t('Comes off the held final pay');
  if (setOff > 0) return t('Net pay, before clearance');
  return held ? t('Net pay, once HR releases it') : t('Net pay on {{date}}', { date: formatDate(payDate) });
}

export function PayslipView({
  payslip,
  onOpenDay,
  children,
}: Pick<Tracing, 'onOpenDay'> & { payslip: Payslip; children?: ReactNode }) {
  const { yearToDate, loans, sinceLast } = payslip;
  const paidAhead = wordDaysPaidAhead(payslip.days);
  const fromTotals = wordDaysFromTotals(payslip.days);
  return (
    <>
      <Card>
        <PayslipPills payslip={payslip} />
        <Headline label={headlineOf(payslip)} amount={payslip.net} />
        {sinceLast && <Text variant="caption">{wordNetChange(payslip.net - sinceLast.net)}</Text>}
        {payslip.setOff > 0 && (
          <>
            <Fact label={t('Taken on a later payslip')} value={formatPeso(-payslip.setOff)} />
            <Fact strong label={t('Left to pay out')} value={formatPeso(payslip.net - payslip.setOff)} />
          </>
        )}
        <Divider />
        {grossToNet(payslip).map(({ label, amount }) => (
          <Fact key={label} label={label} value={formatPeso(amount)} />
        ))}
        <Text variant="caption">{t('Open any line below to see how it was worked out.')}</Text>
      </Card>
      {paidAhead && <Banner message={paidAhead} />}
      {fromTotals && <Banner message={fromTotals} />}
      <LineSections lines={payslip.lines} evidence={payslip} onOpenDay={onOpenDay} />
      {sinceLast && <SinceLastCard last={sinceLast} net={payslip.net} />}
      {children}
      {loans.length > 0 && (
        <Card title={t('Loan balances')} subtitle={t('After this payslip')}>
          {loans.map(({ id, name, balance }) => (
            <Fact key={id} label={name} value={formatPeso(balance)} />
          ))}
        </Card>
      )}
      <Card title={t('{{year}} to date', { year: yearOf(payslip.payDate) })}>
        {yearToDate ? (
          <>
            <Fact label={t('Gross pay')} value={formatPeso(yearToDate.gross)} />
            <Fact label={t('Contributions')} value={formatPeso(yearToDate.contributions)} />
            <Fact label={t('Taxable pay')} value={formatPeso(yearToDate.taxable)} />
            <Fact label={t('Tax withheld')} value={formatPeso(yearToDate.tax)} />
          </>
        ) : (
          <Text color="muted">{t(YEAR_TO_DATE_HIDDEN)}</Text>
        )}
      </Card>
    </>
  );
}
