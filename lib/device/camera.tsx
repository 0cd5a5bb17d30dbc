import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { t } from '@/shared/translate';
import { requestCameraPermission } from './camera-permission';
import { isBrowser } from './identity';
import type { SelfieCamera, ViewfinderProps } from './sensors';

/** A camera that another app holds may report no error: it just never gets ready, or never gives its picture. */
const ANSWER_WITHIN_MS = 10_000;
const PAUSE_MS = 150;
const WARM_UP_MS = 500;

/**
 * The default is the whole sensor, and 16 megapixels take 64 MB to decode. Android falls back on its nearest size,
 * and iOS takes only one of a few.
 */
const PICTURE_SIZE = Platform.select({ android: '1280x960', ios: '1280x720' });

const pause = (ms: number) => new Promise((resume) => setTimeout(resume, ms));

/** A browser reports the camera ready before it has a frame, so the first tries can fail. */
function takeOnceReady(camera: CameraView | null) {
  return new Promise<string>((resolve, reject) => {
    let isOverdue = false;
    const deadline = setTimeout(() => {
      isOverdue = true;
      reject(new Error(t('The camera gave no picture. Close other apps that use it and try again.')));
    }, ANSWER_WITHIN_MS);

    async function tryOnce() {
      const picture = await camera
        ?.takePictureAsync({ quality: 0.9, imageType: 'jpg', shutterSound: false })
        .catch(() => undefined);
      if (picture) {
        clearTimeout(deadline);
        resolve(picture.uri);
      } else if (!isOverdue) setTimeout(tryOnce, PAUSE_MS);
    }
    void tryOnce();
  });
}

/** A browser's first frames are black, and then dark until the exposure settles. */
async function warmUp(camera: CameraView | null) {
  if (!isBrowser) return;
  await takeOnceReady(camera);
  await pause(WARM_UP_MS);
}

type Stage = 'starting' | 'ready' | 'failed';

function Viewfinder({ ref, onReady, onFail }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ takePhoto: () => takeOnceReady(camera.current) }));

  // Held as state, so that a view which has closed reports nothing to the one that took its place.
  const [stage, setStage] = useState<Stage>('starting');
  const report = useEffectEvent(() => (stage === 'ready' ? onReady() : onFail()));
  useEffect(() => {
    if (stage !== 'starting') return void report();
    const deadline = setTimeout(() => setStage('failed'), ANSWER_WITHIN_MS);
    return () => clearTimeout(deadline);
  }, [stage]);

  const fail = () => setStage('failed');
  return (
    <CameraView
      ref={camera}
      facing="front"
      mirror={false}
      pictureSize={PICTURE_SIZE}
      style={StyleSheet.absoluteFill}
      onCameraReady={() => warmUp(camera.current).then(() => setStage('ready'), fail)}
      onMountError={fail}
    />
  );
}

export const deviceCamera: SelfieCamera = { requestPermission: requestCameraPermission, Viewfinder };
