import { useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';

/** In a browser, makes Tab start in each newly shown screen, and not at the top of the sidebar. Gives the ref of the screens' frame. */
export function useScreenFocus(screenKey: string | undefined) {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const request = requestAnimationFrame(() => {
      const frame = ref.current as unknown as HTMLElement;
      const focused = document.activeElement;
      if (focused?.closest('[role="main"], [aria-modal="true"]') && focused.getClientRects().length) return;
      frame.focus({ preventScroll: true });
    });
    return () => cancelAnimationFrame(request);
  }, [screenKey]);
  return ref;
}
