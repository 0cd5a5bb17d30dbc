import { Fragment, type ReactNode } from 'react';
import { useShownLanguage } from '@/lib/language/shown';

/** Draws its screen anew when the language changes. A navigator keeps a screen from following its parent's render. */
export function Reworded({ children }: { children: ReactNode }) {
  return <Fragment key={useShownLanguage()}>{children}</Fragment>;
}
