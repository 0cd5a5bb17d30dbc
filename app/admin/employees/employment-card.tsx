import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { useRecordNames } from '@/components/ui/record-picker';
import { Fact } from '@/components/ui/rows';
import { useAction, useApi } from '@/hooks/use-api';
import { useEmployers } from '@/hooks/use-employers';
import { call } from '@/lib/api';
import { type Employment, employmentApi, isTransferFrom } from '@/shared/api/employments';
import { officeApi } from '@/shared/api/offices';
import { formatDate } from '@/shared/format';
import type { EmployeeProps } from './fact-cards';
import { StatusPill } from './pills';
import { whyEnded } from './timeline/events';
import { useRecordAccess } from './use-record-access';

const UNDOING = {
  separation: 'They stay employed, and get no final pay.',
  rehire: 'The new employment and the terms that it started with are removed.',
  transfer: 'They stay with their earlier employer, on their earlier terms.',
};

/** The last thing that happened to them, unless posted pay depends on it. */
function undoableOf(employments: Employment[]) {
  const latest = employments.at(-1);
  const earlier = employments.at(-2);
  if (latest?.separatedOn) return latest.finalPayPosted ? undefined : 'separation';
  if (!latest || !earlier || latest.paidThrough) return undefined;
  if (!isTransferFrom(earlier, latest)) return 'rehire';
  return earlier.finalPayPosted ? undefined : 'transfer';
}

function TakeBackButton({ id, employmentId, what }: { id: string; employmentId: string; what: keyof typeof UNDOING }) {
  const takeBack = useAction(
    () =>
      what === 'separation'
        ? call(employmentApi.takeBackSeparation, { id })
        : call(employmentApi.takeBack, { id, employmentId }),
    {
      confirm: { title: `Take back this ${what}?`, message: UNDOING[what], action: 'Take back', destructive: true },
      done: 'Taken back',
    },
  );
  return <Button kind="quiet" size="small" label={`Take back ${what}`} busy={takeBack.busy} onPress={takeBack.run} />;
}

export function EmploymentCard({ employee }: EmployeeProps) {
  const { id, hiredOn, separatedOn } = employee;
  const { navigate } = useNavigation();
  const { several, nameOf, options } = useEmployers();
  const employments = useApi(employmentApi.timeline, { id }).data?.employments ?? [];
  const latest = employments.at(-1);
  const { sees, changes } = useRecordAccess();
  const undoable = undoableOf(employments);
  const flowButton = (screen: 'Separate' | 'Rehire' | 'Transfer', icon: IconName) => (
    <Button kind="secondary" size="small" icon={icon} label={screen} onPress={() => navigate(screen, { id })} />
  );
  return (
    <Card title="Employment" action={<StatusPill employee={employee} />}>
      {several && <Fact label="Employer" value={nameOf(latest?.employerId)} />}
      <Fact label="Hired" value={formatDate(hiredOn)} />
      {latest?.carriesService && <Fact label="Service counts from" value={formatDate(latest.serviceFrom)} />}
      {latest?.separatedOn && sees('leavingReason') && <Fact label="Reason for leaving" value={whyEnded(latest)} />}
      <Fact label="Offices" value={useRecordNames(officeApi, employee.officeIds)} />
      {employee.supervisorName && <Fact label="Reports to" value={employee.supervisorName} />}
      <Fact label="E-mail" value={employee.email} />
      <Fact label="Phone" value={employee.phone} />
      {sees('birthDate') && <Fact label="Born" value={employee.birthDate && formatDate(employee.birthDate)} />}
      {sees('address') && <Fact label="Address" value={employee.address} />}
      {changes('separatedOn') && (
        <Row wrap gap={8}>
          {separatedOn ? flowButton('Rehire', 'enter-outline') : flowButton('Separate', 'exit-outline')}
          {options.length > 1 && !latest?.finalPayPosted && flowButton('Transfer', 'swap-horizontal')}
          {undoable && <TakeBackButton id={id} employmentId={latest!.id} what={undoable} />}
        </Row>
      )}
    </Card>
  );
}
