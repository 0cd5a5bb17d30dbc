import { Screen } from '@/components/ui/screen';

export function DeletionRequestsScreen() {
  return (
    <Screen eyebrow="Privacy" title="Deletion requests">
      {null}
    </Screen>
  );
}
