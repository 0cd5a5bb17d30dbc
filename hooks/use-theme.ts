import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { type Colors, palettes, sizes } from '@/constants/theme';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');
export const useColors = (): Colors => palettes[useScheme()];
export const useIsDesktop = () => useWindowDimensions().width >= sizes.desktopFrom;

/** Builds a style sheet for light and for dark, and gives the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) {
  const sheets = { light: StyleSheet.create(build(palettes.light)), dark: StyleSheet.create(build(palettes.dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
