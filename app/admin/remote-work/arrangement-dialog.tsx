import { useState } from 'react';
import { useUndoNotice } from '@/app/admin/audit/use-undo-notice';
import { REST_DAY_OPTIONS } from '@/app/admin/employees/rest-days';
import { BROWSER_OPTIONS } from '@/app/admin/offices/zone-fields';
import { FormDialog } from '@/components/form/form-dialog';
import { ChipsField, DateField } from '@/components/form/picked-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Button } from '@/components/ui/button';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { remoteWorkApi } from '@/shared/api/remote-work';
import type { ChosenPeople } from '@/shared/api/workforce';
import { countOf } from '@/shared/format';
import { REMOTE_PLACES } from '@/shared/remote-work';

const PLACE_HINTS = {
  home: 'Someone with no home zone is asked to send their place from home, for you to approve.',
  anywhere: 'No zone is checked. The place of each punch is recorded.',
};

interface Props {
  people: ChosenPeople;
  /** From the list of employees, where the dialog also ends remote work. */
  inBulk?: boolean;
  onDone?: () => void;
}

export function useEndRemoteWork(people: ChosenPeople, onDone?: () => void) {
  const showUndoable = useUndoNotice();
  return useAction((arrangementId: string | undefined) => call(remoteWorkApi.end, { people, arrangementId }), {
    confirm: {
      title: 'End this remote work?',
      message: 'It ends at once, so someone who clocked in there today can’t clock out there. They are told.',
      action: 'End it',
      destructive: true,
    },
    onDone(outcome) {
      showUndoable(`Remote work ended for ${countOf(outcome.done, 'employee')}`, outcome);
      onDone?.();
    },
  });
}

function ArrangementDialog({ people, inBulk, onDone, onClose }: Props & { onClose: () => void }) {
  const showUndoable = useUndoNotice();
  function finish() {
    onClose();
    onDone?.();
  }
  const end = useEndRemoteWork(people, finish);
  const form = useRouteForm(remoteWorkApi.allow, {
    initial: { people, place: 'home' },
    onDone(outcome) {
      showUndoable(`Remote work allowed for ${countOf(people.count, 'employee')}`, outcome);
      finish();
    },
  });
  const { control } = form;
  return (
    <FormDialog
      title={inBulk ? `Remote work for ${countOf(people.count, 'employee')}` : 'Allow remote work'}
      form={form}
      submitLabel="Allow"
      otherActions={
        inBulk && <Button kind="danger" label="End all they have" busy={end.busy} onPress={() => end.run(undefined)} />
      }
      onClose={onClose}
    >
      <ChipsField
        control={control}
        name="place"
        label="Where"
        options={optionsOf(REMOTE_PLACES)}
        hint={PLACE_HINTS[form.watch('place')]}
      />
      <ChipsField
        control={control}
        name="weekdays"
        label="Weekdays"
        options={REST_DAY_OPTIONS}
        hint="Choose none for every day. A night shift goes by the day on which it starts."
      />
      <Grid columnWidth={200}>
        <DateField control={control} name="dateFrom" label="First day" hint="If blank, it starts now." />
        <DateField
          control={control}
          name="dateTo"
          label="Last day"
          hint="If blank, these become their usual days there."
        />
      </Grid>
      <ChipsField
        control={control}
        name="allowsBrowser"
        label="Punches from a browser"
        options={BROWSER_OPTIONS}
        hint="A browser’s location is easy to fake. Allow it only if they can’t use the phone app."
      />
    </FormDialog>
  );
}

export function RemoteWorkButton(props: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        size="small"
        icon={props.inBulk ? 'home-outline' : 'add'}
        label={props.inBulk ? 'Remote work' : 'Add days'}
        onPress={() => setOpen(true)}
      />
      {open && <ArrangementDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
