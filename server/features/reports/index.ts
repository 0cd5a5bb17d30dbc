import type { Feature } from '@/server/http/handler';

export const reports: Feature = { handlers: [] };
