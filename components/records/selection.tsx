import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes } from '@/constants/theme';
import { toggled } from '@/shared/collections';
import { formatCount, t } from '@/shared/translate';

/** The ticked rows: `only` these, or else all that match the search and filters, `except` those. */
interface Selected {
  only?: string[];
  except?: string[];
  search?: string;
  count: number;
}
export type BulkActions = (selected: Selected, clear: () => void) => ReactNode;

/** Ticks belong to one search and filter, so that nobody out of sight stays ticked. */
export function useTicks(scope: string) {
  const none = { scope, all: false, flipped: [] as string[] };
  const [ticks, setTicks] = useState(none);
  if (ticks.scope !== scope) setTicks(none);
  return {
    ...ticks,
    has: (id: string) => ticks.all !== ticks.flipped.includes(id),
    flip: (id: string) => setTicks({ ...ticks, flipped: toggled(ticks.flipped, id) }),
    setAll: (all: boolean) => setTicks({ ...none, all }),
  };
}
type Ticks = Omit<ReturnType<typeof useTicks>, 'scope'>;

/** Ticks in a queue whose rows come and go. Each stays with its row, and a row that arrives is never ticked unseen. */
export function useQueueTicks(shownIds: string[]): Ticks {
  const [ticked, setTicked] = useState<string[]>([]);
  const flipped = shownIds.filter((id) => ticked.includes(id));
  return {
    all: false,
    flipped,
    has: (id) => flipped.includes(id),
    flip: (id) => setTicked(toggled(flipped, id)),
    setAll: (all) => setTicked(all ? shownIds : []),
  };
}

export function Tick({ ticks, row: { id, name } }: { ticks: Ticks; row: { id: string; name: string } }) {
  const on = ticks.has(id);
  return (
    <Touchable
      role="checkbox"
      aria-checked={on}
      aria-label={t('Select {{name}}', { name })}
      onPress={() => ticks.flip(id)}
      style={styles.tick}
    >
      <Icon name={on ? 'checkbox' : 'square-outline'} color={on ? 'primaryText' : 'muted'} size={22} />
    </Touchable>
  );
}

export function SelectionBar({
  ticks: { all, flipped, setAll },
  search,
  total,
  actions,
}: {
  ticks: Ticks;
  search: string | undefined;
  total: number;
  actions: BulkActions;
}) {
  const selected = all
    ? { search, except: flipped, count: total - flipped.length }
    : { only: flipped, count: flipped.length };
  const whole = selected.count === total;
  const clear = () => setAll(false);
  return (
    <Row wrap gap={8} justify="space-between">
      <Row wrap gap={8}>
        <Text role="status" variant="label" color={selected.count ? 'ink' : 'muted'}>
          {t('{{count}} of {{total}} selected', { count: formatCount(selected.count), total: formatCount(total) })}
        </Text>
        <Button
          kind="quiet"
          size="small"
          label={whole ? t('Select none') : t('Select all')}
          onPress={() => setAll(!whole)}
        />
        {selected.count > 0 && !whole && <Button kind="quiet" size="small" label={t('Select none')} onPress={clear} />}
      </Row>
      {selected.count > 0 && (
        <Row wrap gap={8}>
          {actions(selected, clear)}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: sizes.target,
    height: sizes.target,
    marginVertical: -6,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
