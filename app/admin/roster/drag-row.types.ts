import type { ReactNode } from 'react';
import type { Selection } from '@/components/grid/selection';

export interface DragRowProps {
  row: number;
  /** From the day on which it began to the one that it is over. Undefined once it has ended in any way. */
  onDrag: (drag: Selection | undefined) => void;
  onDrop: (drag: Selection) => void;
  children: ReactNode;
}
