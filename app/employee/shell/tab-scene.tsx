import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isBrowser } from '@/lib/device/identity';

/** In a browser the navigator only covers the other tabs, so the Tab key would still reach their buttons. */
export function TabScene({ children }: { children: ReactNode }) {
  const hidden = !useIsFocused() && isBrowser;
  return <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>{children}</View>;
}
