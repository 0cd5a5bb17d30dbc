import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Fact, ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { EMPLOYMENT_STATUSES } from '@/shared/api/employees';
import { profileApi } from '@/shared/api/profile';
import { codesOf } from '@/shared/collections';
import { formatDate } from '@/shared/format';
import { formatGovernmentNumber, GOVERNMENT_NUMBERS } from '@/shared/government-numbers';
import { FREQUENCIES } from '@/shared/pay-calendar';
import { MyDevices } from './my-devices';
import { MyRemoteWork } from './remote-work';

export function ProfileScreen() {
  const { navigate } = useNavigation();
  const query = useApi(profileApi.get, {});
  return (
    <Screen back eyebrow="Your account" title="Profile">
      <QueryView query={query}>
        {(profile) => (
          <>
            <MyRemoteWork />
            <Card title="Personal details">
              <Fact label="Name" value={profile.name} />
              <Fact label="Birth date" value={profile.birthDate && formatDate(profile.birthDate)} />
              <Fact label="E-mail" value={profile.email} />
              <Fact label="Phone" value={profile.phone} />
              <Fact label="Address" value={profile.address} />
              <Button
                kind="secondary"
                size="small"
                icon="create-outline"
                label="Edit contact details"
                onPress={() => navigate('ContactDetails')}
              />
            </Card>
            <Card
              title="Government numbers"
              subtitle={
                profile.unconfirmed?.hidesNumbers
                  ? 'They show once payroll has confirmed your sign-in.'
                  : 'Ask HR to correct any of these.'
              }
            >
              {!profile.unconfirmed?.hidesNumbers &&
                codesOf(GOVERNMENT_NUMBERS).map((agency) => (
                  <Fact
                    key={agency}
                    label={GOVERNMENT_NUMBERS[agency].label}
                    value={profile[agency] && formatGovernmentNumber(agency, profile[agency])}
                  />
                ))}
            </Card>
            <Card title="Employment">
              {profile.employerName && <Fact label="Employer" value={profile.employerName} />}
              <Fact label="Employee number" value={profile.employeeNo} />
              <Fact label="Position" value={profile.position} />
              <Fact label="Department" value={profile.department} />
              <Fact label="Status" value={EMPLOYMENT_STATUSES[profile.employmentStatus]} />
              <Fact label="Hired" value={formatDate(profile.hiredOn)} />
              {profile.separatedOn && <Fact label="Last day" value={formatDate(profile.separatedOn)} />}
              <Fact label="Pay schedule" value={profile.payFrequency && FREQUENCIES[profile.payFrequency]} />
              <Fact label="Tax status" value={profile.taxStatus} />
              <Fact label="Charting type" value={profile.chartingType} />
            </Card>

            <MyDevices limit={profile.deviceLimit} />
            <Card>
              <ListRow
                icon="happy"
                title="Reference photos"
                detail="For the face check"
                trailing={
                  profile.faceEnrolled ? (
                    <Pill tone="good" label="Enrolled" />
                  ) : (
                    <Pill tone="warning" label="Not enrolled" />
                  )
                }
                onPress={() => navigate('ReferencePhoto')}
              />
              <ListRow
                icon="trash"
                color="rose"
                title="Request data deletion"
                detail="What is erased, and what stays"
                onPress={() => navigate('MyData')}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
