import { RateField } from '@/app/admin/employees/rate-field';
import { REST_DAY_OPTIONS } from '@/app/admin/employees/rest-days';
import { FormDialog } from '@/components/form/form-dialog';
import { ChipsField, DateField, RecordField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { optionsOf } from '@/components/ui/chips';
import { call } from '@/lib/api';
import { RATE_KINDS, rateApi, scheduleApi, USUAL_REST_DAYS } from '@/shared/api/employees';
import { DEFAULT_TERMS, type Term, termApi, TERMS, type TimelineEvent } from '@/shared/api/employments';
import { shiftApi } from '@/shared/api/shifts';
import { RemoveButton } from './remove-button';
import { TERM_EDITORS } from './term-editors';

interface Props {
  id: string;
  /** What is being corrected. With none, a change is added. */
  event: TimelineEvent | undefined;
  /** The last of its kind, which a new one starts from. */
  latest: TimelineEvent | undefined;
  onClose: () => void;
}

const BACKDATING = 'If this reaches into a posted period, the difference goes on the next payslip.';

const datesOf = (event: Props['event']) => ({ from: event?.date, corrects: event?.date ?? null });

export function RateDialog({ id, event, latest, onClose }: Props) {
  const form = useRouteForm(rateApi.set, {
    initial: {
      id,
      kind: (event ?? latest)?.rateKind ?? 'daily',
      amount: event && Number(event.value),
      ...datesOf(event),
    },
    done: 'Saved',
    onDone: onClose,
  });
  return (
    <FormDialog
      title={event ? 'Correct this rate' : 'New rate'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
      otherActions={
        event && <RemoveButton remove={() => call(rateApi.remove, { id, from: event.date })} onDone={onClose} />
      }
    >
      <ChipsField control={form.control} name="kind" label="Paid by" options={optionsOf(RATE_KINDS)} />
      <RateField control={form.control} name="amount" kindName="kind" label="Rate" />
      <DateField control={form.control} name="from" label="From" hint={BACKDATING} />
    </FormDialog>
  );
}

export function ScheduleDialog({ id, event, latest, onClose }: Props) {
  const shown = event ?? latest;
  const form = useRouteForm(scheduleApi.set, {
    initial: {
      id,
      shiftId: shown && String(shown.value),
      restDays: shown?.restDays ?? USUAL_REST_DAYS,
      ...datesOf(event),
    },
    done: 'Saved',
    onDone: onClose,
  });
  return (
    <FormDialog
      title={event ? 'Correct this schedule' : 'New schedule'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
      otherActions={
        event && <RemoveButton remove={() => call(scheduleApi.remove, { id, from: event.date })} onDone={onClose} />
      }
    >
      <RecordField control={form.control} name="shiftId" label="Shift" api={shiftApi} />
      <ChipsField control={form.control} name="restDays" label="Rest days" options={REST_DAY_OPTIONS} />
      <DateField control={form.control} name="from" label="From" hint={BACKDATING} />
    </FormDialog>
  );
}

export function TermDialog({ id, term, event, latest, onClose }: Props & { term: Term }) {
  const { field, hint, reasonHint, dateHint = BACKDATING } = TERM_EDITORS[term];
  const shown = event ?? latest;
  const form = useRouteForm(termApi.set, {
    initial: {
      id,
      term,
      value: shown ? shown.value : DEFAULT_TERMS[term],
      reason: event?.reason ?? null,
      ...datesOf(event),
    },
    done: 'Saved',
    onDone: onClose,
  });
  const { control } = form;
  return (
    <FormDialog
      title={event ? 'Correct this change' : 'New change'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
      otherActions={
        event && <RemoveButton remove={() => call(termApi.remove, { id, term, from: event.date })} onDone={onClose} />
      }
    >
      {field({ control, name: 'value', label: TERMS[term], hint })}
      {reasonHint && <TextField control={control} name="reason" label="Reason" hint={reasonHint} />}
      <DateField control={control} name="from" label="From" hint={dateHint} />
    </FormDialog>
  );
}
