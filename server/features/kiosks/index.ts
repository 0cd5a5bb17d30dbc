import { type Feature, handle } from '@/server/http/handler';
import { kioskDeviceApi } from '@/shared/api/kiosk-device';
import { expireKioskData } from './expiry';
import { identify } from './identify';
import { managingHandlers } from './managing';
import { pairingHandlers } from './pairing';
import { uploadHandler } from './photos';
import { pinHandlers } from './pins';
import { punchHandlers } from './punch';
import { unmatchedHandlers } from './unmatched';

export const kiosksFeature: Feature = {
  jobs: [expireKioskData],
  handlers: [
    ...managingHandlers,
    ...pairingHandlers,
    uploadHandler,
    handle(kioskDeviceApi.identify, identify),
    ...punchHandlers,
    ...pinHandlers,
    ...unmatchedHandlers,
  ],
};
