import { Screen } from '@/components/ui/screen';

export function RosterScreen() {
  return (
    <Screen eyebrow="Time" title="Roster">
      {null}
    </Screen>
  );
}
