import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { RecordList } from '@/components/records/record-list';
import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
import { useAccess } from '@/hooks/use-access';
import { approvalChainApi } from '@/shared/api/approval-chains';
import { REQUEST_TYPES } from '@/shared/api/requests';
import { ApproverFilter } from './approver-filter';

const approverCell = ({ name, active }: { name: string; active: boolean }) =>
  active ? name : <Pill tone="danger" label={`${name} has left`} />;

export function ApprovalChainsScreen({ route }: StaticScreenProps<{ approverId?: string } | undefined>) {
  const { navigate } = useNavigation();
  const approverId = route.params?.approverId;
  const seesAll = useAccess().holdsForEveryone('leave');
  return (
    <RecordList
      api={approvalChainApi}
      noun="approval chain"
      eyebrow="Time"
      title="Approval chains"
      subtitle="The closest counts: an employee’s own, then their department’s, their office’s and the company’s."
      onOpen={(id) => navigate('ApprovalChain', { id })}
      filters={{ approverId }}
      toolbar={<ApproverFilter />}
      actions={
        <Button
          kind="secondary"
          size="small"
          icon="people-outline"
          label="Approvers"
          onPress={() => navigate('Approvers')}
        />
      }
      empty={
        approverId
          ? { icon: 'git-merge', title: 'No chain names them' }
          : {
              icon: 'git-merge',
              title: 'No approval chains yet',
              message: seesAll
                ? 'Until you add one, every request goes to the administrators.'
                : 'Until you add one, your people follow any wider chain. Each person’s page shows who approves.',
            }
      }
      columns={[
        { title: 'Applies to', cell: (chain) => chain.appliesTo },
        { title: 'Request type', cell: (chain) => REQUEST_TYPES[chain.requestType] },
        { title: 'Tier 1', cell: ({ tier1 }) => approverCell(tier1) },
        { title: 'Tier 2', cell: ({ tier2 }) => tier2 && approverCell(tier2) },
      ]}
    />
  );
}
