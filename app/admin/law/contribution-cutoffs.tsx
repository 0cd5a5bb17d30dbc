import { Card } from '@/components/ui/card';
import { Chips, optionsOf } from '@/components/ui/chips';
import { Stack } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { lawApi } from '@/shared/api/law';
import type { Sent } from '@/shared/contract/route';
import { CUTOFF_CHOICES } from '@/shared/pay-calendar';

export function ContributionCutoffs() {
  const { holdsForGroup } = useAccess();
  const query = useApi(lawApi.contributionCutoffs, {});
  const set = useAction(
    (choice: Sent<typeof lawApi.setContributionCutoff>) => call(lawApi.setContributionCutoff, choice),
    { done: 'Saved' },
  );
  return (
    <Card
      title="When contributions are taken"
      subtitle="For all three funds. The month’s last cutoff always settles any difference."
    >
      <QueryView query={query}>
        {(groups) =>
          groups.length ? (
            groups.map(({ id, name, contributionsOn }) => (
              <Stack key={id} gap={6}>
                <Text variant="label">{name}</Text>
                {holdsForGroup('payroll', id) ? (
                  <Chips
                    label={name}
                    options={optionsOf(CUTOFF_CHOICES)}
                    chosen={contributionsOn}
                    onPress={(chosen) => set.run({ id, contributionsOn: chosen })}
                  />
                ) : (
                  <Text>{CUTOFF_CHOICES[contributionsOn]}</Text>
                )}
              </Stack>
            ))
          ) : (
            <Text color="muted">Add a pay group, and it shows here.</Text>
          )
        }
      </QueryView>
    </Card>
  );
}
