import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { Field } from '@/components/form/field';
import { DateField, SelectField } from '@/components/form/picked-fields';
import { Banner } from '@/components/ui/banner';
import { Dialog } from '@/components/ui/dialog';
import { PickerButton, SearchInput } from '@/components/ui/input';
import { OptionList } from '@/components/ui/option-list';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useDebounced } from '@/hooks/use-debounced';
import type { ScheduleDay } from '@/shared/api/my-schedule';
import { MOST_DAYS_APART, scheduleRequestApi } from '@/shared/api/schedule-requests';
import { type CalendarDate, daysBetween } from '@/shared/calendar';
import type { Received, Sent } from '@/shared/contract/route';
import { formatDay } from '@/shared/format';
import { describeDuty } from '@/shared/roster-wording';
import { formatShiftHours } from '@/shared/shift-wording';
import { t } from '@/shared/translate';
import { headlineOf } from './day-words';

export type ChangeValues = Sent<typeof scheduleRequestApi.file>;
type Colleague = Received<typeof scheduleRequestApi.colleagues>['colleagues'][number];

export interface ChangeFieldsProps {
  control: Control<ChangeValues>;
  /** The day that the request was started from, and the whole schedule. */
  day: ScheduleDay;
  days: ScheduleDay[];
}

export function ShiftFields({ control, day: { date, shift } }: ChangeFieldsProps) {
  return (
    <QueryView query={useApi(scheduleRequestApi.shifts, { date })}>
      {(shifts) => (
        <>
          <SelectField
            control={control}
            name="shiftId"
            label={t('Shift that you want')}
            options={shifts
              .filter(({ name }) => name !== shift?.name)
              .map((each) => ({ value: each.id, label: each.name, detail: formatShiftHours(each) }))}
          />
          <DateField
            control={control}
            name="lastDate"
            label={t('Last day (optional)')}
            hint={t('Leave it blank to change only this day. Your rest days stay as they are.')}
          />
        </>
      )}
    </QueryView>
  );
}

/** A rest day is traded for a day with a shift, and the other way round. */
export function OtherDayField({ control, day, days }: ChangeFieldsProps) {
  const isOpposite = ({ shift, restDay, leaves }: ScheduleDay) =>
    day.shift ? restDay && !shift : shift && !restDay && !leaves.length;
  const options = days
    .filter((other) => isOpposite(other) && Math.abs(daysBetween(day.date, other.date)) <= MOST_DAYS_APART)
    .map((other) => ({ value: other.date, label: formatDay(other.date), detail: other.holiday ?? headlineOf(other) }));
  return (
    <SelectField
      control={control}
      name="otherDate"
      label={day.shift ? t('Rest day on which you work instead') : t('Day on which you rest instead')}
      options={options}
      hint={
        options.length
          ? undefined
          : t('You have no such day within {{count}} days of this one.', { count: MOST_DAYS_APART })
      }
    />
  );
}

interface DialogProps {
  date: CalendarDate;
  chosen: Colleague | undefined;
  onChoose: (colleague: Colleague) => void;
  onClose: () => void;
}

function ColleagueDialog({ date, chosen, onChoose, onClose }: DialogProps) {
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed).trim() || undefined;
  const query = useApi(scheduleRequestApi.colleagues, { date, search }, { keepPrevious: true });
  return (
    <Dialog atTop title={t('Colleague')} onClose={onClose}>
      <SearchInput label={t('Search by name')} value={typed} onChangeText={setTyped} />
      <QueryView query={query}>
        {({ colleagues, hasMore }) => (
          <>
            <OptionList
              options={colleagues.map(({ id, name, duty }) => ({ value: id, label: name, detail: describeDuty(duty) }))}
              chosen={chosen ? [chosen.id] : []}
              onPress={(id) => onChoose(colleagues.find((colleague) => colleague.id === id)!)}
            />
            {hasMore && <Text variant="caption">{t('Type a name to find someone else.')}</Text>}
            {!hasMore && !colleagues.length && (
              <Banner
                title={t('Nobody can swap this day')}
                message={t(
                  'You can swap with someone who has another shift that day, and who has your supervisor or is in your office and department.',
                )}
              />
            )}
          </>
        )}
      </QueryView>
    </Dialog>
  );
}

export function SwapFields(props: ChangeFieldsProps) {
  const { control, day } = props;
  const [choosing, setChoosing] = useState(false);
  const [colleague, setColleague] = useState<Colleague>();
  const tradesRestDay = colleague && colleague.duty.restDay !== day.restDay && !(colleague.duty.shift && day.shift);
  return (
    <>
      <Field<ChangeValues, string>
        control={control}
        name="colleagueId"
        label={t('Colleague')}
        hint={t('They are asked first. It goes to your approver once they agree.')}
      >
        {({ onChange, invalid }) => (
          <>
            <PickerButton
              label={t('Colleague')}
              value={colleague?.name}
              invalid={invalid}
              onPress={() => setChoosing(true)}
            />
            {choosing && (
              <ColleagueDialog
                date={day.date}
                chosen={colleague}
                onClose={() => setChoosing(false)}
                onChoose={(chosen) => {
                  setChoosing(false);
                  setColleague(chosen);
                  onChange(chosen.id);
                }}
              />
            )}
          </>
        )}
      </Field>
      {tradesRestDay && <OtherDayField {...props} />}
    </>
  );
}
