import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { isRange } from '@/components/grid/selection';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { RecordDialog } from '@/components/ui/record-picker';
import { SideScroll } from '@/components/ui/side-scroll';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes } from '@/constants/theme';
import { useColors, useIsDesktop } from '@/hooks/use-theme';
import { officeApi } from '@/shared/api/offices';
import { formatDay } from '@/shared/format';
import { type Brush, officeBrush } from './brushes';
import { colorFrom, formatBriefClock } from './tile';
import type { Board } from './use-board';

interface ChipProps {
  brush: Pick<Brush, 'label' | 'icon' | 'shift' | 'key'>;
  held: boolean;
  onPress: () => void;
}

function BrushChip({ brush: { label, icon, shift, key }, held, onPress }: ChipProps) {
  const colors = useColors();
  const desktop = useIsDesktop();
  const { fill, ink } = shift ? colors.tiles[colorFrom(shift.start)] : { fill: colors.neutralSoft, ink: colors.ink };
  const small = [styles.small, { color: ink }];
  return (
    <Touchable
      role="radio"
      aria-checked={held}
      aria-label={label}
      activeFill={fill}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: fill, borderColor: held ? ink : fill }]}
    >
      {icon && !(desktop && key) && <Icon name={icon} size={16} tint={ink} />}
      <Stack gap={0}>
        <Text variant="label" style={{ color: ink }}>
          {label}
        </Text>
        {shift && <Text style={small}>{[shift.start, shift.end].map(formatBriefClock).join('–')}</Text>}
      </Stack>
      {desktop && key && <Text style={[small, styles.key, { backgroundColor: colors.card }]}>{key.toUpperCase()}</Text>}
    </Touchable>
  );
}

function Shelf({ children }: { children: ReactNode }) {
  if (useIsDesktop()) return <ScrollView style={styles.shelf}>{children}</ScrollView>;
  return <SideScroll>{children}</SideScroll>;
}

/** The brushes, or what the board is waiting for. */
export function Palette({ board }: { board: Board }) {
  const { brush: held, brushes, choices, choose, swapping } = board;
  const desktop = useIsDesktop();
  const [picksOffice, setPicksOffice] = useState(false);
  if (swapping)
    return (
      <Row>
        <Text role="alert" variant="label" style={{ flex: 1 }}>
          Choose the day to swap with {swapping.person.name}’s {formatDay(swapping.day.date)}.
        </Text>
        <Button kind="secondary" size="small" label="Cancel" onPress={() => board.setSwapping(undefined)} />
      </Row>
    );
  const holdsOffice = held?.id === 'office';
  function chooseOffice([officeId]: string[]) {
    const office = choices.offices.find(({ id }) => id === officeId);
    choose(office && officeBrush(office));
  }
  return (
    <>
      {isRange(board.selection) && !desktop && (
        <Row gap={6}>
          <Button grow kind="secondary" size="small" label="Copy" onPress={board.copySelected} />
          <Button grow kind="secondary" size="small" label="Paste" onPress={board.pasteIntoSelected} />
          <Button
            grow
            kind="quiet"
            size="small"
            label="Deselect"
            onPress={() => board.cursor.goTo(board.selection.active)}
          />
        </Row>
      )}
      <Shelf>
        <Row role="radiogroup" aria-label="Brush" wrap={desktop} gap={6}>
          <BrushChip brush={{ label: 'Move', icon: 'move-outline' }} held={!held} onPress={() => choose(undefined)} />
          {brushes.map((brush) => (
            <BrushChip key={brush.id} brush={brush} held={held?.id === brush.id} onPress={() => choose(brush)} />
          ))}
          {choices.offices.length > 1 && (
            <BrushChip
              brush={{ label: holdsOffice ? held.label : 'Office…', icon: 'location-outline' }}
              held={holdsOffice}
              onPress={() => setPicksOffice(true)}
            />
          )}
        </Row>
      </Shelf>
      {picksOffice && (
        <RecordDialog
          label="Office"
          api={officeApi}
          ids={[]}
          onChange={chooseOffice}
          onClose={() => setPicksOffice(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Two lines of brushes, with room for the focus ring.
  shelf: { maxHeight: 108, margin: -5, padding: 5 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.target,
    paddingHorizontal: 9,
    borderRadius: radius.control,
    borderWidth: 2,
    userSelect: 'none',
  },
  small: { fontSize: sizes.smallestText, lineHeight: 16 },
  key: { paddingHorizontal: 5, borderRadius: 5 },
});
