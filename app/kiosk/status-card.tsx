import { TURN_PROMPTS } from '@/app/employee/punch/selfie-step';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { OneLine } from '@/components/ui/one-line';
import { Text } from '@/components/ui/text';
import type { VisitStep } from '@/hooks/use-kiosk-visit';
import { themedStyles } from '@/hooks/use-theme';
import { useNow } from '@/hooks/use-time-clock';
import type { Pairing } from '@/lib/kiosk/pairing';
import { dateAt } from '@/shared/company-time';
import { formatDay, formatTime } from '@/shared/format';
import { t } from '@/shared/translate';
import { describePunch, numberLine } from './wording';

function TimeAndPlace({ pairing }: { pairing: Pairing }) {
  const now = useNow();
  return (
    <Stack gap={4} align="center">
      <Text variant="eyebrow">{formatDay(dateAt(now))}</Text>
      <OneLine role="timer" variant="timer" align="center">
        {formatTime(now)}
      </OneLine>
      <Row gap={4}>
        <Icon name="location" size={16} color="primaryText" />
        <Text role="heading" aria-level={1} variant="strong" color="primaryText" align="center">
          {pairing.office.name} · {pairing.name}
        </Text>
      </Row>
    </Stack>
  );
}

function Announcement({ title, message, color }: { title: string; message: string; color: 'onPrimary' | 'ink' }) {
  return (
    <Stack role="alert" gap={4}>
      <Text variant="title" align="center" color={color}>
        {title}
      </Text>
      <Text variant="strong" align="center" color={color}>
        {message}
      </Text>
    </Stack>
  );
}

/** The time and the place, and for a moment after each punch, whose it was. */
export function KioskStatusCard({ pairing, step }: { pairing: Pairing; step: VisitStep | undefined }) {
  const styles = useStyles();
  if (step?.name === 'done')
    return (
      <Card style={[styles.card, styles.done]}>
        <Announcement
          color="onPrimary"
          title={step.visit.name ?? numberLine(step.visit.employeeNo)}
          message={describePunch(step)}
        />
      </Card>
    );
  if (step?.name === 'turn')
    return (
      <Card style={[styles.card, styles.asking]}>
        <Announcement color="ink" title={t(TURN_PROMPTS[step.side])} message={t('Turn halfway, and take the photo.')} />
      </Card>
    );
  return (
    <Card style={styles.card}>
      <TimeAndPlace pairing={pairing} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  // Every state is as tall, so that the button below never moves under a finger.
  card: { minHeight: 136, justifyContent: 'center' },
  done: { backgroundColor: colors.primary, borderColor: colors.primary },
  asking: { backgroundColor: colors.warningSoft, borderColor: colors.accent },
}));
