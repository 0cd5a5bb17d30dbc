import Constants from 'expo-constants';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { signOut } from '@/lib/api';
import { showArea } from '@/lib/session';
import { profileApi } from '@/shared/api/profile';

export function MoreScreen() {
  const query = useApi(profileApi.get, {});
  return (
    <Screen eyebrow="Your account" title="More">
      <QueryView query={query}>
        {(profile) => (
          <Card>
            <ListRow
              icon="person"
              color="blue"
              title={profile.name}
              detail={[profile.employeeNo, profile.position].filter(Boolean).join(' · ')}
            />
            {profile.role === 'admin' && (
              <ListRow
                icon="shield-checkmark"
                color="gold"
                title="Admin area"
                detail="People, schedules and payroll"
                onPress={() => showArea('admin')}
              />
            )}
          </Card>
        )}
      </QueryView>
      <Button kind="secondary" icon="log-out-outline" label="Sign out" onPress={signOut} />
      <Text variant="caption" align="center">
        Tapat {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
