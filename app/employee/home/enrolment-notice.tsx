import { useNavigation } from '@react-navigation/native';
import { DeclinedPhotos } from '@/app/employee/punch/declined-photos';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useApi } from '@/hooks/use-api';
import { enrolmentApi } from '@/shared/api/enrolment';
import { t } from '@/shared/translate';

/** Stands in the clock button's place until the face is enrolled. */
export function EnrolmentNotice({ punchExempt }: { punchExempt?: boolean }) {
  const { navigate } = useNavigation();
  const { offered, declinedFor } = useApi(enrolmentApi.mine, {}).data ?? {};
  const openPhotos = () => navigate('ReferencePhoto');
  if (punchExempt)
    return (
      <Banner
        tone="good"
        title={t('You don’t need to clock in')}
        message={t('Your workdays count as worked in full.')}
      />
    );
  if (offered)
    return (
      <Banner
        title={t('Your photos are with HR')}
        message={t('You can clock in once they are approved. You’ll get a message.')}
      />
    );
  if (declinedFor)
    return (
      <DeclinedPhotos reason={declinedFor}>
        <Button size="small" icon="camera" label={t('Retake photos')} onPress={openPhotos} />
      </DeclinedPhotos>
    );
  return (
    <Banner
      tone="warning"
      title={t('Your face isn’t enrolled yet')}
      message={t('Take three reference photos. You can clock in once HR has approved them.')}
    >
      <Button size="small" icon="camera" label={t('Reference photos')} onPress={openPhotos} />
    </Banner>
  );
}
