import { useState } from 'react';
import { PhotoRow } from '@/components/punch/photo-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { OptionList } from '@/components/ui/option-list';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { useParts } from '@/lib/device/parts';
import { enrolmentApi, MOST_REFERENCE_PHOTOS, photosIn } from '@/shared/api/enrolment';
import { t } from '@/shared/translate';
import { DeclinedPhotos } from './declined-photos';
import { ObstacleCard } from './obstacle';
import { PhotoSitting } from './photo-sitting';

function Consent({ onGiven }: { onGiven: () => unknown }) {
  const [agreed, setAgreed] = useState(false);
  return (
    <Card title={t('Take three reference photos')}>
      <ListRow
        icon="scan"
        title={t('What they are for')}
        detail={t(
          'Each selfie is matched to them and to your latest clear selfies, so that nobody else can punch as you.',
        )}
      />
      <ListRow
        icon="lock-closed"
        color="blue"
        title={t('Who sees them')}
        detail={t('You and HR. They are kept encrypted on your company’s own server.')}
      />
      <ListRow
        icon="hand-left"
        color="gold"
        title={t('You can say no')}
        detail={t('Now or later, HR can remove your photos and exempt you from the face check.')}
      />
      <OptionList
        several
        options={[{ value: true, label: t('I consent to my face being used to check my punches') }]}
        chosen={[agreed]}
        onPress={() => setAgreed(!agreed)}
      />
      <Button icon="camera" label={t('Open the camera')} disabled={!agreed} onPress={onGiven} />
    </Card>
  );
}

export function ReferencePhotoScreen() {
  const { camera } = useParts();
  const query = useApi(enrolmentApi.mine, {});
  const [step, setStep] = useState<'photos' | 'camera' | 'camera_denied' | 'camera_unavailable'>('photos');
  const cameraFailed = () => setStep('camera_unavailable');
  const openCamera = () =>
    camera.requestPermission().then((granted) => setStep(granted ? 'camera' : 'camera_denied'), cameraFailed);
  return (
    <Screen back eyebrow={t('Face check')} title={t('Reference photos')}>
      {step === 'camera' && <PhotoSitting onSent={() => setStep('photos')} onFail={cameraFailed} />}
      {step !== 'camera' && step !== 'photos' && <ObstacleCard obstacle={step} onRetry={openCamera} />}
      {step === 'photos' && (
        <QueryView query={query}>
          {({ enrolled, offered, declinedFor }) => (
            <>
              {declinedFor && <DeclinedPhotos reason={declinedFor} />}
              {offered && (
                <Banner
                  title={t('Waiting for HR')}
                  message={t(
                    'You will get a message once HR has looked at your photos. New ones would take their place.',
                  )}
                />
              )}
              {(offered || enrolled.length > 0) && (
                <Card
                  title={t('Your photos')}
                  subtitle={
                    enrolled.length < MOST_REFERENCE_PHOTOS
                      ? t('With three, your selfies pass more easily.')
                      : t('If your selfies are often refused, take new ones to replace these.')
                  }
                >
                  <PhotoRow
                    photos={[
                      ...enrolled.map(({ photoUrl }) => ({ url: photoUrl, label: t('Enrolled') })),
                      ...(offered ? photosIn(offered) : []).map((url) => ({ url, label: t('Waiting') })),
                    ]}
                  />
                </Card>
              )}
              <Consent onGiven={openCamera} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
