import { memo, type PointerEvent, useRef, useState } from 'react';
import type { View } from 'react-native';
import type { Cursor } from '@/components/grid/cursor';
import type { Place } from '@/components/grid/selection';
import { Touchable } from '@/components/ui/touchable';
import { themedStyles } from '@/hooks/use-theme';
import { isBrowser } from '@/lib/device/identity';
import type { BoardDay } from '@/shared/api/roster-board';
import { formatDay } from '@/shared/format';
import { describeDay, RosterTile } from './tile';

interface Props extends Place {
  name: string;
  day: BoardDay;
  /** In words, and empty if there is none. */
  warning: string;
  narrow: boolean;
  marked: boolean;
  isTabStop: boolean;
  cursor: Cursor;
  onPress: (place: Place, how: { onlySelects: boolean }) => void;
}

/** A page has hundreds, so each is drawn again only when it changes. */
export const DayButton = memo(function DayButton(props: Props) {
  const { row, column, name, day, warning, narrow, marked, isTabStop, cursor, onPress } = props;
  const styles = useStyles();
  const place = { row, column };
  const [focused, setFocused] = useState(false);
  const onlySelects = useRef(false);

  /** As in a spreadsheet, a mouse's first click selects a day and its second opens it. */
  function onPointerDown({ pointerType, shiftKey }: PointerEvent) {
    onlySelects.current = pointerType === 'mouse' && (shiftKey || !focused);
  }
  function press() {
    onPress(place, { onlySelects: onlySelects.current });
    onlySelects.current = false;
  }
  function onFocus() {
    setFocused(true);
    cursor.arrive(place);
  }
  function onBlur() {
    setFocused(false);
    onlySelects.current = false;
  }
  const inBrowser: object = {
    ref: (view: View | null) => cursor.register(place, view),
    tabIndex: isTabStop ? 0 : -1,
    onPointerDown,
    onFocus,
    onBlur,
  };
  return (
    <Touchable
      aria-label={`${name}, ${formatDay(day.date)}: ${describeDay(day)}${marked ? ', selected' : ''}${warning && `. ${warning}`}`}
      onPress={press}
      style={[styles.button, (marked || focused) && styles.marked]}
      {...(isBrowser ? inBrowser : {})}
    >
      <RosterTile day={day} narrow={narrow} hasWarning={warning !== ''} />
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  button: { flexGrow: 1, borderRadius: 12, userSelect: 'none' },
  marked: { boxShadow: `inset 0 0 0 2px ${colors.info}, 0 0 0 1px ${colors.info}` },
}));
