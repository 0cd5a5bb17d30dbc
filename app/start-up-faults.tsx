import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { type Emptiness, EmptyState } from '@/components/ui/states';

function WholeScreen(fault: Emptiness & { children: ReactNode }) {
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <EmptyState color="gold" {...fault} />
      </ScrollView>
    </SafeAreaView>
  );
}

export function KeychainLocked({ onRetry, onGiveUp }: { onRetry: () => void; onGiveUp: () => void }) {
  return (
    <WholeScreen
      icon="lock-closed"
      title="Your sign-in can’t be read yet"
      message="This phone’s secure storage didn’t answer. Nothing is lost. Unlock the phone and try again."
    >
      <Button icon="refresh" label="Try again" onPress={onRetry} />
      <Button kind="quiet" label="Sign in with a new code" onPress={onGiveUp} />
    </WholeScreen>
  );
}

/** A tab that stayed open across a release asks for a script that is gone. */
export function AdminAreaMissing() {
  return (
    <WholeScreen
      icon="cloud-download"
      title="The admin area didn’t load"
      message="Tapat was updated, or the connection dropped."
    >
      <Button icon="refresh" label="Reload" onPress={reloadAppAsync} />
    </WholeScreen>
  );
}
