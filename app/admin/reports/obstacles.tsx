import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import type { Obstacle } from '@/shared/api/reports';
import { countOf } from '@/shared/format';

export function Obstacles({ obstacles, obstacleCount }: { obstacles: Obstacle[]; obstacleCount: number }) {
  const { navigate } = useNavigation();
  const open = ({ fixIn, employeeId }: Obstacle) =>
    fixIn === 'employee'
      ? navigate('EmployeeForm', { id: employeeId })
      : fixIn === 'company'
        ? navigate('Company')
        : navigate('FileSettings');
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
