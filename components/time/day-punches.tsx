import { Fragment, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { type Punch, PUNCH_TYPES } from '@/shared/api/punches';
import { ADDED_BY, type DayDetail } from '@/shared/api/time-records';
import { formatInstant } from '@/shared/format';
import { t } from '@/shared/translate';

interface Props<Made> {
  day: Pick<DayDetail, 'added' | 'strayIds'> & { punches: Made[] };
  renderPunch: (punch: Made, stray: boolean) => ReactNode;
}

/** A day's punches in time order, among them those that nobody clocked. */
export function DayPunches<Made extends Punch>({ day, renderPunch }: Props<Made>) {
  const rows = [
    ...day.punches.map((punch) => ({
      at: punch.at,
      row: <Fragment key={punch.id}>{renderPunch(punch, day.strayIds.includes(punch.id))}</Fragment>,
    })),
    ...day.added.map(({ type, at, by }, index) => ({
      at,
      row: (
        <ListRow
          key={index}
          icon="document-text-outline"
          color="violet"
          title={t(PUNCH_TYPES[type])}
          detail={`${formatInstant(at)} · ${t(ADDED_BY[by])}`}
        />
      ),
    })),
  ];
  if (!rows.length) return <Text color="muted">{t('There are none for this day.')}</Text>;
  return rows.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)).map(({ row }) => row);
}
