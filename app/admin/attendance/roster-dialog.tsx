import { z } from 'zod';
import { FormDialog } from '@/components/form/form-dialog';
import { CheckField, ChipsField, RecordField } from '@/components/form/picked-fields';
import { Banner } from '@/components/ui/banner';
import type { RowOf } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { useHasSeveralOffices } from '@/hooks/use-several-offices';
import { call } from '@/lib/api';
import { officeApi } from '@/shared/api/offices';
import { rosterApi, type RosterDay, rosterEntry } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { formatShortDay } from './roster-tile';

export interface RosterTarget {
  person: RowOf<typeof rosterApi.week>;
  day: RosterDay;
}

const change = rosterEntry
  .omit({ date: true })
  .extend({ dates: z.array(rosterEntry.shape.date).min(1, 'Choose at least one day.') });

export function RosterDialog({ person, day, onClose }: RosterTarget & { onClose: () => void }) {
  const form = useApiForm(
    change,
    ({ dates, ...entry }) => call(rosterApi.set, { entries: dates.map((date) => ({ ...entry, date })) }).then(onClose),
    { employeeId: person.id, dates: [day.date], ...day.rostered },
  );
  const { control } = form;
  const asksForOffice = useHasSeveralOffices() || (day.officeName !== null && !person.basedElsewhere);
  return (
    <FormDialog title={`Roster ${person.name}`} form={form} submitLabel="Save" onClose={onClose}>
      {person.basedElsewhere && (
        <Banner message="They are based at another office, which sets their rest days. A shift that you give them is worked at yours." />
      )}
      <ChipsField
        control={control}
        name="dates"
        label="Days"
        options={person.days
          .filter(({ changeable }) => changeable)
          .map(({ date }) => ({ value: date, label: formatShortDay(date) }))}
      />
      <RecordField
        control={control}
        name="shiftId"
        label="Shift"
        api={shiftApi}
        placeholder="As usual"
        hint="With no shift and no rest day, the days have their usual hours."
      />
      {asksForOffice && (
        <RecordField
          control={control}
          name="officeId"
          label="Office"
          api={officeApi}
          placeholder="As usual"
          hint="They can clock in there on these days, even if it isn’t one of theirs."
        />
      )}
      <CheckField
        control={control}
        name="restDay"
        label="Rest day"
        hint="Work on it earns rest-day pay. Choose a shift too if they are called in."
      />
    </FormDialog>
  );
}
