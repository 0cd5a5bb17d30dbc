import { LOGO } from '@/shared/logo';

export const INKS = {
  ink: '#17211D',
  muted: '#5C6B63',
  green: LOGO.green,
  gold: '#C58A24',
  darkGold: '#8A5D0F',
  red: '#B42318',
  rule: '#DCE5E0',
  soft: '#E7F3ED',
};

export const FONT_FILES = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

const style = (font: keyof typeof FONT_FILES, size: number, ink: keyof typeof INKS = 'ink') => ({
  font,
  size,
  color: INKS[ink],
});

export const STYLES = {
  title: style('bold', 14, 'green'),
  company: style('bold', 11),
  stamp: style('bold', 10, 'red'),
  eyebrow: style('bold', 8, 'darkGold'),
  letter: style('regular', 11.5),
  body: style('regular', 9),
  strong: style('bold', 9),
  cell: style('regular', 7.5),
  strongCell: style('bold', 7.5, 'green'),
  caption: style('regular', 7.5, 'muted'),
};
export type Style = keyof typeof STYLES;
