import { type RefObject, useRef } from 'react';
import { type LayoutChangeEvent, Platform, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

/** For the field's hint or error. */
const ROOM_BELOW = 48;

/** Scrolls content that has fields, and keeps the one being typed in above the keyboard. */
export function FieldScroll(props: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + ROOM_BELOW - layout.height);
      if (y > offset.current) scroller.current?.scrollTo({ y });
    });
  }

  // Android and browsers follow the field by themselves when the keyboard takes its room.
  if (Platform.OS !== 'ios') return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      onLayout={reveal}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      {...props}
    />
  );
}
