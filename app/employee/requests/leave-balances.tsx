import { useNavigation } from '@react-navigation/native';
import { BalanceList } from '@/components/leave/balance-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';

export function LeaveBalancesScreen() {
  const { navigate } = useNavigation();
  return (
    <Screen
      back
      eyebrow="Requests"
      title="Leave balances"
      footer={<Button icon="add" label="File leave" onPress={() => navigate('FileRequest', { type: 'leave' })} />}
    >
      <Card>
        <BalanceList />
      </Card>
    </Screen>
  );
}
