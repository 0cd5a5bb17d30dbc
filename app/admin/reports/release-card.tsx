import { IfAllowed } from '@/components/access';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { reportApi } from '@/shared/api/reports';
import { countOf } from '@/shared/format';

interface Props {
  year: number;
  employerId: string;
  employeeId: string | undefined;
  ready: number;
  released: number;
}

export function ReleaseCard({ ready, released, ...forms }: Props) {
  const waiting = Math.max(0, ready - released);
  const release = useAction(() => call(reportApi.releaseTaxForms, { ...forms, released: true }), {
    confirm: {
      title: `Release ${countOf(waiting, 'form')}?`,
      message: 'Each person is told, and can download their own from Payslips.',
      action: 'Release',
    },
    done: 'Released',
  });
  const withdraw = useAction(() => call(reportApi.releaseTaxForms, { ...forms, released: false }), {
    confirm: {
      title: `Withdraw ${countOf(released, 'form')}?`,
      message: 'Copies that were already downloaded stay with their owners.',
      action: 'Withdraw',
      destructive: true,
    },
    done: 'Withdrawn',
  });
  return (
    <Card
      title="In employees’ apps"
      subtitle="A form is ready once the year’s last pay, or a leaver’s final pay, is posted."
    >
      <Fact label="Released" value={released.toLocaleString('en-US')} />
      <Fact label="Ready to release" value={waiting.toLocaleString('en-US')} />
      <IfAllowed to={reportApi.releaseTaxForms}>
        <Row wrap gap={8}>
          <Button
            kind="secondary"
            icon="send-outline"
            label="Release to employees"
            disabled={!waiting}
            busy={release.busy}
            onPress={release.run}
          />
          {released > 0 && <Button kind="quiet" label="Withdraw" busy={withdraw.busy} onPress={withdraw.run} />}
        </Row>
      </IfAllowed>
    </Card>
  );
}
