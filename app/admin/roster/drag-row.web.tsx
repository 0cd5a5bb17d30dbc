import type { PointerEvent } from 'react';
import { View } from 'react-native';
import { placeOf } from '@/components/grid/cursor';
import { isSamePlace, only } from '@/components/grid/selection';
import type { DragRowProps } from './drag-row.types';

/** A finger that starts up or down scrolls the page. */
const STYLE: object = { flexDirection: 'row', flexGrow: 1, flexShrink: 1, touchAction: 'pan-y pinch-zoom' };

/** One person's seven days. A drag that starts on one can end on anybody's. */
export function DragRow({ onDrag, onDrop, children }: DragRowProps) {
  function onPointerDown({ target, button, shiftKey, isPrimary }: PointerEvent) {
    const anchor = placeOf(target);
    if (!anchor || button || shiftKey || !isPrimary) return;
    const listening = new AbortController();
    const { signal } = listening;
    let drag = only(anchor);

    function onMove({ clientX, clientY }: MouseEvent) {
      const corner = placeOf(document.elementFromPoint(clientX, clientY) ?? document.body);
      if (!corner || isSamePlace(corner, drag.corner)) return;
      drag = { ...drag, corner };
      onDrag(drag);
    }
    function onEnd({ type }: Event) {
      listening.abort();
      onDrag(undefined);
      if (type === 'pointerup') onDrop(drag);
    }
    document.addEventListener('pointermove', onMove, { signal });
    document.addEventListener('pointerup', onEnd, { signal });
    document.addEventListener('pointercancel', onEnd, { signal });
  }
  const listeners: object = { onPointerDown };
  return (
    <View style={STYLE} {...listeners}>
      {children}
    </View>
  );
}
