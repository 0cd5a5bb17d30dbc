import { useNavigation } from '@react-navigation/native';
import { wordRaise } from '@/app/admin/law/wage-raises';
import { useWageTiers } from '@/app/admin/offices/wage-tiers';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useApiIfAllowed } from '@/hooks/use-access';
import { type RowOf, useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { officeApi, WAGE_REGIONS } from '@/shared/api/offices';
import { wageRaiseApi } from '@/shared/api/wage-raises';
import { countOf } from '@/shared/format';

const MOST_NAMED = 3;

export function WageTierQuestions() {
  const tiersIn = useWageTiers();
  const offices = useApi(officeApi.list, { limit: 500 }).data?.rows ?? [];
  const save = useAction(
    (office: RowOf<typeof officeApi.list>) => call(officeApi.update, officeApi.update.input.parse(office)),
    {
      done: 'Saved. You can change it under Offices.',
    },
  );
  const unanswered = offices.flatMap((office) => {
    const tiers = tiersIn(office.wageRegion);
    return tiers && !office.wageTier ? { office, ...tiers } : [];
  });
  if (!unanswered.length) return null;
  return (
    <Card title="Which minimum wage applies?" subtitle="It decides whose pay is free of tax, and who needs a raise">
      {unanswered.slice(0, MOST_NAMED).map(({ office, hint, options }) => (
        <Stack key={office.id} gap={8}>
          <ListRow title={`${office.name}, ${WAGE_REGIONS[office.wageRegion]}`} detail={hint} />
          <Row wrap gap={8}>
            {options.map(({ value, label }) => (
              <Button
                key={value}
                kind="secondary"
                size="small"
                label={label}
                disabled={save.busy}
                onPress={() => save.run({ ...office, wageTier: value })}
              />
            ))}
          </Row>
        </Stack>
      ))}
      {unanswered.length > MOST_NAMED && (
        <Text variant="caption">And {countOf(unanswered.length - MOST_NAMED, 'more office')} after these.</Text>
      )}
    </Card>
  );
}

export function UnderMinimumWage() {
  const { navigate } = useNavigation();
  const { data } = useApiIfAllowed(wageRaiseApi.list, { limit: MOST_NAMED });
  if (!data?.total) return null;
  return (
    <Card title="Under the minimum wage" subtitle={`${countOf(data.total, 'person needs', 'people need')} a raise`}>
      {data.rows.map(({ id, name, raises }) => (
        <ListRow key={id} icon="trending-up" color="rose" title={name} detail={raises.map(wordRaise).join('\n')} />
      ))}
      <Button label={`Review ${countOf(data.total, 'raise')}`} onPress={() => navigate('WageRaises')} />
    </Card>
  );
}
