import { useState } from 'react';
import { PhotoRow } from '@/components/punch/photo-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { OptionList } from '@/components/ui/option-list';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useAction, useApi } from '@/hooks/use-api';
import { call, uploadPhoto } from '@/lib/api';
import { useParts } from '@/lib/device/parts';
import { messageOf } from '@/lib/notices';
import { enrolmentApi, MOST_REFERENCE_PHOTOS } from '@/shared/api/enrolment';
import { hasCode } from '@/shared/contract/api-error';
import { FaceCamera } from './face-camera';
import { ObstacleCard } from './obstacle';

function Consent({ onGiven }: { onGiven: () => unknown }) {
  const [agreed, setAgreed] = useState(false);
  return (
    <Card title="Take a reference photo">
      <ListRow
        icon="scan"
        title="What it is for"
        detail="Each selfie is matched to it, so that nobody else can punch as you."
      />
      <ListRow
        icon="lock-closed"
        color="blue"
        title="Who sees it"
        detail="You and HR. It is kept encrypted on your company’s own server."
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

function Capture({ onSent, onFail }: { onSent: () => void; onFail: () => void }) {
  const [photo, setPhoto] = useState<string>();
  const send = useAction(
    async (uri: string) => call(enrolmentApi.offer, { photoUrl: await uploadPhoto(uri, 'reference'), consent: true }),
    {
      onDone: onSent,
      // A poor photo is taken again. One that didn't get through is kept.
      onError: (error) => hasCode(error, 'invalid') && setPhoto(undefined),
    },
  );
  return (
    <>
      {send.error ? (
        <Banner tone="danger" message={messageOf(send.error)} />
      ) : (
        <Banner message="Look straight ahead in good light, with no mask or cap." />
      )}
      <FaceCamera
        shutterLabel="Take photo"
        preview={photo}
        onFail={onFail}
        onShot={({ uri }) => {
          send.reset();
          setPhoto(uri);
        }}
      >
        <Stack gap={4}>
          <Button
            size="clock"
            icon="paper-plane"
            label="Send to HR"
            busy={send.busy}
            onPress={() => photo && send.run(photo)}
          />
          <Button kind="quiet" label="Retake" disabled={send.busy} onPress={() => setPhoto(undefined)} />
        </Stack>
      </FaceCamera>
    </>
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
    <Screen back eyebrow="Face check" title="Reference photo">
      {step === 'camera' && <Capture onSent={() => setStep('photos')} onFail={cameraFailed} />}
      {step !== 'camera' && step !== 'photos' && <ObstacleCard obstacle={step} onRetry={openCamera} />}
      {step === 'photos' && (
        <QueryView query={query}>
          {({ enrolled, offered }) => (
            <>
              {offered && (
                <Banner
                  title="Waiting for HR"
                  message="You will get a message once HR has looked at your photo. A new one would take its place."
                />
              )}
              {(offered || enrolled.length > 0) && (
                <Card
                  title="Your photos"
                  subtitle={`You can have up to ${MOST_REFERENCE_PHOTOS}, such as with and without glasses.`}
                >
                  <PhotoRow
                    photos={[
                      ...enrolled.map(({ photoUrl }) => ({ url: photoUrl, label: 'Enrolled' })),
                      { url: offered?.photoUrl ?? null, label: 'Waiting' },
                    ]}
                  />
                </Card>
              )}
              {enrolled.length < MOST_REFERENCE_PHOTOS && <Consent onGiven={openCamera} />}
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
