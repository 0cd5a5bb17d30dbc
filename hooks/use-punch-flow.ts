import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { isBrowser } from '@/lib/device/identity';
import { type AppParts, useParts } from '@/lib/device/parts';
import { type PreparedPunch, preparePunch, sendPunch } from '@/lib/punch/send';
import type { Punch, PunchType, RejectReason, TimeClock } from '@/shared/api/punches';
import { checkZone, type Fix, type ZoneCheck } from '@/shared/geofence';
import { useAction } from './use-api';

export interface Selfie {
  uri: string;
  capturedAt: string;
}
export type Obstacle = 'location_denied' | 'location_unavailable' | 'camera_denied' | 'camera_unavailable';
export type NearestOffice = ZoneCheck<TimeClock['offices'][number]>['nearest'];

export type PunchStep =
  | { name: 'locating' }
  | { name: 'blocked'; obstacle: Obstacle }
  | { name: 'refused'; reason: RejectReason; fix: Fix; nearest: NearestOffice }
  | { name: 'selfie'; fix: Fix; nearest: NearestOffice; punch?: PreparedPunch }
  | { name: 'result'; punch: Punch };

/** The camera is asked for only inside the zone, so no selfie is taken for a punch that can't count. */
async function reachSelfie({ locator, camera }: AppParts, offices: TimeClock['offices']): Promise<PunchStep> {
  const fix = await locator.locate();
  if (typeof fix === 'string') return { name: 'blocked', obstacle: `location_${fix}` };
  const { refusal, nearest } = checkZone(fix, offices, isBrowser);
  if (refusal) return { name: 'refused', reason: refusal, fix, nearest };
  return (await camera.requestPermission())
    ? { name: 'selfie', fix, nearest }
    : { name: 'blocked', obstacle: 'camera_denied' };
}

export function usePunchFlow(type: PunchType, offices: TimeClock['offices']) {
  const parts = useParts();
  const [step, setStep] = useState<PunchStep>({ name: 'locating' });

  const locate = useEffectEvent(() => reachSelfie(parts, offices));
  useEffect(() => {
    if (step.name === 'locating')
      locate().then(setStep, () => setStep({ name: 'blocked', obstacle: 'camera_unavailable' }));
  }, [step.name]);

  const sending = useAction(sendPunch, {
    onDone(punch) {
      if (!isBrowser)
        void notificationAsync(
          punch.status === 'rejected' ? NotificationFeedbackType.Error : NotificationFeedbackType.Success,
        );
      setStep({ name: 'result', punch });
    },
  });

  return {
    step,
    sending,
    restart: () => setStep({ name: 'locating' }),
    cameraFailed: () => setStep({ name: 'blocked', obstacle: 'camera_unavailable' }),
    /** Undefined returns to the camera. */
    setSelfie(selfie: Selfie | undefined) {
      if (step.name === 'selfie')
        setStep({
          ...step,
          punch:
            selfie && preparePunch({ type, ...step.fix, capturedAt: selfie.capturedAt }, { selfieUrl: selfie.uri }),
        });
    },
  };
}
