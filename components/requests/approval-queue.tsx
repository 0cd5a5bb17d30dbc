import { useState } from 'react';
import { Pager } from '@/components/records/pager';
import { SelectionBar, Tick, useQueueTicks } from '@/components/records/selection';
import { type HeadingProps, Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { sessionFor } from '@/lib/session';
import type { ApprovalApi } from '@/shared/api/approvals';
import type { RequestRow } from '@/shared/api/requests';
import { describeWhen, NEEDS_SECOND_PERSON } from '@/shared/request-wording';
import { t, translatable } from '@/shared/translate';
import { ApprovalCard } from './approval-card';
import { useDecisionButtons } from './decision-buttons';

const NEEDS_AN_APPROVER = translatable('This is your own, and nobody else can decide it. Open it and reassign it.');

const nameOf = (request: RequestRow) => `${request.employeeName}, ${describeWhen(request)}`;
/** A tick is for the request as it was seen. */
const tickIdOf = ({ id, version }: RequestRow) => `${id} ${version}`;

/** The screen of requests that wait for the reader, longest waiting first. */
export function ApprovalQueue({
  api,
  onOpen,
  ...heading
}: HeadingProps & { api: ApprovalApi; onOpen: (id: string) => void }) {
  const [offset, setOffset] = useState(0);
  const query = useApi(api.queue, { offset });
  const { rows = [], total = 0 } = query.data ?? {};
  const ticks = useQueueTicks(rows.map(tickIdOf));
  const ticked = rows.filter((request) => ticks.has(tickIdOf(request)));
  const { buttonsFor, dialog } = useDecisionButtons(api);
  const readerId = sessionFor(api.queue)?.employeeId;
  function buttonsOrWhyNot(request: RequestRow) {
    if (request.employeeId === readerId) return <Text color="muted">{t(NEEDS_AN_APPROVER)}</Text>;
    const decidedTier1 = request.status === 'pending_t2' && request.t1ApproverId === readerId;
    return decidedTier1 ? <Text color="muted">{NEEDS_SECOND_PERSON}</Text> : buttonsFor([request]);
  }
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
            actions={() => buttonsFor(ticked, 'selected')}
          />
        )
      }
    >
      <QueryView query={query}>
        {() =>
          !total ? (
            <EmptyState
              icon="checkmark-done"
              title={t('No requests')}
              message={t('Nothing waits for your decision. You’ll get a message when something does.')}
            />
          ) : (
            <Pager offset={offset} total={total} onMove={setOffset}>
              {rows.map((request) => (
                <ApprovalCard
                  key={request.id}
                  request={request}
                  tick={
                    rows.length > 1 && <Tick ticks={ticks} row={{ id: tickIdOf(request), name: nameOf(request) }} />
                  }
                  buttons={buttonsOrWhyNot(request)}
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
