import type { ReactNode } from 'react';
import { EnlargeablePhoto } from '@/components/enlargeable-photo';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView, type Readable } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { RequestDetail } from '@/shared/api/requests';
import { formatDay } from '@/shared/format';
import { describeDates, describeSize, describeTimes } from '@/shared/request-wording';
import { t } from '@/shared/translate';
import { Evidence } from './evidence';
import { StatusPill, titleOf } from './look';
import { Timeline } from './timeline';

function Particulars({ request, children }: { request: RequestDetail; children: ReactNode }) {
  const size = describeSize(request);
  return (
    <>
      <Card title={describeDates(request)} subtitle={describeTimes(request)} action={<StatusPill {...request} />}>
        <Fact label={t('Employee')} value={request.employeeName} />
        {request.colleagueName && <Fact label={t('Colleague')} value={request.colleagueName} />}
        {request.dates && request.dates.length > 2 && (
          <Fact label={t('Days')} value={request.dates.map((date) => formatDay(date)).join(' · ')} />
        )}
        {size && <Fact strong={!!request.cash} label={request.cash ? t('Amount') : t('Length')} value={size} />}
        <Stack gap={2}>
          <Text color="muted">{t('Reason')}</Text>
          <Text>{request.reason}</Text>
        </Stack>
        {children}
        <Evidence request={request} />
      </Card>
      {request.attachmentUrl && (
        <Card
          title={request.type === 'reimbursement' ? t('Receipt') : t('Photo')}
          subtitle={t('Tap it to enlarge it.')}
        >
          <EnlargeablePhoto
            whole
            url={request.attachmentUrl}
            label={t('Attached photo')}
            style={{ width: '100%', aspectRatio: 1 }}
          />
        </Card>
      )}
      <Card title={t('Timeline')}>
        <Timeline request={request} />
      </Card>
    </>
  );
}

interface Props {
  query: Readable<RequestDetail>;
  /** What the reader can do with the request. */
  buttons: ReactNode;
  /** What only this reader is told of it. */
  forReader?: ReactNode;
  children: ReactNode;
}

/** The screen of one request, for its owner, its approvers and HR. */
export function RequestView({ query, buttons, forReader, children }: Props) {
  return (
    <Screen
      back
      eyebrow={t('Request')}
      title={query.data ? titleOf(query.data) : t('Request')}
      footer={
        buttons && (
          <Row wrap gap={8} justify="flex-end">
            {buttons}
          </Row>
        )
      }
    >
      <QueryView query={query}>{(request) => <Particulars request={request}>{forReader}</Particulars>}</QueryView>
      {children}
    </Screen>
  );
}
