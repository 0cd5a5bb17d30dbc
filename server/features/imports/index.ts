import type { Feature } from '@/server/http/handler';
import { downloadHandlers } from './downloads';
import { eraseOldFiles } from './files';
import { parallelRunHandlers } from './parallel-run';
import { importJob, pipelineHandlers } from './pipeline';
import { terminalNumberHandlers } from './terminal-numbers';

export const imports: Feature = {
  handlers: [...pipelineHandlers, ...downloadHandlers, ...terminalNumberHandlers, ...parallelRunHandlers],
  jobs: [importJob, eraseOldFiles],
};
