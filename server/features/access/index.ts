import type { Feature } from '@/server/http/handler';
import { grantHandlers } from './grants';

export const accessFeature: Feature = { handlers: grantHandlers };
