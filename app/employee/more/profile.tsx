import { Screen } from '@/components/ui/screen';

export function ProfileScreen() {
  return (
    <Screen back eyebrow="Your account" title="Profile">
      {null}
    </Screen>
  );
}
