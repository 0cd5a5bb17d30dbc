import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormScreen } from '@/components/form/form-screen';
import { DateField, RecordField } from '@/components/form/picked-fields';
import { NumberField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid, Row } from '@/components/ui/layout';
import { useHasSeveralOffices } from '@/hooks/use-several-offices';
import { employeeApi } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';
import { MOST_ROTATION_STEPS } from '@/shared/api/roster';
import { rosterDraftApi } from '@/shared/api/roster-board';
import { shiftApi } from '@/shared/api/shifts';
import type { CalendarDate } from '@/shared/calendar';
import { noteDrafted } from './draft-store';

export function RotationScreen({ route }: StaticScreenProps<{ from?: CalendarDate } | undefined>) {
  const { goBack } = useNavigation();
  const form = useRouteForm(rosterDraftApi.rotate, {
    onDone(reply) {
      noteDrafted(reply);
      goBack();
    },
    initial: {
      from: route.params?.from,
      employeeIds: [],
      steps: [
        { shiftId: null, days: 5 },
        { shiftId: null, days: 2 },
      ],
    },
  });
  const { control } = form;
  const { fields: steps, append, remove } = useFieldArray({ control, name: 'steps' });
  const pattern = useWatch({ control, name: 'steps' });
  const hasSeveralOffices = useHasSeveralOffices();
  return (
    <FormScreen
      form={form}
      eyebrow="Roster"
      title="New rotation"
      subtitle="Once you publish it, it replaces whatever these people have rostered between the two dates."
      submitLabel="Add to draft"
    >
      <Card title="Pattern" subtitle="The steps repeat in order. A step with no shift is rest.">
        {steps.map(({ id }, index) => (
          <Row key={id} gap={8} align="flex-start">
            <View style={{ flex: 2 }}>
              <Grid columnWidth={180} gap={8}>
                <RecordField
                  control={control}
                  name={`steps.${index}.shiftId`}
                  label={`Step ${index + 1}`}
                  api={shiftApi}
                  placeholder="No shift (rest)"
                />
                {hasSeveralOffices && Boolean(pattern[index]?.shiftId) && (
                  <RecordField
                    control={control}
                    name={`steps.${index}.officeId`}
                    label={`Office of step ${index + 1}`}
                    api={officeApi}
                    placeholder="As usual"
                  />
                )}
              </Grid>
            </View>
            <View style={{ flex: 1 }}>
              <NumberField control={control} name={`steps.${index}.days`} label="Days" />
            </View>
            <View style={{ marginTop: 28 }}>
              <IconButton
                icon="trash-outline"
                label={`Remove step ${index + 1}`}
                disabled={steps.length === 1}
                onPress={() => remove(index)}
              />
            </View>
          </Row>
        ))}
        <Button
          kind="secondary"
          size="small"
          icon="add"
          label="Add step"
          disabled={steps.length >= MOST_ROTATION_STEPS}
          onPress={() => append({ shiftId: null, days: 1 })}
        />
      </Card>
      <Card title="Who and when">
        <RecordField several control={control} name="employeeIds" label="People" api={employeeApi} />
        <Grid columnWidth={240}>
          <DateField control={control} name="from" label="First day" />
          <DateField control={control} name="until" label="Last day" />
        </Grid>
        <NumberField
          control={control}
          name="staggerDays"
          label="Stagger in days"
          hint="Each person starts this much further into the pattern than the one before. With 0 they move together."
        />
      </Card>
    </FormScreen>
  );
}
