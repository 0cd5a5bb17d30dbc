const light = {
  canvas: '#F5F8F6',
  card: '#FFFFFF',
  border: '#DCE5E0',
  fieldBorder: '#C2CFC8',
  ink: '#17211D',
  muted: '#5C6B63',
  primary: '#0B5A41',
  primaryPressed: '#073D2D',
  primarySoft: '#E7F3ED',
  primaryText: '#0B5A41',
  onPrimary: '#FFFFFF',
  accent: '#C58A24',
  accentText: '#8A5D0F',
  danger: '#B42318',
  dangerSoft: '#FEECEB',
  warning: '#965500',
  warningSoft: '#FFF4E5',
  info: '#1D4F9C',
  infoSoft: '#E3EEFF',
  neutralSoft: '#EDF1EF',
  zoneFill: 'rgba(27, 122, 88, 0.16)',
  scrim: 'rgba(10, 24, 19, 0.55)',
  shadow: '0 6px 16px rgba(16, 37, 29, 0.07)',
  chart: { blue: '#3B73C9', gold: '#BF831C', rose: '#C9465A', green: '#1B7A58', violet: '#7E5CC8' },
  tiles: {
    blue: { fill: '#E3EEFF', ink: '#1D4F9C' },
    gold: { fill: '#FFF1C9', ink: '#7D540A' },
    rose: { fill: '#FCE2E5', ink: '#A3283B' },
    green: { fill: '#DDF8E4', ink: '#0B5A41' },
    violet: { fill: '#EFE5FF', ink: '#5B3BA3' },
  },
};

export type Colors = typeof light;
export type TileColor = keyof Colors['tiles'];

const dark: Colors = {
  canvas: '#0F172A',
  card: '#1E293B',
  border: '#334155',
  fieldBorder: '#4A5A72',
  ink: '#F1F5F9',
  muted: '#A8B5C7',
  primary: '#2A7F54',
  primaryPressed: '#216644',
  primarySoft: '#173B33',
  primaryText: '#7FDCAB',
  onPrimary: '#FFFFFF',
  accent: '#E2B25A',
  accentText: '#E2B25A',
  danger: '#FDA29B',
  dangerSoft: '#45232A',
  warning: '#F8C471',
  warningSoft: '#3F3220',
  info: '#9EC3FF',
  infoSoft: '#1F3559',
  neutralSoft: '#2A374B',
  zoneFill: 'rgba(77, 184, 135, 0.2)',
  scrim: 'rgba(2, 6, 16, 0.7)',
  shadow: '0 6px 16px rgba(0, 0, 0, 0.25)',
  chart: { blue: '#76A5F0', gold: '#E2B25A', rose: '#EE8495', green: '#4DB887', violet: '#AB90EC' },
  tiles: {
    blue: { fill: '#1F3559', ink: '#9EC3FF' },
    gold: { fill: '#3F3520', ink: '#F3CF7A' },
    rose: { fill: '#452733', ink: '#FBA9B6' },
    green: { fill: '#173B33', ink: '#7FDCAB' },
    violet: { fill: '#342B57', ink: '#C9B3FA' },
  },
};

export const palettes = { light, dark };

export type Tone = 'neutral' | 'good' | 'warning' | 'danger' | 'info';

export const toneColors = (colors: Colors, tone: Tone) =>
  ({
    neutral: { fill: colors.neutralSoft, ink: colors.muted },
    good: { fill: colors.primarySoft, ink: colors.primaryText },
    warning: { fill: colors.warningSoft, ink: colors.warning },
    danger: { fill: colors.dangerSoft, ink: colors.danger },
    info: { fill: colors.infoSoft, ink: colors.info },
  })[tone];

export const fonts = { regular: 'Inter-Regular', medium: 'Inter-SemiBold', heavy: 'Inter-ExtraBold' };
export const radius = { card: 20, control: 13, pill: 999 };
export const sizes = {
  smallestText: 12,
  target: 44,
  control: 52,
  clockButton: 59,
  sidebar: 250,
  header: 72,
  pageMargin: 16,
  desktopMargin: 28,
  desktopFrom: 900,
  narrowPage: 720,
  widePage: 1280,
};
