import type { Feature } from '@/server/http/handler';
import { publishingHandlers } from './publishing';
import { readingHandlers } from './reading';

export const announcementsFeature: Feature = { handlers: [...publishingHandlers, ...readingHandlers] };
