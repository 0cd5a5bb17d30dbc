import { Children, Fragment, type ReactNode } from 'react';
import { Divider, Row, Stack } from '@/components/ui/layout';
import { Amount } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import type { Effect, PersonEffect } from '@/shared/contract/preview';
import { countOf, formatDay, formatMinutes, formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';

const MOST_DAYS_SHOWN = 7;
const FIGURES = ['gross', 'net'] as const;

function Section({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Stack role="group" aria-label={title} gap={8} style={styles.section}>
      <Text variant="strong">{title}</Text>
      {Children.toArray(children).map((line, index) => (
        <Fragment key={index}>
          <Divider />
          {line}
        </Fragment>
      ))}
    </Stack>
  );
}

interface ChangeProps {
  label: string;
  detail?: string;
  by: number;
  format?: (size: number) => string;
}

function Change({ label, detail, by, format = formatPeso }: ChangeProps) {
  const value = by ? `${by < 0 ? '−' : '+'}${format(Math.abs(by))}` : 'No change';
  return (
    <Row wrap gap={4} justify="space-between" style={{ columnGap: 12 }}>
      <Stack gap={1} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 }}>
        <Text variant="label">{label}</Text>
        {detail && <Text variant="caption">{detail}</Text>}
      </Stack>
      <Amount value={value} color={by < 0 ? 'danger' : by ? 'primaryText' : 'muted'} />
    </Row>
  );
}

const pesosOrNone = (amount?: number) => (amount === undefined ? 'no payslip' : formatPeso(amount));

function PersonSection({ person: { employeeName, days, posted, payslips, payUnseen } }: { person: PersonEffect }) {
  return (
    <Section title={employeeName}>
      {days.slice(0, MOST_DAYS_SHOWN).map(({ date, beforeMin, afterMin }) => (
        <Change
          key={date}
          label={formatDay(date)}
          detail={`From ${formatMinutes(beforeMin)} to ${formatMinutes(afterMin)}`}
          by={afterMin - beforeMin}
          format={formatMinutes}
        />
      ))}
      {days.length > MOST_DAYS_SHOWN && (
        <Text variant="caption">And {countOf(days.length - MOST_DAYS_SHOWN, 'more day')}</Text>
      )}
      {posted.map((period) => (
        <Change
          key={period.start}
          label={`Posted, ${formatRange(period)}`}
          detail={period.amount < 0 ? 'Taken from the next payslip' : 'Added to the next payslip'}
          by={period.amount}
        />
      ))}
      {payslips.flatMap(({ before, after, ...period }) =>
        FIGURES.filter((figure) => before?.[figure] !== after?.[figure]).map((figure) => (
          <Change
            key={figure + period.start + period.end}
            label={`${figure === 'gross' ? 'Gross' : 'Net'}, ${formatRange(period)}`}
            detail={`From ${pesosOrNone(before?.[figure])} to ${pesosOrNone(after?.[figure])}`}
            by={(after?.[figure] ?? 0) - (before?.[figure] ?? 0)}
          />
        )),
      )}
      {payUnseen && <Text variant="label">Their pay changes.</Text>}
    </Section>
  );
}

/** Who a write affects, and by how much. */
export function EffectView({ effect }: { effect: Effect }) {
  const { affected, payUnseen } = effect;
  const unlisted = affected - effect.people.length;
  const hasAmounts = !payUnseen || [effect.gross, effect.net, effect.posted].some(Boolean);
  return (
    <>
      {affected > 1 && (
        <Section title={`In all, for ${countOf(affected, 'person', 'people')}`}>
          {effect.posted !== 0 && <Change label="For posted periods" by={effect.posted} />}
          {hasAmounts && <Change label="Gross pay" by={effect.gross} />}
          {hasAmounts && <Change label="Net pay" by={effect.net} />}
          {payUnseen !== undefined && (
            <Text variant="label">
              Pay {hasAmounts && 'also '}changes for {countOf(payUnseen, 'person', 'people')} whose amounts your role
              doesn’t show.
            </Text>
          )}
        </Section>
      )}
      {effect.people.map((person) => (
        <PersonSection key={person.employeeId} person={person} />
      ))}
      <Text variant="caption">
        {unlisted > 0 && `${countOf(unlisted, 'other is', 'others are')} in the totals only. `}
        Days still to come count as scheduled.
      </Text>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  section: {
    padding: 14,
    backgroundColor: colors.canvas,
    borderRadius: radius.control,
    borderLeftWidth: 4,
    borderLeftColor: colors.primary,
  },
}));
