import type { Feature } from '@/server/http/handler';
import { poolHandlers } from './pools';
import { sharingHandler } from './sharing';
import { standingHandler } from './standing';

export const serviceChargesFeature: Feature = { handlers: [...poolHandlers, sharingHandler, standingHandler] };
