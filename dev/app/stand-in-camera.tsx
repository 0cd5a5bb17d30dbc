import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { STRANGER } from '@/dev/portraits/cast';
import { drawScene } from '@/dev/portraits/scene';
import { deviceCamera } from '@/lib/device/camera';
import type { SelfieCamera, ViewfinderProps } from '@/lib/device/sensors';
import { configuredServerUrl } from '@/lib/device/server-url';
import { useKiosk } from '@/lib/kiosk/pairing';
import { useSession } from '@/lib/session';
import { useChoices } from './choices';

const anyShot = () => Math.ceil(Math.random() * 1e9);

/** Learns whose portrait to draw as soon as they sign in, so that the camera works offline afterwards. */
async function learnPortrait(employeeId: string | undefined) {
  if (!employeeId || employeeId in useChoices.getState().portraits) return;
  const seed: unknown = await (await fetch(`${configuredServerUrl}/dev-panel/portrait/${employeeId}`)).json();
  if (typeof seed !== 'number') throw new Error('This person has no portrait.');
  useChoices.setState(({ portraits }) => ({ portraits: { ...portraits, [employeeId]: seed } }));
}
useSession.subscribe(({ sessions }) => void learnPortrait(sessions.mobile?.employeeId).catch(() => {}));

function PortraitViewfinder({ ref, turn, onReady, onFail }: ViewfinderProps) {
  const employeeId = useSession(({ sessions }) => sessions.mobile?.employeeId);
  const { subject, portraits, atKiosk } = useChoices();
  const isKiosk = useKiosk().showing;
  const [shot, setShot] = useState(anyShot);
  const fail = useEffectEvent(onFail);
  useEffect(() => void learnPortrait(employeeId).catch(() => fail()), [employeeId]);

  const own = isKiosk ? atKiosk : portraits[employeeId ?? ''];
  const seed = subject === 'nobody' ? null : subject === 'stranger' ? STRANGER : own;
  const uri = `data:image/svg+xml;base64,${btoa(drawScene(seed ?? null, shot, { turn, dark: subject === 'dark' }))}`;
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      setShot(anyShot());
      return uri;
    },
  }));
  if (seed === undefined) return null;
  return (
    <Image
      accessibilityLabel="Stand-in camera"
      source={{ uri }}
      style={[StyleSheet.absoluteFill, { transform: [{ scaleX: -1 }] }]}
      onLoad={onReady}
      onError={onFail}
    />
  );
}

export const standInCamera: SelfieCamera = {
  requestPermission: async () => useChoices.getState().subject !== 'webcam' || deviceCamera.requestPermission(),
  Viewfinder: function Viewfinder(props) {
    return useChoices().subject === 'webcam' ? (
      <deviceCamera.Viewfinder {...props} />
    ) : (
      <PortraitViewfinder {...props} />
    );
  },
};
