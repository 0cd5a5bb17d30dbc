import { useEffect, useState } from 'react';
import { useIsDesktop } from '@/hooks/use-theme';

const CONTROLS = 'input, textarea, button, [role=radio], [role=checkbox]';

/** Starts the keyboard on a dialog's first control, and returns it to what opened the dialog. */
export function useDialogFocus(bodyId: string) {
  // The modal's own record of this is made too late where a field has `autoFocus`.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  const isDesktop = useIsDesktop();

  // Both wait for the focus trap of a dialog underneath to let go.
  useEffect(() => () => void setTimeout(() => document.activeElement === document.body && opener?.focus()), [opener]);
  useEffect(() => {
    // On a phone this would raise the keyboard over the dialog.
    if (!isDesktop) return;
    const wait = setTimeout(() => {
      const body = document.getElementById(bodyId);
      if (!body?.contains(document.activeElement)) body?.querySelector<HTMLElement>(CONTROLS)?.focus();
    });
    return () => clearTimeout(wait);
  }, [bodyId, isDesktop]);
}
