import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { WEEKDAYS } from '@/shared/calendar';
import type { DragRowProps } from './drag-row.types';

/** A finger that goes this far up or down first is scrolling. */
const STRAY = 12;

/** One person's seven days, along which a finger can be dragged. */
export function DragRow({ row, onDrag, onDrop, children }: DragRowProps) {
  const [width, setWidth] = useState(1);
  // The gesture's own translation starts only once it is active, by when the finger may be on the next day.
  const [startX, setStartX] = useState(0);
  const days = WEEKDAYS.length;
  const placeAt = (x: number) => ({ row, column: Math.max(0, Math.min(days - 1, Math.floor((x / width) * days))) });
  function dragOf({ x }: { x: number }) {
    const anchor = placeAt(startX);
    return { active: anchor, anchor, corner: placeAt(x) };
  }
  const pan = Gesture.Pan()
    .withTestId(`row ${row}`)
    .runOnJS(true)
    .activeOffsetX([-STRAY, STRAY])
    .failOffsetY([-STRAY, STRAY])
    .onBegin(({ x }) => setStartX(x))
    .onUpdate((event) => onDrag(dragOf(event)))
    .onEnd((event, finished) => finished && onDrop(dragOf(event)))
    .onFinalize(() => onDrag(undefined));
  return (
    <GestureDetector gesture={pan}>
      <View
        style={{ flexDirection: 'row', flexGrow: 1, flexShrink: 1 }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
