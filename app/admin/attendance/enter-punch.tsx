import { z } from 'zod';
import { FormDialog } from '@/components/form/form-dialog';
import { DateField, TimeField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { Grid } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { punchApi } from '@/shared/api/punches';
import type { TimeRecord } from '@/shared/api/time-records';
import { addDays } from '@/shared/calendar';
import { instantAt } from '@/shared/company-time';
import { hasCode, invalid } from '@/shared/contract/api-error';
import { across, calendarDate, clockTime, optional, reason } from '@/shared/contract/fields';
import { missedTimes } from '@/shared/missed-times';

const entry = z.object({ date: calendarDate, in: optional(clockTime), out: optional(clockTime), reason }).check(
  across(['in', 'out'], (times, refuse) => {
    if (!times.in && !times.out) refuse('in', 'Give a time in, a time out, or both.');
  }),
);

function missingPunches(day: TimeRecord) {
  const { date, shift, exceptions } = day;
  const { timeFrom, timeTo = null } = missedTimes(day);
  // Until the day is an absence, its out is still to come.
  if (timeFrom) return { date, in: timeFrom, out: exceptions.includes('absent') ? timeTo : null };
  return { date: addDays(date, timeTo && timeTo < shift.start ? 1 : 0), out: timeTo };
}

async function enter(employeeId: string, values: z.input<typeof entry>) {
  const overnight = values.in && values.out && values.out <= values.in;
  const punches = (['in', 'out'] as const).flatMap((type) => {
    const [date, time] = [addDays(values.date, type === 'out' && overnight ? 1 : 0), values[type]];
    return time ? { type, at: instantAt(date, time).toISOString() } : [];
  });
  try {
    await call(punchApi.enter, { employeeId, punches, reason: values.reason });
  } catch (error) {
    for (const [index, { type }] of punches.entries()) {
      const aboutTime = hasCode(error, 'invalid') && error.fields?.[`punches.${index}.at`];
      if (aboutTime) throw invalid({ [type]: aboutTime });
    }
    throw error;
  }
}

export function EnterPunchDialog({
  employeeId,
  day,
  onClose,
}: {
  employeeId: string;
  day: TimeRecord;
  onClose: () => void;
}) {
  const form = useApiForm(entry, (values) => enter(employeeId, values).then(onClose), missingPunches(day));
  const { control } = form;
  return (
    <FormDialog title="Enter a punch" form={form} submitLabel="Save punch" onClose={onClose}>
      <DateField control={control} name="date" label="Date" />
      <Grid columnWidth={145}>
        <TimeField control={control} name="in" label="Time in" />
        <TimeField control={control} name="out" label="Time out" />
      </Grid>
      <Text variant="caption">Give one or both. An out that is earlier than the in is on the next day.</Text>
      <TextField control={control} name="reason" label="Reason" hint="It is logged with your name." />
    </FormDialog>
  );
}
