import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Badge } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { signOut } from '@/lib/api';
import { showArea } from '@/lib/session';
import { myAnnouncementApi } from '@/shared/api/announcements';
import { profileApi } from '@/shared/api/profile';

function Links({ isApprover }: { isApprover: boolean }) {
  const { navigate } = useNavigation();
  const unread = useApi(myAnnouncementApi.unread, {}).data?.count;
  return (
    <>
      <Card title="Work">
        <ListRow
          icon="megaphone"
          color="gold"
          title="Announcements"
          detail="News from HR"
          trailing={<Badge count={unread} />}
          onPress={() => navigate('Announcements')}
        />
        <ListRow
          icon="create"
          color="violet"
          title="File a request"
          detail="Overtime, leave, official business or a missed punch"
          onPress={() => navigate('FileRequest')}
        />
        <ListRow
          icon="airplane"
          color="blue"
          title="My leave"
          detail="Balances and how they came about"
          onPress={() => navigate('MyLeave')}
        />
        <ListRow
          icon="cloud-upload"
          color="rose"
          title="Waiting punches"
          detail="Those that this device has yet to send"
          onPress={() => navigate('Outbox')}
        />
        {isApprover && (
          <>
            <ListRow
              icon="checkmark-done"
              title="Approvals"
              detail="Requests that wait for you"
              onPress={() => navigate('Approvals')}
            />
            <ListRow
              icon="people"
              color="blue"
              title="My team"
              detail="Who is in, late or away today"
              onPress={() => navigate('Team')}
            />
          </>
        )}
      </Card>
      <Card title="Privacy">
        <ListRow
          icon="happy"
          title="Reference photo"
          detail="What your selfies are checked against"
          onPress={() => navigate('ReferencePhoto')}
        />
        <ListRow
          icon="lock-closed"
          color="blue"
          title="Privacy notice"
          detail="What is kept, and for how long"
          onPress={() => navigate('PrivacyNotice')}
        />
        <ListRow
          icon="folder-open"
          color="rose"
          title="My data"
          detail="Download it, or ask for its deletion"
          onPress={() => navigate('MyData')}
        />
      </Card>
    </>
  );
}

export function MoreScreen() {
  const { navigate } = useNavigation();
  const query = useApi(profileApi.get, {});
  return (
    <Screen eyebrow="Your account" title="More">
      <QueryView query={query}>
        {(profile) => (
          <>
            <Card>
              <ListRow
                icon="person"
                color="blue"
                title="Profile"
                detail={`${profile.name} · ${profile.employeeNo}`}
                onPress={() => navigate('Profile')}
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
            <Links isApprover={profile.isApprover} />
          </>
        )}
      </QueryView>
      <Button kind="secondary" icon="log-out-outline" label="Sign out" onPress={signOut} />
      <Text variant="caption" align="center">
        Tapat {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
