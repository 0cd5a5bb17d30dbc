import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useEmployers } from '@/hooks/use-employers';
import type { Obstacle, Preview } from '@/shared/api/reports';
import { countOf } from '@/shared/format';

export function Obstacles({
  obstacles,
  obstacleCount,
  employerId,
}: Pick<Preview, 'obstacles' | 'obstacleCount' | 'employerId'>) {
  const { navigate } = useNavigation();
  const isSister = useEmployers().employers.findIndex(({ id }) => id === employerId) > 0;
  function open({ fixIn, employeeId }: Obstacle) {
    if (fixIn === 'employee') navigate('EmployeeForm', { id: employeeId });
    else if (fixIn === 'file_settings') navigate('FileSettings', isSister ? { employerId } : undefined);
    else if (isSister) navigate('Employer', { id: employerId });
    else navigate('Company');
  }
  return (
    <Card
      title={`Fix ${countOf(obstacleCount, 'thing')} first`}
      subtitle="The file waits, so that nobody is left out and nothing is cut short."
    >
      {obstacles.map((obstacle, index) => (
        <ListRow
          key={index}
          icon="alert-circle"
          color="rose"
          title={obstacle.name}
          detail={obstacle.message}
          onPress={() => open(obstacle)}
        />
      ))}
      {obstacleCount > obstacles.length && (
        <Text variant="caption">{`These are the first ${obstacles.length}. To fix many at once, import the masterlist.`}</Text>
      )}
    </Card>
  );
}
