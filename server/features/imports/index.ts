import type { Feature } from '@/server/http/handler';

export const imports: Feature = { handlers: [] };
