import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { sizes } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { themedStyles, useIsDesktop } from '@/hooks/use-theme';
import { useSession } from '@/lib/session';
import { AccountActions } from './account-actions';
import { HeaderSearch } from './search';
import { Sidebar } from './sidebar';
import { useScreenFocus } from './use-screen-focus';

interface Props {
  section: string | undefined;
  openScreens: { key: string }[];
  children: ReactNode;
}

/** A sidebar and header on a desktop. On a phone the header has a button that opens the same sections. */
export function AdminShell({ section, openScreens, children }: Props) {
  const main = useScreenFocus(openScreens.at(-1)?.key, openScreens.length);
  const styles = useStyles();
  const desktop = useIsDesktop();
  const name = useSession(({ sessions }) => sessions.admin?.name);
  const [menuOpen, setMenuOpen] = useState(false);
  const showsMenu = menuOpen && !desktop;
  const closeMenu = () => setMenuOpen(false);
  useAndroidBack(showsMenu, closeMenu);
  const logo = <Logo tagline="HR back office" />;
  return (
    <SafeAreaView style={styles.shell}>
      {desktop && (
        <View style={styles.sidebar}>
          <Row style={styles.header}>{logo}</Row>
          <Sidebar current={section} />
        </View>
      )}
      <View style={styles.fill}>
        <Row role="banner" gap={8} justify="space-between" style={styles.header}>
          {!desktop && <View style={styles.fill}>{logo}</View>}
          <HeaderSearch onChoose={closeMenu} />
          {desktop ? (
            <Row gap={16}>
              <Text variant="strong" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
              <AccountActions />
            </Row>
          ) : (
            <IconButton
              icon={menuOpen ? 'close' : 'menu'}
              label={menuOpen ? 'Close the menu' : 'Menu'}
              onPress={() => setMenuOpen(!menuOpen)}
            />
          )}
        </Row>
        {showsMenu && (
          <Sidebar current={section} onChoose={closeMenu}>
            <View style={styles.account}>
              <Text variant="heading">{name}</Text>
              <AccountActions />
            </View>
          </Sidebar>
        )}
        <View ref={main} role="main" tabIndex={-1} style={[styles.main, showsMenu && styles.hidden]}>
          {children}
        </View>
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: colors.card },
  fill: { flex: 1 },
  main: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  hidden: { display: 'none' },
  sidebar: { width: sizes.sidebar, borderRightWidth: 1, borderRightColor: colors.border },
  name: { maxWidth: 180, marginLeft: 12 },
  account: { gap: 10, padding: 8, paddingTop: 20 },
  header: { minHeight: sizes.header, paddingHorizontal: 18, borderBottomWidth: 1, borderBottomColor: colors.border },
}));
