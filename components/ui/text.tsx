import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type Colors, fonts } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { WholeWords } from './whole-words';

export type InkColor = Exclude<keyof Colors, 'tiles' | 'chart'>;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: InkColor;
  align?: 'center' | 'right';
  /** Equal-width digits, for money and time. */
  figures?: boolean;
  /** Shrinks sooner than break a word, as headings do by default. */
  wholeWords?: boolean;
}

const USUAL_COLOR: Partial<Record<keyof typeof variants, InkColor>> = { eyebrow: 'accentText', caption: 'muted' };
const HEADING_LEVEL: Partial<Record<keyof typeof variants, number>> = { title: 1, heading: 2 };
/** Already large, so they grow less than body text does. */
const DISPLAY_VARIANTS = ['title', 'timer', 'figure'];

export function Text({ variant = 'body', color, align, figures, wholeWords, style, ...rest }: Props) {
  const colors = useColors();
  const level = HEADING_LEVEL[variant];
  const Words = level || wholeWords ? WholeWords : NativeText;
  return (
    <Words
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? 1.3 : 2}
      style={[
        styles.wraps,
        variants[variant],
        { color: colors[color ?? USUAL_COLOR[variant] ?? 'ink'], textAlign: align },
        figures && styles.figures,
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create({
  eyebrow: { fontFamily: fonts.heavy, fontSize: 11, lineHeight: 16, letterSpacing: 1.4, textTransform: 'uppercase' },
  title: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.heavy, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  timer: { fontFamily: fonts.heavy, fontSize: 42, lineHeight: 50, letterSpacing: -1, fontVariant: ['tabular-nums'] },
  figure: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.5, fontVariant: ['tabular-nums'] },
  strong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
});

const styles = StyleSheet.create({
  // On a phone, text in a row would otherwise run past its edge.
  wraps: { flexShrink: 1, maxWidth: '100%' },
  figures: { fontVariant: ['tabular-nums'] },
});
