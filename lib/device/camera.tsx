import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { isBrowser } from './identity';
import type { SelfieCamera, ViewfinderProps } from './sensors';

const MOST_TRIES = 60;
const PAUSE_MS = 150;
const WARM_UP_MS = 500;

const pause = (ms: number) => new Promise((resume) => setTimeout(resume, ms));

/** A browser reports the camera ready before it has a frame, so the first tries can fail. */
async function takeOnceReady(camera: CameraView | null): Promise<string> {
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const picture = await camera
      ?.takePictureAsync({ quality: 0.9, imageType: 'jpg', shutterSound: false })
      .catch(() => undefined);
    if (picture) return picture.uri;
    await pause(PAUSE_MS);
  }
  throw new Error('The camera gave no picture. Close other apps that use it and try again.');
}

/** A browser's first frames are black, and then dark until the exposure settles. */
async function warmUp(camera: CameraView | null) {
  if (!isBrowser) return;
  await takeOnceReady(camera);
  await pause(WARM_UP_MS);
}

function Viewfinder({ ref, onReady, onFail }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ takePhoto: () => takeOnceReady(camera.current) }));
  return (
    <CameraView
      ref={camera}
      facing="front"
      mirror={false}
      style={StyleSheet.absoluteFill}
      onCameraReady={() => warmUp(camera.current).then(onReady, onFail)}
      onMountError={onFail}
    />
  );
}

export const deviceCamera: SelfieCamera = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
