import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has a browser ask before it reloads or closes the page. */
export function useUnloadWarning(wanted: boolean) {
  useEffect(() => {
    if (!wanted || Platform.OS !== 'web') return;
    const warn = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [wanted]);
}
