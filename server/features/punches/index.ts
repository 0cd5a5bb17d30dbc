import { waitsForPlace } from '@/server/features/accounts/device-limit';
import { type Feature, handle } from '@/server/http/handler';
import { punchApi } from '@/shared/api/punches';
import { recheckWaitingPunches } from './face-check';
import { hrPunchHandlers } from './hr-entry';
import { latePunchHandlers } from './late-punches';
import { decisionHandlers } from './review-decisions';
import { reviewHandlers } from './review-queue';
import { submitPunch } from './submit';
import { readTimeClock } from './time-clock';

export const punchesFeature: Feature = {
  jobs: [recheckWaitingPunches],
  handlers: [
    handle(punchApi.timeClock, async (context) => ({
      ...(await readTimeClock(context, context.actor.employeeId)),
      waitsForPlace: (await waitsForPlace(context.db, context.actor)) || undefined,
    })),
    handle(punchApi.submit, (context) => submitPunch(context, context.actor, context.input)),
    ...hrPunchHandlers,
    ...reviewHandlers,
    ...decisionHandlers,
    ...latePunchHandlers,
  ],
};
