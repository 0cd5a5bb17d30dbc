import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/screen';
import { PunchCard } from './punch-card';

export function AdminPunchScreen({ route }: StaticScreenProps<{ id: string }>) {
  return (
    <Screen back eyebrow="Punch review" title="Punch">
      <PunchCard id={route.params.id} />
    </Screen>
  );
}
