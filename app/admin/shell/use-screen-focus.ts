import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { isBrowser } from '@/lib/device/identity';

const isShown = (element: Element | null | undefined): element is HTMLElement => !!element?.getClientRects().length;

/**
 * In a browser, makes Tab start in each newly shown screen, and Back return to the row or button that was left. Gives
 * the ref of the screens' frame.
 */
export function useScreenFocus(screenKey: string | undefined, depth: number) {
  const ref = useRef<View & HTMLElement>(null);
  const focusedAtDepth = useRef<(Element | null)[]>([]);
  useEffect(() => {
    if (!isBrowser) return;
    const frame = ref.current!;
    const left = focusedAtDepth.current[depth];
    const remember = () => (focusedAtDepth.current[depth] = document.activeElement);
    const request = requestAnimationFrame(() => {
      const focused = document.activeElement;
      if (focused !== frame && isShown(focused) && focused.closest('[role="main"], [aria-modal="true"]')) return;
      (isShown(left) ? left : frame).focus({ preventScroll: true });
    });
    frame.addEventListener('focusin', remember);
    return () => {
      cancelAnimationFrame(request);
      frame.removeEventListener('focusin', remember);
    };
  }, [screenKey, depth]);
  return ref;
}
