import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { isBrowser } from '@/lib/device/identity';

/** Single-letter shortcuts in a browser. They rest while a field or a dialog has the keyboard. */
export function useKeys(actions: Record<string, (() => unknown) | undefined>) {
  const focused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key.toLowerCase()];
    if (!action || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    if (document.querySelector('input:focus, textarea:focus, [aria-modal="true"]')) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    if (!isBrowser || !focused) return;
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [focused]);
}
