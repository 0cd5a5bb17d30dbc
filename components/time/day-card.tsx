import { Card } from '@/components/ui/card';
import { Amount, ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import type { TimeRecord } from '@/shared/api/time-records';
import { changesSincePosting } from '@/shared/day-wording';
import { formatDay, formatMinutes } from '@/shared/format';
import { t } from '@/shared/translate';
import { DayBar } from './day-bar';
import { DayPills } from './day-pills';
import { asItStands, formatTimeOn, hasTimes } from './day-times';

function describePunches({ date, firstIn, lastOut, strays, totals }: TimeRecord) {
  if (totals) return t('Time kept elsewhere');
  if (firstIn ?? lastOut) return [firstIn, lastOut].map((at) => (at ? formatTimeOn(date, at) : '…')).join(' – ');
  return strays.map(({ at }) => formatTimeOn(date, at)).join(', ') || t('No punches');
}

export function DayCard({ day: record, onPress }: { day: TimeRecord; onPress: () => void }) {
  const day = asItStands(record);
  const changes = day.totals ? [] : changesSincePosting(record, day);
  return (
    <Card onPress={onPress} style={{ flexGrow: 1, gap: 10, paddingVertical: 14 }}>
      {hasTimes(day) ? (
        <>
          <ListRow
            title={formatDay(day.date)}
            detail={describePunches(day)}
            trailing={day.regularMin > 0 && <Amount value={formatMinutes(day.regularMin)} note={t('Regular')} />}
          />
          <DayBar day={day} />
          <DayPills day={day} />
        </>
      ) : (
        <ListRow title={formatDay(day.date)} detail={describePunches(day)} trailing={<DayPills day={day} />} />
      )}
      {changes.length > 0 && (
        <Text variant="caption">
          {t('Changed since posting. It was paid as: {{figures}}', {
            figures: changes.map(({ label, paid }) => `${label} ${paid}`).join(' · '),
          })}
        </Text>
      )}
    </Card>
  );
}
