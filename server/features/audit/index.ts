import type { Feature } from '@/server/http/handler';

export const audit: Feature = { handlers: [] };
