import { useNavigation } from '@react-navigation/native';
import { BalanceList } from '@/components/leave/balance-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { t } from '@/shared/translate';

export function LeaveBalancesScreen() {
  const { navigate } = useNavigation();
  return (
    <Screen
      back
      eyebrow={t('Requests')}
      title={t('Leave balances')}
      footer={<Button icon="add" label={t('File leave')} onPress={() => navigate('FileRequest', { type: 'leave' })} />}
    >
      <Card>
        <BalanceList />
      </Card>
    </Screen>
  );
}
