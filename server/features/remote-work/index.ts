import type { Feature } from '@/server/http/handler';
import { arrangementHandlers } from './arrangements';
import { homeZoneHandlers } from './home-zones';

export const remoteWork: Feature = { handlers: [...arrangementHandlers, ...homeZoneHandlers] };
