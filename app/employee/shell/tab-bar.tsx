import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { OneLine } from '@/components/ui/one-line';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { t, translatable } from '@/shared/translate';

const ICONS = { Home: 'home', Time: 'calendar', Requests: 'document-text', Payslips: 'wallet', More: 'grid' } as const;

const LABELS = translatable({ Home: 'Home', Time: 'Time', Requests: 'Requests', Payslips: 'Payslips', More: 'More' });

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  if (state.routes.length === 1) return <View style={{ height: insets.bottom }} />;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const current = index === state.index;
          const icon = ICONS[name as keyof typeof ICONS];
          const label = t(LABELS[name as keyof typeof LABELS]);
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={current}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.tile, current && styles.currentTile]}>
                <Icon
                  name={current ? icon : `${icon}-outline`}
                  size={22}
                  color={current ? 'onPrimary' : 'primaryText'}
                />
              </View>
              <OneLine
                variant="label"
                color={current ? 'primaryText' : 'muted'}
                align="center"
                maxFontSizeMultiplier={1.15}
                style={styles.label}
              >
                {label}
              </OneLine>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopColor: colors.border, borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.narrowPage, alignSelf: 'center', paddingVertical: 3 },
  tab: { flex: 1, alignItems: 'center', gap: 2, padding: 2, paddingTop: 5, borderRadius: radius.control },
  tile: {
    width: 44,
    height: 38,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primarySoft,
  },
  currentTile: { backgroundColor: colors.primary },
  label: { fontSize: 11 },
}));
