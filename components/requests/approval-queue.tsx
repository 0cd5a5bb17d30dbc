import { useState } from 'react';
import { Pager } from '@/components/records/paged-table';
import { SelectionBar, Tick, useTicks } from '@/components/records/selection';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { type HeadingProps, Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import type { ApprovalApi } from '@/shared/api/approvals';
import type { RequestInContext } from '@/shared/api/requests';
import { describeLength, describeWhen } from '@/shared/request-wording';
import { useDecisionButtons } from './decision-buttons';
import { Evidence } from './evidence';
import { REQUEST_TILES, titleOf } from './look';

function Claim({ request }: { request: RequestInContext }) {
  const length = describeLength(request);
  return (
    <>
      <Stack gap={6}>
        <Row wrap gap={6}>
          <Text variant="strong">{describeWhen(request)}</Text>
          {length && <Pill tone="info" label={length} />}
        </Row>
        <Text>{request.reason}</Text>
        {request.status === 'pending_t2' && (
          <Text variant="caption">Approved at Tier 1{request.t1Remark ? `: “${request.t1Remark}”` : '.'}</Text>
        )}
      </Stack>
      <Evidence request={request} />
    </>
  );
}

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
        {() => (
          <>
            {!total && (
              <EmptyState
                icon="checkmark-done"
                title="No requests"
                message="Nothing waits for your decision. You’ll get a message when something does."
              />
            )}
            {rows.map((request) => (
              <Card key={request.id} style={{ gap: 12 }}>
                <Row gap={4}>
                  <Stack grow>
                    <ListRow {...REQUEST_TILES[request.type]} title={request.employeeName} detail={titleOf(request)} />
                  </Stack>
                  {rows.length > 1 && (
                    <Tick
                      ticks={ticks}
                      row={{ id: request.id, name: `${request.employeeName}, ${describeWhen(request)}` }}
                    />
                  )}
                </Row>
                <Claim request={request} />
                <Row wrap gap={8} justify="space-between">
                  <Button
                    kind="quiet"
                    size="small"
                    icon={request.attachmentUrl ? 'attach' : undefined}
                    label={request.attachmentUrl ? 'Photo' : 'Details'}
                    onPress={() => onOpen(request.id)}
                  />
                  {buttonsFor([request])}
                </Row>
              </Card>
            ))}
            <Pager offset={offset} total={total} onMove={setOffset} />
          </>
        )}
      </QueryView>
      {dialog}
    </Screen>
  );
}
