import { IconButton } from '@/components/ui/button';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { DAY_OFFSETS } from '@/shared/api/requests';
import { type CalendarDate, daysBetween } from '@/shared/calendar';
import { dateAt } from '@/shared/company-time';
import { formatInstant } from '@/shared/format';
import { t } from '@/shared/translate';

interface Props {
  label: string;
  at: string;
  shiftDay: CalendarDate;
  /** Takes how many days after the shift day it is to be. */
  onMove?: (days: number) => void;
}

/** The date that a typed time means, with arrows that move it by a day. */
export function MovableTime({ label, at, shiftDay, onMove }: Props) {
  const days = daysBetween(shiftDay, dateAt(at));
  return (
    <Row gap={8}>
      <Stack grow gap={1}>
        <Text variant="caption">{label}</Text>
        <Text variant="strong">{formatInstant(at)}</Text>
      </Stack>
      {onMove && (
        <>
          <IconButton
            icon="chevron-back"
            label={t('{{label}} a day earlier', { label })}
            disabled={days <= DAY_OFFSETS.least}
            onPress={() => onMove(days - 1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('{{label}} a day later', { label })}
            disabled={days >= DAY_OFFSETS.most}
            onPress={() => onMove(days + 1)}
          />
        </>
      )}
    </Row>
  );
}
