import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormDialog } from '@/components/form/form-dialog';
import { RecordField, TimeField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { asItStands } from '@/components/time/day-times';
import { Grid } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { attendanceApi } from '@/shared/api/attendance';
import { officeApi } from '@/shared/api/offices';
import { punchApi, type PunchType } from '@/shared/api/punches';
import type { ClockTime } from '@/shared/company-time';
import { hasCode, invalid } from '@/shared/contract/api-error';
import { across, clockTime, id, optional, reason } from '@/shared/contract/fields';
import type { Sent } from '@/shared/contract/route';
import { formatDay } from '@/shared/format';
import type { EmployeeDay } from './day-review';
import { EntryPreview, warningOf } from './entry-preview';

const entry = z.object({ in: optional(clockTime), out: optional(clockTime), officeId: optional(id), reason }).check(
  across(['in', 'out'], (times, refuse) => {
    if (!times.in && !times.out) refuse('in', 'Give a time in, a time out, or both.');
  }),
);

type Entry = z.input<typeof entry>;
type Times = Partial<Record<PunchType, ClockTime | null>>;
/** How many days after the shift day a time was put. Typing another time lets the rule choose again. */
type Moves = Record<PunchType, { time?: ClockTime | null; days?: number }>;

function missingTimes(day: EmployeeDay): Times {
  const { timeFrom = null, timeTo = null } = day.missedTimes;
  const { exceptions } = asItStands(day);
  // Until a day with no in is an absence, its out is still to come.
  const outIsToCome = timeFrom !== null && !exceptions.length;
  return { in: timeFrom, out: outIsToCome ? null : timeTo };
}

function claimOf({ employee, date }: EmployeeDay, times: Times, moves: Moves) {
  const daysOf = (type: PunchType) => (moves[type].time === times[type] ? moves[type].days : undefined);
  return {
    employeeId: employee.id,
    date,
    timeFrom: times.in || undefined,
    dayFrom: daysOf('in'),
    timeTo: times.out || undefined,
    dayTo: daysOf('out'),
  };
}

/** Asks the server afresh, since Save may be pressed before the preview has caught up. Says whether it saved. */
async function enter(claim: Sent<typeof attendanceApi.previewEntry>, values: Entry) {
  const preview = await call(attendanceApi.previewEntry, claim);
  const message = warningOf(preview);
  if (message && !(await confirm({ title: 'Save it anyway?', message, action: 'Save anyway' }))) return false;
  const punches = preview.punches.map(({ type, at }) => ({ type, at }));
  try {
    await call(punchApi.enter, {
      employeeId: claim.employeeId,
      punches,
      officeId: values.officeId,
      reason: values.reason,
    });
    return true;
  } catch (error) {
    for (const [index, { type }] of punches.entries()) {
      const aboutTime = hasCode(error, 'invalid') && error.fields?.[`punches.${index}.at`];
      if (aboutTime) throw invalid({ [type]: aboutTime });
    }
    throw error;
  }
}

export function EnterPunchDialog({ day, onClose }: { day: EmployeeDay; onClose: () => void }) {
  const { timeFrom, dayFrom, timeTo, dayTo } = day.missedTimes;
  const [moves, setMoves] = useState<Moves>({
    in: { time: timeFrom, days: dayFrom },
    out: { time: timeTo, days: dayTo },
  });
  async function save(values: Entry) {
    if (await enter(claimOf(day, values, moves), values)) onClose();
  }
  const form = useApiForm(entry, save, missingTimes(day));
  const { control } = form;
  const times = useWatch({ control });
  const preview = useApi(attendanceApi.previewEntry, claimOf(day, times, moves), { keepPrevious: true }).data;
  return (
    <FormDialog title="Enter a punch" form={form} submitLabel="Save punch" onClose={onClose}>
      <Text>For the shift of {formatDay(day.date)}. Give one time or both.</Text>
      <Grid columnWidth={145}>
        <TimeField control={control} name="in" label="Time in" />
        <TimeField control={control} name="out" label="Time out" />
      </Grid>
      {preview && preview.punches.length > 0 && (
        <EntryPreview
          preview={preview}
          onMove={(type, days) => setMoves({ ...moves, [type]: { time: times[type], days } })}
        />
      )}
      {day.offices.length > 0 && (
        <RecordField control={control} name="officeId" label="Office" api={officeApi} placeholder="Not known" />
      )}
      <TextField control={control} name="reason" label="Reason" hint="It is logged with your name." />
    </FormDialog>
  );
}
