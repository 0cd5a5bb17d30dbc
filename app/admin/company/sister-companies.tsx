import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { useEmployers } from '@/hooks/use-employers';

export function SisterCompanies() {
  const { navigate } = useNavigation();
  const [first, ...sisters] = useEmployers().employers;
  if (!first?.name) return null;
  const add = (
    <Row>
      <Button kind="quiet" size="small" icon="add" label="Add a sister company" onPress={() => navigate('Employer')} />
    </Row>
  );
  if (!sisters.length) return add;
  return (
    <Card title="Sister companies" subtitle="Each pays and files under its own name and numbers.">
      {sisters.map(({ id, name, archived }) => (
        <ListRow
          key={id}
          icon="business"
          color="blue"
          title={name!}
          trailing={archived && <Pill tone="neutral" label="Archived" />}
          onPress={() => navigate('Employer', { id })}
        />
      ))}
      {add}
    </Card>
  );
}
