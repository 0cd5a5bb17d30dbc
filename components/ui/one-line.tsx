import { type ComponentProps, useState } from 'react';
import { View } from 'react-native';
import { Text } from './text';

/** Text that must not break, such as a time. A phone shrinks it to fit by itself, and a browser's is scaled. */
export function OneLine(props: Omit<ComponentProps<typeof Text>, 'align'> & { align?: 'center' }) {
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);
  const scale = room && needed > room ? room / needed : 1;
  return (
    <View
      style={{ alignSelf: 'stretch', flexDirection: 'row', justifyContent: props.align }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      <View
        style={{ transform: [{ scale }], transformOrigin: props.align ?? 'left' }}
        onLayout={({ nativeEvent }) => setNeeded(nativeEvent.layout.width)}
      >
        <Text numberOfLines={1} adjustsFontSizeToFit {...props} />
      </View>
    </View>
  );
}
