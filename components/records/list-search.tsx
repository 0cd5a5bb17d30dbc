import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { SearchInput } from '@/components/ui/input';
import { TYPING_PAUSE_MS } from '@/hooks/use-debounced';

interface Props {
  label: string;
  searched: string;
  onSearch: (text: string) => void;
}

/** Keeps the text to itself until the typing pauses, so that a key doesn't redraw the list. */
export function ListSearch({ label, searched, onSearch }: Props) {
  const [draft, setDraft] = useState({ searched, typed: searched });
  if (draft.searched !== searched) setDraft({ searched, typed: searched });
  const { typed } = draft;
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    if (typed === searched) return;
    const timer = setTimeout(() => search(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, searched]);
  return (
    <View style={{ flexGrow: 1, flexBasis: 220, maxWidth: 420 }}>
      <SearchInput
        label={`Search ${label}`}
        value={typed}
        onChangeText={(text) => setDraft({ searched, typed: text })}
      />
    </View>
  );
}
