import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useIsDesktop } from '@/hooks/use-theme';
import { type CalendarDate, type DateRange, monthOf } from '@/shared/calendar';
import { formatMonth, formatRange } from '@/shared/format';
import { t, translatable } from '@/shared/translate';

const STEPS = translatable({
  cutoff: { previous: 'Previous cutoff', next: 'Next cutoff' },
  month: { previous: 'Previous month', next: 'Next month' },
  week: { previous: 'Previous week', next: 'Next week' },
});

interface Props {
  sheet: DateRange & { previous: CalendarDate | null; next: CalendarDate | null };
  noun?: keyof typeof STEPS;
  /** Among other controls, it takes a line of its own only on a phone. */
  inToolbar?: boolean;
  onChange: (period: CalendarDate) => void;
}

export function CutoffSwitcher({ sheet, noun = 'cutoff', inToolbar, onChange }: Props) {
  const isDesktop = useIsDesktop();
  const { previous, next } = sheet;
  return (
    <Row style={inToolbar && (isDesktop ? { minWidth: 250 } : { width: '100%' })}>
      <IconButton
        icon="chevron-back"
        label={t(STEPS[noun].previous)}
        disabled={!previous}
        onPress={() => previous && onChange(previous)}
      />
      <Text variant="strong" align="center" style={{ flexGrow: 1 }}>
        {noun === 'month' ? formatMonth(monthOf(sheet.start)) : formatRange(sheet)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t(STEPS[noun].next)}
        disabled={!next}
        onPress={() => next && onChange(next)}
      />
    </Row>
  );
}
