import { getRandomValues, randomUUID } from 'expo-crypto';
import { toUpload } from '@/lib/device/uploads';
import { useClockSync } from '@/lib/punch/clock-sync';
import { kioskDeviceApi } from '@/shared/api/kiosk-device';
import type { PunchType } from '@/shared/api/punches';
import type { Language } from '@/shared/languages';
import type { ReportedFix } from '@/shared/punch-place';
import { PIN_KEY_BYTES, sealPin } from '@/shared/sealed-pin';
import { t } from '@/shared/translate';
import { attendedIds, deliverKioskPunch, kioskOutbox } from './outbox';
import { callAsKiosk, type Pairing, useKioskOffline, withClockSync } from './pairing';

/** What is known so far of one person's time at the kiosk. Its id is that of the punch to come. */
export interface Visit {
  id: string;
  capturedAt: string;
  selfieUri?: string;
  /** Once the server has the selfie. */
  selfieId?: string;
  turnUri?: string;
  employeeNo?: string;
  sealedPin?: string;
  fix?: ReportedFix;
  /** Once the person has confirmed it. */
  name?: string;
  /** Of the person whom the server has named, if they have chosen one. */
  language?: Language;
  type?: PunchType;
  purpose?: 'break';
}

/** How long a queue is kept waiting for the server. */
const PATIENCE_MS = 5000;

export const beginVisit = (capturedAt = new Date().toISOString(), selfieUri?: string): Visit => ({
  id: randomUUID(),
  capturedAt,
  selfieUri,
});

export const withPin = ({ pinKey }: Pairing, visit: Visit, pin: string): Visit => ({
  ...visit,
  sealedPin: sealPin(pin, visit.id, pinKey, getRandomValues(new Uint8Array(PIN_KEY_BYTES))),
});

/** Undefined if no answer comes in time. The call itself goes on. */
function ifAnswered<Answer>(ask: () => Promise<Answer>) {
  if (useKioskOffline.getState()) return undefined;
  return new Promise<Answer | undefined>((resolve) => {
    const patience = setTimeout(() => {
      useKioskOffline.setState(true);
      resolve(undefined);
    }, PATIENCE_MS);
    void ask()
      .then(resolve, () => resolve(undefined))
      .finally(() => clearTimeout(patience));
  });
}

export const askWhoItIs = (pairing: Pairing, { id, employeeNo, sealedPin, selfieUri, selfieId }: Visit) =>
  ifAnswered(async () => {
    const call = callAsKiosk(pairing);
    if (selfieUri && !selfieId && !sealedPin)
      selfieId = (await call(kioskDeviceApi.upload, {}, await toUpload(selfieUri, 'selfie.jpg', 'image/jpeg'))).id;
    const answer = await withClockSync(() => call(kioskDeviceApi.identify, { id, employeeNo, sealedPin, selfieId }));
    return { ...answer, selfieId };
  });

/** Stores the punch, then sends it. With no answer, it waits in the outbox. */
export async function punchAtKiosk(pairing: Pairing, visit: Visit & { type: PunchType }) {
  const { id, employeeNo = '', sealedPin, type, capturedAt, fix, selfieId } = visit;
  if (visit.name) attendedIds.add(id);
  const punch = {
    id,
    madeAt: { server: pairing.server, officeId: pairing.office.id },
    facts: { employeeNo, sealedPin, type, capturedAt, fix },
    clock: { ...useClockSync.getState(), queuedAt: new Date().toISOString() },
    photos: sealedPin ? {} : { selfieId: visit.selfieUri, turnPhotoId: visit.turnUri },
  };
  await kioskOutbox.add(punch, { selfieId }).catch((cause: unknown) => {
    throw new Error(t('This kiosk could not save the punch. Tell HR that its storage is full.'), { cause });
  });
  return ifAnswered(() => deliverKioskPunch(pairing, id));
}
