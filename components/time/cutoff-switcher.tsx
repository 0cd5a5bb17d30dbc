import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { CalendarDate, DateRange } from '@/shared/calendar';
import { formatRange } from '@/shared/format';

interface Props {
  sheet: DateRange & { previous: CalendarDate | null; next: CalendarDate | null };
  onChange: (period: CalendarDate) => void;
}

export function CutoffSwitcher({ sheet, onChange }: Props) {
  const { previous, next } = sheet;
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label="Previous cutoff"
        disabled={!previous}
        onPress={() => previous && onChange(previous)}
      />
      <Text variant="strong" align="center" style={{ flexGrow: 1, flexShrink: 1 }}>
        {formatRange(sheet)}
      </Text>
      <IconButton icon="chevron-forward" label="Next cutoff" disabled={!next} onPress={() => next && onChange(next)} />
    </Row>
  );
}
