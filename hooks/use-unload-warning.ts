import { useEffect } from 'react';
import { isBrowser } from '@/lib/device/identity';

/** Has a browser ask before it reloads or closes the page. */
export function useUnloadWarning(wanted: boolean) {
  useEffect(() => {
    if (!wanted || !isBrowser) return;
    const warn = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [wanted]);
}
