import { HOUR_MS } from '@/shared/calendar';
import { download, type Route } from './route';

export const KEY_HEADER = 'Idempotency-Key';
/** On a reply that is the stored answer to an earlier sending. */
export const REPLAYED_HEADER = 'Idempotent-Replayed';
export const KEY_PATTERN = /^[ -~]{1,255}$/;
export const KEY_LIFETIME_MS = 24 * HOUR_MS;

/** Whether a repeat can be given the first answer. */
export const keepsAnswer = (route: Route) => !route.secretAnswer && route.output !== download;
