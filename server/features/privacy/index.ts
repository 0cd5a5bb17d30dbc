import type { Feature } from '@/server/http/handler';

export const privacy: Feature = { handlers: [] };
