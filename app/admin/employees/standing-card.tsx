import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { ChipsField, DateField } from '@/components/form/picked-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Row } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { employeeApi, LEAVING_REASONS, ROLES, separationApi } from '@/shared/api/employees';
import { deletionApi } from '@/shared/api/privacy';
import { formatDate } from '@/shared/format';
import { InviteButton } from './bulk-actions';
import { DEACTIVATION } from './deactivation';
import type { EmployeeProps } from './fact-cards';

function SeparationDialog({ id, onClose }: { id: string; onClose: () => void }) {
  const form = useRouteForm(separationApi.set, { initial: { id }, done: 'Separation recorded', onDone: onClose });
  return (
    <FormDialog title="Record a separation" form={form} submitLabel="Save" onClose={onClose}>
      <DateField
        control={form.control}
        name="separatedOn"
        label="Last day"
        hint="The payslip of that period is their final pay. Afterwards they can still sign in to read payslips and tax forms."
      />
      <ChipsField control={form.control} name="leavingReason" label="Reason" options={optionsOf(LEAVING_REASONS)} />
    </FormDialog>
  );
}

/** The deletion queue's own picker lists only those who can sign in. */
function DeletionRequestButton({ employeeId }: { employeeId: string }) {
  const { navigate } = useNavigation();
  const record = useAction(() => call(deletionApi.record, { employeeId }), {
    done: 'Added to the queue',
    onDone: () => navigate('DeletionRequests'),
  });
  return (
    <Button kind="secondary" size="small" label="Record a deletion request" busy={record.busy} onPress={record.run} />
  );
}

/** Whether someone can sign in, and whether they still work here. */
export function StandingCard({ employee }: EmployeeProps) {
  const { id, name, archived, email, invitedOn, separatedOn } = employee;
  const { action, done, undo, undone, advice } = DEACTIVATION;
  const [separating, setSeparating] = useState(false);
  const toggle = useAction(
    () => call(employeeApi.archive, { id, archived: !archived }),
    archived
      ? { done: undone }
      : { confirm: { title: `${action} ${name}?`, message: advice, action, destructive: true }, done },
  );
  return (
    <Card title="Access and leaving">
      <Fact label="Role" value={`${ROLES[employee.role]}${employee.isApprover ? ', approver' : ''}`} />
      <Fact label="Invited" value={invitedOn && formatDate(invitedOn)} />
      <Fact label="Device limit" value={String(employee.deviceLimit)} />
      <Row wrap gap={8}>
        {email && !archived && <InviteButton people={{ only: [id], count: 1 }} />}
        {!separatedOn && (
          <Button
            kind="secondary"
            size="small"
            icon="exit-outline"
            label="Record separation"
            onPress={() => setSeparating(true)}
          />
        )}
        <Button
          kind={archived ? 'primary' : 'danger'}
          size="small"
          label={archived ? undo : action}
          busy={toggle.busy}
          onPress={toggle.run}
        />
        {archived && <DeletionRequestButton employeeId={id} />}
      </Row>
      {separating && <SeparationDialog id={id} onClose={() => setSeparating(false)} />}
    </Card>
  );
}
