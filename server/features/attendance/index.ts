import type { Feature } from '@/server/http/handler';

export const attendance: Feature = { handlers: [] };
