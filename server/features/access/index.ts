import type { Feature } from '@/server/http/handler';
import { apiKeyHandlers } from './api-keys';
import { roleHandlers } from './roles';
import { staffHandlers } from './staff';

export const accessFeature: Feature = { handlers: [...staffHandlers, ...roleHandlers, ...apiKeyHandlers] };
