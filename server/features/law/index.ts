import type { Feature } from '@/server/http/handler';

export const law: Feature = { handlers: [] };
