import { useNavigation } from '@react-navigation/native';
import { showDone } from '@/lib/notices';

/** Gives a `showDone` whose notice leads to the undo of the write that it reports. */
export function useUndoNotice() {
  const { navigate } = useNavigation();
  return (text: string, { undoId: id }: { undoId: string | null }) =>
    showDone(text, id ? { label: 'Undo', onPress: () => navigate('Undo', { id }) } : undefined);
}
