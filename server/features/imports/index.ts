import type { Feature } from '@/server/http/handler';
import { downloadHandlers } from './downloads';
import { eraseOldFiles } from './files';
import { loggedNameHandlers } from './logged-names';
import { mendingHandlers } from './mending';
import { parallelRunHandlers } from './parallel-run';
import { importJob, pipelineHandlers } from './pipeline';

export const imports: Feature = {
  handlers: [
    ...pipelineHandlers,
    ...mendingHandlers,
    ...downloadHandlers,
    ...parallelRunHandlers,
    ...loggedNameHandlers,
  ],
  jobs: [importJob, eraseOldFiles],
};
