import { useWatch } from 'react-hook-form';
import { MovableTime } from '@/components/time/movable-time';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { ApiForm } from '@/hooks/use-api-form';
import type { RequestPreview } from '@/shared/api/request-previews';
import { minuteOf } from '@/shared/company-time';
import { formatMinutes } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { plural, t } from '@/shared/translate';
import { DayChanges } from './day-changes';
import type { RequestValues } from './form-values';

/** With `asScheduled`, the days to come were counted as worked. */
export function PayChange({ pay, asScheduled }: { pay: number; asScheduled?: boolean }) {
  return (
    <Banner
      tone={pay > 0 ? 'good' : 'warning'}
      title={
        pay > 0
          ? t('Adds {{amount}} to your pay', { amount: formatPeso(pay) })
          : t('Takes {{amount}} off your pay', { amount: formatPeso(-pay) })
      }
      message={
        asScheduled
          ? t('This is before tax and contributions, if you work as scheduled. Only you see this.')
          : t('Before tax and contributions, on your punches so far. Only you see this.')
      }
    />
  );
}

export function PreviewFailure({ onRetry }: { onRetry: () => void }) {
  return (
    <Banner tone="warning" message={t('We couldn’t check what this request will do. You can still submit it.')}>
      <Row>
        <Button kind="secondary" size="small" icon="refresh" label={t('Retry')} onPress={onRetry} />
      </Row>
    </Banner>
  );
}

/** The dates and times that the form means, and what an approval would do with them. */
export function PreviewCard({ form, preview }: { form: ApiForm<RequestValues>; preview: RequestPreview }) {
  const { times, leaveDays, effect, pay } = preview;
  const isPunch = useWatch({ control: form.control, name: 'type' }) === 'missed_punch';
  const { date, from, to } = times?.[0] ?? {};
  const mover = (name: 'dayFrom' | 'dayTo') => (days: number) => {
    form.setValue(name, days, { shouldDirty: true });
    if (!isPunch) form.setValue('dayTo', null);
  };
  if (!effect && !from && !to) return null;
  const length = from && to && !isPunch && formatMinutes(minuteOf(to) - minuteOf(from));
  return (
    <Card
      title={t('What this will do')}
      action={
        length && (
          <Pill tone="info" label={times?.length === 1 ? length : t('{{duration}} each day', { duration: length })} />
        )
      }
    >
      {date && from && (
        <MovableTime label={isPunch ? t('In') : t('Starts')} at={from} shiftDay={date} onMove={mover('dayFrom')} />
      )}
      {date && to && (
        <MovableTime
          label={isPunch ? t('Out') : t('Ends')}
          at={to}
          shiftDay={date}
          onMove={isPunch ? mover('dayTo') : undefined}
        />
      )}
      {!!leaveDays && (
        <Text variant="strong">{plural(leaveDays, 'This takes {{count}} day.', 'This takes {{count}} days.')}</Text>
      )}
      {effect && <DayChanges effect={effect} />}
      {!!pay && <PayChange pay={pay} />}
    </Card>
  );
}
