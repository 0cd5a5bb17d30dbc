import { useRef } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { sizes } from '@/constants/theme';

/** Letters don't narrow in exact step with their size. */
const SLACK = 0.97;

function fit(text: HTMLElement) {
  Object.assign(text.style, { zoom: '', overflowWrap: '' });
  if (text.scrollWidth <= text.clientWidth) return;
  const smallest = sizes.smallestText / parseFloat(getComputedStyle(text).fontSize);
  const zoom = Math.max(smallest, (SLACK * text.clientWidth) / text.scrollWidth);
  Object.assign(text.style, { zoom, overflowWrap: 'break-word' });
}

/** Text that shrinks until its longest word fits on a line. */
export function WholeWords({ style, ...props }: TextProps) {
  const text = useRef<Text & HTMLElement>(null);
  return (
    <Text {...props} ref={text} onLayout={() => text.current && fit(text.current)} style={[style, styles.unbroken]} />
  );
}

const unbroken = { minWidth: 0, overflowWrap: 'normal' };
const styles = StyleSheet.create({ unbroken });
