import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { isBrowser } from '@/lib/device/identity';

/** A browser counts the clicks of a double click in `detail`. */
type Press = GestureResponderEvent['nativeEvent'] & { detail?: number };

const DOUBLE_TAP = { ms: 350, px: 24 };

let last: { controlId: string; press: Press } | undefined;

const continues = (first: Press, press: Press) =>
  isBrowser
    ? (press.detail ?? 0) > 1
    : press.timestamp - first.timestamp < DOUBLE_TAP.ms &&
      Math.hypot(press.pageX - first.pageX, press.pageY - first.pageY) < DOUBLE_TAP.px;

/** Tells a control that a press is the rest of a double press on another, whose place it has just taken. */
export function useStrayPress() {
  const controlId = useId();
  return (press: Press | undefined) => press !== undefined && isStray(controlId, press);
}

function isStray(controlId: string, press: Press) {
  if (last && last.controlId !== controlId && continues(last.press, press)) return true;
  last = { controlId, press };
  return false;
}
