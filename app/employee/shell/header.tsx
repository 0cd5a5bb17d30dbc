import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '@/components/ui/layout';
import { Logo } from '@/components/ui/logo';
import { usePageStyle } from '@/components/ui/screen';
import { useColors } from '@/hooks/use-theme';
import { useSession } from '@/lib/session';

export function Header() {
  const colors = useColors();
  const name = useSession(({ sessions }) => sessions.mobile?.name);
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
      </Row>
    </View>
  );
}
