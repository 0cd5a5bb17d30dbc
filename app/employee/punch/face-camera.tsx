import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { useParts } from '@/lib/device/parts';
import { shrinkPhoto } from '@/lib/device/photos';
import { brightenScreen } from '@/lib/device/screen-light';
import type { Shot, Shutter } from '@/lib/device/sensors';
import { showError } from '@/lib/notices';
import type { TurnSide } from '@/shared/api/face-check';
import { LONGEST_SIDE } from '@/shared/api/media';
import { t } from '@/shared/translate';
import { FaceGuide, SCREEN_LIGHT } from './face-guide';

interface Props {
  shutterLabel: string;
  turn?: TurnSide;
  /** Lights the face whatever the hour. */
  dark?: boolean;
  /** A photo that was taken. It covers the camera, and `children` take the shutter's place. */
  preview?: string;
  /** The last photo is being sent. */
  busy?: boolean;
  onShot: (shot: Shot) => void;
  onFail: () => void;
  children?: ReactNode;
}

/** The heading, a banner and the buttons, which must fit on the screen with the camera. */
const SURROUNDINGS = { height: 340, width: 32 };

function isNight() {
  const hour = new Date().getHours();
  return hour >= 18 || hour < 6;
}

export function FaceCamera({ shutterLabel, turn, dark, preview, busy, onShot, onFail, children }: Props) {
  const styles = useStyles();
  const { Viewfinder } = useParts().camera;
  const focused = useIsFocused();
  const shutter = useRef<Shutter>(null);
  const [ready, setReady] = useState(false);
  const [lightOn, setLightOn] = useState(() => dark || isNight());
  const window = useWindowDimensions();
  const height = Math.max(
    220,
    Math.min(480, window.height - SURROUNDINGS.height * window.fontScale, (window.width - SURROUNDINGS.width) / 0.8),
  );

  const lit = lightOn && focused && !preview;
  useEffect(() => (lit ? brightenScreen() : undefined), [lit]);

  const capture = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const capturedAt = new Date().toISOString();
      const uri = await shutter.current?.takePhoto();
      if (uri) onShot({ capturedAt, uri: await shrinkPhoto(uri, LONGEST_SIDE.selfie) });
    },
    onError: showError,
  });

  return (
    <>
      <View style={[styles.stage, lit && { backgroundColor: SCREEN_LIGHT }]}>
        <View style={[styles.frame, { height, width: height * 0.8 }]}>
          {focused && <Viewfinder ref={shutter} turn={turn} onReady={() => setReady(true)} onFail={onFail} />}
          {preview ? (
            <Image
              accessibilityLabel={t('Your selfie')}
              source={{ uri: preview }}
              style={[StyleSheet.absoluteFill, styles.mirrored]}
            />
          ) : (
            <>
              <FaceGuide lit={lit} turn={turn} />
              <View style={styles.lightSwitch}>
                <IconButton
                  icon={lit ? 'bulb' : 'bulb-outline'}
                  label={lit ? t('Turn the screen light off') : t('Turn the screen light on')}
                  onPress={() => setLightOn(!lit)}
                />
              </View>
            </>
          )}
        </View>
      </View>
      {preview ? (
        children
      ) : (
        <Button
          size="clock"
          icon="camera"
          label={shutterLabel}
          disabled={!ready}
          busy={busy || capture.isPending}
          onPress={capture.mutate}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { alignItems: 'center', borderRadius: radius.card },
  frame: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.neutralSoft },
  mirrored: { transform: [{ scaleX: -1 }] },
  lightSwitch: { position: 'absolute', top: 10, right: 10 },
}));
