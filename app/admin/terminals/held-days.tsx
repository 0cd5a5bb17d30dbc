import { useNavigation } from '@react-navigation/native';
import { FirstRows } from '@/app/admin/imports/lists';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { TAP_HOLDS, type TerminalDetails } from '@/shared/api/terminals';
import { type DateRange, rangeHolding } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { countOf, formatDay } from '@/shared/format';
import { punches, WHY_HELD } from './wording';

/** A card for each reason that holds a terminal's taps. */
export function HeldDays({ terminal: { id, heldDays } }: { terminal: TerminalDetails }) {
  const { navigate } = useNavigation();
  return [...groupBy(heldDays, (day) => day.hold)].map(([hold, days]) => {
    const open = (range: DateRange) => navigate('HeldTaps', { id, hold, ...range });
    return (
      <Card
        key={hold}
        title={TAP_HOLDS[hold]}
        subtitle={WHY_HELD[hold]}
        action={
          days.length > 1 && (
            <Button
              kind="secondary"
              size="small"
              label="Open all days"
              onPress={() => open(rangeHolding(days.map(({ date }) => date)))}
            />
          )
        }
      >
        <FirstRows page={{ rows: days, total: days.length }}>
          {({ date, taps, people }) => (
            <ListRow
              title={formatDay(date)}
              detail={`${punches(taps)} of ${countOf(people, 'person', 'people')}`}
              onPress={() => open({ start: date, end: date })}
            />
          )}
        </FirstRows>
      </Card>
    );
  });
}
