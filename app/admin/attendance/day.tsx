import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/screen';

export function AttendanceDayScreen(_props: StaticScreenProps<{ employeeId: string; date: string }>) {
  return (
    <Screen back eyebrow="Attendance" title="Day">
      {null}
    </Screen>
  );
}
