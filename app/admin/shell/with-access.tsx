import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { NotInRoleScreen } from '@/components/access';
import { QueryView } from '@/components/ui/states';
import { useAccessQuery } from '@/hooks/use-access';
import { MINUTE_MS } from '@/shared/calendar';
import { AccountActions } from './account-actions';
import { type AdminScreen, useMayOpen } from './gates';

/** Holds the admin area back until its user's roles are known, and keeps them up to date. */
export function WithAccess({ children }: { children: ReactNode }) {
  const query = useAccessQuery({ refetchInterval: MINUTE_MS, refetchOnWindowFocus: 'always' });
  if (query.data) return children;
  return (
    <ScrollView role="main" contentContainerStyle={styles.centred}>
      <QueryView query={query}>{() => null}</QueryView>
      {query.error && <AccountActions />}
    </ScrollView>
  );
}

export function GatedScreen({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return useMayOpen()(name as AdminScreen) ? children : <NotInRoleScreen />;
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' } });
