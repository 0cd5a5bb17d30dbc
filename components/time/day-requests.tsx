import { REQUEST_TILES, StatusPill } from '@/components/requests/look';
import { ListRow } from '@/components/ui/rows';
import { REQUEST_TYPES } from '@/shared/api/requests';
import type { DayDetail } from '@/shared/api/time-records';
import { formatClock } from '@/shared/format';

export function DayRequests({ requests, onOpen }: Pick<DayDetail, 'requests'> & { onOpen: (id: string) => void }) {
  return requests.map(({ id, type, status, timeFrom, timeTo }) => (
    <ListRow
      key={id}
      {...REQUEST_TILES[type]}
      title={REQUEST_TYPES[type]}
      detail={[timeFrom, timeTo].flatMap((time) => (time ? formatClock(time) : [])).join(' – ')}
      trailing={<StatusPill status={status} />}
      onPress={() => onOpen(id)}
    />
  ));
}
