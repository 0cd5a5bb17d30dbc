import type { ReactNode } from 'react';

export interface SwipePagerProps {
  onTurn: (to: 'previous' | 'next') => void;
  children: ReactNode;
}
