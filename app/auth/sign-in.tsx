import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldScroll } from '@/components/ui/field-scroll';
import { Stack } from '@/components/ui/layout';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { isBrowser } from '@/lib/device/identity';
import { useOutbox } from '@/lib/punch/outbox';
import { showArea, useSession } from '@/lib/session';
import { CODE_LIFETIME_MIN } from '@/shared/api/auth';
import { countOf } from '@/shared/format';
import { CodeStep } from './code-step';
import { LoginStep } from './login-step';
import { ServerChoice } from './server-choice';

export function SignInScreen() {
  const [{ login, codeSent }, setStep] = useState({ login: '', codeSent: false });
  const otherSession = useSession(({ sessions }) => sessions.mobile ?? sessions.admin);
  const waiting = useOutbox(({ queued }) => queued.filter(({ refusal }) => !refusal).length);
  const codeAdvice = login.includes('@')
    ? `If ${login} is on file, a code is on its way. It lasts ${CODE_LIFETIME_MIN} minutes.`
    : 'Enter the code that HR gave you, or the one in your e-mail.';
  return (
    <SafeAreaView style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <FieldScroll role="main" contentContainerStyle={styles.page}>
          <Logo size={56} tagline="Honest time, exact pay" />
          {waiting > 0 && (
            <Banner
              tone="warning"
              title={`${countOf(waiting, 'punch', 'punches')} not sent yet`}
              message="Punches saved on this device are sent when the person who made them signs in. They count if they arrive within 24 hours."
            />
          )}
          <Card style={styles.card}>
            <Stack gap={6}>
              <Text variant="eyebrow">Sign in</Text>
              <Text variant="title">{codeSent ? 'Enter your code' : 'Welcome'}</Text>
              <Text color="muted">
                {codeSent ? codeAdvice : 'We’ll e-mail you a one-time code. There is no password to remember.'}
              </Text>
            </Stack>
            {codeSent ? (
              <CodeStep login={login} onBack={() => setStep({ login, codeSent: false })} />
            ) : (
              <LoginStep login={login} onSent={(typed) => setStep({ login: typed, codeSent: true })} />
            )}
          </Card>
          {otherSession && (
            <Button
              kind="quiet"
              icon="arrow-back"
              label={otherSession.scope === 'admin' ? 'Back to the admin area' : 'Back to my time clock'}
              onPress={() => showArea(otherSession.scope)}
            />
          )}
          {!isBrowser && !codeSent && <ServerChoice />}
        </FieldScroll>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    gap: 22,
    padding: 18,
  },
  card: { padding: 22, gap: 18 },
});
