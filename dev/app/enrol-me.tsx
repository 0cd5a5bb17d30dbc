import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { radius } from '@/constants/theme';
import { http } from '@/lib/api';
import { deviceCamera } from '@/lib/device/camera';
import type { Shutter } from '@/lib/device/sensors';
import { messageOf } from '@/lib/notices';
import { toApiError } from '@/shared/contract/client';

export function EnrolMe({ employeeId }: { employeeId: string }) {
  const shutter = useRef<Shutter>(null);
  const [message, setMessage] = useState<string>();
  async function enrol() {
    const photo = await fetch((await shutter.current?.takePhoto()) ?? '');
    await http.post(`/dev-panel/enrol/${employeeId}`, await photo.blob());
    setMessage('Enrolled. Your own face now passes as this person.');
  }
  return (
    <>
      <View style={{ height: 200, borderRadius: radius.control, overflow: 'hidden' }}>
        <deviceCamera.Viewfinder ref={shutter} onReady={() => {}} onFail={() => setMessage('No webcam was found.')} />
      </View>
      {message && <Banner message={message} />}
      <Button
        icon="happy-outline"
        label="Enrol my face"
        onPress={() => enrol().catch((error: unknown) => setMessage(messageOf(toApiError(error))))}
      />
    </>
  );
}
