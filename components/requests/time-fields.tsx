import { type Control, useWatch } from 'react-hook-form';
import { Field } from '@/components/form/field';
import { DateField, TimeField } from '@/components/form/picked-fields';
import { Grid } from '@/components/ui/layout';
import { OptionList } from '@/components/ui/option-list';
import { Text } from '@/components/ui/text';
import type { RequestPreview } from '@/shared/api/request-previews';
import type { CalendarDate } from '@/shared/calendar';
import { toggled } from '@/shared/collections';
import { formatDay } from '@/shared/format';
import { t, translatable } from '@/shared/translate';
import type { RequestValues } from './form-values';
import { DateRangeFields } from './leave-fields';

export const NIGHT_SHIFT_HINT = translatable('For a night shift, the date on which it starts.');
const TIMES = translatable({
  ot: { from: 'From', to: 'Until', note: 'Overtime is paid for the approved time that is worked.' },
  ob: {
    from: 'From (optional)',
    to: 'Until (optional)',
    note: 'Leave the times blank for the whole shift. A day off needs them.',
  },
  missed_punch: { from: 'Time in', to: 'Time out', note: 'Give the punch that is missing, or both.' },
});

interface Props {
  control: Control<RequestValues>;
  preview: RequestPreview | undefined;
}

/** Until one is pressed, the ticks are the server's choice. The last tick stays, since a request needs a date. */
function CoveredDatesField({ control, preview }: Props) {
  const timed = !!useWatch({ control, name: 'timeFrom' });
  if (!preview?.times || preview.calendar.length < 2) return null;
  const covered = preview.times.map(({ date }) => date);
  const options = preview.calendar
    .filter(({ dayOff }) => timed || !dayOff)
    .map(({ date, dayOff }) => ({ value: date, label: formatDay(date), detail: dayOff }));
  if (!options.length) return null;
  return (
    <Field<RequestValues, CalendarDate[]> keptWhenHidden control={control} name="dates" label={t('Days covered')}>
      {({ value, onChange }) => {
        const ticked = (value ?? covered).filter((date) => options.some((option) => option.value === date));
        function toggle(date: CalendarDate) {
          const next = toggled(ticked, date);
          if (next.length) onChange(next);
        }
        return <OptionList several options={options} chosen={ticked} onPress={toggle} />;
      }}
    </Field>
  );
}

export function TimeFields({ control, preview, type }: Props & { type: keyof typeof TIMES }) {
  const { from, to, note } = TIMES[type];
  return (
    <>
      {type === 'ob' ? (
        <DateRangeFields control={control} />
      ) : (
        <DateField control={control} name="dateFrom" label={t('Date')} hint={t(NIGHT_SHIFT_HINT)} />
      )}
      <Grid columnWidth={145}>
        <TimeField control={control} name="timeFrom" label={t(from)} />
        <TimeField control={control} name="timeTo" label={t(to)} />
      </Grid>
      <Text variant="caption">{t(note)}</Text>
      {type === 'ob' && <CoveredDatesField control={control} preview={preview} />}
    </>
  );
}
