import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card } from '@/components/ui/card';
import { FieldScroll } from '@/components/ui/field-scroll';
import { Stack } from '@/components/ui/layout';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { t } from '@/shared/translate';

/** The page of each step that comes before an area opens. */
export function AuthPage({ children }: { children: ReactNode }) {
  return (
    <SafeAreaView style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <FieldScroll role="main" contentContainerStyle={styles.page}>
          <Logo size={56} tagline={t('Honest time, exact pay')} />
          {children}
        </FieldScroll>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

interface StepProps {
  eyebrow?: string;
  title: string;
  advice: string;
  children: ReactNode;
}

export function StepCard({ eyebrow = t('Sign in'), title, advice, children }: StepProps) {
  return (
    <Card style={styles.card}>
      <Stack gap={6}>
        <Text variant="eyebrow">{eyebrow}</Text>
        <Text variant="title">{title}</Text>
        <Text color="muted">{advice}</Text>
      </Stack>
      {children}
    </Card>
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
