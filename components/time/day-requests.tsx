import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { REQUEST_STATUSES, REQUEST_TYPES } from '@/shared/api/requests';
import type { DayDetail } from '@/shared/api/time-records';
import { formatClock } from '@/shared/format';

export function DayRequests({ requests, onOpen }: Pick<DayDetail, 'requests'> & { onOpen: (id: string) => void }) {
  return requests.map(({ id, type, status, timeFrom, timeTo }) => (
    <ListRow
      key={id}
      title={REQUEST_TYPES[type]}
      detail={[timeFrom, timeTo].flatMap((time) => (time ? formatClock(time) : [])).join(' – ')}
      trailing={<Pill label={REQUEST_STATUSES[status]} />}
      onPress={() => onOpen(id)}
    />
  ));
}
