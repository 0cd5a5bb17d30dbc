import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Row, Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { radius } from '@/constants/theme';
import { useEmployers } from '@/hooks/use-employers';
import { themedStyles } from '@/hooks/use-theme';
import { type Employment, TIMELINE_EVENTS, type TimelineEvent } from '@/shared/api/employments';
import type { CalendarDate } from '@/shared/calendar';
import { formatDate } from '@/shared/format';
import { startsEmployment, wordEvent } from './events';

export function TimelineDay({
  date,
  planned,
  children,
}: {
  date: CalendarDate;
  planned: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Stack gap={4}>
      <Row wrap gap={10}>
        <View style={[styles.dot, planned && styles.plannedDot]} />
        <Text variant="label" color="muted">
          {formatDate(date)}
        </Text>
        {planned && <Pill tone="info" label="Planned" />}
      </Row>
      <Stack gap={4} style={styles.events}>
        {children}
      </Stack>
    </Stack>
  );
}

export function EventRow({
  event,
  employment,
  onCorrect,
}: {
  event: TimelineEvent;
  employment: Employment;
  onCorrect: (() => void) | undefined;
}) {
  const { nameOf } = useEmployers();
  const { title, details } = wordEvent(event, employment, nameOf(employment.employerId));
  const detail = details.filter(Boolean).join(' · ');
  const noun = startsEmployment(event.kind) ? 'hire date' : TIMELINE_EVENTS[event.kind].toLowerCase();
  return (
    <Row gap={8}>
      <Stack grow gap={1}>
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Stack>
      {onCorrect && (
        <IconButton
          icon="create-outline"
          label={`Correct the ${noun} from ${formatDate(event.date)}`}
          onPress={onCorrect}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.primary },
  plannedDot: { backgroundColor: colors.accent },
  events: { marginLeft: 4, paddingLeft: 14, borderLeftWidth: 2, borderLeftColor: colors.border },
}));
