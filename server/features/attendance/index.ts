import type { Feature } from '@/server/http/handler';
import { defineJob } from '@/server/services/jobs/queue';
import { dayHandler } from './day';
import { entryPreviewHandler } from './entry-preview';
import { gridHandler, refreshRecentCutoffs } from './grid';
import { presenceHandler, recentDays } from './presence';
import { reviewHandlers } from './reviews';
import { forgetOldSummaries, readSummaries } from './summaries';

export { readCompanyPresence } from './presence';

/** Leaves a read only the last minute's changes to compute. */
const refreshAttendance = defineJob({
  kind: 'refresh-attendance',
  everySeconds: 60,
  async run(context) {
    await readSummaries(context.db, recentDays(context), []);
    await refreshRecentCutoffs(context);
  },
});

export const attendance: Feature = {
  handlers: [gridHandler, dayHandler, entryPreviewHandler, presenceHandler, ...reviewHandlers],
  jobs: [refreshAttendance, forgetOldSummaries],
};
