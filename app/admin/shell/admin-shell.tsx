import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { sizes } from '@/constants/theme';
import { themedStyles, useIsDesktop } from '@/hooks/use-theme';
import { useSession } from '@/lib/session';
import { AccountActions } from './account-actions';
import { Sidebar } from './sidebar';

/** A sidebar and header on a desktop. On a phone the header has a button that opens the same sections. */
export function AdminShell({ openScreens, children }: { openScreens: string[]; children: ReactNode }) {
  const styles = useStyles();
  const desktop = useIsDesktop();
  const name = useSession(({ sessions }) => sessions.admin?.name);
  const [menuOpen, setMenuOpen] = useState(false);
  const showsMenu = menuOpen && !desktop;
  const logo = <Logo tagline="HR back office" />;
  return (
    <SafeAreaView style={styles.shell}>
      {desktop && (
        <View style={styles.sidebar}>
          <Row style={styles.header}>{logo}</Row>
          <ScrollView contentContainerStyle={styles.sections}>
            <Sidebar openScreens={openScreens} />
          </ScrollView>
        </View>
      )}
      <View style={styles.fill}>
        <Row role="banner" justify="space-between" style={styles.header}>
          {desktop ? <Text variant="strong">{name}</Text> : logo}
          {desktop ? (
            <AccountActions />
          ) : (
            <IconButton icon={menuOpen ? 'close' : 'menu'} label="Menu" onPress={() => setMenuOpen(!menuOpen)} />
          )}
        </Row>
        {showsMenu && (
          <ScrollView contentContainerStyle={styles.sections}>
            <Sidebar openScreens={openScreens} onChoose={() => setMenuOpen(false)} />
            <AccountActions />
          </ScrollView>
        )}
        <View role="main" style={[styles.fill, showsMenu && styles.hidden]}>
          {children}
        </View>
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: colors.card },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  sidebar: { width: sizes.sidebar, borderRightWidth: 1, borderRightColor: colors.border },
  sections: { padding: 12, paddingVertical: 16, gap: 16 },
  header: { minHeight: sizes.header, paddingHorizontal: 18, borderBottomWidth: 1, borderBottomColor: colors.border },
}));
