import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormFailure } from '@/components/form/form-failure';
import { DateField } from '@/components/form/picked-fields';
import { MoneyField, NumberField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid, Row } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { useApi } from '@/hooks/use-api';
import type { SssLeaveKind } from '@/shared/api/leave';
import { type BenefitComputation, type SssBenefit, sssBenefitApi } from '@/shared/api/sss-benefits';
import { countOf, formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { CreditsCard } from './credits-card';
import { CreditsDialog } from './credits-dialog';

export const EVENT_LABELS: Record<SssLeaveKind, string> = {
  maternity: 'Day of birth or miscarriage',
  sss_sickness: 'First day of sickness',
};

const WHEN_PAID: Record<SssLeaveKind, string> = {
  maternity: 'Tapat adds the top-up to full pay. Both are paid when the leave starts, or sooner in an off-cycle run.',
  sss_sickness: 'It goes on the next payslip, or sooner in an off-cycle run.',
};

function Result({ computation, onFillIn }: { computation: BenefitComputation; onFillIn: () => void }) {
  const { monthsNeeded, qualifies, creditTotal, percent, dailyBenefit, days, sssBenefit } = computation;
  if (monthsNeeded.length)
    return (
      <Banner
        tone="warning"
        title={`Tapat has no full record of ${countOf(monthsNeeded.length, 'month')}`}
        message="They may have contributed before Tapat, or with another employer. Take those months’ salary credits from their SSS record."
      >
        <Row>
          <Button size="small" kind="secondary" label="Fill in the months" onPress={onFillIn} />
        </Row>
      </Banner>
    );
  if (!qualifies)
    return (
      <Banner
        tone="warning"
        title="Fewer than three contributions"
        message="SSS pays nothing for this leave. Confirm 0 paid days, or enter an amount to pay it all the same."
      />
    );
  return (
    <>
      <Fact label="Highest salary credits" value={formatPeso(creditTotal)} />
      <Fact label={`A day, ÷ 180 × ${percent}%`} value={formatPeso(dailyBenefit)} />
      <Fact strong label={`For ${countOf(days, 'day')}`} value={formatPeso(sssBenefit)} />
    </>
  );
}

export function ClaimForm({ benefit, onClose }: { benefit: SssBenefit; onClose: () => void }) {
  const { requestId, employeeId, kind, claim, replaces } = benefit;
  const [fillingIn, setFillingIn] = useState(false);
  const form = useRouteForm(sssBenefitApi.confirm, {
    initial: {
      requestId,
      eventOn: benefit.computation.eventOn,
      days: benefit.computation.days,
      sssBenefit: claim?.days && claim.creditTotal === null ? claim.sssBenefit : null,
    },
    done: 'Benefit confirmed',
    onDone: onClose,
  });
  const { control } = form;
  const [eventOn, days] = useWatch({ control, name: ['eventOn', 'days'] });
  const asTyped = sssBenefitApi.get.input.safeParse({ requestId, eventOn, days: days ?? undefined }).data;
  const { computation } = useApi(sssBenefitApi.get, asTyped ?? { requestId }, { keepPrevious: true }).data ?? benefit;
  function fillIn() {
    form.clearFailure();
    setFillingIn(true);
  }
  const daysHint =
    kind === 'maternity'
      ? '105, or 120 for a solo parent and 60 after a miscarriage.'
      : `At most ${computation.mostDays}. SSS pays for 120 a year.`;
  return (
    <>
      {replaces && (
        <Banner
          message={`${formatPeso(replaces.advanced)} was advanced for the cancelled leave of ${formatRange(replaces)}. Only the difference is paid or taken back.`}
        />
      )}
      <Card
        title="The benefit"
        subtitle={claim?.payslipId ? 'The next run pays or takes back the difference.' : WHEN_PAID[kind]}
      >
        <Grid columnWidth={240}>
          <DateField
            control={control}
            name="eventOn"
            label={EVENT_LABELS[kind]}
            hint={`${kind === 'maternity' ? 'Or the day expected. ' : ''}It decides which months count.`}
          />
          <NumberField control={control} name="days" label="Paid days" hint={daysHint} />
        </Grid>
        <Result computation={computation} onFillIn={fillIn} />
        <MoneyField
          control={control}
          name="sssBenefit"
          label="Another amount"
          hint="Optional. If SSS gives a different figure, enter it and it is paid instead."
        />
        <FormFailure brief form={form} />
        <Row wrap gap={8}>
          <Button label="Confirm the benefit" busy={form.busy} onPress={form.submit} />
          {claim && <Button kind="secondary" label="Cancel" onPress={onClose} />}
        </Row>
      </Card>
      <CreditsCard computation={computation} onEdit={fillIn} />
      {fillingIn && (
        <CreditsDialog employeeId={employeeId} months={computation.months} onClose={() => setFillingIn(false)} />
      )}
    </>
  );
}
