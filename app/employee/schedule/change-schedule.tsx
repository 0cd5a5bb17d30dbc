import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/typed-fields';
import { showFiled } from '@/components/requests/form-parts';
import { REQUEST_TILES } from '@/components/requests/look';
import { PayChange, PreviewFailure } from '@/components/requests/preview-card';
import { ScheduleChanges } from '@/components/requests/schedule-changes';
import { useRefusal } from '@/components/requests/use-refusal';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { type ApiForm, useApiForm } from '@/hooks/use-api-form';
import { useDebounced } from '@/hooks/use-debounced';
import { useMySchedule } from '@/hooks/use-my-schedule';
import { call } from '@/lib/api';
import { SCHEDULE_REQUEST_TYPES, type ScheduleRequestType } from '@/shared/api/requests';
import { scheduleRequestApi } from '@/shared/api/schedule-requests';
import type { CalendarDate } from '@/shared/calendar';
import { oneOf } from '@/shared/contract/fields';
import { formatDay } from '@/shared/format';
import { describeDuty } from '@/shared/roster-wording';
import { t } from '@/shared/translate';
import { type ChangeFieldsProps, type ChangeValues, OtherDayField, ShiftFields, SwapFields } from './change-fields';

const FIELDS_OF = { shift_change: ShiftFields, rest_day_change: OtherDayField, shift_swap: SwapFields };

function Preview({ form }: { form: ApiForm<ChangeValues> }) {
  const { reason, ...claim } = useDebounced(useWatch({ control: form.control })) as ChangeValues;
  const isComplete = scheduleRequestApi.preview.input.safeParse(claim).success;
  const query = useApi(scheduleRequestApi.preview, claim, { enabled: isComplete });
  const { refusal, schedule, review, pay } = query.data ?? {};
  useRefusal(form, refusal?.date ? undefined : refusal);
  if (query.isError) return <PreviewFailure onRetry={() => query.refetch()} />;
  if (refusal?.date) return <Banner tone="danger" message={refusal.date} />;
  if (!schedule) return null;
  return (
    <Card title={t('What this will do')}>
      <ScheduleChanges schedule={schedule} review={review} />
      {!!pay && <PayChange asScheduled pay={pay} />}
    </Card>
  );
}

function ChangeForm({ type, day, days }: Omit<ChangeFieldsProps, 'control'> & { type: ScheduleRequestType }) {
  const { dispatch } = useNavigation();
  const form = useApiForm<ChangeValues>(
    scheduleRequestApi.file.input,
    async (values) => {
      showFiled(await call(scheduleRequestApi.file, values));
      dispatch(StackActions.popTo('MySchedule'));
    },
    { type, date: day.date },
  );
  const { control, setValue } = form;
  const colleagueId = useWatch({ control, name: 'colleagueId' });
  // A second day was chosen to fit the colleague before.
  useEffect(() => setValue('otherDate', null), [colleagueId, setValue]);
  const Fields = FIELDS_OF[type];
  return (
    <FormScreen
      form={form}
      eyebrow={t('My schedule')}
      title={t(SCHEDULE_REQUEST_TYPES[type])}
      submitLabel={t('Submit request')}
    >
      <Card>
        <ListRow {...REQUEST_TILES[type]} title={formatDay(day.date)} detail={describeDuty(day)} />
        <Fields control={control} day={day} days={days} />
      </Card>
      <Preview form={form} />
      <Card>
        <TextField
          multiline
          control={control}
          name="reason"
          label={t('Reason')}
          hint={type === 'shift_swap' ? t('Your colleague reads this too.') : undefined}
        />
      </Card>
    </FormScreen>
  );
}

export function ChangeScheduleScreen({ route }: StaticScreenProps<{ date: CalendarDate; type?: ScheduleRequestType }>) {
  const query = useMySchedule();
  const type = oneOf(SCHEDULE_REQUEST_TYPES).catch('shift_change').parse(route.params.type);
  const days = query.data?.days ?? [];
  const day = days.find(({ date }) => date === route.params.date);
  if (day) return <ChangeForm type={type} day={day} days={days} />;
  return (
    <Screen back eyebrow={t('My schedule')} title={t(SCHEDULE_REQUEST_TYPES[type])}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="calendar"
            title={t('This day is not on your schedule')}
            message={t('Go back and choose another.')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
