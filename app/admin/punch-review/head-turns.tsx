import { Card } from '@/components/ui/card';
import { OptionList } from '@/components/ui/option-list';
import { EmptyState, QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { faceCheckApi } from '@/shared/api/face-check';
import type { Sent } from '@/shared/contract/route';

export function HeadTurns() {
  const query = useApi(faceCheckApi.offices, {});
  const save = useAction((office: Sent<typeof faceCheckApi.setOffice>) => call(faceCheckApi.setOffice, office), {
    done: 'Saved',
  });
  return (
    <Card
      title="Offices that ask for a head turn on every punch"
      subtitle="A second photo, turned to a side that the server picks, which a flat picture can’t give."
    >
      <QueryView query={query}>
        {(offices) => {
          const chosen = offices.filter(({ required }) => required).map(({ id }) => id);
          if (!offices.length)
            return <EmptyState icon="business" title="No offices yet" message="Add one under Offices." />;
          return (
            <OptionList
              several
              options={offices.map(({ id, name }) => ({ value: id, label: name }))}
              chosen={chosen}
              onPress={(id) => save.run({ id, required: !chosen.includes(id) })}
            />
          );
        }}
      </QueryView>
      <Text variant="caption">
        Elsewhere it is asked for only after a doubtful selfie. To require it of one person, or to exempt them from the
        face check, open their record.
      </Text>
    </Card>
  );
}
