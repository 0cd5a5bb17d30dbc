import { useState } from 'react';
import { PixelRatio, StyleSheet, Text, type TextLayoutEvent, type TextProps } from 'react-native';
import { sizes } from '@/constants/theme';

const STEP = 0.9;
/** A line keeps the space or dash that it broke at. */
const ENDS_INSIDE_A_WORD = /[^\s/–-]$/;

function Fitted({ style, ...props }: TextProps) {
  const [scale, setScale] = useState(1);
  const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style);
  function fit({ nativeEvent: { lines } }: TextLayoutEvent) {
    const broken = lines.slice(0, -1).some(({ text }) => ENDS_INSIDE_A_WORD.test(text));
    const smaller = scale * STEP;
    if (broken && smaller * fontSize * PixelRatio.getFontScale() >= sizes.smallestText) setScale(smaller);
  }
  const size = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return <Text {...props} onTextLayout={fit} style={[style, size]} />;
}

/** Text that shrinks until its longest word fits on a line. New text starts at full size again. */
export const WholeWords = (props: TextProps) => <Fitted key={String(props.children)} {...props} />;
