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
import { DeclinedPhotos } from './declined-photos';
import { ObstacleCard } from './obstacle';
import { PhotoSitting } from './photo-sitting';

function Consent({ onGiven }: { onGiven: () => unknown }) {
  const [agreed, setAgreed] = useState(false);
  return (
    <Card title="Take three reference photos">
      <ListRow
        icon="scan"
        title="What they are for"
        detail="Each selfie is matched to them and to your latest clear selfies, so that nobody else can punch as you."
      />
      <ListRow
        icon="lock-closed"
        color="blue"
        title="Who sees them"
        detail="You and HR. They are kept encrypted on your company’s own server."
      />
      <ListRow
        icon="hand-left"
        color="gold"
        title="You can say no"
        detail="Now or later, HR can remove your photos and exempt you from the face check."
      />
      <OptionList
        several
        options={[{ value: true, label: 'I consent to my face being used to check my punches' }]}
        chosen={[agreed]}
        onPress={() => setAgreed(!agreed)}
      />
      <Button icon="camera" label="Open the camera" disabled={!agreed} onPress={onGiven} />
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
    <Screen back eyebrow="Face check" title="Reference photos">
      {step === 'camera' && <PhotoSitting onSent={() => setStep('photos')} onFail={cameraFailed} />}
      {step !== 'camera' && step !== 'photos' && <ObstacleCard obstacle={step} onRetry={openCamera} />}
      {step === 'photos' && (
        <QueryView query={query}>
          {({ enrolled, offered, declinedFor }) => (
            <>
              {declinedFor && <DeclinedPhotos reason={declinedFor} />}
              {offered && (
                <Banner
                  title="Waiting for HR"
                  message="You will get a message once HR has looked at your photos. New ones would take their place."
                />
              )}
              {(offered || enrolled.length > 0) && (
                <Card
                  title="Your photos"
                  subtitle={
                    enrolled.length < MOST_REFERENCE_PHOTOS
                      ? 'With three, your selfies pass more easily.'
                      : 'If your selfies are often refused, take new ones to replace these.'
                  }
                >
                  <PhotoRow
                    photos={[
                      ...enrolled.map(({ photoUrl }) => ({ url: photoUrl, label: 'Enrolled' })),
                      ...(offered ? photosIn(offered) : []).map((url) => ({ url, label: 'Waiting' })),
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
