import type { Feature } from '@/server/http/handler';
import { deviceHandlers } from './devices';
import { forgetExpiredAccess } from './expiry';
import { signInHandlers } from './sign-in';

export const accounts: Feature = { handlers: [...signInHandlers, ...deviceHandlers], jobs: [forgetExpiredAccess] };
