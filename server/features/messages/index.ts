import type { Feature } from '@/server/http/handler';

export const messagesFeature: Feature = { handlers: [] };
