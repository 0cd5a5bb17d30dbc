import { type Feature, handle } from '@/server/http/handler';
import { privacyApi } from '@/shared/api/privacy';
import { deletionHandlers } from './deletion-requests';
import { packOwnData } from './own-data';
import { publicNoticeHandler } from './public-notice';
import { expirePersonalData } from './retention';

export const privacy: Feature = {
  jobs: [expirePersonalData],
  handlers: [
    ...deletionHandlers,
    publicNoticeHandler,
    handle(privacyApi.download, (context) => packOwnData(context, context.actor.employeeId)),
  ],
};
