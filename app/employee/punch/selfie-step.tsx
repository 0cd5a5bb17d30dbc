import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/layout';
import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { useParts } from '@/lib/device/parts';
import type { Shutter } from '@/lib/device/sensors';
import { shrinkPhoto } from '@/lib/device/photos';
import { showError } from '@/lib/notices';
import type { Selfie } from '@/hooks/use-punch-flow';
import { LONGEST_SIDE } from '@/shared/api/media';

interface Props {
  place: string;
  selfie: Selfie | undefined;
  sending: boolean;
  failed: boolean;
  onSelfie: (selfie: Selfie | undefined) => void;
  onCameraFail: () => void;
  onSubmit: () => unknown;
}

/** The heading, the place and the buttons, which must fit on the screen with the camera. */
const SURROUNDINGS_HEIGHT = 320;

export function SelfieStep({ place, selfie, sending, failed, onSelfie, onCameraFail, onSubmit }: Props) {
  const styles = useStyles();
  const { Viewfinder } = useParts().camera;
  const focused = useIsFocused();
  const shutter = useRef<Shutter>(null);
  const [ready, setReady] = useState(false);
  const height = Math.max(220, Math.min(480, useWindowDimensions().height - SURROUNDINGS_HEIGHT));

  const capture = useMutation({
    async mutationFn() {
      const capturedAt = new Date().toISOString();
      const uri = await shutter.current?.takePhoto();
      if (uri) onSelfie({ capturedAt, uri: await shrinkPhoto(uri, LONGEST_SIDE.selfie) });
    },
    onError: showError,
  });

  return (
    <>
      <Banner tone="good" message={place} />
      <View style={[styles.frame, { height, width: height * 0.8 }]}>
        {focused && <Viewfinder ref={shutter} onReady={() => setReady(true)} onFail={onCameraFail} />}
        {selfie && (
          <Image accessibilityLabel="Your selfie" source={{ uri: selfie.uri }} style={StyleSheet.absoluteFill} />
        )}
      </View>
      {selfie ? (
        <Stack gap={4}>
          <Button size="clock" icon="checkmark" label={failed ? 'Retry' : 'Submit'} busy={sending} onPress={onSubmit} />
          <Button kind="quiet" label="Retake" disabled={sending} onPress={() => onSelfie(undefined)} />
        </Stack>
      ) : (
        <Button
          size="clock"
          icon="camera"
          label="Take selfie"
          disabled={!ready}
          busy={capture.isPending}
          onPress={capture.mutate}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.neutralSoft,
  },
}));
