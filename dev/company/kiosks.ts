import { randomBytes, randomUUID } from 'node:crypto';
import { kioskDeviceApi } from '@/shared/api/kiosk-device';
import { kioskApi } from '@/shared/api/kiosks';
import type { Call } from '@/shared/contract/client';
import type { Sent } from '@/shared/contract/route';
import { PIN_KEY_BYTES, sealPin } from '@/shared/sealed-pin';
import { clientFor, type Site } from './actors';

type Submission = Sent<typeof kioskDeviceApi.punch>;
type Visit = Partial<Submission> & { selfie?: Uint8Array; pin?: string };

/** Adds a kiosk and pairs it, as a device with a true clock would. */
export async function pairKiosk(site: Site, hr: Call, officeId: string, { name = 'Lobby', carried = false } = {}) {
  const { id, code } = await hr(kioskApi.add, { officeId, name, carried });
  const pairing = await clientFor(site)(kioskDeviceApi.pair, { code, model: 'Stand-in tablet' });
  const call = clientFor(site, pairing.token);
  const now = () => site.context.clock.now().toISOString();
  const upload = async (jpeg: Uint8Array) =>
    (await call(kioskDeviceApi.upload, {}, new Blob([new Uint8Array(jpeg)]))).id;

  /** What it would send for a clock-in now, by someone who has walked on. */
  async function submission({ selfie, pin, ...changes }: Visit) {
    const punchId = randomUUID();
    return {
      id: punchId,
      type: 'in',
      capturedAt: now(),
      attended: false,
      selfieId: selfie && (await upload(selfie)),
      sealedPin: pin && sealPin(pin, punchId, pairing.pinKey, randomBytes(PIN_KEY_BYTES)),
      clock: { queuedAt: now(), sentAt: now(), syncedAt: now(), skewMs: 0 },
      ...changes,
    } as Submission;
  }
  const send = (punch: Submission) =>
    call(kioskDeviceApi.punch, { ...punch, clock: { ...punch.clock, sentAt: now() } });

  return {
    id,
    pairing,
    call,
    upload,
    submission,
    send,
    identify: async (visit: Visit) => call(kioskDeviceApi.identify, await submission(visit)),
    punch: async (visit: Visit) => send(await submission(visit)),
  };
}
