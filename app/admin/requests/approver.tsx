import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useLinkTo } from '@/app/admin/shell/gates';
import { StandInsCard } from '@/components/requests/stand-ins-card';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { approverApi, DUTIES } from '@/shared/api/approvers';
import { codesOf } from '@/shared/collections';
import type { Received } from '@/shared/contract/route';
import { HandOverDialog } from './hand-over';

function DutiesCard({ approver }: { approver: Received<typeof approverApi.get> }) {
  const { id, duties } = approver;
  const linkTo = useLinkTo();
  const { holds } = useAccess();
  const [handingOver, setHandingOver] = useState(false);
  const held = codesOf(DUTIES).filter((duty) => duties[duty]);
  const movable = held.filter((duty) => duty !== 'reports' || holds('people'));
  const rows = {
    requests: { icon: 'document-text', color: 'gold', onPress: linkTo('AdminRequests', { approverId: id }) },
    chains: { icon: 'git-merge', color: 'blue', onPress: linkTo('ApprovalChains', { approverId: id }) },
    reports: { icon: 'people', color: 'green', onPress: linkTo('Employees', { supervisorId: id }) },
  } as const;
  return (
    <Card
      title="What rests on them"
      action={
        movable.length > 0 && (
          <Button size="small" icon="swap-horizontal" label="Hand over" onPress={() => setHandingOver(true)} />
        )
      }
    >
      {held.map((duty) => (
        <ListRow
          key={duty}
          {...rows[duty]}
          title={DUTIES[duty]}
          trailing={<Pill label={duties[duty].toLocaleString('en-US')} />}
        />
      ))}
      {!held.length && <Text color="muted">No request, chain or reporting line names them.</Text>}
      {handingOver && <HandOverDialog approver={approver} movable={movable} onClose={() => setHandingOver(false)} />}
    </Card>
  );
}

export function ApproverScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const query = useApi(approverApi.get, { id });
  return (
    <Screen back eyebrow="Approver" title={query.data?.name ?? 'Approver'}>
      <QueryView query={query}>
        {(approver) => (
          <>
            {!approver.active && (
              <Banner
                tone="warning"
                title="They no longer work here"
                message="New requests skip their tier, and go to HR if they have no other."
              />
            )}
            <DutiesCard approver={approver} />
            {approver.active && approver.inReach && <StandInsCard approverId={id} asHr />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
