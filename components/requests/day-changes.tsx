import type { ReactNode } from 'react';
import { Grid, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { radius } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import type { DayWithPunches, RequestEffect } from '@/shared/api/requests';
import { groupBy } from '@/shared/collections';
import { clockAt } from '@/shared/company-time';
import { formatDay, formatHours } from '@/shared/format';
import { describeDateList } from '@/shared/request-wording';
import { t } from '@/shared/translate';
import { describeOutcome, describePunches } from './day-outcome';

export function Inset({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap={6} style={{ backgroundColor: useColors().canvas, borderRadius: radius.control, padding: 12 }}>
      <Text variant="caption">{title}</Text>
      {children}
    </Stack>
  );
}

/** With the hours that are owed on the day, which a flexible start or a half day of leave moves. */
export function describeShift({ shift, restDay, hours }: DayWithPunches) {
  const owed = hours ? { start: clockAt(hours.from), end: clockAt(hours.to) } : shift;
  return restDay ? t('Rest day') : `${shift.name}, ${formatHours(owed)}`;
}

function wordChange({ before, after }: RequestEffect['days'][number]) {
  const punches = describePunches(before);
  const newPunches = describePunches(after);
  return {
    shift: describeShift(before),
    punches,
    newPunches: newPunches === punches ? '' : newPunches || t('No punches'),
    now: describeOutcome(before),
    onceApproved: describeOutcome(after),
    locked: before.locked,
  };
}

function AlikeDays({ days }: Pick<RequestEffect, 'days'>) {
  const { shift, punches, newPunches, now, onceApproved, locked } = wordChange(days[0]!);
  const unchanged = now === onceApproved;
  return (
    <Inset title={`${describeDateList(days.map(({ before }) => before.date))} · ${shift}`}>
      {!!punches && <Text variant="strong">{punches}</Text>}
      <Grid columnWidth={125} gap={10}>
        <Stack gap={2}>
          <Text variant="caption">{t('Now')}</Text>
          <Text>{now}</Text>
        </Stack>
        <Stack gap={2}>
          <Text variant="caption">{t('Once approved')}</Text>
          <Text variant="strong" color={unchanged ? 'muted' : 'primaryText'}>
            {unchanged ? t('No change in hours yet') : onceApproved}
          </Text>
          {!!newPunches && <Text variant="caption">{newPunches}</Text>}
        </Stack>
      </Grid>
      {locked && (
        <Text variant="caption">{t('Its payroll is posted, so any difference goes on the next payslip.')}</Text>
      )}
    </Inset>
  );
}

/** Each day before and after an approval. Days that change alike are shown once. */
export function DayChanges({ effect: { days, shownThrough } }: { effect: RequestEffect }) {
  const groups = groupBy(days, (change) => JSON.stringify(wordChange(change)));
  return (
    <Stack gap={8}>
      {[...groups].map(([key, alike]) => (
        <AlikeDays key={key} days={alike} />
      ))}
      {shownThrough && (
        <Text variant="caption">{t('Days after {{date}} are not shown.', { date: formatDay(shownThrough) })}</Text>
      )}
    </Stack>
  );
}
