import { FormDialog } from '@/components/form/form-dialog';
import { ChipsField, DateField, RecordField } from '@/components/form/picked-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { optionsOf } from '@/components/ui/chips';
import { useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { formatRate, RATE_KINDS, rateApi, scheduleApi, USUAL_REST_DAYS } from '@/shared/api/employees';
import { shiftApi } from '@/shared/api/shifts';
import type { Received } from '@/shared/contract/route';
import { HistoryCard } from './history-card';
import { RateField } from './rate-field';
import { formatRestDays, REST_DAY_OPTIONS } from './rest-days';

type Rate = Received<typeof rateApi.list>[number];
type Schedule = Received<typeof scheduleApi.list>[number];

interface DialogProps<Entry> {
  id: string;
  entry: Entry | undefined;
  latest: Entry | undefined;
  onClose: () => void;
}

const BACKDATING = 'If this reaches into a posted period, the difference goes on the next payslip.';

function RateDialog({ id, entry, latest, onClose }: DialogProps<Rate>) {
  const form = useRouteForm(rateApi.set, {
    initial: { id, kind: latest?.kind ?? 'daily', ...entry, corrects: entry?.from ?? null },
    done: 'Saved',
    onDone: onClose,
  });
  return (
    <FormDialog title={entry ? 'Correct this rate' : 'New rate'} form={form} submitLabel="Save" onClose={onClose}>
      <ChipsField control={form.control} name="kind" label="Paid by" options={optionsOf(RATE_KINDS)} />
      <RateField control={form.control} name="amount" kindName="kind" label="Rate" />
      <DateField control={form.control} name="from" label="From" hint={BACKDATING} />
    </FormDialog>
  );
}

export function RatesCard({ id }: { id: string }) {
  const query = useApi(rateApi.list, { id });
  return (
    <HistoryCard
      title="Rates"
      noun="rate"
      query={query}
      describe={({ amount, kind }) => formatRate(amount, kind)}
      remove={(from) => call(rateApi.remove, { id, from })}
      dialog={(entry, onClose) => <RateDialog {...{ id, entry, onClose }} latest={query.data?.at(-1)} />}
    />
  );
}

function ScheduleDialog({ id, entry, latest, onClose }: DialogProps<Schedule>) {
  const { shiftId, restDays = USUAL_REST_DAYS } = latest ?? {};
  const form = useRouteForm(scheduleApi.set, {
    initial: { id, shiftId, restDays, ...entry, corrects: entry?.from ?? null },
    done: 'Saved',
    onDone: onClose,
  });
  return (
    <FormDialog
      title={entry ? 'Correct this schedule' : 'New schedule'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <RecordField control={form.control} name="shiftId" label="Shift" api={shiftApi} />
      <ChipsField control={form.control} name="restDays" label="Rest days" options={REST_DAY_OPTIONS} />
      <DateField control={form.control} name="from" label="From" hint={BACKDATING} />
    </FormDialog>
  );
}

function ScheduleInWords({ schedule }: { schedule: Schedule }) {
  const shift = useApi(shiftApi.get, { id: schedule.shiftId }).data;
  return `${shift?.name ?? '…'} · ${formatRestDays(schedule.restDays)}`;
}

export function SchedulesCard({ id }: { id: string }) {
  const query = useApi(scheduleApi.list, { id });
  return (
    <HistoryCard
      title="Schedules"
      noun="schedule"
      query={query}
      describe={(schedule) => <ScheduleInWords schedule={schedule} />}
      remove={(from) => call(scheduleApi.remove, { id, from })}
      dialog={(entry, onClose) => <ScheduleDialog {...{ id, entry, onClose }} latest={query.data?.at(-1)} />}
    />
  );
}
