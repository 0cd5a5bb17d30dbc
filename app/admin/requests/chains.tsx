import { useNavigation } from '@react-navigation/native';
import { RecordList } from '@/components/records/record-list';
import { Pill } from '@/components/ui/pill';
import { approvalChainApi, CHAIN_SCOPES } from '@/shared/api/approval-chains';
import { REQUEST_TYPES } from '@/shared/api/requests';

const approverCell = ({ name, active }: { name: string; active: boolean }) =>
  active ? name : <Pill tone="danger" label={`${name} has left`} />;

export function ApprovalChainsScreen() {
  const { navigate } = useNavigation();
  return (
    <RecordList
      api={approvalChainApi}
      noun="approval chain"
      eyebrow="Time"
      title="Approval chains"
      subtitle="An employee’s own chain overrides the company’s."
      onOpen={(id) => navigate('ApprovalChain', { id })}
      empty={{
        icon: 'git-merge',
        title: 'No approval chains yet',
        message: 'Until you add one, every request goes to the administrators.',
      }}
      columns={[
        { title: 'Applies to', cell: (chain) => chain.employeeName ?? CHAIN_SCOPES.company },
        { title: 'Request type', cell: (chain) => REQUEST_TYPES[chain.requestType] },
        { title: 'Tier 1', cell: ({ tier1 }) => approverCell(tier1) },
        { title: 'Tier 2', cell: ({ tier2 }) => tier2 && approverCell(tier2) },
      ]}
    />
  );
}
