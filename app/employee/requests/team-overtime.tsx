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
import { plural, t } from '@/shared/translate';

type Values = Sent<typeof teamApi.fileOvertime>;

function describeFiled({ approved, waiting }: Received<typeof teamApi.fileOvertime>) {
  if (!waiting)
    return plural(approved, 'Overtime is approved for {{count}} person.', 'Overtime is approved for {{count}} people.');
  if (!approved)
    return plural(
      waiting,
      'Overtime for {{count}} person now waits for the next approver.',
      'Overtime for {{count}} people now waits for the next approver.',
    );
  return t('Overtime is approved for {{approved}}, and waits for the next approver for {{waiting}}.', {
    approved,
    waiting,
  });
}

function PeopleField({ control }: { control: Control<Values> }) {
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed).trim() || undefined;
  const query = useApi(teamApi.today, { search, limit: MOST_FILED_AT_ONCE }, { keepPrevious: true });
  const members = query.data?.rows ?? [];
  const groups = [
    { label: t('Tick all'), ids: idsOf(members) },
    { label: t('Tick those clocked in'), ids: idsOf(members.filter(({ now }) => now?.clockedIn)) },
  ].filter(({ ids }) => ids.length);
  return (
    <Field<Values, string[]> control={control} name="employeeIds" label={t('Who works it?')}>
      {({ value, onChange }) => {
        const ticked = value ?? [];
        return (
          <Stack gap={8}>
            <SearchInput label={t('Search your team')} value={typed} onChangeText={setTyped} />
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
            <Text variant="caption">
              {plural(ticked.length, 'You have ticked {{count}} person.', 'You have ticked {{count}} people.')}
            </Text>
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
      eyebrow={t('My team')}
      title={t('Team overtime')}
      subtitle={t('Filing it counts as your approval. Each person is paid for the part that they work.')}
      submitLabel={t('File overtime')}
    >
      <Card>
        <DateField control={control} name="dateFrom" label={t('Date')} hint={t(NIGHT_SHIFT_HINT)} />
        <Grid columnWidth={145}>
          <TimeField control={control} name="timeFrom" label={t('From')} />
          <TimeField control={control} name="timeTo" label={t('Until')} />
        </Grid>
        <TextField multiline control={control} name="reason" label={t('Reason')} hint={t('Each of them reads this.')} />
      </Card>
      <Card>
        <PeopleField control={control} />
      </Card>
    </FormScreen>
  );
}
