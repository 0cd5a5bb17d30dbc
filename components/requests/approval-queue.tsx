import { useState } from 'react';
import { Pager } from '@/components/records/pager';
import { SelectionBar, Tick, useTicks } from '@/components/records/selection';
import { type HeadingProps, Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import type { ApprovalApi } from '@/shared/api/approvals';
import type { RequestRow } from '@/shared/api/requests';
import { describeWhen } from '@/shared/request-wording';
import { ApprovalCard } from './approval-card';
import { useDecisionButtons } from './decision-buttons';

const nameOf = (request: RequestRow) => `${request.employeeName}, ${describeWhen(request)}`;

/** The screen of requests that wait for the reader, longest waiting first. */
export function ApprovalQueue({
  api,
  onOpen,
  ...heading
}: HeadingProps & { api: ApprovalApi; onOpen: (id: string) => void }) {
  const [offset, setOffset] = useState(0);
  const query = useApi(api.queue, { offset });
  const { rows = [], total = 0 } = query.data ?? {};
  const ticks = useTicks(rows.map(({ id }) => id).join());
  const ticked = rows.filter(({ id }) => ticks.has(id));
  const { buttonsFor, dialog } = useDecisionButtons(api);
  return (
    <Screen
      back
      {...heading}
      footer={
        rows.length > 1 && (
          <SelectionBar
            ticks={ticks}
            search={undefined}
            total={rows.length}
            actions={() => buttonsFor(ticked, ' selected')}
          />
        )
      }
    >
      <QueryView query={query}>
        {() =>
          !total ? (
            <EmptyState
              icon="checkmark-done"
              title="No requests"
              message="Nothing waits for your decision. You’ll get a message when something does."
            />
          ) : (
            <Pager offset={offset} total={total} onMove={setOffset}>
              {rows.map((request) => (
                <ApprovalCard
                  key={request.id}
                  request={request}
                  tick={rows.length > 1 && <Tick ticks={ticks} row={{ id: request.id, name: nameOf(request) }} />}
                  buttons={buttonsFor([request])}
                  onOpen={() => onOpen(request.id)}
                />
              ))}
            </Pager>
          )
        }
      </QueryView>
      {dialog}
    </Screen>
  );
}
