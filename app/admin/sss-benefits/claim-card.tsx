import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { DateField } from '@/components/form/picked-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { useToday } from '@/hooks/use-time-clock';
import { type SssBenefit, sssBenefitApi } from '@/shared/api/sss-benefits';
import { formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { EVENT_LABELS } from './claim-form';
import { StatusPill } from './status-pill';

function NoticeDialog({ benefit: { requestId, claim }, onClose }: { benefit: SssBenefit; onClose: () => void }) {
  const today = useToday();
  const form = useRouteForm(sssBenefitApi.setNotified, {
    initial: { requestId, notifiedOn: claim?.notifiedOn ?? today },
    done: 'Saved',
    onDone: onClose,
  });
  return (
    <FormDialog title="Notice to SSS" submitLabel="Save" form={form} onClose={onClose}>
      <DateField control={form.control} name="notifiedOn" label="SSS was told on" />
    </FormDialog>
  );
}

interface Props {
  benefit: SssBenefit;
  claim: NonNullable<SssBenefit['claim']>;
  onCorrect: () => void;
}

export function ClaimCard({ benefit, claim, onCorrect }: Props) {
  const { navigate } = useNavigation();
  const [notifying, setNotifying] = useState(false);
  const { kind, status, advanced, changeable } = benefit;
  const { payslipId } = claim;
  const stillDue = claim.sssBenefit - advanced;
  return (
    <Card title="The benefit" action={<StatusPill status={status} />}>
      <Fact strong label="SSS benefit" value={formatPeso(claim.sssBenefit)} />
      <Fact label="Comes from" value={claim.creditTotal === null ? 'An amount that HR entered' : 'Salary credits'} />
      <Fact label="Paid days" value={String(claim.days)} />
      {claim.eventOn && <Fact label={EVENT_LABELS[kind]} value={formatDate(claim.eventOn)} />}
      {claim.paidTopUp > 0 && <Fact label="Top-up paid by the company" value={formatPeso(claim.paidTopUp)} />}
      {payslipId && stillDue !== 0 && (
        <Fact
          label={stillDue > 0 ? 'The next run adds' : 'The next run takes back'}
          value={formatPeso(Math.abs(stillDue))}
        />
      )}
      {claim.notifiedOn && <Fact label="SSS was told on" value={formatDate(claim.notifiedOn)} />}
      <Row wrap gap={8}>
        {changeable && kind === 'sss_sickness' && (
          <Button
            size="small"
            kind="secondary"
            icon="send-outline"
            label={claim.notifiedOn ? 'Change the notice' : 'Record the notice'}
            onPress={() => setNotifying(true)}
          />
        )}
        {changeable && (
          <Button size="small" kind="secondary" icon="create-outline" label="Correct" onPress={onCorrect} />
        )}
        {payslipId && (
          <Button
            size="small"
            kind="secondary"
            icon="wallet-outline"
            label="Open the payslip"
            onPress={() => navigate('AdminPayslip', { id: payslipId })}
          />
        )}
      </Row>
      {notifying && <NoticeDialog benefit={benefit} onClose={() => setNotifying(false)} />}
    </Card>
  );
}
