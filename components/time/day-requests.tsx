import { REQUEST_TILES, StatusPill } from '@/components/requests/look';
import { ListRow } from '@/components/ui/rows';
import { REQUEST_TYPES } from '@/shared/api/requests';
import type { DayDetail } from '@/shared/api/time-records';
import { describeTimes } from '@/shared/request-wording';
import { t } from '@/shared/translate';

export function DayRequests({ requests, onOpen }: Pick<DayDetail, 'requests'> & { onOpen?: (id: string) => void }) {
  return requests.map(({ id, type, status, date, ...times }) => (
    <ListRow
      key={id}
      {...REQUEST_TILES[type]}
      title={t(REQUEST_TYPES[type])}
      detail={describeTimes({ type, dateFrom: date, dateTo: date, ...times })}
      trailing={<StatusPill status={status} />}
      onPress={onOpen && (() => onOpen(id))}
    />
  ));
}
