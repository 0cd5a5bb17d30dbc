import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { type Gate, useAccess } from '@/hooks/use-access';

/** Shows its part of an admin screen only to a role that can use it. */
export function IfAllowed({ to, children }: { to: Gate; children: ReactNode }) {
  return useAccess().passes(to) ? children : null;
}

export function NotInRoleScreen() {
  const { goBack } = useNavigation();
  return (
    <Screen eyebrow="Access" title="Not in your role">
      <Card>
        <EmptyState
          icon="lock-closed"
          color="gold"
          title="This screen belongs to another role"
          message="If you need it for your work, ask an owner for that role."
        >
          <Button icon="arrow-back" label="Go back" onPress={goBack} />
        </EmptyState>
      </Card>
    </Screen>
  );
}
