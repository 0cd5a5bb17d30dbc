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
import { t } from '@/shared/translate';
import { MyDevices } from './my-devices';
import { MyRemoteWork } from './remote-work';

export function ProfileScreen() {
  const { navigate } = useNavigation();
  const query = useApi(profileApi.get, {});
  return (
    <Screen back eyebrow={t('Your account')} title={t('Profile')}>
      <QueryView query={query}>
        {(profile) => (
          <>
            <MyRemoteWork />
            <Card title={t('Personal details')}>
              <Fact label={t('Name')} value={profile.name} />
              <Fact label={t('Birth date')} value={profile.birthDate && formatDate(profile.birthDate)} />
              <Fact label={t('E-mail')} value={profile.email} />
              <Fact label={t('Phone')} value={profile.phone} />
              <Fact label={t('Address')} value={profile.address} />
              <Button
                kind="secondary"
                size="small"
                icon="create-outline"
                label={t('Edit contact details')}
                onPress={() => navigate('ContactDetails')}
              />
            </Card>
            <Card
              title={t('Government numbers')}
              subtitle={
                profile.unconfirmed?.hidesNumbers
                  ? t('They show once payroll has confirmed your sign-in.')
                  : t('Ask HR to correct any of these.')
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
            <Card title={t('Employment')}>
              {profile.employerName && <Fact label={t('Employer')} value={profile.employerName} />}
              <Fact label={t('Employee number')} value={profile.employeeNo} />
              <Fact label={t('Position')} value={profile.position} />
              <Fact label={t('Department')} value={profile.department} />
              <Fact label={t('Status')} value={t(EMPLOYMENT_STATUSES[profile.employmentStatus])} />
              <Fact label={t('Hired')} value={formatDate(profile.hiredOn)} />
              {profile.separatedOn && <Fact label={t('Last day')} value={formatDate(profile.separatedOn)} />}
              <Fact label={t('Pay schedule')} value={profile.payFrequency && t(FREQUENCIES[profile.payFrequency])} />
              <Fact label={t('Tax status')} value={profile.taxStatus} />
              <Fact label={t('Charting type')} value={profile.chartingType} />
            </Card>

            <MyDevices limit={profile.deviceLimit} />
            <Card>
              <ListRow
                icon="happy"
                title={t('Reference photos')}
                detail={t('For the face check')}
                trailing={
                  profile.faceEnrolled ? (
                    <Pill tone="good" label={t('Enrolled')} />
                  ) : (
                    <Pill tone="warning" label={t('Not enrolled')} />
                  )
                }
                onPress={() => navigate('ReferencePhoto')}
              />
              <ListRow
                icon="trash"
                color="rose"
                title={t('Request data deletion')}
                detail={t('What is erased, and what stays')}
                onPress={() => navigate('MyData')}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
