import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';

export function KeychainLocked({ onRetry, onGiveUp }: { onRetry: () => void; onGiveUp: () => void }) {
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <EmptyState
          icon="lock-closed"
          color="gold"
          title="Your sign-in can’t be read yet"
          message="This phone’s secure storage didn’t answer. Nothing is lost. Unlock the phone and try again."
        >
          <Button icon="refresh" label="Try again" onPress={onRetry} />
          <Button kind="quiet" label="Sign in with a new code" onPress={onGiveUp} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}
