import { Card } from '@/components/ui/card';
import { ListScreen } from '@/components/ui/list-screen';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { useEndlessApi } from '@/hooks/use-api';
import { REQUEST_STATUSES, REQUEST_TYPES, requestApi } from '@/shared/api/requests';
import { formatRange } from '@/shared/format';

export function RequestsScreen() {
  const query = useEndlessApi(requestApi.mine, {});
  return (
    <ListScreen
      eyebrow="Overtime, leave and corrections"
      title="My requests"
      query={query}
      items={query.data}
      keyOf={(request) => request.id}
      renderItem={(request) => (
        <Card>
          <ListRow
            icon="document-text"
            color="violet"
            title={REQUEST_TYPES[request.type]}
            detail={formatRange({ start: request.dateFrom, end: request.dateTo ?? request.dateFrom })}
            trailing={<Pill label={REQUEST_STATUSES[request.status]} />}
          />
        </Card>
      )}
      empty={{ icon: 'document-text', title: 'No requests' }}
    />
  );
}
