import type { Feature } from '@/server/http/handler';
import { heldTapHandlers } from './held-taps';
import { terminalNumberHandlers } from './numbers';
import { setUpHandlers } from './set-up';
import { standingHandlers } from './standing';

export const terminalsFeature: Feature = {
  handlers: [...setUpHandlers, ...standingHandlers, ...heldTapHandlers, ...terminalNumberHandlers],
};
