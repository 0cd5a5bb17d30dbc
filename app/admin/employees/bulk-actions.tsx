import { useState } from 'react';
import { useUndoNotice } from '@/app/admin/audit/use-undo-notice';
import { OfficesField } from '@/app/admin/common-fields';
import { RemoteWorkButton } from '@/app/admin/remote-work/arrangement-dialog';
import { IfAllowed } from '@/components/access';
import { FormDialog } from '@/components/form/form-dialog';
import { ChipsField, DateField, RecordField, SelectField } from '@/components/form/picked-fields';
import { NumberField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { showDone, showError } from '@/lib/notices';
import { PAY_METHODS, RATE_KINDS } from '@/shared/api/employees';
import { payGroupApi } from '@/shared/api/pay-groups';
import { remoteWorkApi } from '@/shared/api/remote-work';
import { shiftApi } from '@/shared/api/shifts';
import { type ChosenPeople, workforceApi } from '@/shared/api/workforce';
import { countOf } from '@/shared/format';
import { RateField } from './rate-field';
import { REST_DAY_OPTIONS } from './rest-days';
import { SupervisorField } from './supervisor-field';
import { useRecordAccess } from './use-record-access';

interface Props {
  people: ChosenPeople;
  onDone?: () => void;
}

function wordOutcome({ done, leftOut }: { done: number; leftOut: number }, verb: string, why: string) {
  const summary = `${countOf(done, 'employee')} ${verb}`;
  return leftOut ? `${summary}. ${countOf(leftOut, 'was', 'were')} left out: ${why}.` : summary;
}

function ChangeDialog({ people, onDone, onClose }: Props & { onClose: () => void }) {
  const showUndoable = useUndoNotice();
  const form = useApiForm(
    workforceApi.change.input,
    async (values) => {
      const outcome = await call(workforceApi.change, values);
      const text = wordOutcome(outcome, 'changed', 'they need a rate and a shift first');
      if (outcome.done) showUndoable(text, outcome);
      else showError(new Error(text));
      onClose();
      onDone?.();
    },
    { people },
  );
  const { control } = form;
  const { changes } = useRecordAccess();
  return (
    <FormDialog
      title={`Change ${countOf(people.count, 'employee')}`}
      form={form}
      submitLabel="Apply changes"
      onClose={onClose}
    >
      <Text color="muted">What you leave empty stays as it is.</Text>
      {changes('shiftId') && (
        <Grid columnWidth={200}>
          <RecordField control={control} name="shiftId" label="Shift" api={shiftApi} placeholder="No change" />
          {changes('officeIds') && <OfficesField control={control} placeholder="No change" />}
        </Grid>
      )}
      {changes('payGroupId') && (
        <RecordField control={control} name="payGroupId" label="Pay group" api={payGroupApi} placeholder="No change" />
      )}
      {changes('payMethod') && (
        <SelectField
          control={control}
          name="payMethod"
          label="Paid through"
          options={[{ value: null, label: 'No change' }, ...optionsOf(PAY_METHODS)]}
          hint="This applies at once. They keep their account numbers, and are told."
        />
      )}
      {changes('supervisorId') && (
        <SupervisorField control={control} placeholder="No change" hint="This applies at once." />
      )}
      {changes('restDays') && (
        <ChipsField control={control} name="restDays" label="Rest days" options={REST_DAY_OPTIONS} />
      )}
      {changes('rate') && (
        <Grid columnWidth={200}>
          <RateField control={control} name="rate" kindName="rateKind" label="New rate" />
          <NumberField control={control} name="raisePercent" label="Or a raise in percent" />
        </Grid>
      )}
      {form.watch('rate') !== null && (
        <ChipsField control={control} name="rateKind" label="Paid by" options={optionsOf(RATE_KINDS)} />
      )}
      <DateField
        control={control}
        name="effectiveFrom"
        label="The changes apply from"
        hint="If blank, today for a rate or schedule, and the first unpaid day for a home office or pay group."
      />
    </FormDialog>
  );
}

export function InviteButton({ people, onDone }: Props) {
  const invite = useAction(() => call(workforceApi.invite, { people }), {
    confirm: {
      title: `Invite ${countOf(people.count, 'employee')}?`,
      message: 'They get an e-mail that says how to sign in.',
      action: 'Send',
    },
    onDone(outcome) {
      const text = wordOutcome(outcome, 'invited', 'they have no e-mail address, or have left');
      if (outcome.leftOut) showError(new Error(text));
      else showDone(text);
      onDone?.();
    },
  });
  return (
    <Button kind="secondary" size="small" icon="mail-outline" label="Invite" busy={invite.busy} onPress={invite.run} />
  );
}

export function BulkActions(props: Props) {
  const [changing, setChanging] = useState(false);
  return (
    <>
      <IfAllowed to={workforceApi.invite}>
        <InviteButton {...props} />
      </IfAllowed>
      <IfAllowed to={remoteWorkApi.allow}>
        <RemoteWorkButton inBulk {...props} />
      </IfAllowed>
      <IfAllowed to={workforceApi.change}>
        <Button size="small" icon="create-outline" label="Change" onPress={() => setChanging(true)} />
      </IfAllowed>
      {changing && <ChangeDialog {...props} onClose={() => setChanging(false)} />}
    </>
  );
}
