import { createContext, use } from 'react';
import { Platform } from 'react-native';

export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);

/** Enter submits a form in a browser. On a phone the same key only puts the keyboard away. */
export function useSubmitOnEnter() {
  const submit = use(SubmitContext);
  return Platform.OS === 'web' ? submit : undefined;
}
