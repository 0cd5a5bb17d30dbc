import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/screen';

export function AttendanceScreen(_props: StaticScreenProps<{ payGroupId?: string; period?: string } | undefined>) {
  return (
    <Screen eyebrow="Time" title="Attendance">
      {null}
    </Screen>
  );
}
