import { type Control, useWatch } from 'react-hook-form';
import type { RecordScreenProps } from '@/app/admin/record-screen';
import { CheckField, ChipsField, DateField } from '@/components/form/picked-fields';
import { NumberField, TextField } from '@/components/form/typed-fields';
import { RecordForm, type RecordValues } from '@/components/records/record-form';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import {
  hasCredits,
  isSssLeave,
  LEAVE_GRANTS,
  LEAVE_KINDS,
  type LeaveGrant,
  type LeaveKind,
  leaveTypeApi,
} from '@/shared/api/leave';

const GRANT_HINTS: Record<LeaveGrant, string> = {
  unlimited: 'No balance is kept. Approvers decide how much is taken.',
  yearly: 'The whole year’s days arrive on 1 January, or on the day that someone qualifies.',
  monthly: 'A twelfth of the year’s days arrives on the first of each month.',
  anniversary: 'The days arrive on each anniversary of the hire date, as with service incentive leave.',
  per_event: 'It needs no credits, and each request has a limit, as with paternity leave.',
};

const KIND_HINTS: Record<LeaveKind, string> = {
  ordinary: 'Vacation and any other leave, paid or not.',
  sick: 'Its paid days are used up before SSS sickness leave can be filed.',
  maternity: 'It counts calendar days. The SSS benefit and your top-up take the place of pay.',
  sss_sickness: 'For four calendar days or more. You advance the SSS benefit in place of pay.',
};

function KindFields({ control }: { control: Control<RecordValues<typeof leaveTypeApi>> }) {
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
            hint="The rest expire with the year. If blank, none expire."
          />
        )}
        {credited && (
          <DateField
            control={control}
            name="effectiveFrom"
            label={isNew ? 'Credits begin in the year of' : 'Changes apply from'}
            hint={
              isNew
                ? 'Today if blank.'
                : 'If blank, today or the day already planned. The year’s credits are brought in line then.'
            }
          />
        )}
      </Grid>
      {credited && (
        <CheckField
          control={control}
          name="convertible"
          label="Convertible to cash"
          hint="Unused days are paid with final pay, the last year pro rata."
        />
      )}
    </Card>
  );
}

export function LeaveTypeScreen({ route }: RecordScreenProps) {
  return (
    <RecordForm api={leaveTypeApi} noun="leave type" id={route.params?.id} initial={{ kind: 'ordinary' }}>
      {({ control }, type) => (
        <>
          <Card>
            <TextField control={control} name="name" label="Name" />
            <KindFields control={control} />
          </Card>
          <CreditFields control={control} isNew={!type} />
        </>
      )}
    </RecordForm>
  );
}
