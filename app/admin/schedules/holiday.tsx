import { StackActions, useNavigation } from '@react-navigation/native';
import { type Control, useWatch } from 'react-hook-form';
import { WithinField } from '@/app/admin/access/within-field';
import { OfficesField } from '@/app/admin/common-fields';
import { useGroupsInUse } from '@/app/admin/group-fields';
import type { RecordScreenProps } from '@/app/admin/record-screen';
import { ChipsField, DateField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { RecordForm, type RecordValues } from '@/components/records/record-form';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { useApi } from '@/hooks/use-api';
import { HOLIDAY_TYPES, holidayApi } from '@/shared/api/holidays';
import { yearOf } from '@/shared/calendar';
import { calendarDate } from '@/shared/contract/fields';
import { HolidaySwaps } from './holiday-swaps';

function SameDayNotice({ control, id }: { control: Control<RecordValues<typeof holidayApi>>; id?: string }) {
  const date = calendarDate.safeParse(useWatch({ control, name: 'date' })).data;
  const { data } = useApi(holidayApi.list, { date }, { enabled: date !== undefined });
  const others = (date && data ? data.rows : []).filter((holiday) => holiday.id !== id);
  if (!others.length) return null;
  return (
    <Banner
      tone="warning"
      title={`Also on this date: ${others.map(({ name }) => name).join(', ')}`}
      message="Two holidays can share a date. Two regular ones are paid as a double holiday, unless one is only for a department or a pay group."
    />
  );
}

function GroupsCard({ control }: { control: Control<RecordValues<typeof holidayApi>> }) {
  const inUse = useGroupsInUse();
  const [departments, payGroupIds] = useWatch({ control, name: ['departments', 'payGroupIds'] });
  const byDepartment = inUse.department || !!departments?.length;
  const byPayGroup = inUse.payGroupId || !!payGroupIds?.length;
  if (!byDepartment && !byPayGroup) return null;
  return (
    <Card title="Only for some (optional)" subtitle="Such as a client’s holiday, which one account keeps as well.">
      {byDepartment && <WithinField control={control} name="departments" reach="departments" />}
      {byPayGroup && <WithinField control={control} name="payGroupIds" reach="payGroups" />}
    </Card>
  );
}

export function HolidayScreen({ route }: RecordScreenProps) {
  const { dispatch } = useNavigation();
  return (
    <RecordForm
      api={holidayApi}
      noun="holiday"
      id={route.params?.id}
      onSaved={({ date }) => dispatch(StackActions.popTo('Holidays', { year: String(yearOf(date)) }))}
    >
      {({ control }, holiday) => (
        <>
          <Card>
            <TextField control={control} name="name" label="Name" autoCapitalize="words" />
            <DateField control={control} name="date" label="Date" />
            <SameDayNotice control={control} id={holiday?.id} />
            <ChipsField
              control={control}
              name="type"
              label="Type"
              options={optionsOf(HOLIDAY_TYPES)}
              hint="The proclamation says which. Most local holidays are special non-working days."
            />
            <OfficesField
              control={control}
              placeholder="All offices"
              hint="A local holiday counts for people whose home office is one of these."
            />
          </Card>
          <GroupsCard control={control} />
          {holiday && <HolidaySwaps id={holiday.id} />}
        </>
      )}
    </RecordForm>
  );
}
