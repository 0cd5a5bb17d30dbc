import { CommonActions, useNavigation } from '@react-navigation/native';
import { IconTile } from '@/components/ui/icon';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { SECTIONS } from './sections';

export function Sidebar({ openScreens, onChoose }: { openScreens: string[]; onChoose?: () => void }) {
  const styles = useStyles();
  const { dispatch } = useNavigation();
  const current = openScreens.findLast((name) =>
    Object.values(SECTIONS)
      .flat()
      .some(({ screen }) => screen === name),
  );
  function open(screen: string) {
    onChoose?.();
    dispatch(CommonActions.navigate(screen, undefined, { pop: true }));
  }
  return (
    <Stack role="navigation" aria-label="Sections" gap={14}>
      {Object.entries(SECTIONS).map(([group, sections]) => (
        <Stack key={group} gap={0}>
          <Text variant="eyebrow" color="muted" style={styles.group}>
            {group}
          </Text>
          {sections.map(({ screen, label, icon, color }) => (
            <Touchable
              key={screen}
              aria-current={screen === current ? 'page' : undefined}
              onPress={() => open(screen)}
              style={[styles.link, screen === current && styles.current]}
            >
              <IconTile name={icon} color={color} size={32} />
              <Text variant="label" color={screen === current ? 'primaryText' : 'ink'} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          ))}
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { paddingHorizontal: 8, paddingBottom: 4 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.target,
    paddingHorizontal: 8,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.primarySoft },
  label: { flex: 1, fontSize: 14 },
}));
