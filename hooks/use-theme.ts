import { Appearance, Dimensions, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { type Colors, palettes, sizes } from '@/constants/theme';

const readDisplay = () =>
  ({
    scheme: Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
    desktop: Dimensions.get('window').width >= sizes.desktopFrom,
  }) as const;

// React Native's own hooks would each add a listener to the system, and a table has thousands of them.
const useDisplay = create(readDisplay);
Appearance.addChangeListener(() => useDisplay.setState(readDisplay()));
Dimensions.addEventListener('change', () => useDisplay.setState(readDisplay()));

export const useScheme = () => useDisplay(({ scheme }) => scheme);
export const useColors = (): Colors => palettes[useScheme()];
export const useIsDesktop = () => useDisplay(({ desktop }) => desktop);

/** Builds a style sheet for light and for dark, and gives the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) {
  const sheets = { light: StyleSheet.create(build(palettes.light)), dark: StyleSheet.create(build(palettes.dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
