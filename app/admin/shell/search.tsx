import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { SearchInput } from '@/components/ui/input';
import { Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes } from '@/constants/theme';
import { useDebounced } from '@/hooks/use-debounced';
import { themedStyles, useIsDesktop } from '@/hooks/use-theme';
import { isBrowser } from '@/lib/device/identity';
import { useMayOpen } from './gates';
import { findPeople, findScreens } from './search-results';
import { useSections } from './sections';
import { useOpen } from './use-open';

const useLabel = () => (useMayOpen()('Employee') ? 'Find a person or a screen' : 'Find a screen');

function SearchDialog({ onChoose, onClose }: { onChoose: () => void; onClose: () => void }) {
  const styles = useStyles();
  const open = useOpen();
  const mayOpen = useMayOpen();
  const groups = useSections();
  const label = useLabel();
  const [{ typed, position }, setState] = useState({ typed: '', position: 0 });
  const search = typed.trim();
  const settled = useDebounced(search) === search;
  const people = useQuery({
    queryKey: ['people found', search],
    queryFn: () => (mayOpen('Employee') ? findPeople(search) : []),
    enabled: settled && search !== '',
  });
  const results = [...findScreens(groups, search), ...(people.data ?? [])];
  const active = results[position];
  const searching = search !== '' && people.isPending;

  function choose(result: typeof active) {
    if (!result) return;
    onClose();
    onChoose();
    open(result.destination);
  }
  /** Enter can come before the people do. */
  async function chooseActive() {
    choose(active ?? (await people.refetch()).data?.[0]);
  }
  return (
    <Dialog atTop title="Search" onClose={onClose}>
      <SearchInput
        autoFocus
        label={label}
        value={typed}
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={(text) => setState({ typed: text, position: 0 })}
        onSubmitEditing={chooseActive}
        onKeyPress={(event) => {
          const step = { ArrowDown: 1, ArrowUp: -1 }[event.nativeEvent.key];
          if (!step || !results.length) return;
          event.preventDefault();
          setState({ typed, position: (position + step + results.length) % results.length });
        }}
      />
      <Stack gap={0}>
        {results.map((result, index) => (
          <View key={`${result.title} ${result.detail}`} style={[styles.result, index === position && styles.active]}>
            <ListRow {...result} onPress={() => choose(result)} />
          </View>
        ))}
      </Stack>
      <Text role="status" variant="caption">
        {people.error?.message ??
          (searching
            ? 'Searching…'
            : active
              ? `Enter opens ${active.title}.`
              : 'Nothing matches. Try a surname or an employee number.')}
      </Text>
    </Dialog>
  );
}

export function HeaderSearch({ onChoose }: { onChoose: () => void }) {
  const styles = useStyles();
  const label = useLabel();
  const [open, setOpen] = useState(false);
  useEffect(() => {
    if (!isBrowser) return;
    function onKey(event: KeyboardEvent) {
      if (event.key !== 'k' || !(event.ctrlKey || event.metaKey) || document.querySelector('[aria-modal="true"]'))
        return;
      event.preventDefault();
      setOpen(true);
    }
    // Captured, because text fields keep their keys from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, []);
  return (
    <>
      {useIsDesktop() ? (
        <Touchable onPress={() => setOpen(true)} style={styles.box}>
          <Icon name="search" size={18} />
          <Text color="muted" numberOfLines={1} style={{ flex: 1 }}>
            {label}
          </Text>
          {isBrowser && <Pill label="Ctrl K" />}
        </Touchable>
      ) : (
        <IconButton icon="search" label={label} onPress={() => setOpen(true)} />
      )}
      {open && <SearchDialog onChoose={onChoose} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flex: 1,
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.target,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.canvas,
  },
  result: { padding: 6, borderRadius: radius.control },
  active: { backgroundColor: colors.primarySoft },
}));
