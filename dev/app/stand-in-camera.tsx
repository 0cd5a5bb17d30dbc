import { Image } from 'expo-image';
import { useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { deviceCamera } from '@/lib/device/camera';
import type { SelfieCamera, ViewfinderProps } from '@/lib/device/sensors';
import { configuredServerUrl } from '@/lib/device/server-url';
import { useSession } from '@/lib/session';
import { useChoices } from './choices';

const anyShot = () => Math.ceil(Math.random() * 1e9);

function PortraitViewfinder({ ref, onReady, onFail }: ViewfinderProps) {
  const employeeId = useSession(({ sessions }) => sessions.mobile?.employeeId);
  const { subject } = useChoices();
  const [shot, setShot] = useState(anyShot);
  const uri = `${configuredServerUrl}/dev-panel/portrait/${employeeId}/${subject}/${shot}`;
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      setShot(anyShot());
      return uri;
    },
  }));
  return (
    <Image
      accessibilityLabel="Stand-in camera"
      source={{ uri }}
      style={StyleSheet.absoluteFill}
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
