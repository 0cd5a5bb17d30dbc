import type { Feature } from '@/server/http/handler';
import { itemHandlers } from './items';
import { ownAmountHandlers } from './own-amounts';
import { quantityHandlers } from './quantities';

export const payCatalogue: Feature = { handlers: [...itemHandlers, ...ownAmountHandlers, ...quantityHandlers] };
