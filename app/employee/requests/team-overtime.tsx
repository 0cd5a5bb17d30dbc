import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { Field } from '@/components/form/field';
import { FormScreen } from '@/components/form/form-screen';
import { DateField, TimeField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { NIGHT_SHIFT_HINT } from '@/components/requests/time-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SearchInput } from '@/components/ui/input';
import { Grid, Row, Stack } from '@/components/ui/layout';
import { OptionList } from '@/components/ui/option-list';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { useDebounced } from '@/hooks/use-debounced';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { serverToday } from '@/lib/server-date';
import { MOST_FILED_AT_ONCE, teamApi } from '@/shared/api/team';
import { idsOf, toggled } from '@/shared/collections';
import type { Received, Sent } from '@/shared/contract/route';
import { countOf } from '@/shared/format';

type Values = Sent<typeof teamApi.fileOvertime>;

function describeFiled({ approved, waiting }: Received<typeof teamApi.fileOvertime>) {
  if (!waiting) return `Overtime is approved for ${countOf(approved, 'person', 'people')}.`;
  if (!approved) return `Overtime for ${countOf(waiting, 'person', 'people')} now waits for the next approver.`;
  return `Overtime is approved for ${approved}, and waits for the next approver for ${waiting}.`;
}

function PeopleField({ control }: { control: Control<Values> }) {
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed).trim() || undefined;
  const query = useApi(teamApi.today, { search, limit: MOST_FILED_AT_ONCE }, { keepPrevious: true });
  const members = query.data?.rows ?? [];
  const groups = [
    { label: 'Tick all', ids: idsOf(members) },
    { label: 'Tick those clocked in', ids: idsOf(members.filter(({ now }) => now?.clockedIn)) },
  ].filter(({ ids }) => ids.length);
  return (
    <Field<Values, string[]> control={control} name="employeeIds" label="Who works it?">
      {({ value, onChange }) => {
        const ticked = value ?? [];
        return (
          <Stack gap={8}>
            <SearchInput label="Search your team" value={typed} onChangeText={setTyped} />
            <Row wrap gap={6}>
              {groups.map(({ label, ids }) => (
                <Button
                  key={label}
                  kind="secondary"
                  size="small"
                  label={label}
                  onPress={() => onChange([...new Set([...ticked, ...ids])])}
                />
              ))}
            </Row>
            <QueryView query={query}>
              {() => (
                <OptionList
                  several
                  options={members.map(({ id, name, position }) => ({ value: id, label: name, detail: position }))}
                  chosen={ticked}
                  onPress={(id) => onChange(toggled(ticked, id))}
                />
              )}
            </QueryView>
            <Text variant="caption">{`You have ticked ${countOf(ticked.length, 'person', 'people')}.`}</Text>
          </Stack>
        );
      }}
    </Field>
  );
}

export function TeamOvertimeScreen() {
  const { goBack } = useNavigation();
  const form = useApiForm<Values>(
    teamApi.fileOvertime.input,
    async (values) => {
      showDone(describeFiled(await call(teamApi.fileOvertime, values)));
      goBack();
    },
    { employeeIds: [], dateFrom: serverToday() },
  );
  const { control } = form;
  return (
    <FormScreen
      form={form}
      eyebrow="My team"
      title="Team overtime"
      subtitle="Filing it counts as your approval. Each person is paid for the part that they work."
      submitLabel="File overtime"
    >
      <Card>
        <DateField control={control} name="dateFrom" label="Date" hint={NIGHT_SHIFT_HINT} />
        <Grid columnWidth={145}>
          <TimeField control={control} name="timeFrom" label="From" />
          <TimeField control={control} name="timeTo" label="Until" />
        </Grid>
        <TextField multiline control={control} name="reason" label="Reason" hint="Each of them reads this." />
      </Card>
      <Card>
        <PeopleField control={control} />
      </Card>
    </FormScreen>
  );
}
