import { create } from 'zustand';
import { http, signOut } from '@/lib/api';
import { identifyDevice } from '@/lib/device/identity';
import { secrets } from '@/lib/device/secrets';
import { kioskLanguage } from '@/lib/language/choice';
import { recordSync } from '@/lib/punch/clock-sync';
import { serverUrl } from '@/lib/server-address';
import { storedState } from '@/lib/stored-state';
import { kioskDeviceApi, type KioskSettings } from '@/shared/api/kiosk-device';
import { ApiError, hasCode } from '@/shared/contract/api-error';
import { type Call, createClient } from '@/shared/contract/client';
import { LANGUAGE_HEADER } from '@/shared/languages';

export interface Pairing extends KioskSettings {
  server: string;
  token: string;
  pinKey: string;
}

/** A stored format, which every later release must still read. */
interface KioskState {
  /** The kiosk covers the rest of the app, also after a restart. */
  showing: boolean;
  pairing?: Pairing;
  /** Keeps a crew out of the account of whoever is signed in on a carried kiosk. */
  exitLock?: { pin: string; wrongTries: number };
}

export const useKiosk = storedState<KioskState>('tapat.kiosk', { showing: false }, secrets);

export const showKiosk = () => useKiosk.setState({ showing: true });
export const hideKiosk = () => useKiosk.setState({ showing: false });

/** One server's token must never reach another. */
export const currentPairing = ({ pairing } = useKiosk.getState()) =>
  pairing?.server === serverUrl() ? pairing : undefined;

/** Whether the kiosk's last call went unanswered. While so, nobody is kept waiting for the server. */
export const useKioskOffline = create(() => false);

function amendPairing(token: string, changes: Partial<KioskSettings>) {
  const { pairing } = useKiosk.getState();
  if (pairing?.token !== token) return;
  const amended = { ...pairing, ...changes };
  if (JSON.stringify(amended) !== JSON.stringify(pairing)) useKiosk.setState({ pairing: amended });
}

const clientOf = (token?: string) => createClient(http, () => token, undefined, { [LANGUAGE_HEADER]: kioskLanguage() });

export const callAsKiosk =
  ({ token }: Pairing): Call =>
  async (route, input, file) => {
    try {
      const reply = await clientOf(token)(route, input, file);
      useKioskOffline.setState(false);
      return reply;
    } catch (error) {
      if (error instanceof ApiError) useKioskOffline.setState(error.status === 0 || error.status >= 500);
      if (hasCode(error, 'kiosk_revoked') || hasCode(error, 'signed_out')) amendPairing(token, { revoked: true });
      throw error;
    }
  };

/** Sets the device's clock by a reply, so that a tablet whose own is wrong still gives true times. */
export async function withClockSync<Reply extends { serverTime: string }>(ask: () => Promise<Reply>) {
  const askedAt = Date.now();
  const reply = await ask();
  recordSync(reply.serverTime, askedAt, Date.now());
  return reply;
}

export async function checkIn(pairing: Pairing, waiting: number) {
  const { settings } = await withClockSync(() =>
    callAsKiosk(pairing)(kioskDeviceApi.checkIn, { deviceTime: new Date().toISOString(), waiting }),
  );
  amendPairing(pairing.token, settings);
}

export async function pairAsKiosk({ code }: { code: string }) {
  const { model, browser } = await identifyDevice();
  const { token, pinKey, settings } = await withClockSync(() =>
    clientOf()(kioskDeviceApi.pair, { code, model, browser }),
  );
  // A device that is left at a door must hold nobody's account.
  if (!settings.carried) signOut();
  useKiosk.setState({ showing: true, pairing: { ...settings, token, pinKey, server: serverUrl() } });
}
