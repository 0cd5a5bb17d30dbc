import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import type { RequestInContext } from '@/shared/api/requests';
import { describeSize, describeWhen } from '@/shared/request-wording';
import { t } from '@/shared/translate';
import { Evidence } from './evidence';
import { REQUEST_TILES, titleOf } from './look';

interface Props {
  request: RequestInContext;
  tick: ReactNode;
  buttons: ReactNode;
  onOpen: () => void;
}

/** A request with enough beside it to decide without opening it. */
export function ApprovalCard({ request, tick, buttons, onOpen }: Props) {
  const size = describeSize(request);
  return (
    <Card style={{ gap: 12 }}>
      <Row gap={4}>
        <Stack grow>
          <ListRow {...REQUEST_TILES[request.type]} title={request.employeeName} detail={titleOf(request)} />
        </Stack>
        {tick}
      </Row>
      <Stack gap={6}>
        <Row wrap gap={6}>
          <Text variant="strong">{describeWhen(request)}</Text>
          {size && <Pill tone="info" label={size} />}
        </Row>
        <Text>{request.reason}</Text>
        {request.status === 'pending_t2' && (
          <Text variant="caption">
            {request.t1Remark
              ? t('Approved at Tier 1: “{{remark}}”', { remark: request.t1Remark })
              : t('Approved at Tier 1.')}
          </Text>
        )}
      </Stack>
      <Evidence request={request} />
      <Row wrap gap={8} justify="space-between">
        <Button
          kind="quiet"
          size="small"
          icon={request.attachmentUrl ? 'attach' : undefined}
          label={request.attachmentUrl ? t('Photo') : t('Details')}
          onPress={onOpen}
        />
        {buttons}
      </Row>
    </Card>
  );
}
