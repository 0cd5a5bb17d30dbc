import { useNavigation } from '@react-navigation/native';
import { holderOf, REQUEST_TILES, StatusPill, titleOf } from '@/components/requests/look';
import { useStatusFilter } from '@/components/requests/status-filter';
import { WaitingCard } from '@/components/requests/waiting-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ListScreen } from '@/components/ui/list-screen';
import { ListRow } from '@/components/ui/rows';
import { SideScroll } from '@/components/ui/side-scroll';
import { Text } from '@/components/ui/text';
import { useEndlessApi } from '@/hooks/use-api';
import { approvalApi } from '@/shared/api/approvals';
import { requestApi, type RequestRow } from '@/shared/api/requests';
import { describeSize, describeSwap, describeWhen } from '@/shared/request-wording';
import { t } from '@/shared/translate';

function RequestCard({ request }: { request: RequestRow }) {
  const { navigate } = useNavigation();
  const [holder] = request.waiting;
  return (
    <Card onPress={() => navigate('Request', { id: request.id })} style={{ padding: 16, gap: 12 }}>
      <ListRow {...REQUEST_TILES[request.type]} title={titleOf(request)} detail={describeWhen(request)} />
      <Row wrap gap={8} justify="space-between">
        <StatusPill {...request} />
        <Text variant="caption">
          {[describeSize(request), describeSwap(request), holder && t('With {{name}}', { name: holderOf(holder) })]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Row>
    </Card>
  );
}

export function RequestsScreen() {
  const { navigate } = useNavigation();
  const { status, chips } = useStatusFilter();
  const query = useEndlessApi(requestApi.mine, { status });
  return (
    <ListScreen
      eyebrow={t('Overtime, leave and corrections')}
      title={t('My requests')}
      actions={
        <>
          <Button grow size="small" icon="add" label={t('File request')} onPress={() => navigate('FileRequest')} />
          <Button grow kind="secondary" size="small" label={t('Leave balances')} onPress={() => navigate('MyLeave')} />
        </>
      }
      query={query}
      items={query.data}
      keyOf={(request) => request.id}
      renderItem={(request) => <RequestCard request={request} />}
      empty={{
        icon: 'document-text',
        title: t('No requests'),
        message: status ? t('None has this status.') : t('File overtime, leave, official business or a missed punch.'),
      }}
    >
      <WaitingCard api={approvalApi} onPress={() => navigate('Approvals')} />
      <SideScroll>{chips}</SideScroll>
    </ListScreen>
  );
}
