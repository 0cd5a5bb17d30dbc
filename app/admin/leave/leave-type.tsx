import { useEffect } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { PlannedChanges } from '@/app/admin/planned-changes';
import type { RecordScreenProps } from '@/app/admin/record-screen';
import { CheckField, ChipsField, DateField } from '@/components/form/picked-fields';
import { NumberField, TextField } from '@/components/form/typed-fields';
import { describeCreditTerms } from '@/components/leave/wording';
import { RecordForm, type RecordValues } from '@/components/records/record-form';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import type { ApiForm } from '@/hooks/use-api-form';
import {
  hasCredits,
  isSssLeave,
  kindSuggestedBy,
  LEAVE_GRANTS,
  LEAVE_KINDS,
  type LeaveGrant,
  type LeaveKind,
  leaveTypeApi,
} from '@/shared/api/leave';
import { HolderFields } from './holder-fields';

const GRANT_HINTS: Record<LeaveGrant, string> = {
  unlimited: 'No balance is kept. Approvers decide how much is taken.',
  yearly: 'The whole year’s days arrive on 1 January, or on the day that someone qualifies.',
  monthly: 'A twelfth of the year’s days arrives on the first of each month.',
  anniversary: 'The days arrive on each anniversary of the hire date, as with service incentive leave.',
  per_event: 'It needs no credits, and each request has a limit, as with paternity leave.',
};

const KIND_HINTS: Record<LeaveKind, string> = {
  ordinary: 'Vacation and any other leave, paid or not.',
  sick: 'Its paid days are used up before SSS sickness leave can be filed. Converted, they are never de minimis.',
  maternity: 'It counts calendar days. The SSS benefit and your top-up take the place of pay.',
  sss_sickness: 'For four calendar days or more. You advance the SSS benefit in place of pay.',
};

function KindFields({ form, isNew }: { form: ApiForm<RecordValues<typeof leaveTypeApi>>; isNew: boolean }) {
  const { control, getValues, setValue } = form;
  const suggested = kindSuggestedBy(useWatch({ control, name: 'name' }) ?? '');
  useEffect(() => {
    if (isNew && !isSssLeave(getValues('kind'))) setValue('kind', suggested);
  }, [isNew, getValues, setValue, suggested]);
  const kind = useWatch({ control, name: 'kind' }) ?? 'ordinary';
  return (
    <>
      <ChipsField control={control} name="kind" label="Kind" options={optionsOf(LEAVE_KINDS)} hint={KIND_HINTS[kind]} />
      {!isSssLeave(kind) && (
        <>
          <CheckField control={control} name="paid" label="Paid" hint="Each workday of it earns the daily rate." />
          <CheckField
            control={control}
            name="calendarDays"
            label="Counted in calendar days"
            hint="Rest days and holidays count toward its length."
          />
        </>
      )}
    </>
  );
}

function CreditFields({ control, isNew }: { control: Control<RecordValues<typeof leaveTypeApi>>; isNew: boolean }) {
  const grant = useWatch({ control, name: 'grant' }) ?? 'unlimited';
  const convertible = useWatch({ control, name: 'convertible' });
  const credited = hasCredits(grant);
  return (
    <Card title="Credits">
      <ChipsField
        control={control}
        name="grant"
        label="Days are granted"
        options={optionsOf(LEAVE_GRANTS)}
        hint={GRANT_HINTS[grant]}
      />
      <Grid columnWidth={240}>
        {grant !== 'unlimited' && (
          <NumberField control={control} name="days" label={credited ? 'Days a year' : 'Most days per event'} />
        )}
        <NumberField control={control} name="serviceMonths" label="Months of service needed" />
        {credited && (
          <NumberField
            control={control}
            name="carryOverDays"
            label="Most days carried over"
            hint={`The rest ${convertible ? 'are paid in cash' : 'expire'} when the year ends. If blank, all carry over.`}
          />
        )}
        {credited && (
          <DateField
            control={control}
            name="effectiveFrom"
            label={isNew ? 'Credits begin in the year of' : 'Changes apply from'}
            hint={isNew ? 'Today if blank.' : 'Today if blank. The year’s credits are brought in line then.'}
          />
        )}
      </Grid>
      {grant === 'yearly' && (
        <CheckField
          control={control}
          name="proRata"
          label="Pro rata for joiners"
          hint="Someone hired on 1 July gets half of that year’s days."
        />
      )}
      {credited && (
        <CheckField
          control={control}
          name="convertible"
          label="Convertible to cash"
          hint="Unused days can be converted at the year’s end, and are paid with final pay."
        />
      )}
    </Card>
  );
}

export function LeaveTypeScreen({ route }: RecordScreenProps) {
  return (
    <RecordForm api={leaveTypeApi} noun="leave type" id={route.params?.id} initial={{ kind: 'ordinary' }}>
      {(form, type) => (
        <>
          <PlannedChanges form={form} record={type} describe={describeCreditTerms} />
          <Card>
            <TextField control={form.control} name="name" label="Name" />
            <KindFields form={form} isNew={!type} />
          </Card>
          <CreditFields control={form.control} isNew={!type} />
          <HolderFields control={form.control} />
        </>
      )}
    </RecordForm>
  );
}
