import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Logo } from '@/components/ui/logo';
import { usePageStyle } from '@/components/ui/screen';
import { useIsEmployed } from '@/hooks/use-person';
import { useColors } from '@/hooks/use-theme';
import { signOut } from '@/lib/api';
import { useEmployeeSession } from '@/lib/owner';
import { t } from '@/shared/translate';
import { Bell } from './bell';

export function Header() {
  const colors = useColors();
  const employed = useIsEmployed();
  const name = useEmployeeSession()?.name;
  return (
    <View
      role="banner"
      style={{
        paddingTop: useSafeAreaInsets().top,
        backgroundColor: colors.card,
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
      }}
    >
      <Row justify="space-between" style={[usePageStyle(), { paddingVertical: 8 }]}>
        <Logo tagline={name} />
        {employed ? <Bell /> : <Button kind="secondary" size="small" label={t('Sign out')} onPress={signOut} />}
      </Row>
    </View>
  );
}
