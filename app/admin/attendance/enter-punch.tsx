import { z } from 'zod';
import { FormDialog } from '@/components/form/form-dialog';
import { ChipsField, DateField, TimeField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { PUNCH_TYPES, punchApi } from '@/shared/api/punches';
import type { TimeRecord } from '@/shared/api/time-records';
import { addDays } from '@/shared/calendar';
import { instantAt } from '@/shared/company-time';
import { hasCode, invalid } from '@/shared/contract/api-error';
import { calendarDate, clockTime, oneOf, reason } from '@/shared/contract/fields';

const entry = z.object({ type: oneOf(PUNCH_TYPES), date: calendarDate, time: clockTime, reason });

const likeliestPunch = ({ date, shift, firstIn }: TimeRecord) =>
  firstIn
    ? { type: 'out' as const, date: addDays(date, shift.end < shift.start ? 1 : 0), time: shift.end }
    : { type: 'in' as const, date, time: shift.start };

export function EnterPunchDialog({
  employeeId,
  day,
  onClose,
}: {
  employeeId: string;
  day: TimeRecord;
  onClose: () => void;
}) {
  const form = useApiForm(
    entry,
    ({ type, date, time, ...rest }) =>
      call(punchApi.enter, { ...rest, employeeId, punches: [{ type, at: instantAt(date, time).toISOString() }] }).then(
        onClose,
        (error: unknown) => {
          const aboutTime = hasCode(error, 'invalid') && error.fields?.['punches.0.at'];
          throw aboutTime ? invalid({ time: aboutTime }) : error;
        },
      ),
    likeliestPunch(day),
  );
  const { control } = form;
  return (
    <FormDialog title="Enter a punch" form={form} submitLabel="Save punch" onClose={onClose}>
      <ChipsField control={control} name="type" label="Type" options={optionsOf(PUNCH_TYPES)} />
      <Grid columnWidth={200}>
        <DateField control={control} name="date" label="Date" />
        <TimeField control={control} name="time" label="Time" />
      </Grid>
      <TextField control={control} name="reason" label="Reason" hint="It is logged with your name." />
    </FormDialog>
  );
}
