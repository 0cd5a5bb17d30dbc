import { useState } from 'react';
import { Icon } from '@/components/ui/icon';
import { Divider, Row, Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import type { Evidence, UnpaidTime, WordedLine } from '@/shared/api/payslips';
import { REQUEST_TYPES } from '@/shared/api/requests';
import type { CalendarDate } from '@/shared/calendar';
import { formatDay, formatTime, joinWithAnd } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { UNPAID_TIME_HEADING, wordUnpaidTime } from '@/shared/pay-wording/unpaid-time';
import { t } from '@/shared/translate';

export interface Tracing {
  evidence: Evidence;
  /** Left out for a leaver, who can no longer open time records. */
  onOpenDay?: (date: CalendarDate) => void;
}

function punchesOf({ firstIn, lastOut, leave, paidAhead }: Evidence['days'][number]) {
  if (!firstIn && !lastOut) return leave ?? t('No work');
  if (paidAhead) return t('Paid ahead, as scheduled');
  const times = `${firstIn ? formatTime(firstIn) : t('No clock-in')} – ${lastOut ? formatTime(lastOut) : t('no clock-out')}`;
  return leave ? `${times} · ${leave}` : times;
}

function storyOf(date: CalendarDate, { code }: WordedLine, { days, approvals }: Evidence) {
  const day = days.find((each) => each.date === date);
  const approved = approvals
    .filter(({ type, dateFrom, dateTo }) => dateFrom <= date && date <= dateTo && (type !== 'ot' || code !== 'basic'))
    .map(({ type, approvers }) =>
      t('{{type}} approved by {{names}}', { type: t(REQUEST_TYPES[type]), names: joinWithAnd(approvers) }),
    );
  return [...(day ? [punchesOf(day)] : []), ...approved].join('\n');
}

export function Step({ heading, arithmetic }: { heading: string; arithmetic: string }) {
  return (
    <Stack gap={0}>
      <Text variant="caption">{heading}</Text>
      <Text variant="strong" figures style={{ fontSize: 14 }}>
        {arithmetic}
      </Text>
    </Stack>
  );
}

function UnpaidTimeList({ times }: { times: UnpaidTime[] }) {
  const styles = useStyles();
  return (
    <Stack gap={3} style={styles.unpaid}>
      <Text variant="caption">{t(UNPAID_TIME_HEADING)}</Text>
      {times.map((time) => (
        <Row key={time.kind} wrap gap={4} justify="space-between">
          <Text variant="caption" color="ink">
            {wordUnpaidTime(time)}
          </Text>
          <Text variant="caption" color="ink" figures style={{ marginLeft: 'auto' }}>
            {formatPeso(-time.amount)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

/** A line with its explanation. It opens to its arithmetic, its days with their punches and approvals, and its rule. */
export function Line({ line, evidence, onOpenDay }: Tracing & { line: WordedLine }) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  // Totals don't say on which days their time was worked.
  const dates = line.dates?.filter((date) => !evidence.days.some((day) => day.date === date && day.totals));
  const rule = evidence.citations[line.code];
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.line}>
        <Row grow wrap gap={4} justify="space-between">
          <Text>{line.label}</Text>
          <Text wholeWords variant="strong" figures style={{ marginLeft: 'auto' }}>
            {formatPeso(line.amount)}
          </Text>
        </Row>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      <Text variant="caption" style={styles.explanation}>
        {line.explanation}
      </Text>
      {line.unpaidTime && <UnpaidTimeList times={line.unpaidTime} />}
      {open && (
        <Stack style={styles.workings}>
          {line.steps.map(({ heading, arithmetic }, index) => (
            <Step key={index} heading={heading} arithmetic={arithmetic} />
          ))}
          {Boolean(dates?.length) && <Divider />}
          {dates?.map((date) => (
            <ListRow
              key={date}
              title={formatDay(date)}
              detail={storyOf(date, line, evidence)}
              onPress={onOpenDay && (() => onOpenDay(date))}
            />
          ))}
          {rule && <Divider />}
          {rule && <Text variant="caption">{t('Rule: {{rule}}.', { rule })}</Text>}
        </Stack>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.target,
    paddingVertical: 5,
    paddingHorizontal: 8,
    marginHorizontal: -8,
    borderRadius: radius.control,
  },
  explanation: { marginTop: -4, marginRight: 26, marginBottom: 6 },
  unpaid: { marginRight: 26, marginBottom: 6, paddingLeft: 10, borderLeftWidth: 2, borderLeftColor: colors.border },
  workings: { padding: 14, borderRadius: radius.control, backgroundColor: colors.canvas },
}));
