import { createContext, useContext } from 'react';
import type { PushChannel } from '@/lib/push/channel';
import type { Locator, SelfieCamera } from './sensors';

/** What the app takes from outside. Each entry point hands in its own. */
export interface AppParts {
  serverUrl: string;
  camera: SelfieCamera;
  locator: Locator;
  push: PushChannel;
}

export const PartsContext = createContext<AppParts | undefined>(undefined);

export function useParts(): AppParts {
  const parts = useContext(PartsContext);
  if (!parts) throw new Error('This screen is outside the app’s root.');
  return parts;
}
