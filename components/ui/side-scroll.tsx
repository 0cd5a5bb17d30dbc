import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { sizes } from '@/constants/theme';

/** For the focus ring. */
const ROOM = 5;

/** Keeps a row of filters on one line, which runs to the screen's edge and scrolls. */
export function SideScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -sizes.pageMargin, marginVertical: -ROOM }}
      contentContainerStyle={{ paddingHorizontal: sizes.pageMargin, paddingVertical: ROOM }}
    >
      {children}
    </ScrollView>
  );
}
