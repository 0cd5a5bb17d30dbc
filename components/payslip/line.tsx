import { useState } from 'react';
import { Icon } from '@/components/ui/icon';
import { Divider, Row, Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import type { Evidence, PayslipLine } from '@/shared/api/payslips';
import { REQUEST_TYPES } from '@/shared/api/requests';
import type { CalendarDate } from '@/shared/calendar';
import { formatDay, formatTime } from '@/shared/format';
import { formatPeso } from '@/shared/money';

export interface Tracing {
  evidence: Evidence;
  /** Left out for a leaver, who can no longer open time records. */
  onOpenDay?: (date: CalendarDate) => void;
}

function punchesOf({ firstIn, lastOut, leave }: Evidence['days'][number]) {
  if (!firstIn && !lastOut) return leave ?? 'No work';
  const times = `${firstIn ? formatTime(firstIn) : 'No clock-in'} – ${lastOut ? formatTime(lastOut) : 'no clock-out'}`;
  return leave ? `${times} · ${leave}` : times;
}

function storyOf(date: CalendarDate, { code }: PayslipLine, { days, approvals }: Evidence) {
  const day = days.find((each) => each.date === date);
  const approved = approvals
    .filter(({ type, dateFrom, dateTo }) => dateFrom <= date && date <= dateTo && (type !== 'ot' || code !== 'basic'))
    .map(({ type, approvers }) => `${REQUEST_TYPES[type]} approved by ${approvers.join(' and ')}`);
  return [...(day ? [punchesOf(day)] : []), ...approved].join('\n');
}

function Step({ step }: { step: string }) {
  const split = step.lastIndexOf(': ');
  return (
    <Stack gap={0}>
      <Text variant="caption">{step.slice(0, split)}</Text>
      <Text variant="strong" figures style={{ fontSize: 14 }}>
        {step.slice(split + 2)}
      </Text>
    </Stack>
  );
}

/** A line that opens to its arithmetic, its days with their punches and approvals, and its rule. */
export function Line({ line, evidence, onOpenDay }: Tracing & { line: PayslipLine }) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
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
      {open && (
        <Stack style={styles.explanation}>
          {line.workings.map((step, index) => (
            <Step key={index} step={step} />
          ))}
          {Boolean(line.dates?.length) && <Divider />}
          {line.dates?.map((date) => (
            <ListRow
              key={date}
              title={formatDay(date)}
              detail={storyOf(date, line, evidence)}
              onPress={onOpenDay && (() => onOpenDay(date))}
            />
          ))}
          {rule && <Divider />}
          {rule && <Text variant="caption">Rule: {rule}.</Text>}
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
  explanation: { padding: 14, borderRadius: radius.control, backgroundColor: colors.canvas },
}));
