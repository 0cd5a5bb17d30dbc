import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { FormScreen } from '@/components/form/form-screen';
import { PhotoField } from '@/components/form/photo-field';
import { CheckField, DateField, RecordField, TimeField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { Card } from '@/components/ui/card';
import { Chips, optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { employeeApi } from '@/shared/api/employees';
import { DAY_OFFSETS, REQUEST_TYPES, requestApi, requestFields, type RequestType } from '@/shared/api/requests';
import { dateAt } from '@/shared/company-time';
import { calendarDate, clockTime, id, queryNumber } from '@/shared/contract/fields';
import { DateRangeFields, LeaveFields, type RequestValues } from './leave-fields';
import { holderOf, REQUEST_TILES } from './look';

export type RequestPrefill = {
  employeeId?: string;
  type?: RequestType;
  dateFrom?: string;
  timeFrom?: string;
  timeTo?: string;
  dayFrom?: number;
  dayTo?: number;
};

const NIGHT_SHIFT_HINT = 'For a night shift, the date on which it starts.';
const TIMES = {
  ot: { from: 'From', to: 'Until', note: 'Overtime is paid for the approved time that is worked.' },
  ob: { from: 'From (optional)', to: 'Until (optional)', note: 'Leave the times blank for the whole shift.' },
  missed_punch: { from: 'Time in', to: 'Time out', note: 'Give the punch that is missing, or both.' },
};

const dayOffset = queryNumber(DAY_OFFSETS.least, DAY_OFFSETS.most);

/** An address can hold anything, so what is not valid is left out. */
const startingValues = (prefill: RequestPrefill, forOthers: boolean): Partial<RequestValues> => ({
  ...(forOthers && { employeeId: id.safeParse(prefill.employeeId).data }),
  type: requestFields.shape.type.safeParse(prefill.type).data ?? 'ot',
  dateFrom: calendarDate.safeParse(prefill.dateFrom).data ?? dateAt(Date.now()),
  timeFrom: clockTime.safeParse(prefill.timeFrom).data ?? null,
  timeTo: clockTime.safeParse(prefill.timeTo).data ?? null,
  dayFrom: dayOffset.safeParse(prefill.dayFrom).data ?? null,
  dayTo: dayOffset.safeParse(prefill.dayTo).data ?? null,
});

function TimeFields({ control, type }: { control: Control<RequestValues>; type: keyof typeof TIMES }) {
  const { from, to, note } = TIMES[type];
  return (
    <>
      {type === 'ob' ? (
        <DateRangeFields control={control} />
      ) : (
        <DateField control={control} name="dateFrom" label="Date" hint={NIGHT_SHIFT_HINT} />
      )}
      <Grid columnWidth={145}>
        <TimeField control={control} name="timeFrom" label={from} />
        <TimeField control={control} name="timeTo" label={to} />
      </Grid>
      <Text variant="caption">{note}</Text>
    </>
  );
}

interface Props {
  /** An administrator files it, and chooses the employee. */
  forOthers?: boolean;
  prefill: RequestPrefill | undefined;
  onFiled: () => void;
}

export function RequestForm({ forOthers = false, prefill = {}, onFiled }: Props) {
  const route = forOthers ? requestApi.fileFor : requestApi.file;
  const [initial] = useState(() => startingValues(prefill, forOthers));
  const form = useApiForm<RequestValues>(
    route.input,
    async (values) => {
      const [holder] = (await call(route, values)).waiting;
      showDone(holder ? `Sent to ${holderOf(holder)}` : 'Filed and approved');
      onFiled();
    },
    initial,
  );
  const { control } = form;
  const [type, employeeId] = useWatch({ control, name: ['type', 'employeeId'] });

  function chooseType(chosen: RequestType) {
    form.setValue('type', chosen);
    // These two have no last day on the form, so one chosen earlier would be sent unseen.
    if (chosen === 'ot' || chosen === 'missed_punch') form.setValue('dateTo', null);
    form.clearErrors();
  }

  return (
    <FormScreen
      form={form}
      eyebrow={forOthers ? 'For an employee' : 'Requests'}
      title="File request"
      submitLabel="Submit request"
    >
      <Chips
        label="Type"
        options={optionsOf(REQUEST_TYPES)}
        chosen={type}
        onPress={chooseType}
        tileOf={(each) => REQUEST_TILES[each]}
      />
      <Card>
        {forOthers && <RecordField control={control} name="employeeId" label="Employee" api={employeeApi} />}
        {type !== 'leave' && <TimeFields control={control} type={type} />}
        {type === 'leave' && (!forOthers || !!employeeId) && <LeaveFields control={control} />}
      </Card>
      <Card>
        <TextField multiline control={control} name="reason" label="Reason" />
        <PhotoField
          control={control}
          name="attachmentUrl"
          purpose="attachment"
          label="Photo (optional)"
          hint={`${type === 'leave' ? 'Such as a medical certificate. ' : ''}Only its approvers and HR can see it.`}
        />
        {forOthers && (
          <CheckField
            control={control}
            name="approved"
            label="Approve it now"
            hint="It skips the approval chain, and the timeline names you."
          />
        )}
      </Card>
    </FormScreen>
  );
}
