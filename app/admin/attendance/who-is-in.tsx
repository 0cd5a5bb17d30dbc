import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/screen';
import type { Presence } from '@/shared/api/attendance';

export function WhoIsInScreen(_props: StaticScreenProps<{ presence?: Presence } | undefined>) {
  return (
    <Screen back eyebrow="Attendance" title="Who is in">
      {null}
    </Screen>
  );
}
