import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Badge } from '@/components/ui/pill';
import { useApi } from '@/hooks/use-api';
import { messageApi } from '@/shared/api/messages';
import { t } from '@/shared/translate';

export function Bell() {
  const { navigate } = useNavigation();
  const unread = useApi(messageApi.unread, {}).data?.count;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unread ? t('Messages, {{unread}} unread', { unread }) : t('Messages')}
        onPress={() => navigate('Messages')}
      />
      <View aria-hidden style={{ position: 'absolute', bottom: 28, right: -6, pointerEvents: 'none' }}>
        <Badge count={unread} />
      </View>
    </View>
  );
}
