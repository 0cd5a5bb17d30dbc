import { useNavigation } from '@react-navigation/native';
import { RolesRow } from '@/app/admin/access/roles-row';
import { IfAllowed } from '@/components/access';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { employeeApi } from '@/shared/api/employees';
import { deletionApi } from '@/shared/api/privacy';
import { formatDate } from '@/shared/format';
import { InviteButton } from './bulk-actions';
import { DEACTIVATION } from './deactivation';
import type { EmployeeProps } from './fact-cards';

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

/** Whether someone can sign in, and as what. */
export function StandingCard({ employee }: EmployeeProps) {
  const { id, name, archived, email, invitedOn } = employee;
  const { action, done, undo, undone, advice } = DEACTIVATION;
  const toggle = useAction(
    () => call(employeeApi.archive, { id, archived: !archived }),
    archived
      ? { done: undone }
      : { confirm: { title: `${action} ${name}?`, message: advice, action, destructive: true }, done },
  );
  return (
    <Card title="Access">
      <RolesRow id={id} />
      <Fact label="Approves requests" value={employee.isApprover ? 'Yes' : 'No'} />
      <Fact label="Invited" value={invitedOn && formatDate(invitedOn)} />
      <Fact label="Device limit" value={String(employee.deviceLimit)} />
      <Row wrap gap={8}>
        {email && !archived && <InviteButton people={{ only: [id], count: 1 }} />}
        <IfAllowed to={employeeApi.archive}>
          <Button
            kind={archived ? 'primary' : 'danger'}
            size="small"
            label={archived ? undo : action}
            busy={toggle.busy}
            onPress={toggle.run}
          />
          {archived && <DeletionRequestButton employeeId={id} />}
        </IfAllowed>
      </Row>
    </Card>
  );
}
