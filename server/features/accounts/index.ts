import type { Feature } from '@/server/http/handler';
import { assistHandlers } from './assists';
import { authenticatorHandlers } from './authenticators';
import { confirmationHandlers } from './confirmations';
import { deviceHandlers } from './devices';
import { forgetExpiredAccess } from './expiry';
import { signInHandlers } from './sign-in';

export const accounts: Feature = {
  handlers: [
    ...signInHandlers,
    ...deviceHandlers,
    ...assistHandlers,
    ...confirmationHandlers,
    ...authenticatorHandlers,
  ],
  jobs: [forgetExpiredAccess],
};
