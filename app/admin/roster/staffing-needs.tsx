import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { z } from 'zod';
import { FormScreen } from '@/components/form/form-screen';
import { FreshRead } from '@/components/form/fresh-read';
import { NumberField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useApiForm } from '@/hooks/use-api-form';
import { useScreenParams } from '@/hooks/use-screen-params';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { WEEKDAY_NAMES } from '@/shared/api/employees';
import { staffingNeedApi } from '@/shared/api/roster-board';
import { WEEKDAYS } from '@/shared/calendar';
import { optional } from '@/shared/contract/fields';
import type { Received } from '@/shared/contract/route';
import { formatShiftHours } from '@/shared/shift-wording';
import type { Choices } from './board-days';
import { useChoices } from './use-choices';

const HEADING = { back: true, eyebrow: 'Roster', title: 'People needed' };

/** For each shift by its id, a number for each weekday. */
const needsForm = z.object({
  people: z.record(z.string(), z.array(optional(staffingNeedApi.set.input.shape.needs.element.shape.people))),
});

interface FormProps extends Received<typeof staffingNeedApi.get> {
  office: Choices['offices'][number];
  shifts: Choices['shifts'];
}

function NeedsForm({ office, shifts, needs }: FormProps) {
  const { goBack } = useNavigation();
  const storedWeekOf = (shiftId: string) =>
    WEEKDAYS.map(
      (weekday) => needs.find((need) => need.shiftId === shiftId && need.weekday === weekday)?.people ?? null,
    );
  const [initial] = useState(() => Object.fromEntries(shifts.map(({ id }) => [id, storedWeekOf(id)])));

  /** Only what was changed here is sent, so that a colleague's other changes stay. */
  async function save(values: z.input<typeof needsForm>) {
    const changed = Object.entries(values.people).flatMap(([shiftId, week]) =>
      WEEKDAYS.flatMap((weekday, day) =>
        week[day] === initial[shiftId]?.[day] ? [] : { shiftId, weekday, people: week[day] ?? 0 },
      ),
    );
    await call(staffingNeedApi.set, { officeId: office.id, needs: changed });
    showDone('Saved');
    goBack();
  }
  const form = useApiForm(needsForm, save, { people: initial });

  function repeatMonday(shiftId: string) {
    const monday = form.getValues(`people.${shiftId}.0`);
    for (const day of WEEKDAYS.keys()) form.setValue(`people.${shiftId}.${day}`, monday, { shouldDirty: true });
  }
  return (
    <FormScreen
      {...HEADING}
      form={form}
      subtitle={`At ${office.name}, every week. The board shows where a day falls short.`}
    >
      {shifts.map((shift) => (
        <Card
          key={shift.id}
          title={shift.name}
          subtitle={formatShiftHours(shift)}
          action={<Button kind="quiet" size="small" label="Repeat Monday" onPress={() => repeatMonday(shift.id)} />}
        >
          <Grid columnWidth={56} gap={8}>
            {WEEKDAYS.map((weekday, day) => (
              <NumberField
                key={weekday}
                control={form.control}
                name={`people.${shift.id}.${day}`}
                label={WEEKDAY_NAMES[weekday].slice(0, 3)}
              />
            ))}
          </Grid>
        </Card>
      ))}
    </FormScreen>
  );
}

export function StaffingNeedsScreen({ route }: StaticScreenProps<{ officeId?: string } | undefined>) {
  const [, show] = useScreenParams();
  const choices = useChoices();
  const { offices = [], shifts = [] } = choices.data ?? {};
  const office = offices.find(({ id }) => offices.length === 1 || id === route.params?.officeId);
  if (office)
    return (
      <FreshRead key={office.id} route={staffingNeedApi.get} input={{ officeId: office.id }} heading={HEADING}>
        {({ needs }) => <NeedsForm office={office} shifts={shifts} needs={needs} />}
      </FreshRead>
    );
  return (
    <Screen {...HEADING}>
      <QueryView query={choices}>
        {() => (
          <Card title="Choose an office">
            {offices.map(({ id, name }) => (
              <ListRow key={id} icon="business-outline" title={name} onPress={() => show({ officeId: id })} />
            ))}
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
