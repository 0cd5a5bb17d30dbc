import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { type Emptiness, EmptyState } from '@/components/ui/states';
import { reportCrash } from '@/lib/device/crash-reports';
import { t } from '@/shared/translate';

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
      title={t('Your sign-in can’t be read yet')}
      message={t('This phone’s secure storage didn’t answer. Nothing is lost. Unlock the phone and try again.')}
    >
      <Button icon="refresh" label={t('Try again')} onPress={onRetry} />
      <Button kind="quiet" label={t('Sign in with a new code')} onPress={onGiveUp} />
    </WholeScreen>
  );
}

/** Catches a screen that throws, and a script that is gone because the tab stayed open across a release. */
export class FaultBoundary extends Component<{ children: ReactNode }> {
  state = { failed: false };
  static getDerivedStateFromError = () => ({ failed: true });

  componentDidCatch(error: Error) {
    reportCrash(error);
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <WholeScreen
        icon="warning"
        title={t('This screen didn’t load')}
        message={t('What you had saved is safe. Check your connection, and reload.')}
      >
        <Button icon="refresh" label={t('Reload')} onPress={reloadAppAsync} />
      </WholeScreen>
    );
  }
}
